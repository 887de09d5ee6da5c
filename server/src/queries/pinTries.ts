import { toInstant } from "@domain/clock";
import type { PinTries } from "@domain/pin";
import { type Db, query, queryFirst } from "../db";

export interface Counter {
  accountId: string;
  name: string;
}

export type Tally = PinTries & { startedAt: number };

export async function findTally(db: Db, { accountId, name }: Counter): Promise<Tally | null> {
  const row = await queryFirst<{ failures: number; lockedUntil: string | null; startedAt: string }>(
    db,
    "SELECT failures, locked_until, started_at FROM pin_tries WHERE account_id = $1 AND counter = $2",
    [accountId, name],
  );
  if (!row) return null;
  const lockedUntil = row.lockedUntil ? Date.parse(row.lockedUntil) : null;
  return { failures: row.failures, lockedUntil, startedAt: Date.parse(row.startedAt) };
}

export async function saveTally(db: Db, { accountId, name }: Counter, tally: Tally): Promise<void> {
  const { failures, lockedUntil, startedAt } = tally;
  await query(
    db,
    `INSERT INTO pin_tries (account_id, counter, failures, locked_until, started_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (account_id, counter) DO UPDATE SET failures = $3, locked_until = $4, started_at = $5`,
    [accountId, name, failures, lockedUntil && toInstant(lockedUntil), toInstant(startedAt)],
  );
}

/** Clears every counter whose name starts with this one's. */
export async function clearTallies(db: Db, { accountId, name }: Counter): Promise<void> {
  await query(db, "DELETE FROM pin_tries WHERE account_id = $1 AND starts_with(counter, $2)", [
    accountId,
    name,
  ]);
}
