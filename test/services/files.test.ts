import { MINUTE_MS, SECOND_MS } from "@domain/clock";
import { describe, expect, test } from "vitest";
import { deletion, documentForm, fileOf, healthForm, textOf } from "../edits";
import { startFamily } from "../world";

const card = (memberId, typed = {}) =>
  documentForm({ memberId, title: "Card", front: fileOf("front"), back: fileOf("back"), ...typed });
const sidesOn = ({ family, holder }, index = 0) =>
  Promise.all(family.documents[index].fileKeys.map((key) => holder.family.files.read(key).then(textOf)));
const filesOn = ({ device }) => [...device.disk.files.keys()].filter((key) => key.includes(".file."));

describe("a pending upload", () => {
  test("stays viewable, survives a restart, holds no other edit up, and retries", async () => {
    const { phone, memberId, clock, serverFamily, join } = await startFamily();
    phone.network.fail("hang", "files.upload");
    await phone.save(card(memberId));
    await phone.save(healthForm({ memberId, text: "Latex" }));
    expect(serverFamily()).toMatchObject({ healthItems: [{}, {}], documents: [] });
    await phone.reopen();
    expect(await sidesOn(phone)).toEqual(["front", "back"]);
    phone.network.mend();
    await clock.advance(16 * SECOND_MS);
    expect(await sidesOn(await join("browser"))).toEqual(["front", "back"]);
    expect([phone.network.sent("files.get"), phone.device.plainCopies.size]).toEqual([[], 0]);
  });

  test("is kept until its record has been applied", async () => {
    const { phone, memberId, account, clock } = await startFamily();
    phone.network.fail("unreachable", "documents.put");
    await phone.save(card(memberId, { category: "payment_card" }));
    await phone.reopen();
    account().files.clear();
    phone.network.mend();
    await clock.advance(MINUTE_MS);
    expect([...account().files.values()].map(textOf)).toEqual(["front", "back"]);
  });

  test("is never put in the clear while the app is locked", async () => {
    const { phone, memberId, clock } = await startFamily();
    phone.goOffline();
    await phone.save(card(memberId));
    await phone.lock();
    const opened = [];
    phone.device.plainCopies.set = (uri) => opened.push(uri);
    await clock.advance(MINUTE_MS);
    expect(opened).toEqual([]);
  });

  test.each(["documents", "members"])("goes without trace when deleted among the %s", async (kind) => {
    const { phone, memberId, serverFamily, clock } = await startFamily();
    phone.network.fail("hang", "files.upload");
    await phone.save(card(memberId));
    await phone.save(deletion(kind, phone.family[kind][0]));
    expect([phone.holder.hasUnsent(), phone.device.disk.files.size]).toEqual([false, 0]);
    await phone.goOnline();
    await clock.advance(MINUTE_MS);
    expect([serverFamily().documents, phone.toasts, phone.holder.hasUnsent()]).toEqual([[], [], false]);
  });

  test("opens offline after an edit whose form was opened before it finished", async () => {
    const { phone, memberId } = await startFamily();
    phone.goOffline();
    await phone.save(card(memberId));
    const [asOpened] = phone.family.documents;
    await phone.goOnline();
    phone.goOffline();
    await phone.save(documentForm({ title: "Health card" }, asOpened));
    await phone.reopen();
    expect(await sidesOn(phone)).toEqual(["front", "back"]);
    expect(textOf(await phone.holder.family.files.readPreview(asOpened.fileKeys[0]))).toBe("front");
  });
});

describe("the offline copy", () => {
  async function savedOnTheWeb(...typed) {
    const world = await startFamily();
    const browser = await world.join("browser");
    for (const fields of typed) await browser.save(card(world.memberId, fields));
    return { ...world, browser };
  }

  test("holds documents from other devices, but never a payment card", async () => {
    const { phone, memberId } = await savedOnTheWeb({}, { category: "payment_card" });
    await phone.refresh();
    await phone.save(card(memberId, { category: "payment_card" }));
    phone.goOffline();
    await phone.reopen();
    expect(await sidesOn(phone)).toEqual(["front", "back"]);
    expect(filesOn(phone)).toHaveLength(["front", "back", "preview"].length);
  });

  test("is not kept by a browser", async () => {
    const { browser } = await savedOnTheWeb({});
    expect([await sidesOn(browser), filesOn(browser)]).toEqual([["front", "back"], []]);
  });

  test.each([
    ["deleted", (document) => deletion("documents", document)],
    ["made a payment card", (document) => documentForm({ category: "payment_card" }, document)],
  ])("drops a document that is %s elsewhere", async (_name, change) => {
    const { phone, browser } = await savedOnTheWeb({});
    await phone.refresh();
    await browser.save(change(browser.family.documents[0]));
    await phone.refresh();
    expect(filesOn(phone)).toEqual([]);
  });

  test("brings a document back, pictures too, when a later edit beats its delete", async () => {
    const { phone, browser, clock } = await savedOnTheWeb({});
    await phone.refresh();
    phone.goOffline();
    await browser.save(deletion("documents", browser.family.documents[0]));
    await clock.advance(SECOND_MS);
    await phone.save(documentForm({ title: "Health card" }, phone.family.documents[0]));
    await phone.goOnline();
    await browser.refresh();
    expect(await sidesOn(browser)).toEqual(["front", "back"]);
  });

  test.each(["NOT_FOUND", "INTERNAL_ERROR"])("is not held up by a file that answers %s", async (fault) => {
    const { phone } = await savedOnTheWeb({});
    phone.network.fail(fault, "files.preview");
    await phone.refresh();
    phone.goOffline();
    expect(await sidesOn(phone)).toEqual(["front", "back"]);
  });

  test("fetches a damaged copy again", async () => {
    const { phone } = await savedOnTheWeb({});
    await phone.refresh();
    for (const key of filesOn(phone)) phone.device.disk.files.get(key)[20] ^= 1;
    expect(await sidesOn(phone)).toEqual(["front", "back"]);
    await phone.refresh();
    phone.goOffline();
    expect(await sidesOn(phone)).toEqual(["front", "back"]);
  });
});
