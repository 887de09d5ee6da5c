import { HOUR_MS, MINUTE_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { documentForm, fileOf, healthForm, memberForm, textOf } from "../edits";
import { createWorld, EMAIL, PIN, startFamily } from "../world";

const authOf = (user) => user.app.auth.store.getState();
const storedKeys = ({ device: { disk } }) =>
  [disk.tokens, disk.secrets, disk.cache, disk.files].flatMap((shelf) => [...shelf.keys()]);

describe("signing in", () => {
  test("a new account needs its PIN, also after a restart", async () => {
    const phone = await createWorld().open("phone");
    expect(authOf(phone)).toMatchObject({ ready: true, holder: null });
    await phone.signUp();
    await phone.launch();
    expect([authOf(phone).hasPin, Boolean(phone.holder)]).toEqual([false, true]);
    await phone.app.auth.setFirstPin(PIN);
    expect([authOf(phone).hasPin, phone.locked]).toEqual([true, false]);
  });

  test("a first PIN whose answer is lost leads to the PIN screen", async () => {
    const { open, clock } = createWorld();
    const phone = await open("phone");
    await phone.signUp();
    phone.network.fail("lost answer", "pin.set");
    await expect(phone.app.auth.setFirstPin(PIN)).rejects.toMatchObject({ code: "UNAVAILABLE" });
    await clock.advance(0);
    expect([authOf(phone).hasPin, await phone.enter()]).toEqual([true, "opened"]);
  });

  test("again keeps the queues, and ends the earlier session", async () => {
    const { phone, memberId, backend, serverFamily } = await startFamily();
    phone.network.fail("unreachable", "healthItems.put");
    await phone.save(healthForm({ memberId, text: "Latex" }));
    await phone.lock();
    phone.network.mend();
    await phone.signIn();
    await phone.enter();
    expect(serverFamily().healthItems).toHaveLength(2);
    expect(backend.state.sessions).toHaveLength(1);
  });

  test("again survives the earlier session's 401, whenever that arrives", async () => {
    for (let ticks = 0; ticks < 40; ticks++) {
      const { phone, revoke, backend, clock } = await startFamily();
      const challenge = await phone.app.publicBackend.call("auth.signIn", { body: { email: EMAIL } });
      await phone.lock();
      revoke(phone);
      phone.network.fail("late answer", "session.get", "pin.lock");
      await phone.leaveFor(0);
      phone.network.mend();
      void phone.app.auth.signIn({ ...challenge, code: backend.lastCode(EMAIL) });
      for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
      phone.network.release();
      await clock.advance(0);
      expect(phone.holder && (await phone.enter())).toBe("opened");
    }
  });

  test("as someone else shows nothing of the first account, and sends none of its edits", async () => {
    const { phone, memberId, revoke } = await startFamily();
    phone.goOffline();
    await phone.save(healthForm({ memberId, text: "Latex" }));
    revoke(phone);
    await phone.goOnline();
    await phone.signUp("other@example.org");
    await phone.app.auth.setFirstPin(PIN);
    await phone.refresh();
    expect(phone.family).toMatchObject({ members: [], healthItems: [] });
    expect(phone.holder.hasUnsent()).toBe(false);
  });
});

describe.each(["proxy 401", "proxy 403", "proxy 503", "captive portal", "hang"])("behind %s", (fault) => {
  test("a phone stays signed in, and its PIN and allergies work with no wait", async () => {
    const { phone, memberId, clock } = await startFamily();
    phone.network.fail(fault);
    expect(await phone.reopen()).toBe("opened");
    expect(phone.family.healthItems).toMatchObject([{ text: "Peanuts" }]);
    await phone.save(healthForm({ memberId, text: "Latex" }));
    await clock.advance(MINUTE_MS);
    expect(phone.holder.connection.store.getState().online).toBe(false);
    expect(phone.edits).toMatchObject({ queue: [{}], notSaved: [] });
  });

  test("a reloaded tab gets its session back when the server answers", async () => {
    const { join, clock } = await startFamily();
    const browser = await join("browser");
    browser.network.fail(fault);
    await browser.launch();
    browser.network.mend();
    await clock.advance(MINUTE_MS);
    expect(authOf(browser)).toMatchObject({ ready: true, hasPin: true });
    expect([browser.locked, await browser.enter()]).toEqual([true, "opened"]);
  });
});

describe("signing out", () => {
  async function phoneWithUnsentWork() {
    const world = await startFamily();
    const { phone, memberId } = world;
    await phone.save(memberForm({ name: "Theo", photoKey: fileOf("Theo's face") }));
    phone.goOffline();
    await phone.save(healthForm({ memberId, type: "medication", text: "Inhaler" }));
    const cardId = await phone.save(
      documentForm({ memberId, title: "Card", number: "X-991", front: fileOf("front") }),
    );
    return { ...world, cardId };
  }

  test("by choice erases everything, ends the session, and stops all work", async () => {
    const { phone, backend, clock } = await phoneWithUnsentWork();
    await phone.raise();
    await phone.app.clipboard.copy("hunter2");
    expect(phone.holder.hasUnsent()).toBe(true);
    phone.network.mend();
    await phone.app.auth.signOut();
    phone.network.requests.length = 0;
    await phone.goOnline();
    expect([phone.device.clipboard, backend.state.sessions]).toEqual(["", []]);
    await clock.advance(HOUR_MS);
    expect([storedKeys(phone), phone.network.requests]).toEqual([[], []]);
  });

  test("lets no answer still on its way write anything back", async () => {
    const { phone, clock } = await phoneWithUnsentWork();
    phone.network.fail("late answer");
    await phone.leaveFor(0);
    await phone.app.auth.signOut();
    phone.network.release();
    await clock.advance(MINUTE_MS);
    expect([storedKeys(phone), phone.device.plainCopies.size]).toEqual([[], 0]);
  });

  test("from elsewhere erases a locked phone at its next contact", async () => {
    const { phone, revoke } = await startFamily();
    await phone.save(memberForm({ name: "Theo", photoKey: fileOf("Theo's face") }));
    revoke(phone);
    await phone.launch();
    expect([phone.holder, storedKeys(phone)]).toEqual([null, []]);
    expect(authOf(phone).revoked).toMatchObject({ unsentAlert: null });
  });

  test("from elsewhere finishes erasing after a crash at any point", async () => {
    for (let writes = 0; writes < 16; writes++) {
      const { phone, revoke } = await startFamily();
      await phone.save(memberForm({ name: "Theo", photoKey: fileOf("Theo's face") }));
      revoke(phone);
      phone.device.disk.writesLeft = writes;
      await phone.goOnline();
      await phone.launch();
      expect(storedKeys(phone), `after ${writes} writes`).toEqual([]);
    }
  });

  test("from elsewhere keeps only the unsent work, which is sent when the same account returns", async () => {
    const { phone, revoke, serverFamily, account, cardId } = await phoneWithUnsentWork();
    const { photoKey } = phone.family.members[1];
    revoke(phone);
    await phone.goOnline();
    expect(storedKeys(phone).join()).not.toMatch(new RegExp(`family|token|pin|${photoKey}`));
    await phone.launch();
    await phone.signIn();
    await phone.enter();
    expect(serverFamily().healthItems).toMatchObject([{ text: "Peanuts" }, { text: "Inhaler" }]);
    const { number, fileKeys } = account().records.get(cardId).record;
    expect([number, textOf(account().files.get(fileKeys[0]))]).toEqual(["X-991", "front"]);
  });

  test("from elsewhere offers a queued alert's text, and sends it after the next sign-in", async () => {
    const { phone, revoke, messages } = await startFamily();
    revoke(phone);
    await phone.raise();
    expect(authOf(phone).revoked.unsentAlert).toMatch(/^I need help.*47\.71234,9\.01234$/);
    await phone.signIn();
    expect(messages).toHaveLength(1);
  });
});

test("a browser warns before closing with anything unsent, also after its session has ended", async () => {
  const { join, memberId, revoke } = await startFamily();
  const browser = await join("browser");
  expect(browser.device.warnsOnClose()).toBe(false);
  browser.goOffline();
  await browser.save(healthForm({ memberId, text: "Latex" }));
  expect(browser.device.warnsOnClose()).toBe(true);
  revoke(browser);
  await browser.goOnline();
  expect(browser.device.warnsOnClose()).toBe(true);
  await browser.signIn();
  await browser.enter();
  expect([browser.family.healthItems.length, browser.device.warnsOnClose()]).toEqual([2, false]);
});
