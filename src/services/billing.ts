import type { MembershipStatus, Plan } from "@domain/membership";

export interface BillingStatus {
  status: MembershipStatus;
  /** As the store writes them, in the parent's currency. */
  prices: Record<Plan, string>;
}

/** An app store's billing. It changes the server's Membership record, which the app then reads again. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  buy(plan: Plan): Promise<"bought" | "cancelled">;
  restore(): Promise<"restored" | "nothing">;
  manage(): Promise<void>;
}
