import { toInstant } from "@domain/clock";
import { CODE_LIFE_MS, MAX_CODE_TRIES } from "@domain/limits";
import { type Db, query, queryFirst } from "../db";
import type { AccountDetails } from "./accounts";

export type Purpose = "signIn" | "backupSignIn" | "newBackup";

export interface Challenge {
  purpose: Purpose;
  /** The account's own address, whether or not there is such an account. */
  email: string;
  /** Where the code went. Null if it went nowhere; then no code is right. */
  destination: string | null;
  signUp?: AccountDetails | null;
}

export async function insertChallenge(
  db: Db,
  challenge: Challenge & { id: string; ipHash: Buffer; codeHash: Buffer },
  now: number,
): Promise<void> {
  const { id, purpose, email, destination, signUp, ipHash, codeHash } = challenge;
  await query(
    db,
    `INSERT INTO challenges (id, purpose, email, destination, sign_up, ip_hash, code_hash, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [id, purpose, email, destination, signUp, ipHash, codeHash, toInstant(now)],
  );
}

/** Codes asked for since then, for this address or from this IP address. */
export function listRecentChallenges(
  db: Db,
  { purpose, email }: Challenge,
  ipHash: Buffer,
  since: number,
): Promise<{ createdAt: string; sameAddress: boolean; sameIp: boolean }[]> {
  return query(
    db,
    `SELECT created_at, email = $1 AND purpose = $2 AS same_address, ip_hash = $3 AS same_ip FROM challenges
     WHERE (email = $1 OR ip_hash = $3) AND created_at > $4`,
    [email, purpose, ipHash, toInstant(since)],
  );
}

/** Counts a try and, if the code is right, uses it up, all in one step. Null unless it was right. */
export async function tryChallenge(
  db: Db,
  attempt: { id: string; codeHash: Buffer; purposes: Purpose[]; email?: string },
  now: number,
): Promise<Challenge | null> {
  const { id, codeHash, purposes, email } = attempt;
  const row = await queryFirst<Challenge & { used: boolean }>(
    db,
    `UPDATE challenges SET tries = tries + 1, used = (code_hash = $2 AND destination IS NOT NULL)
     WHERE id = $1 AND purpose = ANY($3) AND email = coalesce($4, email)
       AND NOT used AND tries < $5 AND created_at > $6
     RETURNING purpose, email, destination, sign_up, used`,
    [id, codeHash, purposes, email, MAX_CODE_TRIES, toInstant(now - CODE_LIFE_MS)],
  );
  return row?.used ? row : null;
}

export async function deleteChallenge(db: Db, id: string): Promise<void> {
  await query(db, "DELETE FROM challenges WHERE id = $1", [id]);
}

export async function deleteChallengesBefore(db: Db, time: number): Promise<void> {
  await query(db, "DELETE FROM challenges WHERE created_at <= $1", [toInstant(time)]);
}
