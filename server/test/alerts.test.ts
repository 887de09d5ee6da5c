import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { UNKNOWN_CONTACT_ERROR } from "@domain/alert";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import {
  addMember,
  alertBody,
  newEmail,
  newPhone,
  outcome,
  PIN,
  soon,
  startTestServer,
  tally,
  times,
  WRONG_PIN,
} from "./support";

const server = await startTestServer();
const { inbox, clock, mail, sms } = server;
const LINK = "https://www.google.com/maps/search/?api=1&query=47.71234,9.01234";

/** A holder with one contact who has only a mobile, and one who has only a mailbox. */
async function newFamily(details = {}) {
  const api = await server.newHolder({ phone: "(202) 555-0143", ...details });
  const { id: memberId } = await addMember(api);
  const addContact = (fields) =>
    api.save("contacts", { memberId, name: "Sam", alertDefault: true, ...fields });
  const [phone, email] = [newPhone(), newEmail("contact")];
  const contacts = [await addContact({ phone }), await addContact({ email })];
  return {
    api,
    phone,
    email,
    contacts,
    addContact,
    send: (fields?) => api.call("alerts.send", { body: alertBody(fields) }),
    read: ({ id }) => api.call("alerts.get", { params: { id } }),
    texts: () => inbox.find({ to: phone }),
    emails: () => inbox.find({ to: email }),
  };
}

describe("an alert", () => {
  test("acceptance check 5: one text and one email arrive, each with the map link", async () => {
    const { send, texts, emails } = await newFamily();
    expect(await send()).toMatchObject({
      status: "sent",
      mapUrl: LINK,
      deliveries: [{ channel: "sms" }, { channel: "email" }],
    });
    expect(texts()).toMatchObject([
      { parts: 1, text: `Ada Okafor (call +12025550143): I need help, my location: ${LINK}` },
    ]);
    expect(emails()).toMatchObject([{ subject: "Emergency alert: Ada Okafor needs help" }]);
    for (const fact of [LINK, "12 m", "+12025550143"]) {
      expect(emails()[0].text).toContain(fact);
      expect(emails()[0].html).toContain(fact.replace("&", "&amp;"));
    }
  });

  test("acceptance check 6: with no location it goes without a link, and says so", async () => {
    const { send, texts, emails } = await newFamily();
    expect(await send({ lat: null, lng: null })).toMatchObject({ status: "sent", mapUrl: null });
    for (const [{ text }] of [texts(), emails()]) {
      expect(text).toMatch(/location not available/i);
      expect(text).not.toContain("http");
    }
  });

  test("in any script arrives whole, in parts, with markup kept as text and one receipt asked for", async () => {
    const { send, texts, emails, phone } = await newFamily({ name: 'Zoë <b>"李"</b>' });
    const message = `I’m at the café <script>x</script> ${"😀".repeat(40)}`;
    await send({ message });
    expect(texts()).toMatchObject([
      { parts: 4, text: `Zoë <b>"李"</b> (call +12025550143): ${message} ${LINK}` },
    ]);
    const parts = sms.requests.filter(({ destination_addr }) => `+${destination_addr}` === phone);
    expect(parts.map((part) => part.registered_delivery)).toEqual([0, 0, 0, 1]);
    expect(emails()[0]).toMatchObject({
      subject: 'Emergency alert: Zoë <b>"李"</b> needs help',
      text: expect.stringContaining(message),
    });
    expect(emails()[0].html).not.toMatch(/<script|<b>/);
  });

  test("leaves with no PIN, an ended membership and a pending deletion, and shows a locked session nobody's details", async () => {
    const { api, send, read, phone, email } = await newFamily();
    await server.pass(31 * DAY_MS);
    await api.call("pin.unlock", { body: { pin: PIN } });
    await api.call("deletion.request", { body: { pin: PIN } });
    await api.call("pin.lock");

    const alert = await send();
    expect(await read(alert)).toMatchObject({ status: "sent" });
    expect(await api.call("session.get")).toMatchObject({ alertRecipients: 2 });
    for (const detail of ["Sam", "Ada", phone, email]) expect(JSON.stringify(alert)).not.toContain(detail);
    expect(await tally([send({ kind: "safe" }), send({ kind: "practice" })])).toEqual({ LOCKED: 2 });
  });

  test("leaves while other traffic holds every database connection", async () => {
    const { send } = await newFamily();
    const { pool, config } = server.server.context;
    const taken = await Promise.all(times(config.DATABASE_CONNECTIONS, () => pool.connect()));
    const alert = await send().finally(() => taken.forEach((connection) => connection.release()));
    expect(alert.status).toBe("sent");
  });

  test("leaves during a PIN lockout", async () => {
    const { api, send } = await newFamily();
    await tally(times(5, () => api.call("pin.unlock", { body: { pin: WRONG_PIN } })));
    expect(await send()).toMatchObject({ status: "sent" });
  });

  test.each(["Help\ud83d", "He\u0000lp", "Help\u001b"])(
    "drops the unstorable character of %j and leaves",
    async (message) => {
      const { send } = await newFamily();
      expect(await send({ message })).toMatchObject({ status: "sent", message: "Help" });
    },
  );

  test("reaches a person listed twice once, the first ten of those flagged, and never nobody", async () => {
    const { send, addContact, phone, contacts, texts } = await newFamily();
    await addContact({ phone });
    for (let count = 0; count < 9; count++) contacts.push(await addContact({ email: newEmail() }));
    const contactIds = contacts.map(({ id }) => id);

    expect((await send()).deliveries.map(({ contactId }) => contactId)).toEqual(contactIds.slice(0, 10));
    expect(texts()).toHaveLength(1);
    await expect(send({ contactIds })).rejects.toHaveProperty("fields.contactIds");
    expect(await outcome(send({ contactIds: [contactIds[0]], channels: ["email"] }))).toBe("NO_RECIPIENTS");
  });

  test("is limited to 30 an hour a session; repeats, practice and other devices do not count", async () => {
    const { api, send, texts, emails } = await newFamily();
    expect(await tally(times(6, () => send({ kind: "practice" })))).toEqual({ ok: 5, RATE_LIMITED: 1 });
    expect(texts()[0].text).toMatch(/^PRACTICE, not an emergency/);
    expect(emails()[0].subject).toMatch(/^PRACTICE, not an emergency/);

    const { id } = await send();
    expect(await tally(times(32, () => send()))).toEqual({ ok: 29, RATE_LIMITED: 3 });
    expect(await outcome(send({ id }))).toBe("ok");
    expect(await outcome((await api.otherDevice()).call("alerts.send", { body: alertBody() }))).toBe("ok");
    await server.pass(HOUR_MS);
    expect(await outcome(send())).toBe("ok");
  });
});

describe("a repeat", () => {
  test("sends only to a contact who has synced since, and not twice to one address", async () => {
    const { send, addContact, contacts, email, emails } = await newFamily();
    const [late, twin, lateEmail] = [randomUUID(), randomUUID(), newEmail()];
    const request = { id: randomUUID(), channels: ["email"], contactIds: [contacts[1].id, late, twin] };
    const unknown = { status: "failed", error: UNKNOWN_CONTACT_ERROR };
    const first = await send(request);
    expect(first).toMatchObject({
      status: "partial",
      deliveries: [{ status: "delivered" }, unknown, unknown],
    });
    expect(await send(request)).toEqual(first);

    await addContact({ id: late, email: lateEmail });
    await addContact({ id: twin, email });
    expect(await send(request)).toMatchObject({ status: "sent", deliveries: [{}, { contactId: late }] });
    expect([emails().length, inbox.find({ to: lateEmail }).length]).toEqual([1, 1]);
  });

  test("sends once to a contact's changed number", async () => {
    const { send, addContact, contacts, texts } = await newFamily();
    const { id } = await send();
    const correctedPhone = newPhone();
    clock.jump(SECOND_MS);
    await addContact({ id: contacts[0].id, phone: correctedPhone });

    await send({ id });
    await send({ id });

    expect(inbox.find({ to: correctedPhone })).toHaveLength(1);
    expect(texts()).toHaveLength(1);
  });

  test("is no way to read an alert from another account or a locked device, but works after a new sign-in", async () => {
    const [family, strangers] = [await newFamily(), await newFamily()];
    const { id } = await family.send();
    const again = await family.api.otherDevice();
    const repeat = () => outcome(again.call("alerts.send", { body: alertBody({ id }) }));
    expect([await outcome(strangers.send({ id })), await repeat()]).toEqual(["NOT_FOUND", "LOCKED"]);
    await family.api.call("auth.signOut");
    expect(await repeat()).toBe("ok");
    expect(family.texts()).toHaveLength(1);
  });
});

describe("the outbox", () => {
  test("a carrier's receipt confirms a text, or fails it", async () => {
    const { send, read, phone } = await newFamily();
    const reached = await send();
    await soon(() => read(reached)).toMatchObject({
      deliveries: [{ confirmedAt: expect.any(String) }, { confirmedAt: null }],
    });
    sms.receipts.set(phone, "UNDELIV");
    const lost = await send();
    await soon(() => read(lost)).toMatchObject({
      status: "partial",
      deliveries: [{ error: "The carrier could not deliver the text" }, {}],
    });
  });

  test.each([
    ["system error", 0x08],
    ["temporary application error", 0x64],
  ])("a text is retried after the gateway's %s", async (_name, commandStatus) => {
    const { send, texts } = await newFamily();
    sms.nextAnswers.push(commandStatus);
    await send({ channels: ["sms"] });
    await server.pass(SECOND_MS);
    expect(texts()).toHaveLength(1);
  });

  test("a permanent refusal fails at once, in our own words, and is not tried again", async () => {
    const { send, read, email, texts } = await newFamily();
    mail.refusals.set(email, 550);
    sms.nextAnswers.push(0x0b);
    const alert = await send();
    expect(alert).toMatchObject({
      status: "failed",
      deliveries: [
        { error: "This number cannot receive texts" },
        { error: "The mail server refused this address" },
      ],
    });
    mail.refusals.clear();
    await server.pass(MINUTE_MS);
    expect([await read(alert), texts()]).toEqual([alert, []]);
  });

  test("after an outage each message goes once, and says how long it waited, here as well", async () => {
    const { send, read, texts, emails } = await newFamily();
    for (const gateway of [mail, sms]) gateway.setState("down");
    const alert = await send({ waitedS: 300, fixAgeS: 60 });
    expect(alert.status).toBe("sending");
    await server.pass(19 * MINUTE_MS);
    for (const gateway of [mail, sms]) gateway.setState("up");
    await server.pass(MINUTE_MS);
    await server.pass(MINUTE_MS);

    expect(await read(alert)).toMatchObject({
      status: "sent",
      deliveries: [{ error: null }, { error: null }],
    });
    expect(texts()).toMatchObject([
      { text: expect.stringContaining("(approximate, 21 min old; raised 25 min ago)") },
    ]);
    expect(emails()).toMatchObject([{ text: expect.stringContaining("Raised 25 min ago") }]);
  });

  test("a busy mail server is tried after 1 second, then 2, and given up after 24 hours", async () => {
    const { send, read, email } = await newFamily();
    mail.refusals.set(email, 451);
    const alert = await send({ channels: ["email"] });
    const attempts = [];
    for (const ms of [999, 1, 1999, 1]) {
      await server.pass(ms);
      attempts.push(
        (await server.sql("SELECT failed_attempts FROM deliveries WHERE alert_id = $1", [alert.id]))[0]
          .failed_attempts,
      );
    }
    expect(attempts).toEqual([1, 2, 2, 3]);
    await server.pass(DAY_MS - MINUTE_MS);
    expect((await read(alert)).status).toBe("sending");
    await server.pass(MINUTE_MS);
    expect(await read(alert)).toMatchObject({
      status: "failed",
      deliveries: [{ error: "It could not be sent for 24 hours" }],
    });
  });

  test.each([
    ["mail server", mail, "phone", ["delivered", "pending"]],
    ["text gateway", sms, "email", ["pending", "delivered"]],
  ])(
    "a silent %s delays neither the other channel nor the answer",
    async (_name, gateway, other, statuses) => {
      const family = await newFamily();
      const id = randomUUID();
      const statusesOf = ({ deliveries }) => deliveries.map(({ status }) => status);
      gateway.setState("silent");
      await family.api.call("health");
      const answer = family.send({ id });
      await inbox.waitFor({ to: family[other] });
      await soon(() => family.read({ id }).then(statusesOf)).toEqual(statuses);
      clock.jump(2 * SECOND_MS);
      expect(statusesOf(await answer)).toEqual(statuses);

      await server.pass(15 * SECOND_MS);
      expect(JSON.stringify(await family.read({ id }))).toContain("cannot be reached");
      gateway.setState("up");
      await soon(() => server.pass(SECOND_MS).then(() => family.read({ id }))).toMatchObject({
        status: "sent",
      });
    },
  );

  test("a throttled part of a text goes again alone", async () => {
    const { send, phone, texts } = await newFamily();
    const submitted = () => sms.requests.filter(({ destination_addr }) => `+${destination_addr}` === phone);
    sms.nextAnswers.push(0, 0x58);
    const answer = send({ channels: ["sms"], message: "x".repeat(150) });
    await soon(() => clock.advance(100).then(texts)).toHaveLength(1);
    await answer;
    expect(submitted().map(({ short_message }) => short_message.udh[0][4])).toEqual([1, 2, 2]);
  });

  test("an outcome that the database refuses is saved later, and the message is not sent again", async () => {
    const { send, read, emails } = await newFamily();
    await server.sql("ALTER TABLE deliveries ADD CONSTRAINT outage CHECK (status = 'pending') NOT VALID");
    const alert = await send({ channels: ["email"] });
    await server.pass(MINUTE_MS);
    await server.sql("ALTER TABLE deliveries DROP CONSTRAINT outage");
    await server.pass(MINUTE_MS);
    expect([alert.status, (await read(alert)).status, emails().length]).toEqual(["sending", "sent", 1]);
  });
});
