import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test } from "vitest";
import { createManualClock } from "../../test/manualClock";
import { createMailer, smtpSettings } from "../src/delivery/mail";
import { openSmtpLines } from "../src/delivery/smtpLines";
import { createLog } from "../src/lib/logging";
import { soon, times } from "./support";

const SENDER = "alerts@example.org";
const RECIPIENT = "sam@example.org";
const EMAIL = { subject: "Help", text: "Help" };

/** Offers STARTTLS with the library's self-signed certificate, unless `options` disables it. */
async function startSmtpServer(options = {}) {
  const sessions = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => done(null, { user: { username, password } }),
    onData(stream, { user, secure }, done) {
      sessions.push({ user, secure });
      stream.on("end", done).resume();
    },
    ...options,
  });
  // A client that rejects the certificate resets its connection.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void smtp.server.close());
  return { port: smtp.server.address().port, sessions };
}

function startMailer(url) {
  const config = { SMTP_URL: url, SMTP_CONNECTIONS: 1, MAIL_FROM: SENDER };
  const mailer = createMailer({ config, clock: createManualClock(), log: createLog({ write() {} }) });
  onTestFinished(mailer.close);
  return mailer;
}

describe.each(["sendAlert", "sendNotice", "sendDocuments"])("%s", (method) => {
  test("reaches a loopback relay whose certificate is self-signed", async () => {
    const { port, sessions } = await startSmtpServer();
    await startMailer(`smtp://127.0.0.1:${port}`)[method](RECIPIENT, EMAIL);
    expect(sessions).toMatchObject([{ secure: true }]);
  });

  test("authenticates with the percent-decoded credentials of SMTP_URL", async () => {
    const { port, sessions } = await startSmtpServer({ disabledCommands: ["STARTTLS"] });
    await startMailer(`smtp://ada%40example.org:p%2Fa+ss%25@127.0.0.1:${port}`)[method](RECIPIENT, EMAIL);
    expect(sessions).toMatchObject([{ user: { username: "ada@example.org", password: "p/a+ss%" } }]);
  });
});

test("recipients of one encoded alert each get only their own address in the To header", async () => {
  const toHeaders = [];
  const { port } = await startSmtpServer({
    async onData(stream, _session, done) {
      const { to } = await simpleParser(stream);
      toHeaders.push(to.text);
      done();
    },
  });
  const mailer = startMailer(`smtp://127.0.0.1:${port}`);
  const recipients = [RECIPIENT, "o'brien+home@example.org"];

  for (const recipient of recipients) await mailer.sendAlert(recipient, EMAIL);

  expect(toHeaders).toEqual(recipients);
});

test("an alert is sent while codes and attachments are stalled on the mail server", async () => {
  const stalledCallbacks = [];
  const { port, sessions } = await startSmtpServer({
    disabledCommands: ["STARTTLS"],
    onRcptTo: ({ address }, _session, done) => (address === RECIPIENT ? done() : stalledCallbacks.push(done)),
  });
  const mailer = startMailer(`smtp://127.0.0.1:${port}`);
  const stalledSends = [mailer.sendNotice, mailer.sendDocuments].flatMap((send) =>
    times(5, () => send("slow@example.org", EMAIL)),
  );
  await soon(() => stalledCallbacks).toHaveLength(stalledSends.length);

  await mailer.sendAlert(RECIPIENT, EMAIL);

  expect(sessions).toHaveLength(1);
  stalledCallbacks.forEach((done) => done());
  await Promise.all(stalledSends);
});

test.each([
  ["an untrusted certificate", {}, /certificate/],
  ["no STARTTLS", { disabledCommands: ["STARTTLS"] }, /STARTTLS/],
])("the settings for a remote mail server refuse one with %s", async (_fault, options, expectedError) => {
  const { port } = await startSmtpServer(options);
  const settings = { ...smtpSettings("smtp://mail.example.org"), host: "127.0.0.1", port };
  const connections = openSmtpLines(settings, 1, createManualClock(), () => {});
  onTestFinished(connections.close);

  const sending = connections.send({ from: SENDER, to: [RECIPIENT] }, Buffer.from("Help"));

  await expect(sending).rejects.toThrow(expectedError);
});
