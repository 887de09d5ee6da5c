import { createTransport, type NodemailerError, type SendMailOptions } from "nodemailer";
import MailComposer from "nodemailer/lib/mail-composer";
import { parseConnectionUrl } from "nodemailer/lib/shared";
import { type Clock, MINUTE_MS, SECOND_MS } from "@domain/clock";
import type { Config } from "../config";
import type { Log } from "../lib/logging";
import type { Email } from "../messages/layout";
import { SendFailure } from "./failure";
import { openSmtpLines, type SmtpSettings } from "./smtpLines";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;
const MESSAGE_TOO_LARGE = 552;

/** Each kind of mail has connections of its own, so that nothing waits in front of an alert. */
export interface Mailer {
  /** Gives the message's id. At most `SMTP_CONNECTIONS` at a time. */
  sendAlert(to: string, email: Email): Promise<string>;
  sendNotice(to: string, email: Email): Promise<unknown>;
  sendDocuments(to: string, email: Email): Promise<unknown>;
  close(): Promise<void>;
}

export function smtpSettings(url: string): SmtpSettings {
  const { host = "", port, secure, auth } = parseConnectionUrl(url);
  const timeouts = { connectionTimeout: 10 * SECOND_MS, greetingTimeout: 10 * SECOND_MS };
  // A loopback relay, such as a stock Postfix, offers STARTTLS with a self-signed certificate.
  const isRemote = !LOOPBACK.test(host);
  return {
    host,
    port,
    secure,
    auth,
    requireTLS: isRemote,
    tls: { rejectUnauthorized: isRemote },
    ...timeouts,
  };
}

function rethrow(cause: NodemailerError): never {
  const { code, command, responseCode = 500 } = cause;
  const isAboutMessage = code === "EENVELOPE" || code === "EMESSAGE";
  if (!isAboutMessage) throw new SendFailure("The mail server cannot be reached", { cause });
  if (responseCode < 500) throw new SendFailure("The mail server is busy", { cause });

  const refuse = (reason: string) => new SendFailure(reason, { permanent: true, cause });
  if (command === "RCPT TO") throw refuse("The mail server refused this address");
  if (responseCode === MESSAGE_TOO_LARGE) throw refuse("The message is too large for the mail server");
  throw refuse("The mail server refused the message");
}

export function createMailer({ config, clock, log }: { config: Config; clock: Clock; log: Log }): Mailer {
  const settings = smtpSettings(config.SMTP_URL);
  const alerts = openSmtpLines(settings, config.SMTP_CONNECTIONS, clock, (err) =>
    log.warn({ err }, "the mail server cannot be reached"),
  );
  const notices = createTransport({ ...settings, pool: true, maxRequeues: 1, socketTimeout: 15 * SECOND_MS });
  const documents = createTransport({ ...settings, socketTimeout: MINUTE_MS });

  const address = (to: string, email: Email): SendMailOptions => ({
    ...email,
    from: config.MAIL_FROM,
    to: { name: "", address: to },
    date: new Date(clock.now()),
    headers: { "Auto-Submitted": "auto-generated" },
  });

  return {
    async sendAlert(to, email) {
      const message = new MailComposer(address(to, email)).compile();
      await alerts.send(message.getEnvelope(), await message.build()).catch(rethrow);
      return message.messageId();
    },
    sendNotice: (to, email) => notices.sendMail(address(to, email)).catch(rethrow),
    sendDocuments: (to, email) => documents.sendMail(address(to, email)).catch(rethrow),
    close() {
      notices.close();
      return alerts.close();
    },
  };
}
