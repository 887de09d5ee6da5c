import type { Client, SignedInDevice } from "@domain/account";
import { toInstant } from "@domain/clock";
import { type Db, query, queryFirst } from "../db";
import { ACCOUNT_COLUMNS, type AccountRow, ACCOUNTS } from "./accounts";
import type { Staff } from "./staff";

export interface Session {
  id: string;
  viaBackup: boolean;
  unlockedUntil: string | null;
  pinExhausted: boolean;
  knewPin: boolean;
  signedInAt: string;
  lastSeenAt: string;
}

export interface Holder {
  session: Session;
  account: AccountRow;
}

export interface Assistant {
  session: Session;
  staff: Staff;
}

type CallerRow = AccountRow &
  Omit<Session, "id"> & { sessionId: string; staffId: string | null; staffEmail: string };

export async function findCaller(db: Db, tokenHash: Buffer, now: number): Promise<Holder | Assistant | null> {
  const row = await queryFirst<CallerRow>(
    db,
    `SELECT s.id AS session_id, s.via_backup, s.unlocked_until, s.pin_exhausted, s.knew_pin, s.last_seen_at,
       s.created_at AS signed_in_at, s.staff_id, staff.email AS staff_email, ${ACCOUNT_COLUMNS}
     FROM sessions s LEFT JOIN (${ACCOUNTS}) ON a.id = s.account_id LEFT JOIN staff ON staff.id = s.staff_id
     WHERE s.token_hash = $1 AND (s.expires_at IS NULL OR s.expires_at > $2)`,
    [tokenHash, toInstant(now)],
  );
  if (!row) return null;
  const { sessionId, viaBackup, unlockedUntil, pinExhausted, knewPin, signedInAt, lastSeenAt } = row;
  const session = { id: sessionId, viaBackup, unlockedUntil, pinExhausted, knewPin, signedInAt, lastSeenAt };
  return row.staffId
    ? { session, staff: { id: row.staffId, email: row.staffEmail } }
    : { session, account: row };
}

interface NewSession {
  tokenHash: Buffer;
  accountId?: string;
  staffId?: string;
  client: Client;
  deviceName: string;
  viaBackup: boolean;
  expiresAt: string | null;
}

export async function insertSession(db: Db, session: NewSession, now: number): Promise<void> {
  const { tokenHash, accountId, staffId, client, deviceName, viaBackup, expiresAt } = session;
  await query(
    db,
    `INSERT INTO sessions
       (token_hash, account_id, staff_id, client, device_name, via_backup, expires_at, created_at, last_seen_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)`,
    [tokenHash, accountId, staffId, client, deviceName, viaBackup, expiresAt, toInstant(now)],
  );
}

/** Never reopens a session that was locked a moment ago. */
export async function touchSession(db: Db, id: string, now: number, openUntil: string | null): Promise<void> {
  await query(
    db,
    `UPDATE sessions SET last_seen_at = $2,
       unlocked_until = CASE WHEN unlocked_until > $2 THEN greatest(unlocked_until, $3) END
     WHERE id = $1`,
    [id, toInstant(now), openUntil],
  );
}

/** False if the session has been signed out or exhausted meanwhile. */
export async function unlockSession(db: Db, id: string, until: number, knewPin: boolean): Promise<boolean> {
  const rows = await query(
    db,
    `UPDATE sessions SET unlocked_until = $2, knew_pin = knew_pin OR $3
     WHERE id = $1 AND NOT pin_exhausted RETURNING id`,
    [id, toInstant(until), knewPin],
  );
  return rows.length > 0;
}

export async function lockSession(db: Db, id: string, { forever = false } = {}): Promise<void> {
  await query(
    db,
    "UPDATE sessions SET unlocked_until = NULL, pin_exhausted = pin_exhausted OR $2 WHERE id = $1",
    [id, forever],
  );
}

export async function lockAllSessions(db: Db, accountId: string): Promise<void> {
  await query(db, "UPDATE sessions SET unlocked_until = NULL WHERE account_id = $1", [accountId]);
}

export function listSessions(db: Db, { account, session }: Holder, now: number): Promise<SignedInDevice[]> {
  return query(
    db,
    `SELECT id, client, device_name, created_at, last_seen_at, id = $2 AS current FROM sessions
     WHERE account_id = $1 AND (expires_at IS NULL OR expires_at > $3)
     ORDER BY current DESC, last_seen_at DESC, id`,
    [account.id, session.id, toInstant(now)],
  );
}

export async function findSessionOwner(db: Db, id: string): Promise<{ accountId: string | null } | null> {
  return queryFirst(db, "SELECT account_id FROM sessions WHERE id = $1", [id]);
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await query(db, "DELETE FROM sessions WHERE id = $1", [id]);
}

export async function deleteOtherSessions(db: Db, { account, session }: Holder): Promise<void> {
  await query(db, "DELETE FROM sessions WHERE account_id = $1 AND id <> $2", [account.id, session.id]);
}

export async function deleteExpiredSessions(db: Db, now: number): Promise<void> {
  await query(db, "DELETE FROM sessions WHERE expires_at <= $1", [toInstant(now)]);
}
