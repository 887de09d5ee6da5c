import type { ReactNode } from "react";
import { AssistantScreen } from "@/components/assistant/AssistantScreen";
import { RecentActions } from "@/components/assistant/RecentActions";
import { useAssistantActions } from "@/components/assistant/useAssistantActions";
import { MembersOnly } from "@/components/membership/MembersOnly";

function ActionLog(): ReactNode {
  return <RecentActions actions={useAssistantActions()} />;
}

export default function Assistant(): ReactNode {
  return (
    <MembersOnly stillAllowed={<ActionLog />}>
      <AssistantScreen />
    </MembersOnly>
  );
}
