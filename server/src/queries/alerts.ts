import type { Alert, AlertKind, Delivery } from "@domain/alert";
import { toInstant } from "@domain/clock";
import type { PlannedDelivery } from "@domain/recipients";
import { type Db, query, queryFirst } from "../db";

export interface AlertRow extends Omit<Alert, "mapUrl" | "status" | "deliveries"> {
  accountId: string;
  sessionId: string | null;
  senderName: string;
  senderPhone: string | null;
  fixAgeS: number | null;
  waitedS: number | null;
}

const RECENT_ALERTS = 50;
const COLUMNS = `id, account_id, session_id, kind, sender_name, sender_phone, message, channels, lat, lng,
  accuracy_m, approximate, fix_age_s, waited_s, created_at`;

export function findAlerts(db: Db, ids: string[]): Promise<AlertRow[]> {
  return query(db, `SELECT ${COLUMNS} FROM alerts WHERE id = ANY($1)`, [ids]);
}

export function listAlerts(db: Db, accountId: string): Promise<AlertRow[]> {
  return query(
    db,
    `SELECT ${COLUMNS} FROM alerts WHERE account_id = $1 ORDER BY created_at DESC, position DESC LIMIT $2`,
    [accountId, RECENT_ALERTS],
  );
}

export function listEarlierAlerts(
  db: Db,
  alert: AlertRow,
  since: number,
): Promise<{ kind: AlertKind; sessionId: string | null; createdAt: string }[]> {
  return query(
    db,
    "SELECT kind, session_id, created_at FROM alerts WHERE account_id = $1 AND id <> $2 AND created_at > $3",
    [alert.accountId, alert.id, toInstant(since)],
  );
}

export async function hasNewerHelpAlert(db: Db, { id, accountId }: AlertRow): Promise<boolean> {
  const newer = await queryFirst(
    db,
    `SELECT id FROM alerts WHERE account_id = $1 AND kind = 'help'
       AND position > (SELECT position FROM alerts WHERE id = $2) LIMIT 1`,
    [accountId, id],
  );
  return newer !== null;
}

/** False if there already is an alert with this id. */
export async function insertAlert(db: Db, alert: AlertRow): Promise<boolean> {
  const { id, accountId, sessionId, kind, senderName, senderPhone, message, channels } = alert;
  const { lat, lng, accuracyM, approximate, fixAgeS, waitedS, createdAt } = alert;
  const inserted = await queryFirst(
    db,
    `INSERT INTO alerts (${COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      ...[id, accountId, sessionId, kind, senderName, senderPhone, message, channels],
      ...[lat, lng, accuracyM, approximate, fixAgeS, waitedS, createdAt],
    ],
  );
  return inserted !== null;
}

/** Gives an alert whose session has ended to the session that repeats it. */
export async function adoptAlert(db: Db, { id, accountId, sessionId }: AlertRow): Promise<void> {
  await query(
    db,
    "UPDATE alerts SET session_id = $3 WHERE id = $1 AND account_id = $2 AND session_id IS NULL",
    [id, accountId, sessionId],
  );
}

export function listDeliveries(db: Db, alertIds: string[]): Promise<(Delivery & { alertId: string })[]> {
  return query(
    db,
    `SELECT alert_id, contact_id, channel, status, sent_at, confirmed_at, error FROM deliveries
     WHERE alert_id = ANY($1) ORDER BY id`,
    [alertIds],
  );
}

export function listDeliveryAddresses(db: Db, alertId: string): Promise<PlannedDelivery[]> {
  return query(db, "SELECT contact_id, channel, address FROM deliveries WHERE alert_id = $1", [alertId]);
}

/** Deletes the address-less rows that were inserted for `contactIds` while those contacts were unknown. */
export async function deletePlaceholders(db: Db, alertId: string, contactIds: string[]): Promise<void> {
  await query(db, "DELETE FROM deliveries WHERE alert_id = $1 AND address IS NULL AND contact_id = ANY($2)", [
    alertId,
    contactIds,
  ]);
}
