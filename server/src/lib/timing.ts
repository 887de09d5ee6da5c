import type { Cancel, Clock } from "@domain/clock";

export function pause(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** The result of `work`, or undefined after `limitMs`. The work itself goes on. */
export function waitAtMost<Result>(
  clock: Clock,
  limitMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  let cancel: Cancel | undefined;
  const timeUp = new Promise<undefined>(
    (resolve) => (cancel = clock.after(limitMs, () => resolve(undefined))),
  );
  return Promise.race([work, timeUp]).finally(cancel);
}

export interface Routine {
  /** Resolves after a whole run that began no earlier than this call. */
  runNow(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs `work` at once and then `intervalMs` after each run ends. Runs never overlap. */
export function startRoutine(
  clock: Clock,
  intervalMs: number,
  work: () => Promise<unknown>,
  onError: (error: unknown) => void,
): Routine {
  let stopped = false;
  let waiting = false;
  let latest = Promise.resolve();
  let cancel: Cancel | undefined;

  function runNow(): Promise<void> {
    if (waiting) return latest;
    waiting = true;
    latest = latest.then(async () => {
      waiting = false;
      cancel?.();
      try {
        if (!stopped) await work();
      } catch (error) {
        onError(error);
      }
      if (!stopped) cancel = clock.after(intervalMs, () => void runNow());
    });
    return latest;
  }

  void runNow();
  return {
    runNow,
    stop() {
      stopped = true;
      cancel?.();
      return latest;
    },
  };
}
