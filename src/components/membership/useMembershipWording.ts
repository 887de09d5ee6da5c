import { formatDate } from "@domain/dates";
import { accessEnd, type MembershipStatus, type Plan } from "@domain/membership";
import { countOf } from "@domain/text";
import { useMembership } from "@/state/useMembership";
import type { ChipProps } from "@/ui/Chip";

export const PLAN_LABELS: Record<Plan, string> = { monthly: "Monthly", yearly: "Yearly" };

interface Wording {
  title: string;
  chip: ChipProps;
  detail: string;
}

export function useMembershipWording(): Wording {
  const membership = useMembership();
  const { status, plan, daysLeft, currentPeriodEnd, trialEndsAt } = membership;
  const left = `${countOf(daysLeft, "day")} left`;
  const end = formatDate(accessEnd(membership));
  const wordings: Record<MembershipStatus, Wording> = {
    trial: {
      title: "Free trial",
      chip: { text: left, tone: daysLeft > 7 ? "good" : "warning" },
      detail: `Ends on ${end}`,
    },
    active: {
      title: plan ? `${PLAN_LABELS[plan]} plan` : "Membership",
      chip: { text: "Active", tone: "good" },
      detail: `Renews on ${formatDate(currentPeriodEnd ?? trialEndsAt)}`,
    },
    past_due: {
      title: "Payment overdue",
      chip: { text: left, tone: "warning" },
      detail: `Everything works until ${end}`,
    },
    canceled: {
      title: "Cancelled",
      chip: { text: left, tone: "warning" },
      detail: `Everything works until ${end}`,
    },
    expired: {
      title: "Membership ended",
      chip: { text: "Read-only", tone: "warning" },
      detail: "Viewing, export and alerts still work",
    },
  };
  return wordings[status];
}
