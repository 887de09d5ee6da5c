import fc from "fast-check";
import smpp from "smpp";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { SECOND_MS } from "@domain/clock";
import { serverSettings, startGateways } from "../../dev/server/surroundings";
import { createManualClock } from "../../test/manualClock";
import { readConfig } from "../src/config";
import { createMailer, smtpSettings } from "../src/delivery/mail";
import { createTexter } from "../src/delivery/sms";
import { splitSms } from "../src/delivery/smsParts";
import { readReceipt, receiptId } from "../src/delivery/smsReceipts";
import { createLog } from "../src/lib/logging";

const gateways = await startGateways();
afterAll(gateways.close);
const SETTINGS = serverSettings(
  { databaseUrl: "postgres://unused", masterKey: `${"A".repeat(43)}=`, filesDir: "unused" },
  gateways,
);
const KEEP_ALIVE_MS = 30 * SECOND_MS;

/** A transport on a clock that tells when it has gone back to waiting for its next keep-alive. */
function start(create, settings = {}) {
  const clock = createManualClock();
  let onRest;
  const rested = () => new Promise((resolve) => (onRest = resolve));
  function after(delayMs, run) {
    if (delayMs === KEEP_ALIVE_MS) onRest?.();
    return clock.after(delayMs, run);
  }
  const config = readConfig({ ...SETTINGS, SMTP_CONNECTIONS: "2", ...settings });
  const transport = create(
    { config, clock: { ...clock, after }, log: createLog({ write() {} }) },
    async () => {},
  );
  onTestFinished(transport.close);
  async function idle(rounds) {
    for (let round = 0; round < rounds; round++) await Promise.all([rested(), clock.jump(KEEP_ALIVE_MS)]);
  }
  return rested().then(() => ({ transport, idle }));
}

describe("mail", () => {
  test("connections are opened ahead, renewed while idle and replaced when cut, so an alert opens none", async () => {
    const { mail, inbox } = gateways;
    const { transport, idle } = await start(createMailer);
    async function connectionsAfterAlert() {
      const before = mail.connectionsMade();
      const send = (name) => transport.sendAlert(`${name}@example.org`, { subject: "Help", text: "Help" });
      await Promise.all(["a", "b"].map(send));
      expect(mail.connectionsMade()).toBe(before);
      return before;
    }

    await idle(8);
    expect(await connectionsAfterAlert()).toBe(2);
    await idle(20);
    expect(await connectionsAfterAlert()).toBe(6);
    mail.setState("down");
    await idle(1);
    mail.setState("up");
    await idle(2);
    expect(await connectionsAfterAlert()).toBe(8);
    expect(inbox.find({ kind: "email" })).toHaveLength(6);
  });

  test.each([
    ["smtp://127.0.0.1:25", false],
    ["smtp://localhost", false],
    ["smtp://[::1]:25", false],
    ["smtp://mail.example.org:587?ignoreTLS=true&requireTLS=false", true],
    ["smtp://127.0.0.1.example.org", true],
  ])("%s needs TLS: %s", (url, requireTLS) => {
    expect(smtpSettings(url)).toMatchObject({ requireTLS });
    expect(smtpSettings(url)).not.toHaveProperty("ignoreTLS");
  });
});

describe("texts", () => {
  test("one SMPP 3.4 bind is kept alive through an idle hour, made again when cut, and ended politely", async () => {
    const sent = (command) => gateways.sms.requests.filter((request) => request.command === command);
    const { transport, idle } = await start(createTexter);
    await idle(120);
    expect(sent("bind_transceiver")).toMatchObject([{ interface_version: 0x34 }]);
    expect(sent("enquire_link")).toHaveLength(121);

    gateways.sms.setState("down");
    await idle(1);
    gateways.sms.setState("up");
    await idle(1);
    await transport.close();
    expect([sent("bind_transceiver").length, sent("unbind").length]).toEqual([2, 1]);
  });

  test("a wrong gateway password is an outage, so the text waits for it to be put right", async () => {
    const { transport } = await start(createTexter, {
      SMPP_URL: gateways.sms.url.replace(/:\w+@/, ":wrong@"),
    });
    await expect(transport.sendAlert("+12025550112", "Help")).rejects.toMatchObject({
      permanent: false,
      cause: { code: "SMPP 0xe" },
    });
  });

  test.each([
    ["a".repeat(160), 0, 1],
    ["a".repeat(161), 0, 2],
    ["€".repeat(80), 0, 1],
    ["€".repeat(81), 0, 2],
    ["’".repeat(70), 8, 1],
    ["’".repeat(320), 8, 5],
  ])("case %# has its coding and number of parts", (text, coding, count) => {
    expect(splitSms(text, 1).map((part) => part.data_coding)).toEqual(Array(count).fill(coding));
  });

  test("any text is split into parts that each fit, decode alone and join into the same text", () => {
    const gsm = fc.constantFrom(..."aZ9 @£é_{}[]\\^~|€\n");
    const texts = fc.oneof(
      ...[gsm, "grapheme"].map((unit) => fc.string({ unit, maxLength: 320, size: "max" })),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const decoded = splitSms(text, 7).map(({ data_coding, esm_class, short_message }) => {
          expect(short_message.length).toBeLessThanOrEqual(data_coding ? 140 : 160);
          return smpp.encodings[data_coding ? "UCS2" : "ASCII"].decode(
            short_message.subarray(esm_class ? 6 : 0),
          );
        });
        expect(decoded.join("")).toBe(text);
        expect(decoded.every((part) => part.isWellFormed())).toBe(true);
      }),
    );
  });

  test.each([
    [
      { short_message: { message: "id:00A1F sub:001 stat:DELIVRD err:000" } },
      { providerId: "a1f", reachedHandset: true },
    ],
    [{ short_message: { message: "ID: 77 Stat: expired" } }, { providerId: "77", reachedHandset: false }],
    [
      { receipted_message_id: "9", message_state: 5, short_message: { message: "id:8" } },
      { providerId: "9", reachedHandset: false },
    ],
    [{ short_message: { message: "id:77 stat:ENROUTE" } }, null],
    [{ esm_class: 0, short_message: { message: "id:77 stat:UNDELIV" } }, null],
  ])("the receipt %j is read as %j", (pdu, receipt) => {
    expect(readReceipt({ esm_class: 4, ...pdu })).toEqual(receipt);
  });

  test("a hex id is matched with a decimal receipt, however long", () => {
    expect(receiptId("00FFFFFFFFFFFFFFFF", "decimal")).toBe("18446744073709551615");
  });
});
