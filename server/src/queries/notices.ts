import type { Account } from "@domain/account";
import { toInstant } from "@domain/clock";
import { type Db, query } from "../db";
import type { NoticeTopic } from "../messages/account";

export interface Notice {
  id: number;
  address: string;
  topic: NoticeTopic;
  createdAt: string;
}

/** One notice for the account's own address, and one for its backup if it has one. */
export async function queueNotice(db: Db, account: Account, topic: NoticeTopic, now: number): Promise<void> {
  await query(
    db,
    `INSERT INTO notices (account_id, address, topic, created_at, due_at)
     SELECT $1, address, $3, $4, $4 FROM unnest($2::text[]) address WHERE address IS NOT NULL`,
    [account.id, [account.email, account.backupAddress], topic, toInstant(now)],
  );
}

/** Takes notices that are due. Unless they are deleted, they fall due again at `retryAt`. */
export function claimNotices(db: Db, now: number, retryAt: number): Promise<Notice[]> {
  return query(
    db,
    `WITH due AS (SELECT id FROM notices WHERE due_at <= $1 ORDER BY due_at LIMIT 100 FOR UPDATE SKIP LOCKED)
     UPDATE notices n SET due_at = $2 FROM due WHERE n.id = due.id RETURNING n.id, address, topic, created_at`,
    [toInstant(now), toInstant(retryAt)],
  );
}

export async function deleteNotice(db: Db, id: number): Promise<void> {
  await query(db, "DELETE FROM notices WHERE id = $1", [id]);
}
