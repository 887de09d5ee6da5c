import { type AssistantCode, inTwoHalves } from "@domain/assistant";
import { SECOND_MS } from "@domain/clock";
import { formatPhone } from "@domain/phone";
import type { ReactNode } from "react";
import { useApp, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { useNow } from "@/state/useNow";
import { useRemote } from "@/state/useRemote";
import { colors, space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Card, Divider } from "@/ui/Card";
import { Column, Inline } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Notice } from "@/ui/status";
import { Text } from "@/ui/Text";
import { Loaded } from "../shell/Loaded";
import { goBack } from "../shell/navigation";
import { RecentActions } from "./RecentActions";
import { TimeLeft } from "./TimeLeft";
import { useAssistantActions } from "./useAssistantActions";

interface CodeProps extends AssistantCode {
  onRenewed(): Promise<void>;
}

function CodeCard({
  assistantId,
  code,
  expiresAt,
  phone,
  onRenewed,
  isUsable,
}: CodeProps & { isUsable: boolean }): ReactNode {
  const { links } = useApp().device;
  const { assistantCode, session } = useHolder();
  const renew = useAction(() => assistantCode.renew().then(onRenewed));
  useNow(SECOND_MS);
  const leftMs = Date.parse(expiresAt) - session.serverNow();
  const isValid = isUsable && leftMs > 0;

  return (
    <Card style={{ padding: space.xl }}>
      <Column gap={space.xs}>
        <Text variant="kicker">Assistant ID</Text>
        <Text variant="title" selectable style={{ letterSpacing: 3 }}>
          {inTwoHalves(assistantId)}
        </Text>
      </Column>
      <Divider />
      <Column gap={space.xs}>
        <Text variant="kicker">One-time code</Text>
        {isValid ? (
          <Inline style={{ justifyContent: "space-between" }}>
            <Text variant="display" selectable>
              {inTwoHalves(code)}
            </Text>
            <TimeLeft ms={leftMs} />
          </Inline>
        ) : (
          <Text variant="heading">{leftMs > 0 ? "This code is used up" : "This code has expired"}</Text>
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
      <Button
        look={isValid ? "plain" : "quiet"}
        size="compact"
        icon="refresh"
        label="Get a new code"
        {...renew}
      />
    </Card>
  );
}

function CodeWithActions(props: CodeProps): ReactNode {
  const actions = useAssistantActions();
  return (
    <>
      <CodeCard {...props} isUsable={actions.value?.hasUsableCode ?? true} />
      <RecentActions actions={actions} />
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
        {(current) => <CodeWithActions key={current.code} {...current} onRenewed={code.reload} />}
      </Loaded>
    </Screen>
  );
}
