import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useApp } from "./contexts";

export interface Remote<Value> {
  value?: Value;
  error?: unknown;
  reload(): Promise<void>;
}

/**
 * Uncached server data. It loads when the screen gains focus, retries a failed load on reconnect, and is
 * dropped on unmount, which includes the lock. `load` must be memoised.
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
      return device.lifecycle.onReconnect(() => void latest.current?.catch(reload));
    }, [device, reload]),
  );

  return state.from === load ? { value: state.value, error: state.error, reload } : { reload };
}
