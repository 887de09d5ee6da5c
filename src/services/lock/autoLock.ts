import { type Cancel, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { createStore } from "zustand/vanilla";
import type { Adapters } from "../adapters";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";

const PHONE_DELAYS = {
  usual: 2 * MINUTE_MS,
  choices: [30 * SECOND_MS, MINUTE_MS, 2 * MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS],
};
// Never longer on what may be a borrowed computer.
const BROWSER_DELAYS = { usual: 5 * MINUTE_MS, choices: [MINUTE_MS, 2 * MINUTE_MS, 5 * MINUTE_MS] };

/** Locks a phone after a time in the background, and a browser after a time untouched. */
export interface AutoLock {
  store: Watchable<{ afterMs: number }>;
  choicesMs: number[];
  choose(afterMs: number): Promise<void>;
  /** Counts as use: starts a browser's wait afresh. */
  touch(): void;
  stop(): void;
}

export async function startAutoLock(
  { clock, device }: Adapters,
  vault: Vault,
  lock: () => void,
): Promise<AutoLock> {
  const delays = device.tab ? BROWSER_DELAYS : PHONE_DELAYS;
  const chosenMs = await vault.read("lockAfterMs");
  const store = createStore(() => ({ afterMs: chosenMs ?? delays.usual }));
  let waiting: { wall: number; monotonic: number; cancelTimer: Cancel } | null = null;

  // Timers stop while a device sleeps, the monotonic clock may too, and the wall clock can be set back.
  function isOverdue() {
    if (!waiting) return false;
    const wallMs = clock.now() - waiting.wall;
    return wallMs < 0 || Math.max(wallMs, clock.monotonic() - waiting.monotonic) >= store.getState().afterMs;
  }

  function endWait() {
    if (isOverdue()) lock();
    waiting?.cancelTimer();
    waiting = null;
  }

  function beginWait() {
    waiting ??= {
      wall: clock.now(),
      monotonic: clock.monotonic(),
      cancelTimer: clock.after(store.getState().afterMs, lock),
    };
  }

  function touch() {
    if (!device.tab) return;
    waiting?.cancelTimer();
    waiting = null;
    beginWait();
  }

  const subscriptions = [
    device.lifecycle.onPresence((presence) => {
      if (device.tab) return isOverdue() && lock();
      return presence === "active" ? endWait() : beginWait();
    }),
    device.tab?.onInteraction(() => {
      endWait();
      beginWait();
    }),
  ];

  return {
    store,
    touch,
    choicesMs: delays.choices,
    choose(afterMs) {
      store.setState({ afterMs });
      touch();
      return vault.write("lockAfterMs", afterMs);
    },
    stop() {
      waiting?.cancelTimer();
      subscriptions.forEach((cancel) => cancel?.());
    },
  };
}
