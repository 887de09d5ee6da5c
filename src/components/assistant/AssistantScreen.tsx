import { type AssistantCode, inTwoHalves } from "@domain/assistant";
import { SECOND_MS } from "@domain/clock";
import { formatPhone } from "@domain/phone";
import { type ReactNode, useCallback, useEffect } from "react";
import { useApp, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { useNow } from "@/state/useNow";
import { usePaged } from "@/state/usePaged";
import { useRemote } from "@/state/useRemote";
import { colors, space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Card, Divider, List } from "@/ui/Card";
import { Column, Inline } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { Notice } from "@/ui/status";
import { Text } from "@/ui/Text";
import { Loaded } from "../shell/Loaded";
import { goBack } from "../shell/navigation";
import { ShowMore } from "../shell/ShowMore";
import { ActionRow } from "./ActionRow";
import { TimeLeft } from "./TimeLeft";

const ACTIONS_POLL_MS = 5 * SECOND_MS;

function CodeCard({
  assistantId,
  code,
  expiresAt,
  phone,
  onRenewed,
}: AssistantCode & { onRenewed(): Promise<void> }): ReactNode {
  const { links } = useApp().device;
  const { assistantCode, session } = useHolder();
  const renew = useAction(() => assistantCode.renew().then(onRenewed));
  useNow(SECOND_MS);
  const leftMs = Date.parse(expiresAt) - session.serverNow();

  return (
    <Card style={{ padding: space.xl, paddingBottom: space.sm }}>
      <Column gap={space.xs}>
        <Text variant="kicker">Assistant ID</Text>
        <Text variant="title" selectable style={{ letterSpacing: 3 }}>
          {inTwoHalves(assistantId)}
        </Text>
      </Column>
      <Divider />
      <Column gap={space.xs}>
        <Text variant="kicker">One-time code</Text>
        {leftMs > 0 ? (
          <Inline style={{ justifyContent: "space-between" }}>
            <Text variant="display" selectable>
              {inTwoHalves(code)}
            </Text>
            <TimeLeft ms={leftMs} />
          </Inline>
        ) : (
          <Text variant="heading">This code has expired</Text>
        )}
      </Column>
      {phone ? (
        <>
          <Button icon="call" label="Call the assistant line" onPress={() => links.open(`tel:${phone}`)} />
          <Text variant="secondary" centered selectable>
            Or dial {formatPhone(phone)} from any phone.
          </Text>
        </>
      ) : (
        <Notice
          icon="call-outline"
          title="No assistant line is set up"
          text="Ask whoever runs your Kinflare service for the number."
        />
      )}
      <Button look="plain" size="compact" icon="refresh" label="Get a new code" {...renew} />
    </Card>
  );
}

/** Stays live, so that the parent sees each step while still on the call. */
export function RecentActions(): ReactNode {
  const { clock } = useApp();
  const { backend } = useHolder();
  const actions = useRemote(useCallback(() => backend.call("assistant.actions"), [backend]));
  const { value, reload } = actions;
  const { shown, showMore } = usePaged(value?.items ?? []);
  useEffect(() => value && clock.after(ACTIONS_POLL_MS, reload), [clock, value, reload]);

  return (
    <>
      <SectionLabel>Recent actions</SectionLabel>
      <Loaded remote={actions} offline="This list needs a connection">
        {({ items }) =>
          items.length === 0 ? (
            <Text color={colors.muted}>
              None yet. Everything that an assistant opens, views or sends is listed here.
            </Text>
          ) : (
            <List>
              {shown.map((action) => (
                <ActionRow key={action.id} {...action} />
              ))}
            </List>
          )
        }
      </Loaded>
      <ShowMore showMore={showMore} />
    </>
  );
}

export function AssistantScreen(): ReactNode {
  const code = useRemote(useHolder().assistantCode.current);
  return (
    <Screen title="Call Assistant" kicker="Day and night" onBack={() => goBack()}>
      <Text color={colors.muted}>
        An assistant can email or fax your documents. Read these out when asked.
      </Text>
      <Loaded remote={code} offline="A code needs a connection">
        {(current) => <CodeCard {...current} onRenewed={code.reload} />}
      </Loaded>
      {code.value && <RecentActions />}
    </Screen>
  );
}
