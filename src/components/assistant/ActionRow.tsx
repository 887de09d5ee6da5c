import type { AssistantAction } from "@domain/assistant";
import { formatMoment } from "@domain/dates";
import { formatPhone } from "@domain/phone";
import { dotted } from "@domain/text";
import type { ReactNode } from "react";
import { useApp } from "@/state/contexts";
import type { ChipProps } from "@/ui/Chip";
import type { IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";

const STATUS_CHIPS: Record<NonNullable<AssistantAction["status"]>, ChipProps> = {
  sending: { text: "Sending", tone: "warning" },
  sent: { text: "Sent", tone: "good" },
  failed: { text: "Failed", tone: "bad" },
};

function describe({ type, channel, status, documentTitles }: AssistantAction): {
  icon: IconName;
  title: string;
} {
  const titles = documentTitles.join(", ");
  if (type === "opened") return { icon: "lock-open-outline", title: "Locker opened" };
  if (type === "refused") return { icon: "hand-left-outline", title: "A wrong or old code was refused" };
  if (type === "viewed") return { icon: "eye-outline", title: `${titles} viewed` };
  const verb = `${status === "failed" ? "not " : ""}${channel === "fax" ? "faxed" : "emailed"}`;
  return { icon: channel === "fax" ? "print-outline" : "mail-outline", title: `${titles} ${verb}` };
}

export function ActionRow(action: AssistantAction): ReactNode {
  const { clock } = useApp();
  const { destination, at, error, status } = action;
  const subtitle = dotted(destination && formatPhone(destination), formatMoment(at, clock.now()));
  return (
    <Row
      {...describe(action)}
      subtitle={error ? `${subtitle}\n${error}` : subtitle}
      chip={status && STATUS_CHIPS[status]}
    />
  );
}
