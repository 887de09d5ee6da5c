import { MINUTE_MS } from "@domain/clock";
import { useEffect, useReducer } from "react";
import { useApp } from "./contexts";

/** The device's time, rendering again at this interval. */
export function useNow(everyMs = MINUTE_MS): number {
  const { clock } = useApp();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.after(everyMs, tick), [clock, everyMs, ticks]);
  return clock.now();
}
