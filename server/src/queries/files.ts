import { toInstant } from "@domain/clock";
import type { FileFacts } from "@domain/recordRules";
import { type Db, query, queryOne } from "../db";

export interface FileRow extends FileFacts {
  key: string;
  memberId: string | null;
  documentId: string | null;
}

/** The one record that a file belongs to. Both are null while it belongs to none. */
export type FileOwner = Pick<FileRow, "memberId" | "documentId">;

/** The account's files among these keys, in the keys' order. */
export function findFiles(db: Db, accountId: string, keys: string[]): Promise<FileRow[]> {
  return query(
    db,
    `SELECT key, mime, size_bytes, member_id, document_id
     FROM unnest($2::uuid[]) WITH ORDINALITY wanted (key, place) JOIN files USING (key)
     WHERE account_id = $1 ORDER BY place`,
    [accountId, keys],
  );
}

export async function sumFileBytes(db: Db, accountId: string): Promise<number> {
  const { sum } = await queryOne<{ sum: number }>(
    db,
    "SELECT coalesce(sum(size_bytes), 0) AS sum FROM files WHERE account_id = $1",
    [accountId],
  );
  return sum;
}

/** Turns a finished upload from a stray into a file. */
export async function insertFile(
  db: Db,
  accountId: string,
  { key, mime, sizeBytes }: FileFacts & { key: string },
  now: number,
): Promise<void> {
  await query(
    db,
    `WITH adopted AS (DELETE FROM stray_files WHERE key = $1)
     INSERT INTO files (key, account_id, mime, size_bytes, created_at) VALUES ($1, $2, $3, $4, $5)`,
    [key, accountId, mime, sizeBytes, toInstant(now)],
  );
}

/** Gives the owner exactly these files and deletes the others that it had. Says how many it now has. */
export async function assignFiles(db: Db, owner: FileOwner, keys: string[]): Promise<number> {
  const assigned = await query(
    db,
    `WITH dropped AS (DELETE FROM files WHERE (member_id = $1 OR document_id = $2) AND key <> ALL($3))
     UPDATE files SET member_id = $1, document_id = $2 WHERE key = ANY($3) RETURNING key`,
    [owner.memberId, owner.documentId, keys],
  );
  return assigned.length;
}

export async function deleteUnusedFiles(db: Db, uploadedBy: number): Promise<void> {
  await query(db, "DELETE FROM files WHERE member_id IS NULL AND document_id IS NULL AND created_at <= $1", [
    toInstant(uploadedBy),
  ]);
}

export async function insertStray(db: Db, key: string, removeAt: number): Promise<void> {
  await query(db, "INSERT INTO stray_files (key, remove_at) VALUES ($1, $2)", [key, toInstant(removeAt)]);
}

/** Makes a stray due at once. Does nothing to an upload that became a file after all. */
export async function abandonStray(db: Db, key: string): Promise<void> {
  await query(db, "UPDATE stray_files SET remove_at = '-infinity' WHERE key = $1", [key]);
}

export async function listDueStrays(db: Db, now: number): Promise<string[]> {
  const rows = await query<{ key: string }>(db, "SELECT key FROM stray_files WHERE remove_at <= $1", [
    toInstant(now),
  ]);
  return rows.map(({ key }) => key);
}

export async function deleteStrays(db: Db, keys: string[]): Promise<void> {
  await query(db, "DELETE FROM stray_files WHERE key = ANY($1)", [keys]);
}
