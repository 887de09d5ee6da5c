export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Cancel = () => void;

/** Handed in by each entry, so that tests can move time instead of waiting for it. */
export interface Clock {
  /** Wall time in milliseconds since the epoch. Its owner can set it to anything. */
  now(): number;
  /** Never goes back, but may stand still while a device sleeps. */
  monotonic(): number;
  after(delayMs: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

/** An instant as the API writes it. Two of them compare correctly as text. */
export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** The pause after a number of failed attempts: 1 s, 2 s, 4 s and so on, at most a minute. */
export function backoffMs(failedAttempts: number): number {
  return Math.min(MINUTE_MS, SECOND_MS * 2 ** Math.max(0, failedAttempts - 1));
}
