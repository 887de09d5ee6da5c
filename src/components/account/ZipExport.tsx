import { formatBytes } from "@domain/text";
import { type ReactNode, useEffect, useState } from "react";
import { useApp, useHolder } from "@/state/contexts";
import { errorText } from "@/state/errorText";
import { useTakeaway } from "@/state/useTakeaway";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { EmptyState, ProgressBar } from "@/ui/status";
import { Text } from "@/ui/Text";
import { PinStep } from "../lock/PinStep";
import { goBack } from "../shell/navigation";
import { HoldNotice } from "./HoldNotice";
import { useLockerBytes } from "./Takeaways";

type Stage =
  | { name: "pin" | "done" }
  | { name: "failed"; reason: string }
  | { name: "running"; controller: AbortController };

/** Asks for the PIN, then downloads the ZIP. Leaving the screen cancels it, and so does the lock. */
export function ZipExport({ includeSecrets }: { includeSecrets: boolean }): ReactNode {
  const { phone } = useApp().device;
  const { lock, autoLock } = useHolder();
  const { exportEverything } = useTakeaway();
  const expectedBytes = useLockerBytes();
  const [stage, setStage] = useState<Stage>({ name: "pin" });
  const [receivedBytes, setReceivedBytes] = useState(0);
  const close = () => goBack("/export");

  useEffect(() => (stage.name === "running" ? () => stage.controller.abort() : undefined), [stage]);

  function onProgress(bytes: number) {
    // Watching a long download is not idling.
    autoLock.touch();
    setReceivedBytes(bytes);
  }

  async function start(pin: string) {
    await lock.confirm(pin);
    const controller = new AbortController();
    setReceivedBytes(0);
    setStage({ name: "running", controller });
    await exportEverything({ includeSecrets, controller, onProgress }).then(
      () => setStage({ name: "done" }),
      (error: unknown) => setStage({ name: "failed", reason: errorText(error) }),
    );
  }

  if (stage.name === "pin") {
    return (
      <PinStep
        title="Enter your PIN to export"
        text={`The ZIP ${includeSecrets ? "includes" : "leaves out"} passwords, document numbers and payment cards.`}
        onPin={start}
        onBack={close}
      />
    );
  }
  return (
    <Screen title="Export" kicker="Everything, as a ZIP" closes onBack={close}>
      {stage.name === "running" && (
        <Card>
          <Text variant="heading">Downloading</Text>
          <ProgressBar label="Download" fraction={receivedBytes / (expectedBytes || 1)} />
          <Text variant="secondary">{formatBytes(receivedBytes)} so far. Keep this screen open.</Text>
          <Button look="quiet" label="Cancel" onPress={close} />
        </Card>
      )}
      {stage.name === "failed" && (
        <EmptyState icon="cloud-offline-outline" title="The download stopped" text={stage.reason}>
          <Button label="Try again" onPress={() => setStage({ name: "pin" })} />
        </EmptyState>
      )}
      {stage.name === "done" && (
        <EmptyState
          icon="checkmark"
          title="Your ZIP is ready"
          text={`Unpack it and open index.html. It has no PIN, so ${phone ? "keep it somewhere safe" : "on a borrowed computer delete it from Downloads when you are done"}.`}
        >
          <Button label="Done" onPress={close} />
        </EmptyState>
      )}
      {includeSecrets && <HoldNotice />}
    </Screen>
  );
}
