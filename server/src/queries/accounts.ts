import type { Account } from "@domain/account";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import type { Membership } from "@domain/membership";
import { type Db, query, queryFirst, queryOne } from "../db";

export interface AccountRow extends Account, Membership {
  wrappedKey: Buffer;
  pinHash: string | null;
  pinVersion: number;
  pinResetAt: string | null;
  pinHashBeforeReset: string | null;
  revision: string;
}

export type AccountDetails = Pick<Account, "name" | "country" | "phone">;
export type PinState = Pick<AccountRow, "pinHash" | "pinResetAt" | "pinHashBeforeReset">;

export const ACCOUNTS = "accounts a JOIN memberships m ON m.account_id = a.id";
export const ACCOUNT_COLUMNS = `a.id, a.email, a.name, a.country, a.phone, a.backup_address, a.assistant_id,
  a.created_at, a.delete_requested_at, a.wrapped_key, a.pin_hash, a.pin_version, a.pin_reset_at,
  a.pin_hash_before_reset, a.revision, m.status, m.plan, m.trial_ends_at, m.current_period_end`;

export function findAccount(
  db: Db,
  column: "id" | "email" | "assistant_id",
  value: string,
): Promise<AccountRow | null> {
  return queryFirst(db, `SELECT ${ACCOUNT_COLUMNS} FROM ${ACCOUNTS} WHERE a.${column} = $1`, [value]);
}

async function updateAccount(db: Db, id: string, changes: string, values: unknown[] = []) {
  const account = await queryFirst<AccountRow>(
    db,
    `UPDATE accounts a SET ${changes} FROM memberships m WHERE a.id = $1 AND m.account_id = a.id
     RETURNING ${ACCOUNT_COLUMNS}`,
    [id, ...values],
  );
  if (!account) throw new ApiError("SIGN_IN_REQUIRED");
  return account;
}

/** The account as it is now. Other changes to it wait for this transaction; alerts and reads do not. */
export function lockAccount(db: Db, id: string): Promise<AccountRow> {
  return updateAccount(db, id, "revision = revision");
}

/** `lockAccount` for a change to its records. */
export function reviseAccount(db: Db, id: string): Promise<AccountRow> {
  return updateAccount(db, id, "revision = DEFAULT");
}

export function saveDetails(
  db: Db,
  id: string,
  { name, country, phone }: AccountDetails,
): Promise<AccountRow> {
  return updateAccount(db, id, "name = $2, country = $3, phone = $4", [name, country, phone]);
}

export function saveBackupAddress(db: Db, id: string, address: string | null): Promise<AccountRow> {
  return updateAccount(db, id, "backup_address = $2", [address]);
}

export function saveDeleteRequest(db: Db, id: string, at: string | null): Promise<AccountRow> {
  return updateAccount(db, id, "delete_requested_at = $2", [at]);
}

export function savePin(db: Db, id: string, state: PinState): Promise<AccountRow> {
  return updateAccount(
    db,
    id,
    "pin_hash = $2, pin_reset_at = $3, pin_hash_before_reset = $4, pin_version = pin_version + 1",
    [state.pinHash, state.pinResetAt, state.pinHashBeforeReset],
  );
}

/** False if the email address or the assistant ID is taken. */
export async function insertAccount(
  db: Db,
  account: AccountDetails & Pick<AccountRow, "id" | "email" | "assistantId" | "wrappedKey" | "createdAt">,
): Promise<boolean> {
  const { id, email, name, country, phone, assistantId, wrappedKey, createdAt } = account;
  const rows = await query(
    db,
    `INSERT INTO accounts (id, email, name, country, phone, assistant_id, wrapped_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING RETURNING id`,
    [id, email, name, country, phone, assistantId, wrappedKey, createdAt],
  );
  return rows.length > 0;
}

export async function saveMembership(db: Db, accountId: string, membership: Membership): Promise<void> {
  await query(
    db,
    `INSERT INTO memberships (account_id, status, plan, trial_ends_at, current_period_end)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (account_id) DO UPDATE SET status = $2, plan = $3, trial_ends_at = $4, current_period_end = $5`,
    [accountId, membership.status, membership.plan, membership.trialEndsAt, membership.currentPeriodEnd],
  );
}

/** Every other row of theirs goes by cascade, and their files are listed as strays. */
export async function eraseAccounts(db: Db, requestedBy: number): Promise<void> {
  await query(
    db,
    `WITH erased AS (DELETE FROM accounts WHERE delete_requested_at <= $1 RETURNING email)
     DELETE FROM challenges WHERE email IN (SELECT email FROM erased)`,
    [toInstant(requestedBy)],
  );
}

/** Stores the value if the database has none yet, and gives the one that it holds. */
export async function settleMasterKeyCheck(db: Db, sealed: Buffer): Promise<Buffer> {
  const row = await queryOne<{ sealed: Buffer }>(
    db,
    `INSERT INTO master_key_check (sealed) VALUES ($1)
     ON CONFLICT (only_row) DO UPDATE SET only_row = true RETURNING sealed`,
    [sealed],
  );
  return row.sealed;
}
