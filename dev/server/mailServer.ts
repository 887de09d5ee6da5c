import { once } from "node:events";
import type { AddressInfo, Socket } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { Inbox } from "./inbox";

export const FAX_DOMAIN = "fax.example.org";

export interface MailServer {
  url: string;
  /** `down` turns connections away; `silent` takes them and never answers. Both cut the open ones. */
  setState(state: "up" | "down" | "silent"): void;
  /** An SMTP code to refuse each of these recipients with, such as 451 or 550. */
  refusals: Map<string, number>;
  /** How many connections it has greeted. */
  connectionsMade(): number;
  close(): Promise<void>;
}

const refusal = (responseCode: number, text: string) => Object.assign(new Error(text), { responseCode });

/** A mail server and email-to-fax gateway on loopback, whose every message goes to the inbox. */
export async function startMailServer(inbox: Inbox): Promise<MailServer> {
  const refusals = new Map<string, number>();
  const sockets = new Set<Socket>();
  let state = "up";
  let greeted = 0;

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect(_session, done) {
      if (state === "down") done(refusal(421, "Service not available"));
      if (state !== "up") return;
      greeted++;
      done();
    },
    onRcptTo({ address }, _session, done) {
      const code = refusals.get(address);
      done(code ? refusal(code, `<${address}> refused`) : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream, { skipHtmlToText: true, skipTextToHtml: true }).then((mail) => {
        for (const { address } of envelope.rcptTo) {
          const [digits, domain] = address.split("@");
          inbox.add({
            ...(domain === FAX_DOMAIN ? { kind: "fax", to: `+${digits}` } : { kind: "email", to: address }),
            from: mail.from?.text ?? "",
            subject: mail.subject ?? "",
            text: mail.text ?? "",
            html: mail.html || null,
            attachments: mail.attachments.map(({ filename = "", contentType, content }) => ({
              filename,
              contentType,
              content,
            })),
            parts: 1,
          });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtp.on("error", () => {});
  smtp.server.on("connection", (socket) => sockets.add(socket.on("close", () => sockets.delete(socket))));
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const cutConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    refusals,
    connectionsMade: () => greeted,
    setState(next) {
      if (state !== next) cutConnections();
      state = next;
    },
    async close() {
      cutConnections();
      await once(smtp.server.close(), "close");
    },
  };
}
