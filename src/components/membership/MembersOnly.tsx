import { router } from "expo-router";
import type { ReactNode } from "react";
import { useMembership } from "@/state/useMembership";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { goBack } from "../shell/navigation";

/** Once the membership has ended, shows the membership prompt in place of a form or the assistant. */
export function MembersOnly({
  stillAllowed,
  children,
}: {
  stillAllowed?: ReactNode;
  children: ReactNode;
}): ReactNode {
  if (!useMembership().readOnly) return children;
  return (
    <Screen title="Read-only" kicker="Membership" closes onBack={() => goBack()}>
      <EmptyState
        icon="card-outline"
        title="Your membership has ended"
        text="Renew it to add or change things and to call the assistant. You can always view and export what you saved, and send alerts."
      >
        <Button label="See membership" onPress={() => router.push("/membership")} />
      </EmptyState>
      {stillAllowed}
    </Screen>
  );
}
