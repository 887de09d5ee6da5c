import { MAX_RECIPIENTS } from "@domain/alert";
import { alertText, mapUrl } from "@domain/alertText";
import { formatMoment } from "@domain/dates";
import type { Family } from "@domain/family";
import { flaggedPeople } from "@domain/recipients";
import { type ComponentProps, type ReactNode, useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { contentOf, type OutgoingAlert } from "@/services/alerts/alertQueue";
import { useApp, useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { colors } from "@/theme/tokens";
import { Announced } from "@/ui/Announced";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { AlertMessage } from "./AlertMessage";
import { ComposerButton } from "./ComposerButton";

interface Props {
  alert: OutgoingAlert;
  family: Family | null;
  onClose(): void;
}

function describe({ phase, error }: OutgoingAlert): { heading: string } & ComponentProps<typeof EmptyState> {
  switch (phase) {
    case "locating":
      return {
        heading: "Finding you",
        icon: "navigate-outline",
        title: "Waiting for your location",
        text: "The alert goes within 10 seconds, with or without it.",
      };
    case "queued":
      return {
        heading: "Alert queued",
        icon: "cloud-offline-outline",
        tone: "warning",
        title: "Keep the app open",
        text: `${error ?? "Kinflare cannot be reached."} The alert goes by itself as soon as it can, for up to 24 hours.`,
      };
    case "failed":
      return {
        heading: "Not sent",
        icon: "warning-outline",
        tone: "bad",
        title: "Nobody got this alert",
        text: error,
      };
    default:
      return { heading: "Sending", icon: "radio-outline", title: "Your alert is on its way" };
  }
}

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
  const { id, phase } = alert;
  const { heading, ...news } = describe(alert);
  const content = contentOf(alert, now);
  const text = alertText(family?.account ?? null, content);

  // The alert is sent even while the cancel dialog is open, and can then no longer be cancelled.
  useEffect(() => dialogs.cancel, [dialogs]);

  function remove() {
    onClose();
    alerts.remove(id);
  }

  async function confirmCancel() {
    const question = {
      title: "Cancel this alert?",
      text: "Nobody will get it.",
      cancelLabel: "Keep sending",
    };
    if (await dialogs.confirm({ ...question, label: "Cancel the alert", look: "alert" })) remove();
  }

  const footer = (
    <>
      {phase === "locating" && (
        <Button look="alert" size="large" label="Send now" onPress={() => alerts.sendNow(id)} />
      )}
      {phase === "locating" && <Button look="quiet" label="Cancel" onPress={confirmCancel} />}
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
      title={heading}
      kicker={formatMoment(alert.raisedAt, now)}
      closes
      onBack={onClose}
      footer={footer}
    >
      <Announced message={news.title}>
        <EmptyState {...news}>
          {!news.tone && <ActivityIndicator aria-hidden color={colors.action} />}
        </EmptyState>
      </Announced>
      <List>
        <AlertMessage text={text} mapUrl={mapUrl(content)} />
      </List>
    </Screen>
  );
}
