import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { expect, test } from "vitest";
import { PLACE } from "../device/testDevice";
import { SAM_PHONE, startFamily } from "../world";

const LINK = "https://www.google.com/maps/search/?api=1&query=47.71234,9.01234";
const silence = () => new Promise<never>(() => undefined);
const fixOn =
  ({ device }, change) =>
  async () => ({ ...PLACE, takenAt: device.now(), ...change });

test("an alert carries the sender's name, the message and the link", async () => {
  const { phone, messages } = await startFamily();
  const id = await phone.raise({ message: "Zoë’s hurt" });
  expect(messages).toMatchObject([{ to: SAM_PHONE, text: `Ada Okafor: Zoë’s hurt ${LINK}` }]);
  expect([phone.outgoing, phone.holder.sentAlerts.store.getState()[id].status]).toEqual([[], "sent"]);
});

test("when neither location call answers, it leaves at 10 s without a link", async () => {
  const { phone, messages, clock } = await startFamily();
  Object.assign(phone.device, { currentFix: silence, lastKnownFix: silence });
  await phone.raise();
  await clock.advance(10 * SECOND_MS - 1);
  expect([messages, phone.outgoing[0].phase]).toEqual([[], "locating"]);
  await clock.advance(1);
  expect(messages[0].text).toMatch(/\(location not available\)$/);
});

test("a last known fix that is four days old says so", async () => {
  const { phone, messages, clock } = await startFamily();
  phone.device.currentFix = silence;
  phone.device.lastKnownFix = fixOn(phone, { takenAt: clock.now() - 4 * DAY_MS });
  await phone.raise();
  await clock.advance(10 * SECOND_MS);
  expect(messages[0].text).toContain(`(approximate, 4 days old) ${LINK}`);
});

test.each([
  ["Send now is pressed", (phone, id) => phone.holder.alerts.sendNow(id)],
  ["the app leaves the foreground", (phone) => phone.device.setPresence("background")],
  ["the app is killed and opened again", (phone) => phone.launch()],
])("it stops waiting for a fix when %s", async (_name, interrupt) => {
  const { phone, messages, clock } = await startFamily();
  phone.device.currentFix = silence;
  await interrupt(phone, await phone.raise());
  await clock.advance(0);
  expect(messages).toHaveLength(1);
  await phone.leaveFor(MINUTE_MS);
  expect(phone.network.sent("alerts.send")).toHaveLength(1);
});

test("cancelled while waiting for a fix, it never leaves", async () => {
  const { phone, clock } = await startFamily();
  phone.device.currentFix = silence;
  phone.holder.alerts.remove(await phone.raise());
  await clock.advance(MINUTE_MS);
  expect(phone.network.requests).toEqual([]);
});

test.each(["denied", "undetermined"])(
  "with permission %s, it leaves at once with no link",
  async (permission) => {
    const { phone, messages } = await startFamily();
    phone.device.permission = permission;
    await phone.raise();
    expect(messages[0].text).not.toContain("https:");
    expect(phone.holder.location.store.getState().permission).toBe(permission);
  },
);

test("a coarse fix is called approximate", async () => {
  const { phone, messages } = await startFamily();
  phone.device.currentFix = fixOn(phone, { coarse: true });
  await phone.raise();
  expect(messages[0].text).toContain(`(approximate) ${LINK}`);
});

test.each([
  ["an accuracy of -1, as iOS gives for none", { accuracyM: -1 }, true],
  ["no latitude", { lat: NaN }, false],
  ["no time", { takenAt: NaN }, false],
])("a fix with %s does not stop the alert", async (_name, oddity, hasLink) => {
  const { phone, messages } = await startFamily();
  phone.device.currentFix = fixOn(phone, oddity);
  await phone.raise();
  expect(messages.map(({ text }) => text.endsWith(LINK))).toEqual([hasLink]);
});

test("a queued alert leaves with the newest fix", async () => {
  const { phone, messages, clock } = await startFamily();
  phone.goOffline();
  await phone.raise();
  phone.device.currentFix = fixOn(phone, { lat: 48.5 });
  await clock.advance(10 * MINUTE_MS);
  await phone.goOnline();
  expect(messages[0].text).toMatch(/48\.5,9\.01234$/);
});

test("after the clock is set back, an earlier place is not sent as the current one", async () => {
  const { phone, messages, clock } = await startFamily();
  await phone.holder.location.search();
  await clock.advance(HOUR_MS);
  phone.device.skewMs = -DAY_MS;
  phone.device.currentFix = fixOn(phone, { lat: 48.5 });
  await phone.raise();
  expect(messages[0].text).toMatch(/48\.5,9\.01234$/);
});

test("a fix found when the finger landed is used with no wait, unless a new one is asked for", async () => {
  const { phone, messages, clock } = await startFamily();
  await phone.holder.location.search();
  phone.device.currentFix = fixOn(phone, { lat: 48.5 });
  await phone.raise();
  const again = { kind: "help", message: "", channels: ["sms"], contactIds: null };
  phone.holder.alerts.raise(again, { locateAfresh: true });
  await clock.advance(0);
  expect(messages.map(({ text }) => text.split("query=")[1])).toEqual(["47.71234,9.01234", "48.5,9.01234"]);
});
