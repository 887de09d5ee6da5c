import { createStore } from "zustand/vanilla";
import type { Adapters } from "./adapters";
import { type Connection, createConnection } from "./api/connection";
import { type CodeAnswer, verifyCode } from "./auth";
import { inBackground } from "./background";
import { DEVICE_KEYS } from "./storage/storedValues";
import type { Watchable } from "./store";

interface StaffState {
  ready: boolean;
  connection: Connection | null;
}

/** The assistant console's sign-in. It has no PIN, and stores nothing but its token. */
export interface StaffAuth {
  store: Watchable<StaffState>;
  signIn(answer: CodeAnswer): Promise<void>;
  signOut(): void;
}

export function createStaffAuth(adapters: Adapters): StaffAuth {
  const { tokens } = adapters.device.storage;
  const store = createStore<StaffState>(() => ({ ready: false, connection: null }));
  const connect = (token: string | null) =>
    store.setState({ connection: token ? createConnection(adapters, token, signOut) : null });

  function signOut() {
    store.getState().connection?.signOut();
    connect(null);
    inBackground(tokens.remove(DEVICE_KEYS.staffToken));
  }

  inBackground(
    tokens
      .get(DEVICE_KEYS.staffToken)
      .then(connect)
      .finally(() => store.setState({ ready: true })),
  );

  return {
    store,
    signOut,
    async signIn(answer) {
      const { token } = await verifyCode(adapters, answer, "console");
      await tokens.set(DEVICE_KEYS.staffToken, token);
      connect(token);
    },
  };
}
