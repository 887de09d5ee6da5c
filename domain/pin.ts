import { z } from "zod";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./clock";
import { ApiError } from "./errors";
import { countOf, plainCharacters } from "./text";

export const MIN_PIN_DIGITS = 4;
export const MAX_PIN_DIGITS = 6;
export const TRIES_BEFORE_LOCKOUT = 5;
export const MAX_PIN_TRIES = 10;
export const LOCKOUT_MS = 5 * MINUTE_MS;
/** Sessions opened by the backup address have a count of their own, which starts again after this. */
export const BACKUP_TRIES_PERIOD_MS = DAY_MS;
/** How recent a sign-in by the account's own email must be to reset the PIN. */
export const RESET_WINDOW_MS = 10 * MINUTE_MS;

const PIN_HINT = `A PIN has ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits.`;

/** It stays text, so that 0482 is not 482. */
export const pin = z
  .string(PIN_HINT)
  .overwrite(plainCharacters)
  .regex(new RegExp(`^\\d{${MIN_PIN_DIGITS},${MAX_PIN_DIGITS}}$`), { error: PIN_HINT, abort: true });

export const newPin = pin
  .refine(
    (digits) => new Set(digits).size > 1,
    "One digit repeated is too easy to guess. Choose another PIN.",
  )
  .refine(
    (digits) => !"01234567890".includes(digits) && !"09876543210".includes(digits),
    "A straight run of digits is too easy to guess. Choose another PIN.",
  );

export interface PinTries {
  failures: number;
  lockedUntil: number | null;
}

export const NO_WRONG_TRIES: PinTries = { failures: 0, lockedUntil: null };

export function isExhausted(tries: PinTries): boolean {
  return tries.failures >= MAX_PIN_TRIES;
}

/** Why no PIN may be tried now, not even the right one. */
export function tryRefusal(tries: PinTries, now: number): ApiError | null {
  if (isExhausted(tries)) return new ApiError("PIN_EXHAUSTED");
  const waitMs = (tries.lockedUntil ?? now) - now;
  if (waitMs <= 0) return null;
  return new ApiError("PIN_LOCKOUT", {
    message: `Too many wrong PINs. Try again in ${countOf(Math.ceil(waitMs / MINUTE_MS), "minute")}.`,
    retryAfterS: Math.ceil(waitMs / SECOND_MS),
  });
}

/** Only the lockout depends on the time. The count never does, so a changed clock buys no tries. */
export function countWrongTries(tries: PinTries, now: number, count = 1): PinTries {
  const failures = Math.min(MAX_PIN_TRIES, tries.failures + count);
  const startsLockout = tries.failures < TRIES_BEFORE_LOCKOUT && failures >= TRIES_BEFORE_LOCKOUT;
  return { failures, lockedUntil: startsLockout ? now + LOCKOUT_MS : tries.lockedUntil };
}

/** The answer to a wrong entry that `tries` already counts. */
export function wrongPinRefusal(tries: PinTries, now: number): ApiError {
  const nextStop = tries.failures < TRIES_BEFORE_LOCKOUT ? TRIES_BEFORE_LOCKOUT : MAX_PIN_TRIES;
  const message = `That PIN is wrong. ${countOf(nextStop - tries.failures, "try", "tries")} left.`;
  return tryRefusal(tries, now) ?? new ApiError("WRONG_PIN", { message });
}
