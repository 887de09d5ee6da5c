import type { Delivery } from "@domain/alert";
import { formatTime } from "@domain/dates";
import type { Contact } from "@domain/records";
import { dotted } from "@domain/text";
import type { ReactNode } from "react";
import type { ChipProps } from "@/ui/Chip";
import { Row } from "@/ui/Row";
import { CallButton } from "../contacts/CallButton";

function chipFor({ status, confirmedAt }: Delivery): ChipProps {
  if (status === "pending") return { text: "Sending", tone: "warning" };
  if (status === "failed") return { text: "Failed", tone: "bad" };
  // Only a carrier's receipt says that it reached the handset.
  return { text: confirmedAt ? "Delivered" : "Sent", tone: "good" };
}

export function DeliveryRow({
  delivery,
  contact,
}: {
  delivery: Delivery;
  contact: Contact | undefined;
}): ReactNode {
  const { channel, sentAt, error } = delivery;
  return (
    <Row
      icon={channel === "sms" ? "chatbubble-outline" : "mail-outline"}
      title={contact?.name ?? "A deleted contact"}
      subtitle={dotted(channel === "sms" ? "Text" : "Email", error ?? (sentAt && formatTime(sentAt)))}
      chip={chipFor(delivery)}
      action={contact && <CallButton contact={contact} />}
    />
  );
}
