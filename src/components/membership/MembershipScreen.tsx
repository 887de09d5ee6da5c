import { type Plan, PLANS } from "@domain/membership";
import { type ReactNode, useCallback, useState } from "react";
import type { Billing } from "@/services/billing";
import { useApp, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { useMembership } from "@/state/useMembership";
import { useRemote } from "@/state/useRemote";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Inline } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { Notice } from "@/ui/status";
import { goBack } from "../shell/navigation";
import { PLAN_LABELS, useMembershipWording } from "./useMembershipWording";

const PLAN_TERMS: Record<Plan, string> = { monthly: "Renews every month", yearly: "Renews once a year" };

function Purchases({ billing, plan }: { billing: Billing; plan: Plan }): ReactNode {
  const { toasts } = useApp();
  const { family } = useHolder();
  const membership = useMembership();
  const isCurrent = membership.status === "active" && membership.plan === plan;

  const buy = useAction(async () => {
    if ((await billing.buy(plan).finally(family.refresh)) === "bought")
      toasts.done("Thank you. Your membership is active.");
  });
  const restore = useAction(async () => {
    if ((await billing.restore().finally(family.refresh)) === "restored")
      toasts.done("Your purchase is restored.");
    else toasts.problem("There is no purchase to restore.");
  });
  const manage = useAction(() => billing.manage().finally(family.refresh));

  return (
    <>
      <Button label={isCurrent ? "This is your plan" : `Buy ${plan}`} disabled={isCurrent} {...buy} />
      <Inline style={{ justifyContent: "center" }}>
        <Button look="plain" size="compact" label="Restore purchase" {...restore} />
        <Button look="plain" size="compact" label="Manage" {...manage} />
      </Inline>
    </>
  );
}

export function MembershipScreen(): ReactNode {
  const { billing } = useHolder();
  const { title, chip, detail } = useMembershipWording();
  const [chosen, setChosen] = useState<Plan>(useMembership().plan ?? "yearly");
  const readStatus = useCallback(async () => billing?.getStatus(), [billing]);
  const prices = useRemote(readStatus).value?.prices;

  return (
    <Screen
      title="Membership"
      kicker="Your account"
      onBack={() => goBack("/settings")}
      footer={billing && <Purchases billing={billing} plan={chosen} />}
    >
      <List>
        <Row icon="time-outline" tone={chip.tone} title={title} subtitle={detail} chip={chip} />
      </List>
      <SectionLabel>Plans</SectionLabel>
      <List>
        {PLANS.map((plan) => (
          <Row
            key={plan}
            title={PLAN_LABELS[plan]}
            subtitle={PLAN_TERMS[plan]}
            value={prices?.[plan]}
            {...(billing && { checked: plan === chosen, onPress: () => setChosen(plan) })}
          />
        ))}
      </List>
      {!billing && (
        <Notice
          icon="information-circle-outline"
          tone="neutral"
          title="Purchases are not available in this build"
          text="Whoever runs your Kinflare service can renew your membership."
        />
      )}
      <SectionLabel>What it covers</SectionLabel>
      <List>
        <Row
          icon="create-outline"
          title="With a membership"
          subtitle="Add and change profiles, documents and passwords, and call the assistant day and night"
        />
        <Row
          icon="radio-outline"
          tone="bad"
          title="Always, even without one"
          subtitle="Send alerts, and view and export everything you saved"
        />
      </List>
    </Screen>
  );
}
