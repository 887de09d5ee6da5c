import type { Cancel } from "@domain/clock";
import { countWrongTries, LOCKOUT_MS, NO_WRONG_TRIES } from "@domain/pin";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters } from "../adapters";
import { inBackground } from "../background";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import { verifies } from "./pinVerifier";

export interface LockState extends Stored<"pin"> {
  locked: boolean;
  changedElsewhere: boolean;
}

/** What this device knows of the PIN and its wrong tries, across restarts. */
export interface PinRecord {
  store: StoreApi<LockState>;
  remember(change: Partial<LockState>): void;
  /** Checks an entry with no server, and counts it if it is wrong. `unknown` when only the server can say. */
  check(pin: string): Promise<"right" | "wrong" | "unknown">;
  /** Makes a lockout end within its 5 minutes, even if the clock has been set back. */
  timeLockout(): void;
  stop(): void;
}

export const UNKNOWN_PIN: Stored<"pin"> = {
  pinVersion: null,
  verifier: null,
  tries: NO_WRONG_TRIES,
  offlineFailures: 0,
};

export async function openPinRecord(
  { clock, device }: Pick<Adapters, "clock" | "device">,
  vault: Vault,
): Promise<PinRecord> {
  const stored = await vault.read("pin");
  const store = createStore<LockState>(() => ({
    ...(stored ?? UNKNOWN_PIN),
    locked: true,
    changedElsewhere: false,
  }));
  let cancelTimer: Cancel | undefined;

  const write = ({ locked, changedElsewhere, ...kept }: LockState) => vault.write("pin", kept);

  function remember(change: Partial<LockState>) {
    store.setState(change);
    inBackground(write(store.getState()));
    if (change.tries) timeLockout();
  }

  function timeLockout() {
    cancelTimer?.();
    const { failures, lockedUntil } = store.getState().tries;
    if (lockedUntil === null) return;
    const endAt = (time: number | null) => remember({ tries: { failures, lockedUntil: time } });
    const waitMs = lockedUntil - clock.now();
    if (waitMs > LOCKOUT_MS) endAt(clock.now() + LOCKOUT_MS);
    else cancelTimer = clock.after(Math.max(0, waitMs), () => endAt(null));
  }

  async function check(pin: string) {
    const { verifier, tries, offlineFailures } = store.getState();
    if (!verifier) return "unknown";
    // Stored as wrong before it is checked, so that neither closing the app nor a full disk gives a free try.
    const ifWrong = { tries: countWrongTries(tries, clock.now()), offlineFailures: offlineFailures + 1 };
    const [counted] = await Promise.allSettled([write({ ...store.getState(), ...ifWrong })]);
    const isRight = await verifies(device.crypto, verifier, pin);
    // The server may have withdrawn the verifier meanwhile.
    if (counted.status === "rejected" || store.getState().verifier !== verifier) return "unknown";
    remember(isRight ? { tries: NO_WRONG_TRIES, offlineFailures: 0 } : ifWrong);
    return isRight ? "right" : "wrong";
  }

  timeLockout();
  return { store, remember, check, timeLockout, stop: () => cancelTimer?.() };
}
