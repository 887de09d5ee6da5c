import { isExhausted } from "@domain/pin";
import { type ReactNode, useState } from "react";
import { BackHandler } from "react-native";
import { useStore } from "zustand";
import type { CodeAnswer } from "@/services/auth";
import { useApp, useHolder } from "@/state/contexts";
import { useHoldEnd } from "@/state/useHoldEnd";
import { Button } from "@/ui/Button";
import { Inline } from "@/ui/layout";
import { useHardwareBack } from "@/ui/useHardwareBack";
import { useSignOut } from "../account/useSignOut";
import { QuickAlert } from "../alert/QuickAlert";
import { SignInSteps } from "../auth/SignInSteps";
import { NewPinSteps } from "./NewPinSteps";
import { PinStep } from "./PinStep";
import { UnlockStep } from "./UnlockStep";

type Step = "unlock" | "forgot" | "reset" | "undo";

/** Everything a locked app can show. Each step offers the alert, and none shows anything private. */
export function LockCover(): ReactNode {
  const { auth, device, toasts } = useApp();
  const { accountId, lock } = useHolder();
  const exhausted = useStore(lock.store, ({ tries }) => isExhausted(tries));
  const wasReset = useHoldEnd() !== null;
  const signOut = useSignOut();
  const [step, setStep] = useState<Step>("unlock");
  // By default, Back would pop the hidden navigator under this overlay.
  useHardwareBack(BackHandler.exitApp);

  async function signInAgain(answer: CodeAnswer) {
    await auth.signIn(answer);
    if (auth.store.getState().holder?.accountId !== accountId)
      toasts.problem("That email belongs to a different account, and you are now signed in to it.");
  }

  const otherWays = (
    <Inline gap={0} style={{ justifyContent: "center" }}>
      <Button look="plain" size="compact" label="Forgot PIN?" onPress={() => setStep("forgot")} />
      {wasReset && (
        <Button look="plain" size="compact" label="I didn’t reset it" onPress={() => setStep("undo")} />
      )}
      {device.tab && <Button look="plain" size="compact" label="Sign out" onPress={signOut} />}
    </Inline>
  );

  function page(footer: ReactNode) {
    const frame = { footer, onBack: () => setStep("unlock") };
    switch (step) {
      case "forgot":
        return (
          <SignInSteps
            key={step}
            title="Forgot your PIN?"
            text="Sign in again with your email, and then choose a new one."
            onAnswer={(answer) => signInAgain(answer).then(() => setStep("reset"))}
            {...frame}
          />
        );
      case "reset":
        return (
          <NewPinSteps
            title="Choose a new PIN"
            text="Passwords and payment cards will stay closed for 24 hours."
            onChosen={lock.resetPin}
            {...frame}
          />
        );
      case "undo":
        return (
          <PinStep
            title="Enter your earlier PIN"
            text="It becomes your PIN again, and every other device is signed out."
            onPin={lock.undoReset}
            {...frame}
          />
        );
      case "unlock":
        if (!exhausted) return <UnlockStep footer={footer}>{otherWays}</UnlockStep>;
        return (
          <SignInSteps
            title="Sign in again"
            text="The PIN was wrong 10 times. Nothing has been erased."
            offersBackup
            onAnswer={signInAgain}
            footer={footer}
          >
            {otherWays}
          </SignInSteps>
        );
    }
  }

  return <QuickAlert>{page}</QuickAlert>;
}
