import { SECOND_MS } from "@domain/clock";
import { ApiError, hasCode } from "@domain/errors";
import {
  countWrongTries,
  LOCKOUT_MS,
  MAX_PIN_TRIES,
  NO_WRONG_TRIES,
  tryRefusal,
  wrongPinRefusal,
} from "@domain/pin";
import { createStore } from "zustand/vanilla";
import type { Adapters } from "../adapters";
import type { Authorize } from "../api/backend";
import type { Connection } from "../api/connection";
import { inBackground } from "../background";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import { createVerifier, verifies } from "./pinVerifier";
import type { SessionFactsService } from "./sessionFacts";

export interface LockState extends Stored<"pin"> {
  locked: boolean;
  changedElsewhere: boolean;
}

export interface Lock {
  store: Watchable<LockState>;
  /** For the routes that need the PIN: presents it first, and again if the server has locked meanwhile. */
  authorize: Authorize;
  lock(): void;
  unlock(pin: string): Promise<void>;
  /** Has the server check the PIN, as before an export. */
  confirm(pin: string): Promise<void>;
  setPin(pin: string, currentPin?: string): Promise<void>;
  resetPin(pin: string): Promise<void>;
  undoReset(earlierPin: string): Promise<void>;
  /** After a new sign-in, only the server knows how many tries are left. */
  deferToServer(): Promise<void>;
}

interface Dependencies extends Pick<Adapters, "clock" | "device"> {
  connection: Connection;
  session: SessionFactsService;
  vault: Vault;
}

const UNKNOWN_PIN: Stored<"pin"> = {
  pinVersion: null,
  verifier: null,
  tries: NO_WRONG_TRIES,
  offlineFailures: 0,
};

export async function openLock({ clock, device, connection, session, vault }: Dependencies): Promise<Lock> {
  const { backend } = connection;
  const stored = await vault.read("pin");
  const store = createStore<LockState>(() => ({
    ...(stored ?? UNKNOWN_PIN),
    locked: true,
    changedElsewhere: false,
  }));
  /** The PIN is in memory only while unlocked. */
  let opening: { pin: string; presented: Promise<unknown> | null } | null = null;

  function remember(change: Partial<LockState>) {
    store.setState(change);
    const { locked, changedElsewhere, ...kept } = store.getState();
    return vault.write("pin", kept);
  }

  function lock(change: Partial<LockState> = {}) {
    opening = null;
    inBackground(remember({ ...change, locked: true }));
    inBackground(backend.call("pin.lock"));
  }
  const lockForNewPin = () => lock({ ...UNKNOWN_PIN, changedElsewhere: true });
  const lockForGood = () => lock({ verifier: null, tries: { failures: MAX_PIN_TRIES, lockedUntil: null } });
  const lockOut = (waitMs: number) =>
    lock({ tries: { ...store.getState().tries, lockedUntil: clock.now() + waitMs } });

  /** Follows the server when a request that carries the PIN meets a lockout or a newer PIN. */
  const heed = <Result>(request: Promise<Result>) =>
    request.catch((error: ApiError) => {
      if (hasCode(error, "PIN_CHANGED")) lockForNewPin();
      if (hasCode(error, "PIN_EXHAUSTED")) lockForGood();
      if (hasCode(error, "PIN_LOCKOUT"))
        lockOut(error.retryAfterS ? error.retryAfterS * SECOND_MS : LOCKOUT_MS);
      throw error;
    });

  async function present(pin: string) {
    const { pinVersion, offlineFailures } = store.getState();
    // Taken now, so that two entries in flight do not both report them.
    store.setState({ offlineFailures: 0 });
    return heed(backend.call("pin.unlock", { body: { pin, pinVersion, offlineFailures } })).catch(
      (error: unknown) => {
        noteUnheard(error, offlineFailures);
        throw error;
      },
    );
  }

  function noteUnheard(error: unknown, failures: number) {
    const unheard = hasCode(error, "UNAVAILABLE") ? failures : 0;
    inBackground(remember({ offlineFailures: store.getState().offlineFailures + unheard }));
  }

  async function openOnServersWord(pin: string, request: Promise<{ pinVersion: number }>) {
    const { pinVersion } = await request;
    const verifier = device.phone && (await createVerifier(device.crypto, pin));
    opening = Object.assign(opening ?? {}, { pin, presented: request });
    await remember({ ...UNKNOWN_PIN, pinVersion, verifier, locked: false, changedElsewhere: false });
  }

  async function unlock(pin: string) {
    const { verifier, tries } = store.getState();
    const refusal = tryRefusal(tries, clock.now());
    if (refusal) throw refusal;
    if (!verifier) return openOnServersWord(pin, present(pin));

    if (await verifies(device.crypto, verifier, pin)) {
      opening = { pin, presented: null };
      return inBackground(remember({ tries: NO_WRONG_TRIES, locked: false }));
    }
    // Stored before the answer shows, so that closing the app takes no try back.
    const counted = countWrongTries(store.getState().tries, clock.now());
    await remember({ tries: counted });
    present(pin).catch((error: unknown) => noteUnheard(error, 1));
    throw wrongPinRefusal(counted, clock.now());
  }

  const authorize: Authorize = async (request) => {
    const mine = opening;
    if (!mine) throw new ApiError("LOCKED");

    const attempt = async () => {
      const presented = (mine.presented ??= present(mine.pin));
      try {
        await presented;
        return await connection.authorize(request);
      } catch (error) {
        if (hasCode(error, "WRONG_PIN")) lockForNewPin();
        const serverIsOpen = await presented.then(
          () => !hasCode(error, "LOCKED"),
          () => false,
        );
        if (!serverIsOpen && mine.presented === presented) mine.presented = null;
        throw error;
      }
    };
    const [outcome] = await Promise.allSettled([
      attempt().catch((error: unknown) =>
        hasCode(error, "LOCKED") && opening === mine ? attempt() : Promise.reject(error),
      ),
    ]);

    // Nothing private may arrive after the lock, and a PIN still in flight may have reopened the server.
    if (opening !== mine) {
      if (!opening) inBackground(backend.call("pin.lock"));
      throw new ApiError("LOCKED");
    }
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  };

  session.store.subscribe(({ facts }) => {
    const { pinVersion, locked } = store.getState();
    if (!facts) return;
    if (pinVersion !== null && facts.pinVersion > pinVersion) lockForNewPin();
    if (facts.pinExhausted) lockForGood();
    else if (facts.lockedUntil && locked) lockOut(Date.parse(facts.lockedUntil) - session.serverNow());
  });

  return {
    store,
    authorize,
    unlock,
    lock: () => lock(),
    confirm: (pin) => openOnServersWord(pin, present(pin)),
    setPin: (pin, currentPin) =>
      openOnServersWord(pin, heed(backend.call("pin.set", { body: { pin, currentPin } }))),
    resetPin: (pin) => openOnServersWord(pin, backend.call("pin.reset", { body: { pin } })),
    undoReset: (pin) => openOnServersWord(pin, backend.call("pin.undoReset", { body: { pin } })),
    deferToServer: () => remember(UNKNOWN_PIN),
  };
}
