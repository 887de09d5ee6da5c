import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { LOCKOUT_MS } from "@domain/pin";
import { describe, expect, test } from "vitest";
import { documentForm, fileOf } from "../edits";
import { SAM_PHONE, startFamily } from "../world";

test.each(
  Object.entries({
    "the app is locked": ({ phone }) => phone.launch(),
    "the PIN is locked out": ({ phone }) => phone.lock().then(() => phone.enterWrong(5)),
    async "all ten tries are used"({ phone, clock }) {
      await phone.lock();
      await phone.enterWrong(5);
      await clock.advance(LOCKOUT_MS);
      await phone.enterWrong(5);
    },
    "the membership has expired": ({ setMembership }) => setMembership("expired"),
    "the disk is full": ({ phone }) => (phone.device.disk.unwritable = /./),
    async "nothing that is stored for the account can be read"({ phone }) {
      phone.device.disk.unreadable = new RegExp(`^${phone.holder.accountId}`);
      await phone.launch();
    },
    async "an upload is stuck"({ phone, memberId }) {
      phone.network.fail("hang", "files.upload");
      await phone.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
    },
    async "an earlier alert hangs"({ phone }) {
      phone.network.fail("hang");
      await phone.raise();
      phone.network.mend();
    },
  }),
)("an alert leaves at once although %s", async (_name, prepare) => {
  const world = await startFamily();
  await prepare(world);
  await world.phone.raise();
  expect(world.messages).toMatchObject([{ to: SAM_PHONE }]);
});

describe("an alert that cannot leave", () => {
  test.each(["unreachable", "proxy 403", "captive portal", "lost answer", "RATE_LIMITED", "INTERNAL_ERROR"])(
    "is queued at once on %s, and arrives once",
    async (fault) => {
      const { phone, messages, clock } = await startFamily();
      phone.network.fail(fault);
      await phone.raise();
      expect(phone.outgoing).toMatchObject([{ phase: "queued" }]);
      await clock.advance(10 * MINUTE_MS);
      phone.network.mend();
      await clock.advance(MINUTE_MS);
      expect([messages.length, phone.outgoing, phone.toasts]).toEqual([1, [], []]);
    },
  );

  test("is called queued after 3 s with no answer", async () => {
    const { phone, clock } = await startFamily();
    phone.network.fail("hang");
    await phone.raise();
    await clock.advance(3 * SECOND_MS - 1);
    expect(phone.outgoing[0].phase).toBe("sending");
    await clock.advance(1);
    expect(phone.outgoing[0].phase).toBe("queued");
  });

  test("goes on reconnect after a restart, still locked, saying how long it waited", async () => {
    const { phone, messages, clock } = await startFamily();
    phone.goOffline();
    await phone.raise();
    await phone.launch();
    await clock.advance(25 * MINUTE_MS);
    await phone.goOnline();
    await phone.launch();
    expect(messages).toMatchObject([{ text: expect.stringContaining("raised 25 min ago") }]);
    expect(phone.outgoing).toEqual([]);
  });

  test.each(["hang", "late answer"])("does not wait out a %s when the connection returns", async (fault) => {
    const { phone, messages, clock } = await startFamily();
    phone.network.fail(fault);
    await phone.raise();
    await clock.advance(SECOND_MS);
    await phone.goOnline();
    expect([messages.length, phone.outgoing]).toEqual([1, []]);
    phone.network.release();
    await clock.advance(MINUTE_MS);
    expect([phone.network.sent("alerts.send").length, phone.toasts]).toEqual([2, []]);
  });

  test("backs off for 24 hours, then fails visibly and is never sent", async () => {
    const { phone, messages, clock } = await startFamily();
    phone.network.fail("unreachable", "alerts.send");
    await phone.raise();
    await clock.advance(HOUR_MS);
    expect(phone.network.sent("alerts.send").length).toBeLessThan(70);
    clock.jump(DAY_MS - HOUR_MS - MINUTE_MS);
    await clock.advance(0);
    expect(phone.outgoing).toMatchObject([{ phase: "queued" }]);
    await clock.advance(MINUTE_MS);
    phone.network.mend();
    await phone.launch();
    expect(phone.outgoing).toMatchObject([{ phase: "failed", error: expect.stringContaining("24 hours") }]);
    expect(messages).toEqual([]);
  });

  test("fails with the reason when nobody can be reached", async () => {
    const { phone } = await startFamily();
    await phone.raise({ contactIds: [] });
    expect(phone.outgoing).toMatchObject([{ phase: "failed", error: expect.stringContaining("Nobody") }]);
  });

  test("is given up if it is a practice over the day's limit", async () => {
    const { phone } = await startFamily();
    phone.network.fail("RATE_LIMITED", "alerts.send");
    await phone.raise({ kind: "practice" });
    expect(phone.outgoing).toMatchObject([{ phase: "failed" }]);
  });

  test("can be cancelled for good", async () => {
    const { phone, messages, clock } = await startFamily();
    phone.goOffline();
    phone.holder.alerts.remove(await phone.raise());
    await phone.goOnline();
    await clock.advance(MINUTE_MS);
    await phone.launch();
    expect([messages, phone.outgoing, phone.toasts]).toEqual([[], [], []]);
  });

  test.each(["late answer", "late request", "lost answer"])(
    "says so when a cancel came too late (%s)",
    async (fault) => {
      const { phone, clock } = await startFamily();
      phone.network.fail(fault, "alerts.send");
      phone.holder.alerts.remove(await phone.raise());
      await clock.advance(SECOND_MS);
      phone.network.release();
      await clock.advance(MINUTE_MS);
      expect(phone.toasts).toEqual([expect.stringContaining("had already gone out")]);
    },
  );
});
