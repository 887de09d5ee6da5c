import { setImmediate } from "node:timers/promises";
import type { Clock } from "@domain/clock";

export interface ManualClock extends Clock {
  /** Lets time pass. Each timer runs at its own moment, and what it sets off settles before the next. */
  advance(ms: number): Promise<void>;
  /** Moves time at a stroke, then runs each timer that has fallen due, once. */
  jump(ms: number): void;
  /** Changes wall time alone, as its owner can or as a sleeping phone does. No timer runs. */
  setNow(epochMs: number): void;
}

/** A clock that stands still until a test moves it. */
export function createManualClock(start = Date.parse("2027-01-07T16:42:00Z")): ManualClock {
  const timers = new Set<{ dueAt: number; run: () => void }>();
  let elapsed = 0;

  const dueBy = (time: number) =>
    [...timers].filter(({ dueAt }) => dueAt <= time).sort((a, b) => a.dueAt - b.dueAt);

  return {
    now: () => start + elapsed,
    monotonic: () => elapsed,
    after(delayMs, run) {
      const timer = { dueAt: elapsed + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = elapsed + ms;
      await setImmediate();
      for (let [next] = dueBy(end); next; [next] = dueBy(end)) {
        elapsed = Math.max(elapsed, next.dueAt);
        timers.delete(next);
        next.run();
        await setImmediate();
      }
      elapsed = end;
    },
    jump(ms) {
      elapsed += ms;
      for (const timer of dueBy(elapsed)) if (timers.delete(timer)) timer.run();
    },
    setNow(epochMs) {
      start = epochMs - elapsed;
    },
  };
}
