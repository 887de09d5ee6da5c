import type { Clock } from "@domain/clock";
import { createStore } from "zustand/vanilla";
import type { Backend } from "../api/backend";
import { inBackground } from "../background";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";

/** What the server last said about this session, and how far the device's clock is from its own. */
export interface SessionFactsService {
  store: Watchable<Stored<"session">>;
  refresh(): Promise<void>;
  serverNow(): number;
}

export async function openSessionFacts(
  clock: Clock,
  backend: Backend,
  vault: Vault,
): Promise<SessionFactsService> {
  const stored = await vault.read("session");
  const store = createStore<Stored<"session">>(() => stored ?? { facts: null, clockOffsetMs: 0 });

  return {
    store,
    serverNow: () => clock.now() + store.getState().clockOffsetMs,
    async refresh() {
      const facts = await backend.call("session.get");
      store.setState({ facts, clockOffsetMs: Date.parse(facts.serverTime) - clock.now() });
      inBackground(vault.write("session", store.getState()));
    },
  };
}
