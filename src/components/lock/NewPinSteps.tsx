import { invalidField, parseInput } from "@domain/errors";
import { newPin } from "@domain/pin";
import { type ReactNode, useState } from "react";
import type { AuthFrame } from "../auth/AuthPage";
import { PinStep } from "./PinStep";

interface Props extends AuthFrame {
  title: string;
  text?: string;
  onChosen(pin: string): Promise<void>;
  children?: ReactNode;
}

/** A new PIN, entered twice. */
export function NewPinSteps({
  title,
  text = "Use 4 to 6 digits that only you know.",
  onChosen,
  ...rest
}: Props): ReactNode {
  const [first, setFirst] = useState<string | null>(null);

  async function onPin(pin: string) {
    if (first === null) return setFirst(parseInput(newPin, pin));
    if (pin === first) return onChosen(pin);
    setFirst(null);
    throw invalidField("pin", "Those two PINs were different. Start again.");
  }

  const wording =
    first === null
      ? { title, text }
      : { title: "Enter it again", text: "So that a slip of the finger cannot lock you out." };
  return <PinStep {...wording} {...rest} onPin={onPin} />;
}
