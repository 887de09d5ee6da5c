import type { MembershipStatus } from "@domain/membership";
import { type ReactNode, type RefObject, useState } from "react";
import { Panel } from "./controls";

const STATUSES: Record<MembershipStatus, string> = {
  trial: "Trial",
  active: "Active",
  past_due: "Past due",
  canceled: "Cancelled",
  expired: "Expired",
};

export function MembershipPanel({ phone }: { phone: RefObject<HTMLIFrameElement | null> }): ReactNode {
  const [outcome, setOutcome] = useState("Sets the signed-in account’s status, as a store would.");

  async function choose(status: MembershipStatus): Promise<void> {
    const setMembership = phone.current?.contentWindow?.setMembership;
    if (!setMembership) return setOutcome("Sign in on the phone first.");
    try {
      await setMembership(status);
      setOutcome(`The membership is now: ${STATUSES[status]}.`);
    } catch (error) {
      setOutcome((error as Error).message);
    }
  }

  return (
    <Panel title="Membership">
      <div className="row controls">
        {(Object.keys(STATUSES) as MembershipStatus[]).map((status) => (
          <button key={status} onClick={() => void choose(status)}>
            {STATUSES[status]}
          </button>
        ))}
        <p role="status">{outcome}</p>
      </div>
    </Panel>
  );
}
