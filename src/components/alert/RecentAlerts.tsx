import { formatMoment } from "@domain/dates";
import { router } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { useRemote } from "@/state/useRemote";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { Loaded } from "../shell/Loaded";
import { goBack } from "../shell/navigation";
import { KIND_LABELS, STATUS_LOOKS } from "./alertLooks";
import { UnsentAlerts } from "./UnsentAlerts";

const KIND_ICONS = {
  help: "radio-outline",
  safe: "checkmark-circle-outline",
  practice: "school-outline",
} as const;
const open = (id: string) => router.push(`/alerts/${id}`);

export function RecentAlerts(): ReactNode {
  const { backend } = useHolder();
  const now = useNow();
  const alerts = useRemote(useCallback(() => backend.call("alerts.list"), [backend]));
  return (
    <Screen
      title="Recent alerts"
      kicker="What was sent"
      onBack={() => goBack()}
      footer={<Button icon="school-outline" label="Try a practice alert" onPress={() => open("practice")} />}
    >
      <UnsentAlerts onOpen={open} />
      <Loaded remote={alerts} offline="Recent alerts need a connection">
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="radio-outline"
              title="No alerts so far"
              text="Send a practice one, so that you know it arrives and your contacts know what it looks like."
            />
          ) : (
            <List>
              {items.map(({ id, kind, status, createdAt }) => (
                <Row
                  key={id}
                  icon={KIND_ICONS[kind]}
                  tone={kind === "help" ? "bad" : "neutral"}
                  title={KIND_LABELS[kind]}
                  subtitle={`Raised ${formatMoment(createdAt, now)}`}
                  chip={{ ...STATUS_LOOKS[status], icon: undefined }}
                  onPress={() => open(id)}
                />
              ))}
            </List>
          )
        }
      </Loaded>
    </Screen>
  );
}
