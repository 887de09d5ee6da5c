import { type ApiError, parseInput } from "@domain/errors";
import { MAX_PIN_DIGITS, pin as anyPin } from "@domain/pin";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { useApp } from "@/state/contexts";
import { errorText } from "@/state/errorText";
import { PinPad } from "@/ui/PinPad";
import { type AuthFrame, AuthPage } from "../auth/AuthPage";

interface Props extends AuthFrame {
  title: string;
  text?: string | null;
  submitLabel?: string;
  /** What it throws is shown under the dots. */
  onPin(pin: string): Promise<unknown>;
  children?: ReactNode;
}

export function PinStep({
  title,
  text,
  submitLabel = "Continue",
  onPin,
  children,
  ...frame
}: Props): ReactNode {
  const dialogOpen = useStore(useApp().dialogs.store, ({ open }) => open !== null);
  const focused = useIsFocused();
  const [{ busy, error }, setStatus] = useState<{ busy?: boolean; error?: string }>({});

  async function submit(typed: string) {
    setStatus({ busy: true });
    try {
      await onPin(parseInput(anyPin, typed));
      setStatus({});
    } catch (refusal) {
      setStatus({ error: Object.values((refusal as ApiError).fields ?? {})[0] ?? errorText(refusal) });
    }
  }

  return (
    <AuthPage title={title} text={text} {...frame}>
      <PinPad
        maxDigits={MAX_PIN_DIGITS}
        submitLabel={submitLabel}
        busy={busy}
        error={error}
        listening={focused && !dialogOpen}
        onSubmit={submit}
      />
      {children}
    </AuthPage>
  );
}
