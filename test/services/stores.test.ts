import { DAY_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { createTakeaway } from "@/services/takeaway";
import { documentForm, fileOf, memberForm, textOf } from "../edits";
import { createWorld, startFamily } from "../world";

describe("a draft", () => {
  const BLANK = { initial: { title: "" }, values: { title: "Licence" }, files: {} };
  const draftOn = ({ holder }) => holder.drafts.store.getState()["/form"];
  const contentsOf = ({ values, files }) => [
    values.title,
    textOf(files[values.front]),
    textOf(files[values.back]),
  ];

  async function inCameraForTheBack() {
    const world = await startFamily();
    const { drafts } = world.phone.holder;
    await drafts.attach("/form", BLANK, "front", async () => fileOf("front"));
    let shoot;
    void drafts.attach(
      "/form",
      draftOn(world.phone),
      "back",
      () => new Promise((resolve) => (shoot = resolve)),
    );
    await world.clock.advance(0);
    return { ...world, shoot };
  }

  test("has both sides after three minutes in the camera, and the PIN", async () => {
    const { phone, shoot } = await inCameraForTheBack();
    await phone.leaveFor(3 * MINUTE_MS);
    shoot(fileOf("back"));
    expect([phone.locked, await phone.enter()]).toEqual([true, "opened"]);
    expect(contentsOf(draftOn(phone))).toEqual(["Licence", "front", "back"]);
    expect(phone.device.disk.files.size).toBe(0);
  });

  test("comes back, once, when Android ends the app meanwhile", async () => {
    const { phone } = await inCameraForTheBack();
    phone.device.recoveredPicture = fileOf("back");
    await phone.reopen();
    expect(contentsOf(draftOn(phone))).toEqual(["Licence", "front", "back"]);
    expect([phone.holder.drafts.takeInterrupted(), phone.holder.drafts.takeInterrupted()]).toEqual([
      "/form",
      null,
    ]);
  });

  test("takes a picture although the disk is full", async () => {
    const { phone } = await startFamily();
    phone.device.disk.unwritable = /./;
    await phone.holder.drafts.attach("/form", BLANK, "front", async () => fileOf("front"));
    expect(Object.values(draftOn(phone).files).map(textOf)).toEqual(["front"]);
  });

  test("makes a browser warn before closing, and goes at sign-out", async () => {
    const browser = await (await startFamily()).join("browser");
    browser.holder.drafts.keep("/form", BLANK);
    expect(browser.device.warnsOnClose()).toBe(true);
    await browser.app.auth.signOut();
    await browser.signIn();
    expect([draftOn(browser), browser.device.warnsOnClose()]).toEqual([undefined, false]);
  });
});

describe("a copied password", () => {
  async function copiedOn(flavour) {
    const { open, clock } = createWorld();
    const user = await open(flavour);
    await user.app.clipboard.copy(" hunter2 ");
    return { user, clock };
  }

  test("is cleared 60 s after the last copy, and nothing copied later is", async () => {
    const { user, clock } = await copiedOn("phone");
    await clock.advance(30 * SECOND_MS);
    await user.app.clipboard.copy(" hunter3 ");
    await clock.advance(60 * SECOND_MS - 1);
    expect(user.device.clipboard).toBe(" hunter3 ");
    await clock.advance(1);
    expect(user.device.clipboard).toBe("");
    user.device.clipboard = "a shopping list";
    await user.launch();
    await user.leaveFor(2 * MINUTE_MS);
    expect(user.device.clipboard).toBe("a shopping list");
  });

  test.each(["phone", "browser"])("is cleared on a %s that is left for 61 s", async (flavour) => {
    const { user } = await copiedOn(flavour);
    await user.leaveFor(61 * SECOND_MS);
    expect(user.device.clipboard).toBe("");
  });

  test.each([61 * SECOND_MS, -DAY_MS])(
    "is cleared by a launch that finds the clock %d ms on",
    async (skewMs) => {
      const { user } = await copiedOn("phone");
      user.device.skewMs = skewMs;
      await user.launch();
      expect(user.device.clipboard).toBe("");
    },
  );
});

test("good news replaces good news, but a problem stays its whole time", async () => {
  const { open, clock } = createWorld();
  const { toasts } = (await open("phone")).app;
  const shown = () => toasts.store.getState().shown.map(({ text }) => text);
  toasts.problem("Not saved");
  ["Copied", "Saved"].forEach(toasts.done);
  expect(shown()).toEqual(["Not saved", "Saved"]);
  await clock.advance(9 * SECOND_MS);
  expect(shown()).toEqual(["Not saved"]);
  await clock.advance(SECOND_MS);
  expect(shown()).toEqual([]);
});

test("a new question cancels the open one", async () => {
  const { dialogs } = (await createWorld().open("phone")).app;
  const answers = ["First?", "Second?"].map((title) => dialogs.confirm({ title, label: "Yes" }));
  dialogs.store.getState().open.answer(true);
  expect([await Promise.all(answers), dialogs.store.getState().open]).toEqual([[false, true], null]);
});

test("the assistant code is the same after the dialler and the PIN, until it is about to expire", async () => {
  const { phone, clock } = await startFamily();
  const { assistantCode } = phone.holder;
  const first = await assistantCode.current();
  await phone.leaveFor(3 * MINUTE_MS);
  await phone.enter();
  expect(await assistantCode.current()).toBe(first);
  await clock.advance(6 * MINUTE_MS);
  expect((await assistantCode.current()).expiresAt).not.toBe(first.expiresAt);
});

describe("taking things out", () => {
  test("a sheet prints with no signal, even without its photo", async () => {
    const { phone, join } = await startFamily();
    await phone.save(memberForm({ photoKey: fileOf("face") }, phone.family.members[0]));
    const users = [phone, await join("browser")];
    for (const user of users) {
      user.goOffline();
      await createTakeaway(user.app, user.holder).printSheet(user.family, user.family.members);
    }
    const printed = (text) => users.map(({ device }) => device.printed[0].includes(text));
    expect([printed("Peanuts"), printed(`base64,${btoa("face")}`)]).toEqual([
      [true, true],
      [true, false],
    ]);
  });

  test("the export keeps the token out of its address, and fails after 15 s without progress", async () => {
    const { phone, clock } = await startFamily();
    const token = phone.holder.connection.token();
    let request;
    phone.app.device.output.download = (asked) =>
      new Promise((_resolve, reject) => (request = asked).signal.addEventListener("abort", reject));
    const options = { includeSecrets: false, controller: new AbortController(), onProgress: () => undefined };
    const failure = createTakeaway(phone.app, phone.holder)
      .exportEverything(options)
      .catch(({ code }) => code);
    expect([request.url.includes(token), request.headers]).toEqual([
      false,
      { Authorization: `Bearer ${token}` },
    ]);
    await clock.advance(14 * SECOND_MS);
    request.onProgress(1000);
    await clock.advance(14 * SECOND_MS);
    expect(request.signal.aborted).toBe(false);
    await clock.advance(SECOND_MS);
    expect(await failure).toBe("UNAVAILABLE");
  });

  test("each side of a document is saved under its own name", async () => {
    const { phone, memberId } = await startFamily();
    await phone.save(documentForm({ memberId, title: "Card", front: fileOf("a"), back: fileOf("b") }));
    await createTakeaway(phone.app, phone.holder).saveDocument(phone.family, phone.family.documents[0]);
    expect([...phone.device.savedFiles].map(([name, file]) => [name, textOf(file)])).toEqual([
      [expect.stringMatching(/^Maya.*Card.*front.*\.jpg$/), "a"],
      [expect.stringMatching(/^Maya.*Card.*back.*\.jpg$/), "b"],
    ]);
  });
});
