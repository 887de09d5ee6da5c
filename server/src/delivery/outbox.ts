import { randomUUID } from "node:crypto";
import pLimit from "p-limit";
import { ALERT_RETRY_PERIOD_MS, type Channel, CHANNELS } from "@domain/alert";
import { backoffMs, SECOND_MS } from "@domain/clock";
import type { Basics, Transports } from "../context";
import { startRoutine, waitAtMost } from "../lib/timing";
import { type AlertRow, findAlerts, hasNewerHelpAlert } from "../queries/alerts";
import {
  claimDeliveries,
  type Lease,
  type LeasedDelivery,
  type Outcome,
  renewLeases,
  saveOutcome,
} from "../queries/outbox";
import { createAlertSender } from "./alertSender";
import { toSendFailure } from "./failure";
import { matchReceipts } from "./receipts";
import { ALERT_TEXTS_AT_ONCE } from "./sms";

/** How long a dead server's deliveries wait. A live one renews them at every round. */
const LEASE_MS = 5 * SECOND_MS;
const ROUND_MS = SECOND_MS;
/** A server claims no more than this on a channel, which leaves a backlog to be shared. */
const MAX_CLAIMED = 200;
const SHUTDOWN_WAIT_MS = 4 * SECOND_MS;

export interface Outbox {
  /** What new deliveries are committed with, so that no other server takes them. */
  lease(): Lease;
  /** Resolves when each has been tried once. It never rejects. */
  send(alert: AlertRow, deliveries: LeasedDelivery[]): Promise<unknown>;
  /** Does a round at once, and waits for all that is then on its way. */
  drain(): Promise<void>;
  /** Lets sends finish, and hands the rest to the other servers. */
  stop(): Promise<void>;
}

export function startOutbox({ config, pool, clock, log, mailer, texter }: Basics & Transports): Outbox {
  const sendDelivery = createAlertSender({ mailer, texter });
  const serverId = randomUUID();
  const lease = () => ({ serverId, until: clock.now() + LEASE_MS });
  // A lane for each channel, so that a dead one never delays the other.
  const createLane = (width: number) => ({
    inTurn: pLimit(width),
    sending: new Map<number, Promise<void>>(),
  });
  const lanes = { sms: createLane(ALERT_TEXTS_AT_ONCE), email: createLane(config.SMTP_CONNECTIONS) };
  /** Outcomes that the database has not taken yet. Their leases are kept, or they would be sent again. */
  const unsaved = new Map<number, Outcome>();
  const allSending = () => [...lanes.sms.sending.values(), ...lanes.email.sending.values()];
  const heldIds = () => [...lanes.sms.sending.keys(), ...lanes.email.sending.keys(), ...unsaved.keys()];
  let stopping = false;

  async function attempt(alert: AlertRow, delivery: LeasedDelivery): Promise<Outcome> {
    const delayMs = Math.max(0, clock.now() - Date.parse(alert.createdAt));
    if (delayMs >= ALERT_RETRY_PERIOD_MS)
      return { status: "failed", error: "It could not be sent for 24 hours" };
    if (stopping) return { status: "pending" };
    try {
      // A retried all-clear would otherwise arrive after the newer help alert and contradict it.
      if (alert.kind === "safe" && (await hasNewerHelpAlert(pool, alert))) {
        return { status: "failed", error: "You asked for help again before this could be sent" };
      }
      const providerId = await sendDelivery(alert, delivery, Math.floor(delayMs / SECOND_MS));
      return { status: "delivered", providerId };
    } catch (err) {
      log.warn({ err, channel: delivery.channel }, "a delivery failed");
      const { message: error, permanent } = toSendFailure(err);
      if (permanent) return { status: "failed", error };
      return { status: "pending", error, retryAt: clock.now() + backoffMs(delivery.failedAttempts + 1) };
    }
  }

  async function save(id: number, outcome: Outcome) {
    unsaved.set(id, outcome);
    await saveOutcome(pool, { id, serverId }, outcome, clock.now());
    unsaved.delete(id);
  }

  async function retryUnsaved() {
    for (const [id, outcome] of [...unsaved]) await save(id, outcome);
  }

  const logSaveError = (err: unknown) => log.warn({ err }, "a delivery's outcome is not saved yet");

  function deliver(alert: AlertRow, delivery: LeasedDelivery): Promise<void> {
    const { inTurn, sending } = lanes[delivery.channel];
    const work =
      sending.get(delivery.id) ??
      inTurn(attempt, alert, delivery)
        .then(async (outcome) => {
          await save(delivery.id, outcome);
          if (delivery.channel === "sms" && outcome.providerId) await matchReceipts(pool);
        })
        .catch(logSaveError)
        .finally(() => sending.delete(delivery.id));
    sending.set(delivery.id, work);
    return work;
  }

  async function claim(channel: Channel) {
    const limit = MAX_CLAIMED - lanes[channel].sending.size;
    if (limit <= 0 || stopping) return;
    const claimed = await claimDeliveries(pool, { channel, limit, except: heldIds() }, lease(), clock.now());
    if (claimed.length === 0) return;
    for (const alert of await findAlerts(pool, [...new Set(claimed.map(({ alertId }) => alertId))])) {
      for (const delivery of claimed) if (delivery.alertId === alert.id) void deliver(alert, delivery);
    }
  }

  async function round() {
    // Renewal runs first: a slow or failing save must not let a lease expire.
    if (heldIds().length > 0) await renewLeases(pool, heldIds(), lease());
    await retryUnsaved().catch(logSaveError);
    for (const channel of CHANNELS) await claim(channel);
    await matchReceipts(pool);
  }

  const routine = startRoutine(clock, ROUND_MS, round, (err) => log.warn({ err }, "an outbox round failed"));

  return {
    lease,
    send: (alert, deliveries) => Promise.all(deliveries.map((delivery) => deliver(alert, delivery))),
    async drain() {
      await routine.runNow();
      await Promise.all(allSending());
    },
    async stop() {
      stopping = true;
      await waitAtMost(clock, SHUTDOWN_WAIT_MS, Promise.all(allSending()));
      await routine.stop();
    },
  };
}
