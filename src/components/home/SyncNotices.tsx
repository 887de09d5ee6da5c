import { countOf } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useApp, useHolder } from "@/state/contexts";
import { useRefreshOnFocus } from "@/state/useRefreshOnFocus";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Notice } from "@/ui/status";

/** Reads the family again when its screen comes into view, and says if anything is not in step. */
export function SyncNotices(): ReactNode {
  const { phone } = useApp().device;
  const { connection, family } = useHolder();
  const online = useStore(connection.store, (state) => state.online);
  const { queue, notSaved } = useStore(family.queue.store);
  useRefreshOnFocus();

  const waiting = `${countOf(queue.length, "change")} will be sent when it is back.${phone ? "" : " Keep this tab open."}`;
  return (
    <>
      {notSaved.length > 0 && (
        <List>
          <Row
            icon="alert-circle-outline"
            tone="warning"
            title="Not saved"
            subtitle={`${countOf(notSaved.length, "change needs", "changes need")} your decision`}
            onPress={() => router.push("/not-saved")}
          />
        </List>
      )}
      {!online && (
        <Notice
          icon="cloud-offline-outline"
          tone="neutral"
          title="No connection"
          text={queue.length > 0 ? waiting : "You are seeing what was last saved."}
        />
      )}
    </>
  );
}
