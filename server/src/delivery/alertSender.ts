import { alertText } from "@domain/alertText";
import type { Transports } from "../context";
import { alertEmail } from "../messages/alert";
import type { Email } from "../messages/layout";
import type { AlertRow } from "../queries/alerts";
import type { LeasedDelivery } from "../queries/outbox";

/** Sends one delivery and returns its provider id. `delayS` is added to the ages in the message. */
export type SendDelivery = (alert: AlertRow, delivery: LeasedDelivery, delayS: number) => Promise<string>;

export function createAlertSender({ mailer, texter }: Transports): SendDelivery {
  // Recipients with the same `delayS` share one `Email` object, so the mailer encodes it once.
  const emailCache = new WeakMap<AlertRow, { delayS: number; email: Email }>();

  return function sendDelivery(alert, { channel, address }, delayS) {
    const sender = { name: alert.senderName, phone: alert.senderPhone };
    const content = {
      ...alert,
      waitedS: (alert.waitedS ?? 0) + delayS,
      fixAgeS: (alert.fixAgeS ?? 0) + delayS,
    };
    if (channel === "sms") return texter.sendAlert(address, alertText(sender, content));

    const cached = emailCache.get(alert);
    const email = cached?.delayS === delayS ? cached.email : alertEmail(sender, content);
    emailCache.set(alert, { delayS, email });
    return mailer.sendAlert(address, email);
  };
}
