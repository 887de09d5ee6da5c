import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { contactForm } from "../edits";
import { SAM_PHONE, startFamily } from "../world";

const ROSA_PHONE = "+12025550143";
const kindsSent = ({ account }) => [...account().alerts.values()].map(({ kind }) => kind);

describe.each(["safe", "practice"])("a %s alert", (kind) => {
  test("leaves when the server's session has locked from idleness", async () => {
    const world = await startFamily();
    await world.clock.advance(HOUR_MS);
    await world.phone.raise({ kind });
    expect(kindsSent(world)).toEqual([kind]);
  });

  test("waits for the PIN, and leaves as soon as it is entered", async () => {
    const world = await startFamily();
    world.phone.goOffline();
    await world.phone.raise({ kind });
    await world.phone.launch();
    await world.phone.goOnline();
    expect(kindsSent(world)).toEqual([]);
    await world.phone.enter();
    expect(kindsSent(world)).toEqual([kind]);
  });
});

describe("“I’m safe”", () => {
  test("follows straight after the queued call for help, with no location", async () => {
    const world = await startFamily();
    world.phone.goOffline();
    await world.phone.raise();
    await world.phone.raise({ kind: "safe" });
    await world.clock.advance(10 * MINUTE_MS);
    await world.phone.goOnline();
    expect(kindsSent(world)).toEqual(["help", "safe"]);
    expect(world.messages[1].text).not.toContain("https:");
  });

  test("never calls off a later call for help", async () => {
    const world = await startFamily();
    world.phone.goOffline();
    await world.phone.raise({ kind: "safe" });
    await world.phone.lock();
    world.phone.network.mend();
    await world.phone.raise();
    await world.phone.enter();
    await world.clock.advance(HOUR_MS);
    expect(kindsSent(world)).toEqual(["help"]);
  });
});

describe("a contact added offline", () => {
  async function withRosaUnsent() {
    const world = await startFamily();
    const { phone, memberId, samId, messages } = world;
    phone.goOffline();
    const rosaId = await phone.save(contactForm({ memberId, name: "Rosa", phone: ROSA_PHONE }));
    phone.network.mend();
    const raise = () => phone.raise({ contactIds: [samId, rosaId] });
    return { ...world, raise, reached: () => messages.map(({ to }) => to) };
  }

  test("is sent first, and gets the alert", async () => {
    const { phone, raise, reached } = await withRosaUnsent();
    await raise();
    expect(reached()).toEqual([SAM_PHONE, ROSA_PHONE]);
    expect(phone.network.sent("alerts.send")).toHaveLength(1);
  });

  test("holds the alert up for 2 s at most, and gets it once synced", async () => {
    const { phone, raise, reached, clock } = await withRosaUnsent();
    phone.network.fail("hang", "contacts.put");
    await raise();
    await clock.advance(2 * SECOND_MS);
    expect(reached()).toEqual([SAM_PHONE]);
    phone.network.mend();
    await clock.advance(MINUTE_MS);
    expect([reached(), phone.outgoing]).toEqual([[SAM_PHONE, ROSA_PHONE], []]);
  });

  test("does not hold it up in the background, where timers stop", async () => {
    const { phone, raise, reached, clock } = await withRosaUnsent();
    phone.network.fail("hang", "contacts.put");
    await raise();
    phone.device.setPresence("background");
    await clock.advance(0);
    expect(reached()).toEqual([SAM_PHONE]);
  });

  test("gets an alert sent under the lock after the next unlock, even across a restart", async () => {
    const { phone, raise, reached } = await withRosaUnsent();
    await phone.launch();
    await raise();
    expect(reached()).toEqual([SAM_PHONE]);
    await phone.reopen();
    expect(reached()).toEqual([SAM_PHONE, ROSA_PHONE]);
  });

  test("gets it although the app is killed at any point of its sync", async () => {
    for (let writes = 0; writes < 8; writes++) {
      const { phone, raise, reached, clock } = await withRosaUnsent();
      phone.network.fail("unreachable", "contacts.put");
      await raise();
      phone.network.fail("unreachable", "alerts.send");
      phone.device.disk.writesLeft = writes;
      await clock.advance(MINUTE_MS);
      phone.network.mend();
      await phone.reopen();
      expect(reached(), `after ${writes} writes`).toEqual([SAM_PHONE, ROSA_PHONE]);
    }
  });

  test("does not get the old call for help once the parent is safe", async () => {
    const { phone, raise, reached, samId } = await withRosaUnsent();
    phone.network.fail("unreachable", "contacts.put");
    await raise();
    await phone.raise({ kind: "safe", contactIds: [samId] });
    await phone.goOnline();
    expect(reached()).toEqual([SAM_PHONE, SAM_PHONE]);
  });
});

test("a practice alert fails unsent after 10 minutes in the queue", async () => {
  const { phone, clock, messages } = await startFamily();
  phone.goOffline();
  await phone.raise({ kind: "practice" });

  await clock.advance(10 * MINUTE_MS);
  await phone.goOnline();

  expect(messages).toEqual([]);
  expect(phone.outgoing).toMatchObject([{ phase: "failed" }]);
});

test.each([
  { recipients: "selected", getContactIds: (samId) => [samId] },
  { recipients: "default", getContactIds: () => null },
])(
  "a number changed offline gets a locked alert to $recipients contacts after unlock",
  async ({ getContactIds }) => {
    const { phone, samId, messages } = await startFamily();
    const correctedPhone = "+12025550188";
    phone.goOffline();
    await phone.save(contactForm({ phone: correctedPhone }, phone.family.contacts[0]));
    await phone.lock();
    await phone.goOnline();
    await phone.raise({ contactIds: getContactIds(samId) });

    await phone.enter();

    expect(messages.map(({ to }) => to)).toEqual([SAM_PHONE, correctedPhone]);
  },
);

test("a sent alert's status is read until the carrier confirms it, and only while it is shown", async () => {
  const { phone, account, clock } = await startFamily();
  const id = await phone.raise();
  const { sentAlerts } = phone.holder;
  const polls = () => phone.network.sent("alerts.get").length;
  sentAlerts.follow(id)();
  await clock.advance(MINUTE_MS);
  expect(polls()).toBe(1);

  sentAlerts.follow(id);
  await clock.advance(0);
  const [delivery] = account().alerts.get(id).deliveries;
  delivery.confirmedAt = delivery.sentAt;
  await clock.advance(HOUR_MS);
  const { address, ...expectedDelivery } = delivery;
  expect(polls()).toBe(3);
  expect(sentAlerts.store.getState()[id].deliveries).toEqual([expectedDelivery]);
});
