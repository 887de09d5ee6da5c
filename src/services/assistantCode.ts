import type { AssistantCode } from "@domain/assistant";
import { MINUTE_MS } from "@domain/clock";
import type { Backend } from "./api/backend";

/** A new code voids the last, so coming back from the dialler, through the PIN, must show the same one. */
export interface AssistantCodes {
  current(): Promise<AssistantCode>;
  renew(): Promise<AssistantCode>;
  forget(): void;
}

export function createAssistantCodes(backend: Backend, serverNow: () => number): AssistantCodes {
  let latest: AssistantCode | null = null;
  const renew = async () => (latest = await backend.call("assistant.code"));
  return {
    renew,
    current: async () =>
      latest && Date.parse(latest.expiresAt) - serverNow() > MINUTE_MS ? latest : renew(),
    forget: () => (latest = null),
  };
}
