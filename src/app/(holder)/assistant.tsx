import type { ReactNode } from "react";
import { MembersOnly } from "@/components/membership/MembersOnly";
import { AssistantScreen, RecentActions } from "@/components/assistant/AssistantScreen";

export default function Assistant(): ReactNode {
  return (
    <MembersOnly stillAllowed={<RecentActions />}>
      <AssistantScreen />
    </MembersOnly>
  );
}
