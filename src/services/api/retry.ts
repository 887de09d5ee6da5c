import { backoffMs, type Cancel, type Clock } from "@domain/clock";
import { ApiError, hasCode } from "@domain/errors";

/** Only the parent can end these, so trying again by the clock is pointless. */
function needsParent(error: unknown): boolean {
  return hasCode(error, "LOCKED", "SIGN_IN_REQUIRED");
}

/** The server understood, said no, and would say no again. */
export function isPermanent(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && error.status !== 429 && !needsParent(error);
}

export interface RetryLoop {
  /** Runs the work now, or once more after the run in progress. Never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs one piece of work at a time, and again with backoff for as long as it throws. */
export function createRetryLoop(clock: Clock, work: () => Promise<void>): RetryLoop {
  let running: Promise<void> | null = null;
  let askedAgain = false;
  let stopped = false;
  let failures = 0;
  let cancelTimer: Cancel | undefined;

  async function loop() {
    do {
      cancelTimer?.();
      askedAgain = false;
      try {
        await work();
        failures = 0;
      } catch (error) {
        if (!needsParent(error) && !stopped) cancelTimer = clock.after(backoffMs(++failures), run);
      }
    } while (askedAgain && !stopped);
    running = null;
  }

  function run() {
    if (stopped) return Promise.resolve();
    askedAgain = true;
    // Starting on the next tick lets the work itself call `run` without starting a second loop.
    return (running ??= Promise.resolve().then(loop));
  }

  return {
    run,
    stop() {
      stopped = true;
      cancelTimer?.();
    },
  };
}
