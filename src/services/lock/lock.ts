import { SECOND_MS } from "@domain/clock";
import { ApiError, hasCode } from "@domain/errors";
import {
  countWrongTries,
  isExhausted,
  LOCKOUT_MS,
  MAX_PIN_TRIES,
  tryRefusal,
  wrongPinRefusal,
} from "@domain/pin";
import pLimit from "p-limit";
import type { Adapters } from "../adapters";
import type { Authorize } from "../api/backend";
import type { Connection } from "../api/connection";
import { inBackground } from "../background";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import { type LockState, openPinRecord, UNKNOWN_PIN } from "./pinRecord";
import { createVerifier } from "./pinVerifier";
import type { SessionFactsService } from "./sessionFacts";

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
  deferToServer(): void;
  stop(): void;
}

interface Dependencies extends Pick<Adapters, "clock" | "device"> {
  connection: Connection;
  session: SessionFactsService;
  vault: Vault;
}

export async function openLock({ clock, device, connection, session, vault }: Dependencies): Promise<Lock> {
  const { backend } = connection;
  const { store, remember, check, timeLockout, stop } = await openPinRecord({ clock, device }, vault);
  const state = store.getState;
  const oneAtATime = pLimit(1);
  /** The PIN is in memory only while unlocked. */
  let opening: { pin: string; presented: Promise<unknown> | null } | null = null;

  function lock() {
    opening = null;
    store.setState({ locked: true });
    timeLockout();
    inBackground(backend.call("pin.lock"));
  }

  function lockWith(change: Partial<LockState>) {
    remember(change);
    if (opening) lock();
  }
  const lockForNewPin = () =>
    isExhausted(state().tries) || lockWith({ ...UNKNOWN_PIN, changedElsewhere: true });
  const lockForGood = () =>
    lockWith({ verifier: null, tries: { failures: MAX_PIN_TRIES, lockedUntil: null } });
  const lockOut = (waitMs: number) =>
    lockWith({ tries: { ...state().tries, lockedUntil: clock.now() + waitMs } });

  /** Follows the server when a request that carries the PIN meets a lockout or a newer PIN. */
  function heed(error: ApiError): never {
    if (hasCode(error, "PIN_CHANGED")) lockForNewPin();
    if (hasCode(error, "PIN_EXHAUSTED")) lockForGood();
    if (hasCode(error, "PIN_LOCKOUT"))
      lockOut(error.retryAfterS ? error.retryAfterS * SECOND_MS : LOCKOUT_MS);
    throw error;
  }

  /** A guess that the server refused is not given again offline. */
  function countOnPhone(error: unknown): never {
    if (state().verifier && hasCode(error, "WRONG_PIN", "PIN_LOCKOUT"))
      remember({ tries: countWrongTries(state().tries, clock.now()) });
    throw error;
  }

  const present = (pin: string, offlineFailures = 0) =>
    backend
      .call("pin.unlock", { body: { pin, pinVersion: state().pinVersion, offlineFailures } })
      .catch(heed);

  function reportWrong(pin: string) {
    // Over a line that loses answers, earlier entries would be counted again with each new one.
    const unheard = connection.store.getState().online ? state().offlineFailures : 1;
    // Taken now, so that two entries in flight do not both report them.
    remember({ offlineFailures: state().offlineFailures - unheard });
    present(pin, unheard - 1).catch((error: unknown) => {
      const { tries, offlineFailures } = state();
      if (hasCode(error, "UNAVAILABLE"))
        remember({ offlineFailures: Math.min(tries.failures, offlineFailures + unheard) });
    });
  }

  async function openOnServersWord(pin: string, request: Promise<{ pinVersion: number }>) {
    const wasOpen = opening !== null;
    const { pinVersion } = await request;
    const verifier = device.phone && (await createVerifier(device.crypto, pin));
    remember({ ...UNKNOWN_PIN, pinVersion, verifier, changedElsewhere: false });
    if (wasOpen && !opening) {
      lock();
      throw new ApiError("LOCKED");
    }
    opening = Object.assign(opening ?? {}, { pin, presented: request });
    store.setState({ locked: false });
  }

  const confirm = (pin: string) => openOnServersWord(pin, present(pin).catch(countOnPhone));

  async function unlock(pin: string) {
    const refusal = tryRefusal(state().tries, clock.now());
    if (refusal) throw refusal;
    const verdict = await check(pin);
    if (verdict === "unknown") return confirm(pin);
    if (verdict === "wrong") {
      reportWrong(pin);
      throw wrongPinRefusal(state().tries, clock.now());
    }
    opening = { pin, presented: null };
    store.setState({ locked: false });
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
      if (!opening) lock();
      throw new ApiError("LOCKED");
    }
    if (outcome.status === "fulfilled") return outcome.value;
    // The app is open, so a queue that waited for the next unlock would wait for nothing.
    throw hasCode(outcome.reason, "LOCKED") ? new ApiError("UNAVAILABLE") : outcome.reason;
  };

  session.store.subscribe(({ facts }) => {
    const { pinVersion, locked } = state();
    if (!facts) return;
    if (pinVersion !== null && facts.pinVersion > pinVersion) lockForNewPin();
    if (facts.pinExhausted) lockForGood();
    else if (facts.lockedUntil && locked) lockOut(Date.parse(facts.lockedUntil) - session.serverNow());
  });

  return {
    store,
    authorize,
    lock,
    confirm,
    stop,
    unlock: (pin) => oneAtATime(unlock, pin),
    setPin: (pin, currentPin) =>
      openOnServersWord(
        pin,
        backend.call("pin.set", { body: { pin, currentPin } }).catch(heed).catch(countOnPhone),
      ),
    resetPin: (pin) => openOnServersWord(pin, backend.call("pin.reset", { body: { pin } })),
    undoReset: (pin) => openOnServersWord(pin, backend.call("pin.undoReset", { body: { pin } })),
    deferToServer: () => remember(UNKNOWN_PIN),
  };
}
