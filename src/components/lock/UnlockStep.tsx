import { MINUTE_MS, SECOND_MS } from "@domain/clock";
import { formatCountdown } from "@domain/dates";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { AuthPage } from "../auth/AuthPage";
import { PinStep } from "./PinStep";

/** The PIN pad, or the countdown of a lockout. */
export function UnlockStep({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const { lock } = useHolder();
  const { tries, changedElsewhere } = useStore(lock.store);
  const now = useNow(tries.lockedUntil === null ? MINUTE_MS : SECOND_MS);
  const waitMs = (tries.lockedUntil ?? 0) - now;

  if (waitMs > 0) {
    return (
      <AuthPage
        title="Locked for 5 minutes"
        text="The PIN was wrong 5 times. You can still send an alert."
        footer={footer}
      >
        <Card role="timer">
          <Text variant="kicker" centered>
            Try again in
          </Text>
          <Text variant="display" centered>
            {formatCountdown(waitMs)}
          </Text>
        </Card>
        {children}
      </AuthPage>
    );
  }
  return (
    <PinStep
      title="Enter your PIN"
      text={changedElsewhere ? "Your PIN was changed on another device." : null}
      submitLabel="Unlock"
      onPin={lock.unlock}
      footer={footer}
    >
      {children}
    </PinStep>
  );
}
