import type { Call } from "@domain/assistant";
import { toInstant } from "@domain/clock";
import { MAX_CODE_TRIES } from "@domain/limits";
import { type Db, query, queryFirst } from "../db";

export interface CallRow extends Pick<Call, "id" | "expiresAt"> {
  accountId: string;
}

/** Parameters: $1 is the account id, $2 the maximum number of tries and $3 the current time. */
const USABLE_CODE_CONDITION = "account_id = $1 AND NOT used AND tries < $2 AND expires_at > $3";

export async function saveAssistantCode(
  db: Db,
  accountId: string,
  codeHash: Buffer,
  expiresAt: string,
): Promise<void> {
  await query(
    db,
    `INSERT INTO assistant_codes (account_id, code_hash, expires_at, tries, used) VALUES ($1, $2, $3, 0, false)
     ON CONFLICT (account_id) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0, used = false`,
    [accountId, codeHash, expiresAt],
  );
}

/** Counts a try and, if the code is right, uses it up, all in one step. */
export async function tryAssistantCode(
  db: Db,
  accountId: string,
  codeHash: Buffer,
  now: number,
): Promise<boolean> {
  const row = await queryFirst<{ used: boolean }>(
    db,
    `UPDATE assistant_codes SET tries = tries + 1, used = (code_hash = $4)
     WHERE ${USABLE_CODE_CONDITION} RETURNING used`,
    [accountId, MAX_CODE_TRIES, toInstant(now), codeHash],
  );
  return row?.used ?? false;
}

export async function hasUsableCode(db: Db, accountId: string, now: number): Promise<boolean> {
  const row = await queryFirst(db, `SELECT 1 FROM assistant_codes WHERE ${USABLE_CODE_CONDITION}`, [
    accountId,
    MAX_CODE_TRIES,
    toInstant(now),
  ]);
  return row !== null;
}

export async function insertCall(db: Db, staffId: string, call: CallRow): Promise<void> {
  await query(db, "INSERT INTO calls (id, account_id, staff_id, expires_at) VALUES ($1, $2, $3, $4)", [
    call.id,
    call.accountId,
    staffId,
    call.expiresAt,
  ]);
}

/** That open call of theirs, or with no id their latest. */
export function findOpenCall(
  db: Db,
  staffId: string,
  id: string | null,
  now: number,
): Promise<CallRow | null> {
  return queryFirst(
    db,
    `SELECT id, account_id, expires_at FROM calls
     WHERE staff_id = $1 AND id = coalesce($2, id) AND expires_at > $3 ORDER BY position DESC LIMIT 1`,
    [staffId, id, toInstant(now)],
  );
}

export async function deleteCall(db: Db, id: string): Promise<void> {
  await query(db, "DELETE FROM calls WHERE id = $1", [id]);
}

export async function endAssistantAccess(db: Db, accountId: string): Promise<void> {
  await query(
    db,
    "WITH codes AS (DELETE FROM assistant_codes WHERE account_id = $1) DELETE FROM calls WHERE account_id = $1",
    [accountId],
  );
}

export async function deleteExpiredCalls(db: Db, now: number): Promise<void> {
  await query(db, "DELETE FROM calls WHERE expires_at <= $1", [toInstant(now)]);
}
