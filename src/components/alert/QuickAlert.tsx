import { CHANNELS, MAX_RECIPIENTS } from "@domain/alert";
import { PRESET_MESSAGES } from "@domain/alertText";
import { flaggedPeople } from "@domain/recipients";
import { countOf, dotted } from "@domain/text";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { hasContactEdits } from "@/services/alerts/alertQueue";
import { useApp, useHolder } from "@/state/contexts";
import { HoldPanel } from "@/ui/AlertPanel";
import { useHardwareBack } from "@/ui/useHardwareBack";
import { AlertStatus } from "./AlertStatus";
import { UnsentAlerts } from "./UnsentAlerts";

function HoldToSend({ onRaised }: { onRaised(id: string): void }): ReactNode {
  const { dialogs } = useApp();
  const { alerts, family, location, session } = useHolder();
  const contacts = useStore(family.store, (state) => state.family?.contacts);
  const serverCount = useStore(session.store, ({ facts }) => facts?.alertRecipients);

  // The server chooses the recipients, unless this phone knows of a change to them that it has not heard.
  const ownChoice =
    contacts && hasContactEdits(family) ? flaggedPeople(contacts).slice(0, MAX_RECIPIENTS) : null;
  const count = ownChoice?.length ?? serverCount;

  function send() {
    const contactIds = ownChoice?.flat().map(({ id }) => id) ?? null;
    onRaised(
      alerts.raise({ kind: "help", message: PRESET_MESSAGES.help, channels: [...CHANNELS], contactIds }),
    );
  }

  async function confirm() {
    const question = {
      title: "Send an alert now?",
      text: "Your alert contacts get a text and an email with your location.",
    };
    if (await dialogs.confirm({ ...question, label: "Send alert", look: "alert" })) send();
  }

  return (
    <HoldPanel
      title="Hold to send alert"
      text={dotted(
        "No PIN needed",
        count !== undefined && (count ? countOf(count, "contact") : "no contacts yet"),
      )}
      onTouch={location.search}
      onHold={send}
      onPress={confirm}
    />
  );
}

/** Passes the hold-to-send footer to `children`, and replaces them with the status of the alert it sends. */
export function QuickAlert({ children }: { children(holdToSend: ReactNode): ReactNode }): ReactNode {
  const [shownId, setShownId] = useState<string | null>(null);
  const closeStatus = () => setShownId(null);
  useHardwareBack(shownId ? closeStatus : undefined);

  if (shownId) return <AlertStatus id={shownId} family={null} onClose={closeStatus} onRaised={setShownId} />;
  return children(
    <>
      <UnsentAlerts onOpen={setShownId} />
      <HoldToSend onRaised={setShownId} />
    </>,
  );
}
