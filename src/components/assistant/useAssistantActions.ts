import { SECOND_MS } from "@domain/clock";
import type { RouteAnswer } from "@domain/routes";
import { useCallback, useEffect } from "react";
import { useApp, useHolder } from "@/state/contexts";
import { type Remote, useRemote } from "@/state/useRemote";

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export type AssistantActions = Remote<RouteAnswer<"assistant.actions">>;

/** Polls the action log, so that it updates during a call. */
export function useAssistantActions(): AssistantActions {
  const { clock } = useApp();
  const { backend } = useHolder();
  const actions = useRemote(useCallback(() => backend.call("assistant.actions"), [backend]));
  const { value, reload } = actions;
  useEffect(() => value && clock.after(POLL_INTERVAL_MS, reload), [clock, value, reload]);
  return actions;
}
