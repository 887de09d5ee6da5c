import type { Account } from "@domain/account";
import { ApiError } from "@domain/errors";
import { holdEnd, isHeld } from "@domain/hold";
import { isReadOnly, type Membership, membershipAt } from "@domain/membership";
import type { AccountRow } from "../queries/accounts";
import type { Session } from "../queries/sessions";

// What an account's and a session's rows mean at a given time.

export function showAccount(account: AccountRow): Account {
  const { id, email, name, country, phone, backupAddress, assistantId, createdAt, deleteRequestedAt } =
    account;
  return { id, email, name, country, phone, backupAddress, assistantId, createdAt, deleteRequestedAt };
}

export function showMembership(account: AccountRow, now: number): Membership {
  const { status, plan, trialEndsAt, currentPeriodEnd } = account;
  return membershipAt({ status, plan, trialEndsAt, currentPeriodEnd }, now);
}

export function requireMembership(account: AccountRow, now: number): void {
  if (isReadOnly(showMembership(account, now), now)) throw new ApiError("MEMBERSHIP_EXPIRED");
}

const resetTime = ({ pinResetAt }: AccountRow) => (pinResetAt ? Date.parse(pinResetAt) : null);

export function heldUntil(account: AccountRow, now: number): number | null {
  return holdEnd(resetTime(account), now);
}

export function holdCovers(account: AccountRow, record: { createdAt: string }, now: number): boolean {
  return isHeld(Date.parse(record.createdAt), resetTime(account), now);
}

export function isUnlocked({ unlockedUntil }: Session, now: number): boolean {
  return unlockedUntil !== null && now < Date.parse(unlockedUntil);
}
