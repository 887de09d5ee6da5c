import { ApiError } from "@domain/errors";
import {
  BACKUP_TRIES_PERIOD_MS,
  countWrongTries,
  isExhausted,
  NO_WRONG_TRIES,
  tryRefusal,
  wrongPinRefusal,
} from "@domain/pin";
import type { Context } from "../context";
import { type Db, transaction } from "../db";
import { type AccountRow, lockAccount } from "../queries/accounts";
import { clearTallies, type Counter, findTally, saveTally, type Tally } from "../queries/pinTries";
import { type Holder, lockSession } from "../queries/sessions";

const BACKUP = "backup";
export const UNDO = "undo";

/** Where a session's wrong PINs are counted. A thief's guesses must not block retrieval by the backup. */
export function pinCounter(holder: { account: { id: string }; session: { viaBackup: boolean } }): Counter {
  return { accountId: holder.account.id, name: holder.session.viaBackup ? BACKUP : "email" };
}

/**
 * Where its guesses at the PIN from before a reset are counted. No sign-in and no new PIN refills these.
 * A session that once knew the PIN has a count that nobody else can use up.
 */
export function undoCounter(holder: Holder): Counter {
  const { accountId, name } = pinCounter(holder);
  return { accountId, name: `${UNDO} ${holder.session.knewPin ? holder.session.id : name}` };
}

export async function readTally(db: Db, counter: Counter, now: number): Promise<Tally> {
  const tally = await findTally(db, counter);
  const lapsed = tally && counter.name === BACKUP && now >= tally.startedAt + BACKUP_TRIES_PERIOD_MS;
  return tally && !lapsed ? tally : { ...NO_WRONG_TRIES, startedAt: now };
}

async function requireTriesLeft(db: Db, counter: Counter, now: number): Promise<Tally> {
  const tally = await readTally(db, counter, now);
  const refusal = tryRefusal(tally, now);
  if (refusal) throw refusal;
  return tally;
}

interface PinEntry {
  pin: string;
  /** Wrong entries that the phone saw and the server has not. They count only if this one is wrong too. */
  offlineFailures?: number | null;
  /** The account's PIN and the session's usual counter, unless given. */
  against?: { hash: string; counter: Counter };
}

/** Checks a PIN, and counts it if it is wrong. If it is right, `then` runs in the same transaction. */
export async function withPin<Result>(
  { pool, clock, keyring }: Context,
  holder: Holder,
  { pin, offlineFailures, against }: PinEntry,
  then: (db: Db, account: AccountRow) => Promise<Result>,
): Promise<Result> {
  const { hash, counter } = against ?? { hash: holder.account.pinHash, counter: pinCounter(holder) };
  if (holder.session.pinExhausted) throw new ApiError("PIN_EXHAUSTED");
  if (!hash) throw new ApiError("FORBIDDEN", { message: "Set a PIN first." });
  await requireTriesLeft(pool, counter, clock.now());

  // Hashed with no connection held. The verdict is given out only under the lock, if a try is still left.
  const isRight = await keyring.verifyPin(hash, pin);
  const outcome = await transaction(pool, async (db) => {
    const account = await lockAccount(db, holder.account.id);
    if (account.pinVersion !== holder.account.pinVersion) throw new ApiError("PIN_CHANGED");
    const now = clock.now();
    const tally = await requireTriesLeft(db, counter, now);
    if (isRight) {
      if (tally.failures > 0) await clearTallies(db, counter);
      return then(db, account);
    }
    const tries = countWrongTries(tally, now, 1 + (offlineFailures ?? 0));
    await saveTally(db, counter, { ...tally, ...tries });
    if (tryRefusal(tries, now)) await lockSession(db, holder.session.id, { forever: isExhausted(tries) });
    // Returned, since throwing it here would roll the count back.
    return wrongPinRefusal(tries, now);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
