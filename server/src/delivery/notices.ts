import { DAY_MS, MINUTE_MS } from "@domain/clock";
import { isEmailAddress } from "@domain/phone";
import type { Basics, Transports } from "../context";
import { type Routine, startRoutine } from "../lib/timing";
import { type AccountMessage, noticeMessage } from "../messages/account";
import { claimNotices, deleteNotice, type Notice } from "../queries/notices";
import { toSendFailure } from "./failure";

const RETRY_MS = MINUTE_MS;
const RETRY_PERIOD_MS = DAY_MS;

/** Sends a code or a notice to an email address or a mobile number. */
export function sendToAddress(
  { mailer, texter }: Transports,
  address: string,
  { email, sms }: AccountMessage,
): Promise<unknown> {
  return isEmailAddress(address) ? mailer.sendNotice(address, email) : texter.sendNotice(address, sms);
}

/** Notices are committed with the change that they report, so neither a crash nor an outage loses one. */
export function startNotices(context: Basics & Transports): Routine {
  const { pool, clock, log } = context;

  async function send({ id, address, topic, createdAt }: Notice) {
    try {
      await sendToAddress(context, address, noticeMessage(topic));
    } catch (err) {
      log.warn({ err }, "a notice failed");
      if (!toSendFailure(err).permanent && clock.now() < Date.parse(createdAt) + RETRY_PERIOD_MS) return;
    }
    await deleteNotice(pool, id);
  }

  return startRoutine(
    clock,
    RETRY_MS,
    async () => Promise.all((await claimNotices(pool, clock.now(), clock.now() + RETRY_MS)).map(send)),
    (err) => log.warn({ err }, "notices could not be read"),
  );
}
