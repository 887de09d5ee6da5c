import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { fileOf, healthForm, memberForm } from "../edits";
import { PIN, startFamily } from "../world";

describe("a phone", () => {
  test("starts locked, and locks the server's session too", async () => {
    const { phone, isOpenOnServer } = await startFamily();
    await phone.launch();
    expect([phone.locked, isOpenOnServer(phone)]).toEqual([true, false]);
    await phone.enter();
    expect(isOpenOnServer(phone)).toBe(true);
    await phone.lock();
    expect(isOpenOnServer(phone)).toBe(false);
  });

  test("locks after 2 minutes in the background, and never in front", async () => {
    const { phone, clock } = await startFamily();
    await clock.advance(HOUR_MS);
    await phone.leaveFor(2 * MINUTE_MS - 1);
    expect(phone.locked).toBe(false);
    await phone.leaveFor(2 * MINUTE_MS);
    expect(phone.locked).toBe(true);
  });

  test.each([
    ["slept, with its monotonic clock stopped", HOUR_MS],
    ["had its clock set back", -SECOND_MS],
  ])("locks when it has %s", async (_name, skewMs) => {
    const { phone } = await startFamily();
    phone.device.setPresence("background");
    phone.device.skewMs = skewMs;
    phone.device.setPresence("active");
    expect(phone.locked).toBe(true);
  });

  test("keeps a chosen timeout across a restart", async () => {
    const { phone } = await startFamily();
    await phone.holder.autoLock.choose(30 * SECOND_MS);
    await phone.reopen();
    await phone.leaveFor(30 * SECOND_MS);
    expect(phone.locked).toBe(true);
  });

  test("presents the PIN again, once, when the server has locked meanwhile", async () => {
    const { phone, clock } = await startFamily();
    await clock.advance(HOUR_MS);
    const lists = await Promise.all([1, 2, 3].map(() => phone.holder.backend.call("passwords.list")));
    expect(lists).toEqual([{ items: [] }, { items: [] }, { items: [] }]);
    expect(phone.network.sent("pin.unlock")).toHaveLength(1);
  });

  test("does not present a PIN entered offline once it has locked again", async () => {
    const { phone, isOpenOnServer } = await startFamily();
    phone.goOffline();
    await phone.reopen();
    await phone.lock();
    await phone.goOnline();
    await phone.refresh();
    expect(isOpenOnServer(phone)).toBe(false);
  });
});

describe("a browser", () => {
  test("locks after 5 minutes untouched", async () => {
    const { join, clock } = await startFamily();
    const browser = await join("browser");
    await clock.advance(4 * MINUTE_MS);
    browser.device.interact();
    await clock.advance(5 * MINUTE_MS - 1);
    expect(browser.locked).toBe(false);
    await clock.advance(1);
    expect([browser.locked, browser.family]).toEqual([true, null]);
    await browser.enter();
    expect(browser.family.members).toHaveLength(1);
  });

  test("locks at the first touch after its computer has slept", async () => {
    const browser = await (await startFamily()).join("browser");
    browser.device.skewMs = HOUR_MS;
    browser.device.interact();
    expect(browser.locked).toBe(true);
  });

  test("cannot check a PIN without the server", async () => {
    const browser = await (await startFamily()).join("browser");
    await browser.lock();
    browser.goOffline();
    expect(await browser.enter()).toBe("UNAVAILABLE");
  });
});

describe("locking", () => {
  test("removes plain copies, toasts and the open dialog", async () => {
    const { phone } = await startFamily();
    await phone.save(memberForm({ name: "Theo", photoKey: fileOf("Theo's face") }));
    await phone.holder.previews.open(phone.family.members[1].photoKey);
    expect(phone.device.plainCopies.size).toBe(1);
    phone.app.toasts.problem("Theo was not deleted");
    const answer = phone.app.dialogs.confirm({ title: "Delete Theo?", label: "Delete" });
    await phone.lock();
    expect([await answer, phone.device.plainCopies.size]).toEqual([false, 0]);
    expect(phone.app.toasts.store.getState().shown).toEqual([]);
  });

  test("lets no private answer in afterwards", async () => {
    const { phone, clock } = await startFamily();
    phone.network.fail("late answer");
    const passwords = phone.holder.backend.call("passwords.list");
    await clock.advance(0);
    await phone.lock();
    phone.network.release();
    await expect(passwords).rejects.toMatchObject({ code: "LOCKED" });
  });

  test.each([
    ["the unlock", (phone) => phone.lock().then(() => phone.enter())],
    ["a PIN check", (phone) => phone.holder.lock.confirm(PIN)],
    ["a PIN change", (phone) => phone.holder.lock.setPin("7391", PIN)],
  ])("is not undone when %s before it reaches the server late", async (_name, start) => {
    const { phone, clock, isOpenOnServer } = await startFamily();
    phone.network.fail("late request", "pin.unlock", "pin.set");
    void Promise.allSettled([start(phone)]);
    await clock.advance(0);
    await clock.advance(0);
    await phone.lock();
    phone.network.release();
    await clock.advance(0);
    expect([phone.locked, isOpenOnServer(phone)]).toEqual([true, false]);
  });

  test("that reaches the server after the next unlock holds no edit up", async () => {
    const { phone, memberId, clock, serverFamily } = await startFamily();
    phone.network.fail("LOCKED", "healthItems.put");
    await phone.save(healthForm({ memberId, text: "Latex" }));
    phone.network.mend();
    await clock.advance(5 * SECOND_MS);
    expect(serverFamily().healthItems).toHaveLength(2);
  });
});
