import { formatTime } from "@domain/dates";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useHolder } from "@/state/contexts";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";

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
        tone="bad"
        title={newest.phase === "failed" ? "An alert was not sent" : "An alert is queued"}
        subtitle={`Raised at ${formatTime(newest.raisedAt)}${unsent.length > 1 ? `, and ${unsent.length - 1} before it` : ""}`}
        onPress={() => onOpen(newest.id)}
      />
    </List>
  );
}
