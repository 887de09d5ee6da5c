import { type ReactNode, useState } from "react";
import { NewPinSteps } from "@/components/lock/NewPinSteps";
import { PinStep } from "@/components/lock/PinStep";
import { goBack } from "@/components/shell/navigation";
import { useApp, useHolder } from "@/state/contexts";

export default function ChangePin(): ReactNode {
  const { toasts } = useApp();
  const { lock } = useHolder();
  const [currentPin, setCurrentPin] = useState<string>();
  const leave = () => goBack("/settings");

  async function change(pin: string) {
    await lock.setPin(pin, currentPin);
    toasts.done("Your PIN is changed. Your other devices will ask for it.");
    leave();
  }

  if (currentPin) return <NewPinSteps title="Choose a new PIN" onChosen={change} onBack={leave} />;
  return (
    <PinStep
      title="Enter your current PIN"
      onPin={(pin) => lock.confirm(pin).then(() => setCurrentPin(pin))}
      onBack={leave}
    />
  );
}
