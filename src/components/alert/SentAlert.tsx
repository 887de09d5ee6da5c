import type { Alert, AlertKind } from "@domain/alert";
import { alertText, PRESET_MESSAGES } from "@domain/alertText";
import { SECOND_MS } from "@domain/clock";
import { formatMoment } from "@domain/dates";
import type { Family } from "@domain/family";
import { countOf, dotted } from "@domain/text";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useApp, useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { space } from "@/theme/tokens";
import { Announced } from "@/ui/Announced";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { EmptyState, Notice } from "@/ui/status";
import { KIND_LABELS, STATUS_LOOKS } from "./alertLooks";
import { AlertMessage } from "./AlertMessage";
import { ComposerButton } from "./ComposerButton";
import { DeliveryRow } from "./DeliveryRow";

interface Props {
  alert: Alert;
  family: Family | null;
  onClose(): void;
  onRaised(id: string): void;
}

const SLOW_TEXT_MS = 10 * SECOND_MS;

function describeReach({ deliveries, status }: Alert): string {
  if (status === "sending") return "We keep trying, even if you close the app";
  const reached = deliveries
    .filter((delivery) => delivery.status === "delivered")
    .map(({ contactId }) => contactId);
  const missed = new Set(deliveries.map(({ contactId }) => contactId).filter((id) => !reached.includes(id)));
  if (missed.size > 0) return `${countOf(missed.size, "contact")} got nothing. Call them.`;
  return status === "sent" ? "It has gone to every contact" : "Each contact was sent at least one";
}

/** An alert that the server has accepted, with each message's fate. */
export function SentAlert({ alert, family, onClose, onRaised }: Props): ReactNode {
  const { dialogs } = useApp();
  const { alerts, location, session } = useHolder();
  const permission = useStore(location.store, (state) => state.permission);
  const now = useNow(SECOND_MS);
  const { kind, channels, deliveries } = alert;
  const look = STATUS_LOOKS[alert.status];
  const ageMs = session.serverNow() - Date.parse(alert.createdAt);
  const sender = family?.account ?? null;
  const contactOf = (id: string) => family?.contacts.find((contact) => contact.id === id);

  const stuckTexts = deliveries.filter(
    ({ channel, status }) =>
      channel === "sms" && (status === "failed" || (status === "pending" && ageMs >= SLOW_TEXT_MS)),
  );
  const tally = `${deliveries.filter(({ status }) => status === "delivered").length} of ${countOf(deliveries.length, "message")} went out`;

  function sendFollowUp(nextKind: AlertKind) {
    const contactIds = [...new Set(deliveries.map(({ contactId }) => contactId))];
    onRaised(
      alerts.raise(
        { kind: nextKind, message: PRESET_MESSAGES[nextKind], channels, contactIds },
        { locateAfresh: true },
      ),
    );
  }

  async function confirmSafe() {
    const isConfirmed = await dialogs.confirm({
      title: "Are you safe?",
      text: "Your contacts will be told that there is no need to come.",
      label: "Yes, tell them",
      cancelLabel: "Not yet",
    });
    if (isConfirmed) sendFollowUp("safe");
  }

  const footer =
    kind === "help" ? (
      <>
        <Button
          look="quiet"
          icon="navigate-outline"
          label="Send my location again"
          onPress={() => sendFollowUp("help")}
        />
        {family ? (
          <Button icon="checkmark-circle-outline" label="Tell them I’m safe" onPress={confirmSafe} />
        ) : (
          <Button label="Done" onPress={onClose} />
        )}
      </>
    ) : (
      <Button label="Done" onPress={onClose} />
    );

  return (
    <Screen
      title={look.text}
      kicker={dotted(kind !== "help" && KIND_LABELS[kind], formatMoment(alert.createdAt, now))}
      closes
      onBack={onClose}
      footer={footer}
    >
      <Announced message={tally} style={{ gap: space.md }}>
        {!family && (
          <EmptyState icon={look.icon} tone={look.tone} title={tally} text={describeReach(alert)} />
        )}
        <List>
          {family && <Row icon={look.icon} tone={look.tone} title={tally} subtitle={describeReach(alert)} />}
          <AlertMessage text={alertText(sender, alert)} mapUrl={alert.mapUrl} />
        </List>
      </Announced>
      {!alert.mapUrl && kind !== "safe" && (
        <Notice
          icon="location-outline"
          title="It has no map link"
          text={`${permission && permission !== "granted" ? "Kinflare is not allowed to use your location." : "Your location was not available."} Call a contact and say where you are.`}
        />
      )}
      {stuckTexts.length > 0 && (
        <Notice
          icon="chatbubble-outline"
          title={`${countOf(stuckTexts.length, "text has", "texts have")} not gone out`}
        >
          <ComposerButton
            numbers={stuckTexts.flatMap(({ contactId }) => contactOf(contactId)?.phone ?? [])}
            text={alertText(sender, { ...alert, waitedS: ageMs / SECOND_MS })}
          />
        </Notice>
      )}
      {family && <SectionLabel>Delivery</SectionLabel>}
      {family && (
        <List>
          {deliveries.map((delivery, index) => (
            <DeliveryRow key={index} delivery={delivery} contact={contactOf(delivery.contactId)} />
          ))}
        </List>
      )}
    </Screen>
  );
}
