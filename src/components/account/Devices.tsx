import type { SignedInDevice } from "@domain/account";
import { formatMoment } from "@domain/dates";
import { type ReactNode, useCallback } from "react";
import { useApp, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { useNow } from "@/state/useNow";
import { type Remote, useRemote } from "@/state/useRemote";
import { Button } from "@/ui/Button";
import { Divided } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Loaded } from "../shell/Loaded";

export function useDevices(): Remote<{ items: SignedInDevice[] }> {
  const { backend } = useHolder();
  return useRemote(useCallback(() => backend.call("sessions.list"), [backend]));
}

function DeviceRow({
  id,
  client,
  deviceName,
  lastSeenAt,
  current,
  onSignedOut,
}: SignedInDevice & { onSignedOut(): Promise<void> }): ReactNode {
  const { dialogs, toasts } = useApp();
  const { backend } = useHolder();
  const isPhone = client === "phone";

  const signOut = useAction(async () => {
    await backend.call("sessions.delete", { params: { id } }).finally(onSignedOut);
    toasts.done(`${deviceName} is signed out.`);
  });

  async function ask() {
    const text = isPhone
      ? "It can no longer send alerts, and it erases its saved copy when it next connects."
      : "It loses access at once.";
    if (
      await dialogs.confirm({ title: `Sign out ${deviceName}?`, text, label: "Sign it out", look: "alert" })
    )
      signOut.onPress();
  }

  return (
    <Row
      icon={isPhone ? "phone-portrait-outline" : "laptop-outline"}
      title={deviceName}
      subtitle={`Last used ${formatMoment(lastSeenAt, useNow())}`}
      chip={current ? { text: isPhone ? "This phone" : "This browser", tone: "good" } : null}
    >
      {!current && (
        <Button
          look="quiet"
          size="compact"
          label="Sign out"
          spokenLabel={`Sign out ${deviceName}`}
          busy={signOut.busy}
          onPress={ask}
        />
      )}
    </Row>
  );
}

/** Every signed-in device, as rows for a card. */
export function Devices(): ReactNode {
  const devices = useDevices();
  return (
    <Loaded remote={devices} offline="Devices need a connection">
      {({ items }) => (
        <Divided>
          {[...items]
            .sort((left, right) => Number(left.current) - Number(right.current))
            .map((device) => (
              <DeviceRow key={device.id} {...device} onSignedOut={devices.reload} />
            ))}
        </Divided>
      )}
    </Loaded>
  );
}
