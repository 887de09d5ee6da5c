import { createTransport, type NodemailerError, type SendMailOptions } from "nodemailer";
import MailComposer from "nodemailer/lib/mail-composer";
import MimeNode from "nodemailer/lib/mime-node";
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
  /**
   * Returns the Message-ID. Calls with the same `email` object share its MIME encoding and Message-ID.
   * The caller limits concurrency to `SMTP_CONNECTIONS`.
   */
  sendAlert(to: string, email: Email): Promise<string>;
  sendNotice(to: string, email: Email): Promise<unknown>;
  sendDocuments(to: string, email: Email): Promise<unknown>;
  close(): Promise<void>;
}

/** A complete MIME message except for its To header. */
interface EncodedEmail {
  messageId: string;
  bytes: Buffer;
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

  const encodingCache = new WeakMap<Email, Promise<EncodedEmail>>();

  const buildMailOptions = (email: Email, to?: string): SendMailOptions => ({
    ...email,
    from: config.MAIL_FROM,
    to: to && { name: "", address: to },
    date: new Date(clock.now()),
    headers: { "Auto-Submitted": "auto-generated" },
  });

  async function encodeEmail(email: Email): Promise<EncodedEmail> {
    const message = new MailComposer(buildMailOptions(email)).compile();
    return { messageId: message.messageId(), bytes: await message.build() };
  }

  return {
    async sendAlert(to, email) {
      const encoding = encodingCache.get(email) ?? encodeEmail(email);
      encodingCache.set(email, encoding);
      const { messageId, bytes } = await encoding;
      const envelope = new MimeNode().setEnvelope({ from: config.MAIL_FROM, to }).getEnvelope();
      const recipientHeader = Buffer.from(`To: <${envelope.to[0]}>\r\n`);
      await alerts.send(envelope, Buffer.concat([recipientHeader, bytes])).catch(rethrow);
      return messageId;
    },
    sendNotice: (to, email) => notices.sendMail(buildMailOptions(email, to)).catch(rethrow),
    sendDocuments: (to, email) => documents.sendMail(buildMailOptions(email, to)).catch(rethrow),
    close() {
      notices.close();
      return alerts.close();
    },
  };
}
