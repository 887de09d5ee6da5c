import { z } from "zod";
import { DAY_MS, MINUTE_MS, toInstant } from "./clock";
import { instant } from "./fields";

export const MEMBERSHIP_STATUSES = ["trial", "active", "past_due", "expired", "canceled"] as const;
export const PLANS = ["monthly", "yearly"] as const;
export const TRIAL_MS = 30 * DAY_MS;
export const PAST_DUE_GRACE_MS = 7 * DAY_MS;

export const membershipSchema = z.object({
  status: z.enum(MEMBERSHIP_STATUSES),
  plan: z.enum(PLANS).nullable(),
  trialEndsAt: instant,
  currentPeriodEnd: instant.nullable(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type MembershipStatus = Membership["status"];
export type Plan = (typeof PLANS)[number];

export function startTrial(now: number): Membership {
  return { status: "trial", plan: null, trialEndsAt: toInstant(now + TRIAL_MS), currentPeriodEnd: null };
}

/** When full access stops unless something is paid. */
export function accessEnd({ status, trialEndsAt, currentPeriodEnd }: Membership): number {
  const paidUntil = Date.parse(status === "trial" ? trialEndsAt : (currentPeriodEnd ?? trialEndsAt));
  return status === "active" || status === "past_due" ? paidUntil + PAST_DUE_GRACE_MS : paidUntil;
}

/** The record with the status that its dates give it now. A renewal that never came is past due. */
export function membershipAt(membership: Membership, now: number): Membership {
  const end = accessEnd(membership);
  if (now >= end) return { ...membership, status: "expired" };
  const unpaid = membership.status === "active" && now >= end - PAST_DUE_GRACE_MS;
  return unpaid ? { ...membership, status: "past_due" } : membership;
}

export function isReadOnly(membership: Membership, now: number): boolean {
  return membershipAt(membership, now).status === "expired";
}

export function daysOfAccessLeft(membership: Membership, now: number): number {
  const remainingMs = accessEnd(membership) - now;
  if (remainingMs <= 0) return 0;
  // A client's `now` lags the server's by the network latency, which would round a new period up by a day.
  return Math.max(1, Math.ceil((remainingMs - MINUTE_MS) / DAY_MS));
}

const PLAN_MS: Record<Plan, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** The record with that status. Without `until`, it gets dates that make the status true now. */
export function withStatus(
  current: Membership,
  { status, plan: chosen, until }: { status: MembershipStatus; plan?: Plan | null; until?: number },
  now: number,
): Membership {
  if (status === "trial") return startTrial(until === undefined ? now : until - TRIAL_MS);
  const plan = chosen ?? current.plan ?? (status === "expired" ? null : "monthly");
  if (!plan) return { status, plan, trialEndsAt: toInstant(until ?? now), currentPeriodEnd: null };
  const isPaidUp = status === "active" || status === "canceled";
  const currentPeriodEnd = toInstant(until ?? (isPaidUp ? now + PLAN_MS[plan] : now));
  return { status, plan, trialEndsAt: current.trialEndsAt, currentPeriodEnd };
}
