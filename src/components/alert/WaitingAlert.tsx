import { MAX_RECIPIENTS } from "@domain/alert";
import { alertText, mapUrl } from "@domain/alertText";
import { formatMoment } from "@domain/dates";
import type { Family } from "@domain/family";
import { flaggedPeople } from "@domain/recipients";
import type { ReactNode } from "react";
import { contentOf, type OutgoingAlert } from "@/services/alerts/alertQueue";
import { useApp, useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Notice, Spinner } from "@/ui/status";
import { AlertMessage } from "./AlertMessage";
import { ComposerButton } from "./ComposerButton";

interface Props {
  alert: OutgoingAlert;
  family: Family | null;
  onClose(): void;
}

const TITLES = {
  locating: "Finding you",
  sending: "Sending",
  accepted: "Sending",
  queued: "Alert queued",
  failed: "Not sent",
};

function numbersFor({ contactIds }: OutgoingAlert, family: Family | null): string[] {
  const contacts = family?.contacts ?? [];
  const chosen = contactIds
    ? contacts.filter(({ id }) => contactIds.includes(id))
    : flaggedPeople(contacts).slice(0, MAX_RECIPIENTS).flat();
  return [...new Set(chosen.flatMap(({ phone }) => phone ?? []))];
}

/** An alert that is still on this device. */
export function WaitingAlert({ alert, family, onClose }: Props): ReactNode {
  const { dialogs } = useApp();
  const { alerts } = useHolder();
  const now = useNow();
  const { id, phase, error } = alert;
  const content = contentOf(alert, now);
  const text = alertText(family?.account ?? null, content);

  function remove() {
    onClose();
    alerts.remove(id);
  }

  async function confirmCancel() {
    const question = {
      title: "Cancel this alert?",
      text: "It will not be sent when the connection returns.",
      cancelLabel: "Keep trying",
    };
    if (await dialogs.confirm({ ...question, label: "Cancel the alert", look: "alert" })) remove();
  }

  const footer = (
    <>
      {phase === "locating" && (
        <Button look="alert" size="large" label="Send now" onPress={() => alerts.sendNow(id)} />
      )}
      {phase === "locating" && <Button look="quiet" label="Cancel" onPress={remove} />}
      {(phase === "queued" || phase === "failed") && (
        <ComposerButton numbers={numbersFor(alert, family)} text={text} />
      )}
      {phase === "queued" && <Button look="quiet" label="Try again now" onPress={() => alerts.sendNow(id)} />}
      {phase === "queued" && family && (
        <Button look="plain" size="compact" label="Cancel this alert" onPress={confirmCancel} />
      )}
      {phase === "failed" && <Button look="quiet" label="Dismiss" onPress={remove} />}
    </>
  );

  return (
    <Screen
      title={TITLES[phase]}
      kicker={formatMoment(alert.raisedAt, now)}
      closes
      onBack={onClose}
      footer={footer}
    >
      {phase === "locating" && (
        <Notice
          icon="navigate-outline"
          tone="neutral"
          title="Waiting for your location"
          text="The alert goes within 10 seconds, with or without it."
        />
      )}
      {phase === "queued" && (
        <Notice
          icon="cloud-offline-outline"
          title="Nobody has this alert yet"
          text={`${error ?? "Kinflare cannot be reached."} Keep the app open: the alert goes by itself as soon as it can, for up to 24 hours.`}
        />
      )}
      {phase === "failed" && (
        <Notice icon="warning-outline" tone="bad" title="Nobody got this alert" text={error} />
      )}
      <List>
        <AlertMessage text={text} mapUrl={mapUrl(content)} />
      </List>
      {(phase === "locating" || phase === "sending") && <Spinner label={TITLES[phase]} />}
    </Screen>
  );
}
