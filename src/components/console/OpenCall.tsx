import { type AssistantAction, type Call, type ConsoleDocument, inTwoHalves } from "@domain/assistant";
import { SECOND_MS } from "@domain/clock";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import type { Backend } from "@/services/api/backend";
import { useAction } from "@/state/useAction";
import { useNow } from "@/state/useNow";
import { useRemote } from "@/state/useRemote";
import { space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Header } from "@/ui/Header";
import { Inline, Split } from "@/ui/layout";
import { SectionLabel } from "@/ui/SectionLabel";
import { ActionRow } from "../assistant/ActionRow";
import { TimeLeft } from "../assistant/TimeLeft";
import { Loaded } from "../shell/Loaded";
import { CallerDocument, CallerDocuments } from "./CallerDocuments";
import { SendForm } from "./SendForm";

interface Props {
  backend: Backend;
  call: Call;
  sends: AssistantAction[];
  onChanged(): Promise<void>;
}

function CallTimer({ expiresAt, onExpired }: { expiresAt: string; onExpired(): void }): ReactNode {
  const leftMs = Date.parse(expiresAt) - useNow(SECOND_MS);
  // It asks each second from then on, in case this computer's clock is ahead of the server's.
  const secondsOver = Math.max(0, Math.ceil(-leftMs / SECOND_MS));
  useEffect(() => void (secondsOver > 0 && onExpired()), [secondsOver, onExpired]);
  return <TimeLeft ms={leftMs} />;
}

export function OpenCall({ backend, call, sends, onChanged }: Props): ReactNode {
  const { id, holderName, assistantId, expiresAt } = call;
  const documents = useRemote(
    useCallback(() => backend.call("console.documents", { params: { id } }), [backend, id]),
  );
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [viewing, setViewing] = useState<ConsoleDocument | null>(null);
  const end = useAction(() => backend.call("console.endCall", { params: { id } }).finally(onChanged));

  const locker = viewing ? (
    <CallerDocument backend={backend} callId={id} document={viewing} onClose={() => setViewing(null)} />
  ) : (
    <Loaded remote={documents} offline="The locker needs a connection">
      {({ items }) => (
        <CallerDocuments
          documents={items}
          chosenIds={chosenIds}
          onChoose={setChosenIds}
          onView={setViewing}
        />
      )}
    </Loaded>
  );
  const sending = (
    <>
      <SectionLabel>Send</SectionLabel>
      <SendForm backend={backend} call={call} documentIds={chosenIds} onSettled={onChanged} />
      {sends.length > 0 && <SectionLabel>On this call</SectionLabel>}
      {sends.length > 0 && (
        <List>
          {sends.map((action) => (
            <ActionRow key={action.id} {...action} />
          ))}
        </List>
      )}
    </>
  );

  return (
    <>
      <Inline gap={space.md}>
        <View style={{ flexGrow: 1, flexBasis: 260 }}>
          <Header
            title={`${holderName}’s locker`}
            kicker={`Caller confirmed · ${inTwoHalves(assistantId)}`}
          />
        </View>
        <CallTimer expiresAt={expiresAt} onExpired={onChanged} />
        <Button look="quiet" size="compact" label="End access" {...end} />
      </Inline>
      <Split left={locker} right={sending} leftShare={0.62} />
    </>
  );
}
