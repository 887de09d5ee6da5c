import { type Channel, type Delivery, UNKNOWN_CONTACT_ERROR } from "@domain/alert";
import { toInstant } from "@domain/clock";
import type { PlannedDelivery } from "@domain/recipients";
import { type Db, query } from "../db";

export interface Lease {
  serverId: string;
  until: number;
}

export interface LeasedDelivery {
  id: number;
  alertId: string;
  channel: Channel;
  address: string;
  failedAttempts: number;
}

export interface Outcome extends Pick<Delivery, "status"> {
  providerId?: string;
  error?: string;
  retryAt?: number;
}

export interface Receipt {
  providerId: string;
  reachedHandset: boolean;
}

/** Stores deliveries already leased, and gives those to send. An address gets one for each alert. */
export function insertDeliveries(
  db: Db,
  alertId: string,
  planned: PlannedDelivery[],
  lease: Lease,
): Promise<LeasedDelivery[]> {
  return query(
    db,
    `WITH inserted AS (
       INSERT INTO deliveries (alert_id, contact_id, channel, address, status, error, leased_by, due_at)
       SELECT $1, "contactId", channel, address, CASE WHEN address IS NULL THEN 'failed' ELSE 'pending' END,
         CASE WHEN address IS NULL THEN $3 END, $4, $5
       FROM json_to_recordset($2) planned ("contactId" uuid, channel text, address text)
       ON CONFLICT DO NOTHING RETURNING id, alert_id, channel, address, failed_attempts
     )
     SELECT * FROM inserted WHERE address IS NOT NULL`,
    [alertId, JSON.stringify(planned), UNKNOWN_CONTACT_ERROR, lease.serverId, toInstant(lease.until)],
  );
}

/** Leases deliveries whose retry is due or whose server has stopped renewing them. */
export function claimDeliveries(
  db: Db,
  wanted: { channel: Channel; limit: number; except: number[] },
  lease: Lease,
  now: number,
): Promise<LeasedDelivery[]> {
  return query(
    db,
    `WITH due AS (
       SELECT id FROM deliveries WHERE status = 'pending' AND channel = $1 AND due_at <= $2 AND id <> ALL($3)
       ORDER BY due_at, id LIMIT $4 FOR UPDATE SKIP LOCKED
     )
     UPDATE deliveries d SET leased_by = $5, due_at = $6 FROM due WHERE d.id = due.id
     RETURNING d.id, alert_id, channel, address, failed_attempts`,
    [wanted.channel, toInstant(now), wanted.except, wanted.limit, lease.serverId, toInstant(lease.until)],
  );
}

export async function renewLeases(db: Db, ids: number[], lease: Lease): Promise<void> {
  await query(db, "UPDATE deliveries SET due_at = $3 WHERE id = ANY($1) AND leased_by = $2", [
    ids,
    lease.serverId,
    toInstant(lease.until),
  ]);
}

/** A success stands even if the lease ran out meanwhile. A failure is only the leaseholder's to record. */
export async function saveOutcome(
  db: Db,
  { id, serverId }: { id: number; serverId: string },
  { status, providerId, error, retryAt }: Outcome,
  now: number,
): Promise<void> {
  await query(
    db,
    `UPDATE deliveries SET status = $3, provider_id = $4, error = $5, due_at = $6, leased_by = NULL,
       sent_at = CASE WHEN $3 = 'delivered' THEN $6::timestamptz END,
       failed_attempts = failed_attempts + ($3 <> 'delivered')::int
     WHERE id = $1 AND sent_at IS NULL AND (leased_by = $2 OR $3 = 'delivered')`,
    [id, serverId, status, providerId, error, toInstant(retryAt ?? now)],
  );
}

export async function insertReceipt(db: Db, receipt: Receipt, now: number): Promise<void> {
  await query(
    db,
    `INSERT INTO sms_receipts (provider_id, reached_handset, received_at) VALUES ($1, $2, $3)
     ON CONFLICT (provider_id) DO UPDATE SET reached_handset = $2, received_at = $3`,
    [receipt.providerId, receipt.reachedHandset, toInstant(now)],
  );
}

/** Moves waiting receipts onto their deliveries. Gateways reuse ids in time, so the newest text gets it. */
export async function applyReceipts(db: Db, failure: string): Promise<void> {
  await query(
    db,
    `WITH matched AS (
       SELECT r.*, d.id FROM sms_receipts r CROSS JOIN LATERAL (
         SELECT id FROM deliveries WHERE channel = 'sms' AND status = 'delivered' AND provider_id = r.provider_id
         ORDER BY sent_at DESC LIMIT 1
       ) d FOR UPDATE OF r SKIP LOCKED
     ), taken AS (DELETE FROM sms_receipts WHERE provider_id IN (SELECT provider_id FROM matched))
     UPDATE deliveries d SET confirmed_at = CASE WHEN reached_handset THEN received_at END,
       status = CASE WHEN reached_handset THEN 'delivered' ELSE 'failed' END,
       error = CASE WHEN NOT reached_handset THEN $1 END
     FROM matched WHERE d.id = matched.id AND d.confirmed_at IS NULL`,
    [failure],
  );
}

export async function deleteReceiptsBefore(db: Db, time: number): Promise<void> {
  await query(db, "DELETE FROM sms_receipts WHERE received_at <= $1", [toInstant(time)]);
}
