import type { Client, SignedIn } from "@domain/account";
import { alertText } from "@domain/alertText";
import { ApiError } from "@domain/errors";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Adapters } from "./adapters";
import { contentOf, isWaiting } from "./alerts/alertQueue";
import { createBackend } from "./api/backend";
import { type Connection, createConnection } from "./api/connection";
import { createRetryLoop } from "./api/retry";
import { inBackground } from "./background";
import type { HolderServices } from "./holder";
import { DEVICE_KEYS } from "./storage/storedValues";
import type { Watchable } from "./store";

export interface CodeAnswer {
  challengeId: string;
  code: string;
}

export interface AuthState<Holder> {
  /** False until the stored session has been read. */
  ready: boolean;
  holder: Holder | null;
  hasPin: boolean;
  /** Set when the server ended the session, with the text of an alert that this left unsent. */
  revoked: { hasUnsent: boolean; unsentAlert: string | null } | null;
}

/** Who is signed in on this device. */
export interface Auth<Holder> {
  store: Watchable<AuthState<Holder>>;
  /** Signing in again to the same account keeps its cache and queues. */
  signIn(answer: CodeAnswer): Promise<void>;
  setFirstPin(pin: string): Promise<void>;
  signOut(): Promise<void>;
}

export function verifyCode(adapters: Adapters, answer: CodeAnswer, client: Client): Promise<SignedIn> {
  return createBackend(adapters).call("auth.verify", {
    body: { ...answer, client, deviceName: adapters.device.name },
  });
}

export function createAuth<Holder extends HolderServices>(
  adapters: Adapters,
  openHolder: (connection: Connection, accountId: string) => Promise<Holder>,
): Auth<Holder> {
  const { clock, device } = adapters;
  const { tokens, secrets } = device.storage;
  const store = createStore<AuthState<Holder>>(() => ({
    ready: false,
    holder: null,
    hasPin: false,
    revoked: null,
  }));

  // Opening and erasing both touch the same storage, so each waits for the one before.
  const inOrder = pLimit(1);

  async function end(keepUnsent: boolean, revoked: AuthState<Holder>["revoked"] = null) {
    const { holder } = store.getState();
    holder?.connection.signOut();
    store.setState({ holder: null, hasPin: false, revoked });
    // The token goes last: should the app be closed midway, its next contact finishes the erasing.
    await holder?.close({ keepUnsent });
    await secrets.remove(DEVICE_KEYS.accountId);
    await tokens.remove(DEVICE_KEYS.token);
  }

  async function endRevoked() {
    const { holder } = store.getState();
    // A new sign-in has got in first.
    if (holder?.connection.token()) return;
    const waiting = holder?.alerts.store.getState().outgoing.findLast(isWaiting);
    await end(true, {
      hasUnsent: holder?.hasUnsent() ?? false,
      unsentAlert: waiting ? alertText(null, contentOf(waiting, clock.now())) : null,
    });
  }

  const connect = (token: string) =>
    createConnection(adapters, token, () => inBackground(inOrder(endRevoked)));

  async function notePin(holder: Holder) {
    if (store.getState().holder !== holder || store.getState().hasPin) return;
    store.setState({ hasPin: true });
    await secrets.set(DEVICE_KEYS.accountId, holder.accountId);
  }

  async function begin(connection: Connection, accountId: string, hasPin: boolean) {
    if (hasPin) await secrets.set(DEVICE_KEYS.accountId, accountId);
    const holder = await openHolder(connection, accountId);
    store.setState({ holder, hasPin, revoked: null });
    // The first PIN may be chosen on another device.
    holder.session.store.subscribe(({ facts }) => facts?.pinVersion && inBackground(notePin(holder)));
  }

  async function restore() {
    const [token, accountId] = await Promise.all([
      tokens.get(DEVICE_KEYS.token),
      secrets.get(DEVICE_KEYS.accountId),
    ]);
    if (!token || store.getState().holder) return;
    const connection = connect(token);
    if (accountId) return begin(connection, accountId, true);
    // A reloaded tab has nothing but its token.
    const facts = await connection.backend.call("session.get");
    await begin(connection, facts.accountId, facts.pinVersion > 0);
  }

  // Until this works, the app offers a new sign-in.
  void createRetryLoop(clock, () => inOrder(restore))
    .run()
    .then(() => store.setState({ ready: true }));

  return {
    store,
    signOut: () => inOrder(() => end(false)),

    async signIn(answer) {
      const { token, accountId, hasPin } = await verifyCode(adapters, answer, device.phone ? "phone" : "web");
      if (!accountId) throw new ApiError("FORBIDDEN");
      await inOrder(async () => {
        if (store.getState().holder?.accountId !== accountId) await end(true);
        await tokens.set(DEVICE_KEYS.token, token);
        const { holder } = store.getState();
        if (!holder) return begin(connect(token), accountId, hasPin);
        holder.connection.signOut(token);
        holder.lock.deferToServer();
        inBackground(holder.session.refresh());
      });
    },

    async setFirstPin(pin) {
      const { holder } = store.getState();
      if (!holder) throw new ApiError("SIGN_IN_REQUIRED");
      // If the answer is lost, the session's facts still show that the PIN was set.
      await holder.lock.setPin(pin).finally(() => inBackground(holder.session.refresh()));
      await notePin(holder);
    },
  };
}
