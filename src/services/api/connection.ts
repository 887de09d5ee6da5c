import { ApiError, hasCode } from "@domain/errors";
import { createStore } from "zustand/vanilla";
import type { Adapters } from "../adapters";
import { inBackground } from "../background";
import type { Watchable } from "../store";
import { type Authorize, type Backend, createBackend } from "./backend";

/** One signed-in session's line to the server. */
export interface Connection {
  /** Whether the last call was answered. */
  store: Watchable<{ online: boolean }>;
  backend: Backend;
  authorize: Authorize;
  token(): string | null;
  /** Ends the server's session. Later calls use `next`; without one, they are refused. */
  signOut(next?: string): void;
}

export function createConnection(adapters: Adapters, firstToken: string, onRevoked: () => void): Connection {
  const store = createStore(() => ({ online: true }));
  let token: string | null = firstToken;

  const authorize: Authorize = async (request) => {
    const used = token;
    if (!used) throw new ApiError("SIGN_IN_REQUIRED");
    const [outcome] = await Promise.allSettled([request(used)]);
    // What the server says about an earlier session is no news about this one.
    if (used !== token) throw new ApiError(token ? "UNAVAILABLE" : "SIGN_IN_REQUIRED");

    store.setState({ online: outcome.status === "fulfilled" || !hasCode(outcome.reason, "UNAVAILABLE") });
    if (outcome.status === "fulfilled") return outcome.value;
    if (hasCode(outcome.reason, "SIGN_IN_REQUIRED")) {
      token = null;
      onRevoked();
    }
    throw outcome.reason;
  };

  return {
    store,
    authorize,
    backend: createBackend(adapters, authorize),
    token: () => token,
    signOut(next) {
      const ending = token;
      token = next ?? null;
      if (ending) inBackground(createBackend(adapters, (request) => request(ending)).call("auth.signOut"));
    },
  };
}
