import { daysOfAccessLeft, type Membership, membershipAt } from "@domain/membership";
import { useFamily, useHolder } from "./contexts";

/** The membership as it stands now, which the phone can work out with no signal. */
export function useMembership(): Membership & { daysLeft: number; readOnly: boolean } {
  const now = useHolder().session.serverNow();
  const membership = membershipAt(useFamily().membership, now);
  return {
    ...membership,
    daysLeft: daysOfAccessLeft(membership, now),
    readOnly: membership.status === "expired",
  };
}
