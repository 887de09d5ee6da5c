import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { contactForm, deletion, documentForm, fileOf, healthForm, memberForm } from "../edits";
import { startFamily } from "../world";

const texts = ({ healthItems }) => healthItems.map(({ text }) => text);

describe("queued edits", () => {
  test("show at once, survive a restart, and leave in order", async () => {
    const { phone, serverFamily } = await startFamily();
    phone.goOffline();
    const memberId = await phone.save(memberForm({ name: "Theo" }));
    for (const text of ["Latex", "Bees"]) await phone.save(healthForm({ memberId, text }));
    await phone.save(deletion("healthItems", phone.family.healthItems[0]));
    await phone.reopen();
    expect(texts(phone.family)).toEqual(["Latex", "Bees"]);
    await phone.goOnline();
    expect([texts(serverFamily()), phone.toasts]).toEqual([["Latex", "Bees"], []]);
    expect([phone.family, phone.holder.hasUnsent()]).toEqual([serverFamily(), false]);
  });

  test.each(["hang", "lost answer", "RATE_LIMITED", "INTERNAL_ERROR"])(
    "are retried after %s",
    async (fault) => {
      const { phone, memberId, clock, serverFamily } = await startFamily();
      phone.network.fail(fault);
      await phone.save(healthForm({ memberId, text: "Latex" }));
      phone.network.mend();
      await clock.advance(16 * SECOND_MS);
      expect([texts(serverFamily()), phone.edits.queue, phone.toasts]).toEqual([
        ["Peanuts", "Latex"],
        [],
        [],
      ]);
    },
  );

  test.each(["phone", "browser"])("wait for the PIN on a %s", async (flavour) => {
    const { join, memberId, clock, serverFamily } = await startFamily();
    const user = await join(flavour);
    user.goOffline();
    await user.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
    await user.lock();
    await user.goOnline();
    await clock.advance(HOUR_MS);
    expect(serverFamily().documents).toEqual([]);
    await user.enter();
    expect(serverFamily().documents).toMatchObject([{ title: "Card", sizeBytes: 5 }]);
  });

  test("still reach the server when the disk fills up", async () => {
    const { phone, memberId, clock, serverFamily } = await startFamily();
    phone.goOffline();
    await phone.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
    for (const text of ["Latex", "Bees"]) await phone.save(healthForm({ memberId, text }));
    phone.device.disk.unwritable = /./;
    await phone.goOnline();
    await clock.advance(MINUTE_MS);
    expect([texts(serverFamily()), phone.edits.queue]).toEqual([["Peanuts", "Latex", "Bees"], []]);
  });

  test("are refused, not pretended, when they cannot be stored", async () => {
    const { phone, memberId } = await startFamily();
    phone.goOffline();
    phone.device.disk.unwritable = /edits$/;
    await expect(phone.save(healthForm({ memberId, text: "Latex" }))).rejects.toThrow();
    expect(texts(phone.family)).toEqual(["Peanuts"]);
  });

  test.each([DAY_MS, -DAY_MS])(
    "are stamped by the server's clock when the phone's is %d ms off",
    async (skewMs) => {
      const { phone, memberId, clock } = await startFamily();
      phone.device.skewMs = skewMs;
      await phone.goOnline();
      phone.goOffline();
      await phone.reopen();
      await phone.save(healthForm({ memberId, text: "Latex" }));
      expect(Date.parse(phone.edits.queue[0].record.updatedAt)).toBe(clock.now());
    },
  );

  test.each([DAY_MS, -DAY_MS])(
    "do not conflict with each other when the clock moves %d ms",
    async (skewMs) => {
      const { phone, serverFamily } = await startFamily();
      phone.goOffline();
      phone.device.skewMs = skewMs;
      for (const text of ["Nuts", "All nuts"])
        await phone.save(healthForm({ text }, phone.family.healthItems[0]));
      await phone.goOnline();
      expect([texts(serverFamily()), phone.toasts]).toEqual([["All nuts"], []]);
    },
  );
});

describe("an edit that is refused", () => {
  async function withFifthPerson() {
    const world = await startFamily();
    const { phone } = world;
    const browser = await world.join("browser");
    phone.goOffline();
    for (const name of ["B", "C", "D"]) await browser.save(memberForm({ name }));
    const memberId = await phone.save(memberForm({ name: "Theo", photoKey: fileOf("face") }));
    await phone.save(documentForm({ memberId, title: "Passport", number: "P-17", front: fileOf("page") }));
    await phone.save(healthForm({ memberId: world.memberId, text: "Latex" }));
    await phone.goOnline();
    await phone.reopen();
    return { ...world, browser };
  }

  test("moves to a lasting list with its dependants and the reason, and the rest go on", async () => {
    const { phone, serverFamily } = await withFifthPerson();
    expect(phone.edits).toMatchObject({
      queue: [],
      notSaved: [
        { reason: "limit reached", edits: [{ action: "put" }, { action: "photo" }, { kind: "documents" }] },
      ],
    });
    expect([phone.family, texts(phone.family)]).toEqual([serverFamily(), ["Peanuts", "Latex"]]);
  });

  test("is reported in a toast", async () => {
    const { phone, memberId, setMembership } = await startFamily();
    setMembership("expired");
    await phone.save(healthForm({ memberId, text: "Latex" }));
    expect(phone.toasts).toEqual(["Latex could not be saved. Home shows why."]);
  });

  test("can be retried, with its files and its number, even after the server has dropped the files", async () => {
    const { phone, browser, account, serverFamily } = await withFifthPerson();
    await browser.save(deletion("members", browser.family.members[1]));
    account().files.clear();
    await phone.holder.family.queue.retry(phone.edits.notSaved[0]);
    await phone.refresh();
    expect(serverFamily().documents).toMatchObject([{ title: "Passport", hasNumber: true, sizeBytes: 4 }]);
    expect(serverFamily().members.at(-1)).toMatchObject({ name: "Theo", photoKey: expect.any(String) });
    expect(phone.holder.hasUnsent()).toBe(false);
  });

  test("can be discarded, with its files and its number", async () => {
    const { phone } = await withFifthPerson();
    await phone.holder.family.queue.discard(phone.edits.notSaved[0]);
    await phone.refresh();
    expect([phone.holder.hasUnsent(), phone.device.disk.files.size]).toEqual([false, 0]);
  });

  test("for an expired membership does not stop a contact being removed", async () => {
    const { phone, memberId, setMembership, serverFamily } = await startFamily();
    setMembership("expired");
    phone.goOffline();
    await phone.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
    await phone.save(contactForm({ name: "Samuel" }, phone.family.contacts[0]));
    await phone.save(deletion("contacts", phone.family.contacts[0]));
    await phone.goOnline();
    expect(phone.edits.notSaved[0].reason).toContain("membership has ended");
    expect(serverFamily().contacts).toEqual([]);
  });
});
