import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useApp } from "./contexts";

export interface Remote<Value> {
  value?: Value;
  error?: unknown;
  reload(): Promise<void>;
}

/**
 * Server data that is never cached: read when the screen comes into view or the connection returns, and
 * gone with the screen, so also at a lock. `load` must be memoised.
 */
export function useRemote<Value>(load: () => Promise<Value>): Remote<Value> {
  const { device } = useApp();
  const [state, setState] = useState<Omit<Remote<Value>, "reload"> & { from?: typeof load }>({});
  const latest = useRef<Promise<Value>>(null);

  const reload = useCallback(async () => {
    const loading = (latest.current = load());
    setState(({ error, ...kept }) => kept);
    const [outcome] = await Promise.allSettled([loading]);
    if (loading !== latest.current) return;
    setState(
      outcome.status === "fulfilled"
        ? { value: outcome.value, from: load }
        : { error: outcome.reason, from: load },
    );
  }, [load]);

  useFocusEffect(
    useCallback(() => {
      void reload();
      return device.lifecycle.onReconnect(reload);
    }, [device, reload]),
  );

  return state.from === load ? { value: state.value, error: state.error, reload } : { reload };
}
