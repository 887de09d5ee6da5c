import { randomUUID } from "node:crypto";
import type { AssistantAction } from "@domain/assistant";
import { toInstant } from "@domain/clock";
import { type Db, query, queryFirst } from "../db";
import type { Staff } from "./staff";

const RECENT_ACTIONS = 200;
const COLUMNS = "id, type, staff_id, document_ids, document_titles, channel, destination, status, error, at";

interface NewAction extends Partial<Pick<AssistantAction, "id" | "channel" | "destination">> {
  type: AssistantAction["type"];
  accountId: string;
  staff: Staff;
  callId?: string;
  documents?: { id: string; title: string }[];
}

/** False if an action with this id is logged already. */
export async function logAction(db: Db, action: NewAction, now: number): Promise<boolean> {
  const { id = randomUUID(), type, accountId, staff, callId, documents = [], channel, destination } = action;
  const inserted = await queryFirst(
    db,
    `INSERT INTO assistant_actions (id, type, account_id, staff_id, staff_email, call_id, channel, destination,
       at, document_ids, document_titles, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, CASE WHEN $2 = 'send' THEN 'sending' END)
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      ...[id, type, accountId, staff.id, staff.email, callId, channel, destination, toInstant(now)],
      documents.map((document) => document.id),
      documents.map((document) => document.title),
    ],
  );
  return inserted !== null;
}

export async function finishSend(db: Db, id: string, error: string | null): Promise<void> {
  await query(db, "UPDATE assistant_actions SET status = $2, error = $3 WHERE id = $1", [
    id,
    error ? "failed" : "sent",
    error,
  ]);
}

export async function failSendsBefore(db: Db, time: number, error: string): Promise<void> {
  await query(
    db,
    "UPDATE assistant_actions SET status = 'failed', error = $2 WHERE status = 'sending' AND at <= $1",
    [toInstant(time), error],
  );
}

/** The latest of each type, so that no number of views or refused codes can push a send out of sight. */
export function listActions(db: Db, accountId: string): Promise<AssistantAction[]> {
  return query(
    db,
    `SELECT ${COLUMNS} FROM (
       SELECT *, row_number() OVER (PARTITION BY type ORDER BY position DESC) AS age
       FROM assistant_actions WHERE account_id = $1
     ) actions WHERE age <= $2 ORDER BY position DESC`,
    [accountId, RECENT_ACTIONS],
  );
}

export function listSends(db: Db, callId: string): Promise<AssistantAction[]> {
  return query(
    db,
    `SELECT ${COLUMNS} FROM assistant_actions WHERE call_id = $1 AND type = 'send' ORDER BY position DESC`,
    [callId],
  );
}
