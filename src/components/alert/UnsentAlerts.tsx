import type { AlertKind } from "@domain/alert";
import { formatTime } from "@domain/dates";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useHolder } from "@/state/contexts";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";

const KIND_NAMES: Record<AlertKind, string> = {
  help: "An alert",
  safe: "“I’m safe”",
  practice: "A practice alert",
};

/** The newest alert that has not reached the server, so that none waits or fails unseen. */
export function UnsentAlerts({ onOpen }: { onOpen(id: string): void }): ReactNode {
  const unsent = useStore(useHolder().alerts.store, ({ outgoing }) => outgoing).filter(
    ({ phase }) => phase !== "accepted",
  );
  const newest = unsent.at(-1);
  if (!newest) return null;
  return (
    <List>
      <Row
        icon={newest.phase === "failed" ? "warning-outline" : "time-outline"}
        tone={newest.kind === "help" ? "bad" : "neutral"}
        title={`${KIND_NAMES[newest.kind]} ${newest.phase === "failed" ? "was not sent" : "is queued"}`}
        subtitle={`Raised at ${formatTime(newest.raisedAt)}${unsent.length > 1 ? `, and ${unsent.length - 1} before it` : ""}`}
        onPress={() => onOpen(newest.id)}
      />
    </List>
  );
}
