import { MINUTE_MS, SECOND_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { deletion, documentForm, fileOf, healthForm, memberForm, textOf } from "../edits";
import { startFamily } from "../world";

const LOST = "Your change to Nuts was replaced by a later one from another device.";
const rename = (text) => (user) => user.save(healthForm({ text }, user.family.healthItems[0]));
const remove = (kind) => (user) => user.save(deletion(kind, user.family[kind][0]));
const shown = ({ app }) => app.toasts.store.getState().shown.map(({ text }) => text);

/** The phone has no signal while it and a browser each make a change, a second apart. */
async function diverge(changes: { phone; browser }) {
  const world = await startFamily();
  const users = { phone: world.phone, browser: await world.join("browser") };
  world.phone.goOffline();
  for (const [name, change] of Object.entries(changes)) {
    await change(users[name]);
    await world.clock.advance(SECOND_MS);
  }
  return { ...world, ...users };
}

test("an allergy added on one device survives a height changed on another", async () => {
  const { phone } = await diverge({
    browser: (user) => user.save(healthForm({ memberId: user.family.members[0].id, text: "Latex" })),
    phone: (user) => user.save(memberForm({ heightCm: "146" }, user.family.members[0])),
  });
  await phone.goOnline();
  expect(phone.family).toMatchObject({ members: [{ heightCm: 146 }], healthItems: [{}, { text: "Latex" }] });
  expect(phone.toasts).toEqual([]);
});

test("a photo that uploads late survives, and does not undo, a name changed meanwhile", async () => {
  const { phone, serverFamily } = await diverge({
    phone: (user) => user.save(memberForm({ photoKey: fileOf("face") }, user.family.members[0])),
    browser: (user) => user.save(memberForm({ name: "Maya O" }, user.family.members[0])),
  });
  await phone.goOnline();
  expect(serverFamily().members).toMatchObject([{ name: "Maya O", photoKey: expect.any(String) }]);
});

test.each([
  ["an older edit", { phone: rename("Nuts"), browser: rename("Sesame") }, ["Sesame"], LOST],
  ["an edit older than a delete", { phone: rename("Nuts"), browser: remove("healthItems") }, [], LOST],
  [
    "a newer edit",
    { browser: rename("Sesame"), phone: rename("Nuts") },
    ["Nuts"],
    "replaced one made on another",
  ],
  [
    "an older delete",
    { phone: remove("members"), browser: rename("Sesame") },
    ["Sesame"],
    "Maya was not deleted",
  ],
])("the latest change stands against %s, with a toast", async (_name, changes, standing, toast) => {
  const { phone, serverFamily } = await diverge(changes);
  await phone.goOnline();
  expect(phone.family).toEqual(serverFamily());
  expect(phone.family.healthItems.map(({ text }) => text)).toEqual(standing);
  expect(phone.toasts.at(-1)).toContain(toast);
});

test("what was added to a member is kept when deleting that member does not go through", async () => {
  const { phone, serverFamily, account } = await diverge({
    async phone(user) {
      const memberId = user.family.members[0].id;
      await user.save(healthForm({ memberId, text: "Latex" }));
      await user.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
      await remove("members")(user);
    },
    browser: rename("Sesame"),
  });
  await phone.goOnline();
  expect(serverFamily()).toMatchObject({
    healthItems: [{}, { text: "Latex" }],
    documents: [{ title: "Card" }],
  });
  expect([...account().files.values()].map(textOf)).toEqual(["front"]);
});

test.each([
  ["changed", rename("Nuts")],
  ["deleted", remove("healthItems")],
])("a browser that was locked meanwhile hears that its saved edit was %s", async (_name, change) => {
  const { phone, browser } = await diverge({ browser: rename("Sesame"), phone: change });
  await browser.lock();
  await phone.goOnline();
  await browser.enter();
  expect(browser.toasts).toEqual([expect.stringContaining("Another device has since changed or deleted")]);
});

describe("a conflict's toast", () => {
  const losing = () => diverge({ phone: rename("Nuts"), browser: rename("Sesame") });

  test.each([
    ["a lock", (phone) => phone.lock()],
    ["a restart", (phone) => phone.launch()],
  ])("that %s cuts short is shown again after the PIN, and then no more", async (_name, interrupt) => {
    const { phone, clock } = await losing();
    await phone.goOnline();
    await interrupt(phone);
    await clock.advance(MINUTE_MS);
    expect([shown(phone), phone.toasts]).toEqual([[], [LOST]]);
    await phone.enter();
    expect(shown(phone)).toEqual([LOST]);
    await clock.advance(MINUTE_MS);
    await phone.reopen();
    expect(shown(phone)).toEqual([]);
  });

  test("waits while the app is in the background", async () => {
    const { phone } = await losing();
    phone.device.setPresence("background");
    await phone.goOnline();
    await phone.leaveFor(MINUTE_MS);
    expect(shown(phone)).toEqual([LOST]);
  });
});
