import { randomUUID } from "node:crypto";
import { UNKNOWN_CONTACT_ERROR } from "@domain/alert";
import { DAY_MS, MINUTE_MS, toInstant } from "@domain/clock";
import { RECORD_KINDS } from "@domain/records";
import { create } from "axios";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createBackend } from "@/services/api/backend";
import { waitForCode } from "../../dev/server/inbox";
import { startThrowawayStack } from "../../dev/server/stack";
import { createTestDevice } from "../device/testDevice";
import { fileOf } from "../edits";
import { createManualClock } from "../manualClock";
import { PIN, WRONG_PIN } from "../world";
import { createMemoryBackend } from "./memoryBackend";
import { createNetwork } from "./network";

const SERVERS = {
  async "the in-memory backend"(clock) {
    const backend = createMemoryBackend(clock);
    return { http: createNetwork(backend).connect(), watchCode: (to) => async () => backend.lastCode(to) };
  },
  async "the real server"(clock) {
    const { url, inbox, close } = await startThrowawayStack({ clock });
    const watchCode =
      (to, since = inbox.messages.length) =>
      () =>
        waitForCode(inbox, to, since);
    return { http: create({ baseURL: url, adapter: "fetch" }), watchCode, close };
  },
};

const outcome = (request) =>
  request.then(
    () => "ok",
    (error) => error.code,
  );

describe.each(Object.keys(SERVERS))("the app's client against %s", (serverName) => {
  const clock = createManualClock();
  const wait = (ms) => clock.setNow(clock.now() + ms);
  let server;
  beforeAll(async () => void (server = await SERVERS[serverName](clock)));
  afterAll(() => server.close?.());

  function client(token = null) {
    const adapters = { http: server.http, ...createTestDevice("phone", clock).boot() };
    const api = createBackend(adapters, (request) => request(token));
    const post = (name, body) => api.call(name, { body });
    const put = (kind, { id = randomUUID(), ...fields }) =>
      api.call(`${kind}.put`, { params: { id }, body: { updatedAt: toInstant(clock.now()), ...fields } });
    async function askCode(to, name, body) {
      const readCode = server.watchCode(to);
      return { ...(await post(name, body)), code: await readCode() };
    }
    return { ...api, post, put, askCode, save: async (...edit) => (await put(...edit)).record };
  }

  async function enter(...request) {
    const answer = await client().askCode(...request);
    return client(
      (await client().post("auth.verify", { ...answer, client: "phone", deviceName: "iPhone" })).token,
    );
  }

  async function newParent() {
    const email = `${randomUUID()}@example.org`;
    const api = await enter(email, "auth.signUp", { email, name: "Ada", country: "US" });
    await api.post("pin.set", { pin: PIN });
    const member = await api.save("members", { kind: "person", name: "Maya" });
    return { api, email, member, memberId: member.id, signIn: () => enter(email, "auth.signIn", { email }) };
  }

  test("a code works once, typed in any form, and opens a locked session", async () => {
    const { email } = await newParent();
    const answer = await client().askCode(email, "auth.signIn", { email: ` ${email.toUpperCase()} ` });
    const code = `${answer.code.slice(0, 4)} ${answer.code.slice(4)}`;
    const verify = () =>
      client().post("auth.verify", { ...answer, code, client: "web", deviceName: "Chrome" });
    const { token, hasPin } = await verify();
    expect(hasPin).toBe(true);
    expect(await outcome(verify())).toBe("WRONG_CODE");
    expect(await outcome(client(token).readFamily(null))).toBe("LOCKED");
    expect(await outcome(client().readFamily(null))).toBe("SIGN_IN_REQUIRED");
    wait(DAY_MS / 2);
    expect(await outcome(client(token).call("session.get"))).toBe("SIGN_IN_REQUIRED");
  });

  test("wrong PINs lock out at five, and end the session's tries at ten", async () => {
    const { api, signIn } = await newParent();
    const unlock = (body) => api.post("pin.unlock", body);
    expect(await outcome(unlock({ pin: WRONG_PIN, pinVersion: 7 }))).toBe("PIN_CHANGED");
    expect(await outcome(unlock({ pin: WRONG_PIN, offlineFailures: 3 }))).toBe("WRONG_PIN");
    await expect(unlock({ pin: WRONG_PIN })).rejects.toMatchObject({ code: "PIN_LOCKOUT", retryAfterS: 300 });
    expect(await outcome(unlock({ pin: PIN }))).toBe("PIN_LOCKOUT");
    expect((await api.call("session.get")).lockedUntil).toBe(toInstant(clock.now() + 5 * MINUTE_MS));
    wait(5 * MINUTE_MS);
    expect(await outcome(unlock({ pin: WRONG_PIN, offlineFailures: 4 }))).toBe("PIN_EXHAUSTED");
    expect(await (await signIn()).post("pin.unlock", { pin: PIN })).toEqual({ pinVersion: 1 });
    expect(await outcome(unlock({ pin: PIN }))).toBe("PIN_EXHAUSTED");
  });

  test("a session locks when asked, when idle, and when the PIN changes elsewhere", async () => {
    const { api, signIn } = await newParent();
    const other = await signIn();
    const changePin = () => other.post("pin.set", { pin: "7391", currentPin: PIN });
    for (const cause of [() => api.call("pin.lock"), () => wait(15 * MINUTE_MS), changePin]) {
      await api.post("pin.unlock", { pin: PIN });
      await cause();
      expect(await outcome(api.readFamily(null))).toBe("LOCKED");
    }
    const { items } = await other.call("sessions.list");
    await other.call("sessions.delete", { params: { id: items.find(({ current }) => !current).id } });
    expect(await outcome(api.call("session.get"))).toBe("SIGN_IN_REQUIRED");
    await other.call("auth.signOut");
    expect(await outcome(other.call("session.get"))).toBe("SIGN_IN_REQUIRED");
  });

  test("a reset holds passwords and cards until it is undone", async () => {
    const { api, memberId, signIn } = await newParent();
    const { id } = await api.save("passwords", { service: "Bank", secret: " hunter2 " });
    await api.save("documents", { memberId, title: "Visa", category: "payment_card", number: "4111" });
    const thief = await signIn();
    await thief.post("pin.reset", { pin: "7391" });
    expect(await outcome(thief.call("passwords.get", { params: { id } }))).toBe("HELD_AFTER_RESET");
    expect(await outcome(thief.call("members.delete", { params: { id: memberId } }))).toBe(
      "HELD_AFTER_RESET",
    );
    expect(await outcome(thief.post("backup.request", { address: "x@example.org" }))).toBe(
      "HELD_AFTER_RESET",
    );
    expect((await thief.readFamily(null)).family.documents).toMatchObject([{ title: "Visa", held: true }]);
    expect((await api.call("session.get")).heldUntil).toBe(toInstant(clock.now() + DAY_MS));

    expect(await api.post("pin.undoReset", { pin: PIN })).toEqual({ pinVersion: 3 });
    expect((await api.call("passwords.get", { params: { id } })).secret).toBe(" hunter2 ");
    expect(await outcome(thief.call("session.get"))).toBe("SIGN_IN_REQUIRED");
  });

  test.each(RECORD_KINDS)("the latest stamp wins among %s", async (kind) => {
    const { api, memberId } = await newParent();
    const id = randomUUID();
    const ago = (seconds) => toInstant(clock.now() - seconds * 1000);
    const fixed = { id, memberId, kind: "pet", type: "allergy", category: "id", email: "sam@example.org" };
    const put = (name, age, baseUpdatedAt = null) =>
      api.put(kind, {
        ...fixed,
        name,
        text: name,
        title: name,
        service: name,
        updatedAt: ago(age),
        baseUpdatedAt,
      });
    const remove = (age) => api.call(`${kind}.delete`, { params: { id }, query: { updatedAt: ago(age) } });

    expect(await put("First", 50)).toMatchObject({ applied: true, overwrote: false });
    expect(await put("Older", 60)).toMatchObject({ applied: false, record: { updatedAt: ago(50) } });
    expect(await put("Newer", 40, ago(70))).toMatchObject({ applied: true, overwrote: true });
    expect(await put("Newer", 40, ago(70))).toMatchObject({ applied: true, overwrote: false });
    expect((await api.call(`${kind}.list`)).items.map((item) => item.id)).toContain(id);
    expect([await remove(45), await remove(30)]).toEqual([{ applied: false }, { applied: true }]);
    expect(await outcome(api.call(`${kind}.get`, { params: { id } }))).toBe("NOT_FOUND");
    expect(await put("Late", 35)).toMatchObject({ applied: false, record: null });
    expect(await put("Ahead", -600)).toMatchObject({ applied: true, record: { updatedAt: ago(0) } });
  });

  test("the family has an ETag, a limit of four people, and no document numbers", async () => {
    const { api, memberId } = await newParent();
    const card = { id: randomUUID(), memberId, title: "Card", category: "id" };
    await api.save("documents", { ...card, number: "X-991" });
    expect((await api.save("documents", card)).number).toBe("X-991");
    const { family, etag } = await api.readFamily(null);
    expect(family.documents).toMatchObject([{ hasNumber: true }]);
    expect(JSON.stringify(family)).not.toContain("X-991");
    expect(await api.readFamily(etag)).toBeNull();
    for (const name of ["B", "C", "D"]) await api.save("members", { kind: "person", name });
    expect(await outcome(api.put("members", { kind: "person", name: "E" }))).toBe("LIMIT_REACHED");
    expect(await outcome(api.put("documents", { ...card, memberId: randomUUID() }))).toBe("NOT_FOUND");
    expect((await api.readFamily(etag)).family.members).toHaveLength(4);
  });

  test("a file belongs to one record, and goes with it", async () => {
    const { api, member, memberId } = await newParent();
    const pixels = sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } });
    const picture = { mime: "image/jpeg", bytes: new Uint8Array(await pixels.jpeg().toBuffer()) };
    const upload = async (file) => (await api.upload(file, () => undefined)).fileKey;
    const [key, pdfKey] = [await upload(picture), await upload(fileOf("%PDF-1.7\n", "application/pdf"))];
    const card = { id: randomUUID(), memberId, title: "Card", category: "id" };
    const read = (route) => api.download(route, { params: { key } });

    expect(await outcome(api.put("documents", { ...card, fileKeys: [key, pdfKey] }))).toBe("INVALID_REQUEST");
    expect((await api.save("documents", { ...card, fileKeys: [key] })).sizeBytes).toBe(picture.bytes.length);
    expect(await read("files.get")).toEqual(picture);
    expect((await read("files.preview")).mime).toBe("image/jpeg");
    expect(await outcome(api.put("members", { ...member, photoKey: key }))).toBe("FILE_MISSING");
    await api.save("documents", { ...card, category: "payment_card" });
    expect(await outcome(read("files.preview"))).toBe("NOT_FOUND");
    await api.call("members.delete", { params: { id: memberId } });
    expect(await outcome(read("files.get"))).toBe("NOT_FOUND");
  });

  test("an alert leaves while locked, and a repeat reaches a contact who synced late", async () => {
    const { api, memberId, signIn } = await newParent();
    const sam = await api.save("contacts", {
      memberId,
      name: "Sam",
      phone: "(202) 555-0143",
      alertDefault: true,
    });
    expect(sam.phone).toBe("+12025550143");
    const rosa = { id: randomUUID(), memberId, name: "Rosa", phone: "+12025550144" };
    const locked = await signIn();
    const alert = {
      id: randomUUID(),
      message: "",
      channels: ["sms"],
      contactIds: [sam.id, rosa.id],
      lat: 1.5,
      lng: 2,
    };

    expect((await locked.call("session.get")).alertRecipients).toBe(1);
    expect(await locked.post("alerts.send", alert)).toMatchObject({
      status: "partial",
      mapUrl: "https://www.google.com/maps/search/?api=1&query=1.5,2",
      deliveries: [{ status: "delivered" }, { status: "failed", error: UNKNOWN_CONTACT_ERROR }],
    });
    await api.save("contacts", rosa);
    await locked.post("alerts.send", alert);
    expect((await locked.call("alerts.get", { params: { id: alert.id } })).status).toBe("sent");
    expect(await outcome(locked.post("alerts.send", { ...alert, id: randomUUID(), kind: "safe" }))).toBe(
      "LOCKED",
    );
    expect((await api.call("alerts.list")).items).toHaveLength(1);
  });

  test("details, the backup address and deletion", async () => {
    const { api, email } = await newParent();
    const details = { name: "Ada O", country: "GB", phone: "07400 123456" };
    expect((await api.post("account.put", details)).phone).toBe("+447400123456");
    const address = `backup-${email}`;
    const answer = await api.askCode(address, "backup.request", { address });
    expect((await api.post("backup.verify", answer)).backupAddress).toBe(address);
    const viaBackup = await enter(address, "auth.signIn", { email, via: "backup" });
    expect(await outcome(viaBackup.post("pin.reset", { pin: "7391" }))).toBe("FORBIDDEN");
    expect((await api.call("backup.delete")).backupAddress).toBeNull();

    expect(await outcome(api.post("deletion.request", { pin: WRONG_PIN }))).toBe("WRONG_PIN");
    expect((await api.post("deletion.request", { pin: PIN })).deleteRequestedAt).toBe(toInstant(clock.now()));
    expect((await api.call("deletion.cancel")).deleteRequestedAt).toBeNull();
  });

  test("an ended trial is read-only, and turns the assistant off", async () => {
    const { api, member } = await newParent();
    expect((await api.call("assistant.code")).code).toMatch(/^\d{6}$/);
    wait(30 * DAY_MS);
    await api.post("pin.unlock", { pin: PIN });
    expect((await api.call("membership.get")).status).toBe("expired");
    expect(await outcome(api.put("members", member))).toBe("MEMBERSHIP_EXPIRED");
    expect(await outcome(api.call("assistant.code"))).toBe("MEMBERSHIP_EXPIRED");
    expect(await api.call("assistant.actions")).toEqual({ items: [], hasUsableCode: false });
  });
});
