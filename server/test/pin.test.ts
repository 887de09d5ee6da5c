import { unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@domain/clock";
import { createKeyring } from "../src/lib/keyring";
import {
  addDocument,
  addMember,
  alertBody,
  newEmail,
  outcome,
  PIN,
  startTestServer,
  tally,
  times,
  WRONG_PIN,
} from "./support";

const server = await startTestServer();
const { clock, inbox } = server;
const NEW_PIN = "739164";

const unlock = (api, pin, more = {}) => outcome(api.call("pin.unlock", { body: { pin, ...more } }));
const undo = (api, pin) => outcome(api.call("pin.undoReset", { body: { pin } }));

/** Enters wrong PINs one after another, sitting out a lockout if more are to come. */
async function guess(api, count, enter = unlock) {
  const outcomes = [];
  while (outcomes.length < count) {
    if (outcomes.at(-1) === "PIN_LOCKOUT") clock.jump(5 * MINUTE_MS);
    outcomes.push(await enter(api, WRONG_PIN));
  }
  return outcomes;
}
const FOUR_WRONG = times(4, () => "WRONG_PIN");
const TEN_WRONG = [...FOUR_WRONG, "PIN_LOCKOUT", ...FOUR_WRONG, "PIN_EXHAUSTED"];

describe("a new PIN", () => {
  test.each(["1111", "4321", "482", "0482913"])(
    "%s is refused at its field, in a change and in a reset",
    async (pin) => {
      const api = await server.newHolder();
      for (const route of ["pin.set", "pin.reset"]) {
        await expect(api.call(route, { body: { pin, currentPin: PIN } })).rejects.toHaveProperty(
          "fields.pin",
        );
      }
    },
  );

  test("is stored as an argon2id hash that does not verify under another master key", async () => {
    const { email } = await server.newHolder();
    const [{ pin_hash }] = await server.sql("SELECT pin_hash FROM accounts WHERE email = $1", [email]);
    expect(pin_hash).toMatch(/^\$argon2id\$/);
    expect(await createKeyring(Buffer.alloc(32)).verifyPin(pin_hash, PIN)).toBe(false);
  });
});

describe("wrong PINs", () => {
  test("acceptance check 2: five start a lockout that refuses the right PIN for five minutes", async () => {
    const api = await server.newHolder();
    expect(await guess(api, 5)).toEqual(TEN_WRONG.slice(0, 5));
    expect((await api.call("session.get")).lockedUntil).toBe(toInstant(clock.now() + 5 * MINUTE_MS));
    expect(await outcome(api.call("family.get"))).toBe("LOCKED");
    clock.jump(4 * MINUTE_MS);
    const early = api.call("pin.unlock", { body: { pin: PIN } });
    await expect(early).rejects.toMatchObject({ code: "PIN_LOCKOUT", retryAfterS: 60 });
    clock.jump(MINUTE_MS);
    expect(await unlock(api, PIN)).toBe("ok");
    expect(await guess(api, 4)).toEqual(FOUR_WRONG);
  });

  test("after ten the session never unlocks again but still sends an alert, and a new sign-in starts afresh", async () => {
    const phone = await server.newHolder();
    const contact = await phone.save("contacts", {
      memberId: (await addMember(phone)).id,
      name: "Sam",
      email: newEmail(),
    });
    expect(await guess(phone, 10)).toEqual(TEN_WRONG);

    expect(await unlock(await phone.otherDevice(), PIN)).toBe("ok");
    expect(await unlock(phone, PIN)).toBe("PIN_EXHAUSTED");
    expect(await outcome(phone.call("pin.reset", { body: { pin: NEW_PIN } }))).toBe("PIN_EXHAUSTED");
    expect(await phone.call("session.get")).toMatchObject({ pinExhausted: true });
    const body = alertBody({ contactIds: [contact.id], message: "At the north gate" });
    expect(await phone.call("alerts.send", { body })).toMatchObject({ status: "sent" });
  });

  test("twenty at once, from two sessions and over every route that takes a PIN, get five verdicts", async () => {
    const phone = await server.newHolder();
    const web = await phone.otherDevice({ pin: PIN });
    expect(await outcome(web.call("deletion.request", { body: { pin: WRONG_PIN } }))).toBe("WRONG_PIN");
    expect(await outcome(web.call("pin.set", { body: { pin: NEW_PIN, currentPin: WRONG_PIN } }))).toBe(
      "WRONG_PIN",
    );
    const rush = times(18, (n) => [phone, web][n % 2].call("pin.unlock", { body: { pin: WRONG_PIN } }));
    expect(await tally(rush)).toEqual({ WRONG_PIN: 2, PIN_LOCKOUT: 16 });
    clock.jump(5 * MINUTE_MS);
    expect(await guess(phone, 5)).toEqual(TEN_WRONG.slice(5));
  });

  test("those made offline add to a wrong entry, and never turn the right PIN away", async () => {
    const api = await server.newHolder();
    expect(await unlock(api, PIN, { offlineFailures: 9 })).toBe("ok");
    expect(await unlock(api, WRONG_PIN, { offlineFailures: 3 })).toBe("WRONG_PIN");
    expect(await unlock(api, WRONG_PIN)).toBe("PIN_LOCKOUT");
  });

  test("the backup address has its own ten a day, which a thief cannot use up and a sign-in does not refill", async () => {
    const stolen = await server.newHolder();
    const backupAddress = await server.addBackup(stolen);
    await guess(stolen, 10);
    const viaBackup = await stolen.otherDevice({ backupAddress });
    expect(await unlock(viaBackup, PIN)).toBe("ok");

    expect(await guess(viaBackup, 10)).toEqual(TEN_WRONG);
    const again = await stolen.otherDevice({ backupAddress });
    expect(await unlock(again, PIN)).toBe("PIN_EXHAUSTED");
    clock.jump(DAY_MS);
    expect(await unlock(again, PIN)).toBe("ok");
  });
});

test("a session locks after 15 idle minutes: use keeps it open, and polling does not", async () => {
  const api = await server.newHolder();
  await api.save("contacts", {
    memberId: (await addMember(api)).id,
    name: "Sam",
    email: newEmail(),
    alertDefault: true,
  });
  const { id } = await api.call("alerts.send", { body: alertBody() });
  for (const minutes of [14, 14]) {
    clock.jump(minutes * MINUTE_MS);
    await api.call("session.get");
    await api.call("family.get");
  }
  clock.jump(14 * MINUTE_MS);
  await api.call("session.get");
  await api.call("alerts.get", { params: { id } });
  clock.jump(MINUTE_MS);
  expect(await outcome(api.call("family.get"))).toBe("LOCKED");
});

test("changing the PIN locks the other sessions, and their old version is not counted as a try", async () => {
  const phone = await server.newHolder();
  const web = await phone.otherDevice();
  expect(await web.call("pin.set", { body: { pin: NEW_PIN, currentPin: PIN } })).toEqual({ pinVersion: 2 });
  expect(await outcome(web.call("family.get"))).toBe("ok");
  expect(await outcome(phone.call("family.get"))).toBe("LOCKED");
  const stale = times(12, () => phone.call("pin.unlock", { body: { pin: PIN, pinVersion: 1 } }));
  expect(await tally(stale)).toEqual({ PIN_CHANGED: 12 });
  expect(await unlock(phone, NEW_PIN, { pinVersion: 2 })).toBe("ok");
  await inbox.waitFor({ to: phone.email, text: "PIN was changed" });
});

describe("a PIN reset", () => {
  async function resetAsThief(holder) {
    const thief = await holder.otherDevice();
    await thief.call("pin.reset", { body: { pin: NEW_PIN } });
    clock.jump(1);
    return thief;
  }

  test("needs a sign-in in the last ten minutes", async () => {
    const api = await server.newHolder();
    clock.jump(10 * MINUTE_MS + 1);
    expect(await outcome(api.call("pin.reset", { body: { pin: NEW_PIN } }))).toBe("FORBIDDEN");
  });

  test("is reported to both addresses, even through an outage of the mail server", async () => {
    const holder = await server.newHolder();
    const backup = await server.addBackup(holder);
    server.mail.setState("down");
    await holder.call("pin.reset", { body: { pin: NEW_PIN } });
    await server.pass(0);
    server.mail.setState("up");
    await server.pass(MINUTE_MS);
    for (const to of [holder.email, backup])
      expect(inbox.find({ to, text: "PIN was reset" })).toHaveLength(1);
  });

  test("closes earlier passwords and payment cards to every route for 24 hours, and nothing else", async () => {
    const holder = await server.newHolder();
    const member = await addMember(holder);
    const passport = await addDocument(holder, member.id);
    const card = await addDocument(holder, member.id, {
      category: "payment_card",
      number: "HIDDEN",
      notes: "HIDDEN",
    });
    const password = await holder.save("passwords", {
      service: "Bank",
      username: "HIDDEN",
      secret: "HIDDEN",
    });
    const thief = await resetAsThief(holder);
    const staff = await server.newStaff();
    const call = await staff.call("console.openCall", { body: await thief.call("assistant.code") });
    const [key] = card.fileKeys;

    const attempts = [
      ...["get", "delete"].map((verb) => thief.call(`passwords.${verb}`, { params: password })),
      ...["get", "delete"].map((verb) => thief.call(`documents.${verb}`, { params: card })),
      ...["get", "preview"].map((verb) => thief.call(`files.${verb}`, { params: { key } })),
      thief.save("passwords", { id: password.id, service: "Renamed" }),
      thief.save("documents", { ...card, category: "other" }),
      thief.call("members.delete", { params: member }),
      thief.call("backup.request", { body: { address: newEmail() } }),
      thief.call("backup.delete"),
      staff.call("console.file", { params: { id: call.id, key } }),
      staff.call("console.send", {
        params: call,
        body: { id: card.id, documentIds: [card.id], channel: "email", destination: newEmail() },
      }),
    ];
    expect(await tally(attempts)).toEqual({ HELD_AFTER_RESET: attempts.length });
    expect(await outcome(thief.save("documents", { ...passport, fileKeys: [key] }))).toBe("FILE_MISSING");

    const zip = await thief.download("export.get", { query: { includeSecrets: "true" } });
    const lists = await Promise.all(
      ["family.get", "documents.list", "passwords.list"].map((name) => thief.call(name)),
    );
    expect(JSON.stringify(lists) + zip).not.toContain("HIDDEN");
    expect(Object.keys(unzipSync(zip))).toEqual([
      "index.html",
      "family.json",
      "Mia/ID/Mia - Passport - front.jpg",
    ]);
    expect(lists[2].items).toMatchObject([{ service: "Bank", held: true }]);
    expect(await thief.save("passwords", { service: "New", secret: "open" })).toMatchObject({
      secret: "open",
    });

    const tag = (await thief.fetch("family.get")).headers.get("etag");
    clock.jump(DAY_MS - 1);
    await unlock(thief, NEW_PIN);
    expect(await thief.call("passwords.get", { params: password })).toEqual(password);
    expect((await thief.fetch("family.get", { headers: { "if-none-match": tag } })).status).toBe(200);
  });

  test("is undone by the old PIN, whatever the thief has reset, changed or guessed since", async () => {
    const tablet = await server.newHolder();
    const password = await tablet.save("passwords", { service: "Bank", secret: "s" });
    await resetAsThief(tablet);
    clock.jump(23 * HOUR_MS);
    const thief = await resetAsThief(tablet);
    await thief.call("pin.set", { body: { pin: "8261", currentPin: NEW_PIN } });
    const staff = await server.newStaff();
    const call = await staff.call("console.openCall", { body: await thief.call("assistant.code") });
    await thief.call("deletion.request", { body: { pin: "8261" } });
    expect(await undo(thief, NEW_PIN)).toBe("WRONG_PIN");
    await guess(await tablet.otherDevice(), 9, undo);
    await guess(await tablet.otherDevice(), 10);

    expect(await undo(tablet, PIN)).toBe("ok");
    expect((await tablet.call("family.get")).account.deleteRequestedAt).toBeNull();
    expect(await tablet.call("passwords.get", { params: password })).toEqual(password);
    expect(await outcome(thief.call("session.get"))).toBe("SIGN_IN_REQUIRED");
    expect(await outcome(staff.call("console.documents", { params: call }))).toBe("NOT_FOUND");
    expect([await unlock(tablet, PIN), await undo(tablet, PIN)]).toEqual(["ok", "FORBIDDEN"]);
  });

  test("allows ten guesses at the old PIN, which nothing refills, and leaves the backup address its own", async () => {
    const holder = await server.newHolder();
    const backupAddress = await server.addBackup(holder);
    const stockpiled = await holder.otherDevice();
    const thief = await resetAsThief(holder);
    const guessAfterUnlocking = async (api, pin) => (await unlock(api, NEW_PIN)) && undo(api, pin);
    expect(await guess(thief, 10, guessAfterUnlocking)).toEqual(TEN_WRONG);

    expect(await undo(await resetAsThief(holder), PIN)).toBe("PIN_EXHAUSTED");
    expect(await undo(stockpiled, PIN)).toBe("PIN_EXHAUSTED");
    expect(await undo(await holder.otherDevice({ backupAddress }), PIN)).toBe("ok");
  });
});
