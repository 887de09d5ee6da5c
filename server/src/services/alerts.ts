import {
  type Alert,
  type AlertRequest,
  alertStatus,
  MAX_ALERTS_PER_SESSION_PER_HOUR,
  MAX_PRACTICE_ALERTS_PER_DAY,
} from "@domain/alert";
import { isApproximate, mapUrl, PRESET_MESSAGES } from "@domain/alertText";
import { DAY_MS, HOUR_MS, SECOND_MS, toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { requireWithinRate } from "@domain/rateLimit";
import { planDeliveries, planRepeatDeliveries } from "@domain/recipients";
import type { Contact } from "@domain/records";
import type { Context } from "../context";
import { type Db, takeTurn, transaction } from "../db";
import { waitAtMost } from "../lib/timing";
import {
  adoptAlert,
  type AlertRow,
  deletePlaceholders,
  findAlerts,
  insertAlert,
  listDeliveries,
  listDeliveryAddresses,
  listEarlierAlerts,
} from "../queries/alerts";
import { insertDeliveries } from "../queries/outbox";
import { listRows } from "../queries/records";
import type { Holder } from "../queries/sessions";
import { isUnlocked } from "./accountState";

/** Under the 3 seconds after which the app offers its own composer. */
const FIRST_ATTEMPTS_WAIT_MS = 2 * SECOND_MS;

const ALERT_RATE = {
  limit: MAX_ALERTS_PER_SESSION_PER_HOUR,
  periodMs: HOUR_MS,
  message: "This device has sent too many alerts in the last hour. Text or call your contacts instead.",
};
const PRACTICE_RATE = {
  limit: MAX_PRACTICE_ALERTS_PER_DAY,
  periodMs: DAY_MS,
  message: "That is all the practice alerts for today. Real alerts still work.",
};

function toRow({ account, session }: Holder, request: AlertRequest, now: number): AlertRow {
  const kind = request.kind ?? "help";
  return {
    id: request.id,
    accountId: account.id,
    sessionId: session.id,
    kind,
    senderName: account.name,
    senderPhone: account.phone,
    message: request.message || PRESET_MESSAGES[kind],
    channels: [...new Set(request.channels)],
    lat: request.lat ?? null,
    lng: request.lng ?? null,
    accuracyM: request.accuracyM ?? null,
    approximate: isApproximate(request),
    fixAgeS: request.fixAgeS ?? null,
    waitedS: request.waitedS ?? null,
    createdAt: toInstant(now),
  };
}

export async function showAlerts(db: Db, rows: AlertRow[]): Promise<Alert[]> {
  const all = await listDeliveries(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map(({ accountId, sessionId, senderName, senderPhone, fixAgeS, waitedS, ...alert }) => {
    const deliveries = all.flatMap(({ alertId, ...delivery }) => (alertId === alert.id ? [delivery] : []));
    return { ...alert, mapUrl: mapUrl(alert), status: alertStatus(deliveries), deliveries };
  });
}

async function showAlert(db: Db, row: AlertRow): Promise<Alert> {
  return (await showAlerts(db, [row]))[0] as Alert;
}

async function requireOwnAlert(db: Db, { account }: Holder, id: string): Promise<AlertRow> {
  const [alert] = await findAlerts(db, [id]);
  if (alert?.accountId !== account.id) throw new ApiError("NOT_FOUND");
  return alert;
}

const mayRead = ({ session }: Holder, alert: AlertRow, now: number) =>
  alert.sessionId === session.id || isUnlocked(session, now);

export async function readAlert({ pool, clock }: Context, holder: Holder, id: string): Promise<Alert> {
  const alert = await requireOwnAlert(pool, holder, id);
  if (!mayRead(holder, alert, clock.now())) throw new ApiError("NOT_FOUND");
  return showAlert(pool, alert);
}

/** Practice is counted apart, so that it can never use up a real alert. */
async function requireAlertRate(db: Db, alert: AlertRow, now: number) {
  const isPractice = alert.kind === "practice";
  const rate = isPractice ? PRACTICE_RATE : ALERT_RATE;
  const earlier = (await listEarlierAlerts(db, alert, now - rate.periodMs)).filter(({ kind, sessionId }) =>
    isPractice ? kind === "practice" : kind !== "practice" && sessionId === alert.sessionId,
  );
  requireWithinRate(earlier, rate, now);
}

/** Deliveries for the alert's contacts that were created or changed after it was first posted. */
async function planMissingDeliveries(db: Db, { id, channels }: AlertRow, contacts: Contact[]) {
  const existing = await listDeliveryAddresses(db, id);
  const knownContactIds = contacts.map((contact) => contact.id);
  await deletePlaceholders(db, id, knownContactIds);
  return planRepeatDeliveries(contacts, channels, existing);
}

export async function sendAlert(
  { pool, clock, outbox }: Context,
  holder: Holder,
  request: AlertRequest,
): Promise<Alert> {
  const now = clock.now();
  const asked = toRow(holder, request, now);
  // Whoever took the phone must not be able to call help off.
  if (asked.kind !== "help" && !isUnlocked(holder.session, now)) throw new ApiError("LOCKED");
  const contacts = await listRows(pool, holder.account.id, "contacts");

  async function plan(db: Db) {
    if (await insertAlert(db, asked)) {
      await requireAlertRate(db, asked, now);
      return { alert: asked, planned: planDeliveries(contacts, request) };
    }
    await adoptAlert(db, asked);
    const alert = await requireOwnAlert(db, holder, asked.id);
    if (!mayRead(holder, alert, now)) throw new ApiError("LOCKED");
    return { alert, planned: await planMissingDeliveries(db, alert, contacts) };
  }

  const { alert, deliveries } = await transaction(pool, async (db) => {
    await takeTurn(db, `alerts ${holder.account.id}`);
    const { alert, planned } = await plan(db);
    return { alert, deliveries: await insertDeliveries(db, alert.id, planned, outbox.lease()) };
  });
  await waitAtMost(clock, FIRST_ATTEMPTS_WAIT_MS, outbox.send(alert, deliveries));
  return showAlert(pool, alert);
}
