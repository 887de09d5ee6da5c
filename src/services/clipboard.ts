import { type Cancel, SECOND_MS } from "@domain/clock";
import type { Adapters } from "./adapters";
import { inBackground } from "./background";
import { DEVICE_KEYS } from "./storage/storedValues";

export const CLIPBOARD_LIFE_MS = 60 * SECOND_MS;

export interface SecretClipboard {
  /** Copies a value and clears it 60 s later. False when the device refused. */
  copy(text: string): Promise<boolean>;
  /** Clears it now, if a value copied here may still be on it. */
  clear(): Promise<void>;
}

// A phone stops timers in the background, and a browser refuses writes without focus. So the deadline is
// stored, and checked again at launch and at each return.
export function createSecretClipboard({ clock, device }: Adapters): SecretClipboard {
  const { secrets } = device.storage;
  let clearAt: number | null = null;
  let cancelTimer: Cancel | undefined;

  async function clearWhenDue() {
    cancelTimer?.();
    if (clearAt === null) return;
    const waitMs = clearAt - clock.now();
    // More than the whole wait left means that the clock was set back.
    if (waitMs > 0 && waitMs <= CLIPBOARD_LIFE_MS)
      cancelTimer = clock.after(waitMs, () => inBackground(clear()));
    else await clear();
  }

  async function clear() {
    if (clearAt === null) return;
    clearAt = 0;
    if (!(await device.writeClipboard("")) || clearAt !== 0) return;
    clearAt = null;
    await secrets.remove(DEVICE_KEYS.clearClipboardAt);
  }

  device.lifecycle.onPresence((presence) => presence === "active" && inBackground(clearWhenDue()));
  device.tab?.onInteraction(() => inBackground(clearWhenDue()));
  inBackground(
    secrets.get(DEVICE_KEYS.clearClipboardAt).then((stored) => {
      if (stored) clearAt ??= Number(stored);
      return clearWhenDue();
    }),
  );

  return {
    clear,
    async copy(text) {
      if (!(await device.writeClipboard(text))) return false;
      clearAt = clock.now() + CLIPBOARD_LIFE_MS;
      await Promise.all([secrets.set(DEVICE_KEYS.clearClipboardAt, String(clearAt)), clearWhenDue()]);
      return true;
    },
  };
}
