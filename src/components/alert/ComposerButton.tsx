import type { ReactNode } from "react";
import { useApp } from "@/state/contexts";
import { Button } from "@/ui/Button";

/** Opens the phone's own messages app, prefilled: a text often gets through where data does not. */
export function ComposerButton({ numbers, text }: { numbers: string[]; text: string }): ReactNode {
  const { device, toasts } = useApp();
  const { phone } = device;

  async function compose() {
    if (!(await phone?.composeText(numbers, text)))
      toasts.problem("This device cannot send texts. Call someone instead.");
  }

  async function copy() {
    if (await device.writeClipboard(text)) toasts.done("Copied. Paste it into any message.");
  }

  if (!phone) return <Button icon="copy-outline" label="Copy the message" onPress={copy} />;
  return <Button look="alert" icon="chatbubble-outline" label="Text it from this phone" onPress={compose} />;
}
