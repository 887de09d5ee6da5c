import type { Family } from "@domain/family";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";
import { useHolder } from "@/state/contexts";
import { Screen } from "@/ui/Screen";
import { EmptyState, Spinner } from "@/ui/status";
import { SentAlert } from "./SentAlert";
import { WaitingAlert } from "./WaitingAlert";

interface Props {
  id: string;
  /** Null under the lock, where the screen shows counts but no names or numbers. */
  family: Family | null;
  onClose(): void;
  onRaised(id: string): void;
}

/** Follows one alert from the press to its last receipt. */
export function AlertStatus({ id, family, onClose, onRaised }: Props): ReactNode {
  const { alerts, sentAlerts, connection } = useHolder();
  const outgoing = useStore(alerts.store, (state) => state.outgoing.find((alert) => alert.id === id));
  const sent = useStore(sentAlerts.store, (state) => state[id]);
  const online = useStore(connection.store, (state) => state.online);

  const isWithServer = !outgoing || outgoing.phase === "accepted";
  useEffect(() => (isWithServer ? sentAlerts.follow(id) : undefined), [id, isWithServer, sentAlerts]);

  if (sent) return <SentAlert alert={sent} {...{ family, onClose, onRaised }} />;
  if (!isWithServer) return <WaitingAlert alert={outgoing} {...{ family, onClose }} />;
  return (
    <Screen title="Alert" closes onBack={onClose}>
      {sent === null ? (
        <EmptyState
          icon="search-outline"
          title="This alert is not here"
          text="It was cancelled before it left, or the address is wrong."
        />
      ) : online ? (
        <Spinner />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Its status needs a connection"
          text="We keep trying."
        />
      )}
    </Screen>
  );
}
