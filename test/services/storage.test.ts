import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { MINUTE_MS, toInstant } from "@domain/clock";
import { describe, expect, test, vi } from "vitest";
import { cryptography } from "../device/cryptography";
import { documentForm, fileOf, healthForm, memberForm, textOf } from "../edits";
import { EMAIL, PIN, startFamily } from "../world";

const SECRETS = [
  "hunter2-secret",
  "SYNCED-NUMBER",
  "QUEUED-NUMBER",
  "synced-cvv",
  "queued-cvv",
  "DRAFT-NUMBER",
];
const PICTURES = ["pixels of a face", "pixels of a card", "pixels still queued", "pixels in a draft"];
const FAMILY_DATA = ["Ada Okafor", EMAIL, "Theodora", "Peanuts", "Penicillin", "2025550187", "47.71234"];

/** Uses everything that writes to a device, and leaves some of it unsent. */
async function useEverything(flavour) {
  const { join, memberId, clock } = await startFamily();
  const user = await join(flavour);
  const visa = { memberId, title: "Visa", category: "payment_card" };
  const params = { id: randomUUID() };
  const password = { service: "Bank", secret: "hunter2-secret", updatedAt: toInstant(clock.now()) };

  await user.save(memberForm({ name: "Theodora", photoKey: fileOf("pixels of a face") }));
  await user.save(documentForm({ memberId, title: "Card", front: fileOf("pixels of a card") }));
  await user.save(documentForm({ ...visa, number: "SYNCED-NUMBER", notes: "synced-cvv" }));
  await user.holder.backend.call("passwords.put", { params, body: password });
  await user.app.clipboard.copy((await user.holder.backend.call("passwords.get", { params })).secret);
  user.goOffline();
  await user.save(healthForm({ memberId, text: "Penicillin" }));
  await user.save(
    documentForm({
      ...visa,
      number: "QUEUED-NUMBER",
      notes: "queued-cvv",
      front: fileOf("pixels still queued"),
    }),
  );
  await user.raise();
  const draft = {
    initial: {},
    values: { number: "DRAFT-NUMBER" },
    files: { a: fileOf("pixels in a draft") },
  };
  void user.holder.drafts.attach("/form", draft, "back", () => new Promise(() => undefined));
  await clock.advance(0);
  return user;
}

/** Each value as it is, and as base64 would read it. */
const readings = (values) =>
  values
    .flatMap((value) => [Buffer.from(value), Buffer.from(Buffer.from(value).toString(), "base64")])
    .join("\n");
const foundIn = (text, marks) => marks.filter((mark) => text.includes(mark));

describe("what a phone stores", () => {
  test("outside the secure store shows no name, allergy, number, place or picture", async () => {
    const { device, holder } = await useEverything("phone");
    const stored = readings([...device.disk.cache, ...device.disk.files].flat());
    expect([device.disk.cache.size, device.disk.files.size]).toEqual([3, 7]);
    expect(foundIn(stored, [...SECRETS, ...PICTURES, ...FAMILY_DATA, holder.connection.token()])).toEqual([]);
    expect(device.plainCopies.size).toBe(0);
  });

  test("in AsyncStorage has no password, document number or picture, even unsealed", async () => {
    const { device, holder } = await useEverything("phone");
    const key = Buffer.from(device.disk.secrets.get(`${holder.accountId}.key`), "base64");
    const unseal = (sealed) => cryptography.open(key, Buffer.from(sealed, "base64"));
    const unsealed = readings(await Promise.all([...device.disk.cache.values()].map(unseal)));
    expect(foundIn(unsealed, [...SECRETS, ...PICTURES, ...FAMILY_DATA])).toEqual(FAMILY_DATA);
  });

  test("in the secure store has neither the PIN nor anything of the family", async () => {
    const { disk } = (await useEverything("phone")).device;
    const stored = readings([...disk.secrets.values(), ...disk.tokens.values()]);
    expect(foundIn(stored, [`"${PIN}"`, ...SECRETS, ...FAMILY_DATA])).toEqual([]);
  });
});

test("a browser's tab stores only its token", async () => {
  const { device, holder } = await useEverything("browser");
  expect([...device.disk.tokens.values()]).toEqual([holder.connection.token()]);
});

describe("when stored work cannot be read at one launch", () => {
  test.each([/edits$/, /editSecrets$/, /alerts$/, /\.key$/, /\.pin$/, /family$/, /^[\da-f-]{36}/])(
    "(%s) it is not written over, and is sent after the next",
    async (unreadable) => {
      const { phone, memberId, account, messages, clock } = await startFamily();
      phone.goOffline();
      const id = await phone.save(
        documentForm({ memberId, title: "Card", number: "X-9", front: fileOf("front") }),
      );
      await phone.raise({ message: "First" });

      phone.device.disk.unreadable = unreadable;
      phone.network.fail("unreachable", "alerts.send");
      await phone.reopen();
      await Promise.allSettled([phone.save(documentForm({ memberId, title: "Other", number: "Y-1" }))]);
      await phone.raise({ message: "Second" });
      await clock.advance(MINUTE_MS);

      phone.device.disk.unreadable = null;
      phone.network.mend();
      await phone.reopen();
      expect(account().records.get(id)?.record).toMatchObject({ number: "X-9", sizeBytes: 5 });
      expect(messages[0].text).toContain("First");
    },
  );

  test("a key that the keychain failed to give is not replaced", async () => {
    const { phone, memberId } = await startFamily();
    const { secrets } = phone.device.disk;
    phone.goOffline();
    await phone.save(healthForm({ memberId, text: "Latex" }));
    const stored = new Map(secrets);
    const failing = vi
      .spyOn(secrets, "get")
      .mockImplementation((key) => (key.endsWith(".key") ? null : stored.get(key)));
    await phone.reopen();
    failing.mockRestore();
    await phone.reopen();
    expect(phone.family.healthItems).toHaveLength(2);
  });

  test("a save says why it fails, and signing out still warns", async () => {
    const { phone, memberId } = await startFamily();
    phone.device.disk.unreadable = /edits$/;
    await phone.reopen();
    await expect(phone.save(healthForm({ memberId, text: "Latex" }))).rejects.toThrow(/could not read/);
    expect(phone.holder.hasUnsent()).toBe(true);
  });

  test("the PIN still works offline at the next", async () => {
    const { phone } = await startFamily();
    phone.goOffline();
    phone.device.disk.unreadable = /\.pin$/;
    await phone.reopen();
    phone.device.disk.unreadable = null;
    expect(await phone.reopen()).toBe("opened");
  });
});

test("a phone whose keystore has lost everything signs in again, and fetches a copy that opens", async () => {
  const { phone, memberId } = await startFamily();
  await phone.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
  phone.device.disk.secrets.clear();
  phone.device.disk.tokens.clear();
  await phone.launch();
  await phone.signIn();
  await phone.enter();
  phone.goOffline();
  await phone.save(healthForm({ memberId, text: "Latex" }));
  await phone.reopen();
  expect(phone.family.healthItems).toHaveLength(2);
  expect(textOf(await phone.holder.family.files.read(phone.family.documents[0].fileKeys[0]))).toBe("front");
});

test("a document is saved whole or not at all, whichever write the app is killed before", async () => {
  for (let writes = 0, survived = false; !survived; writes++) {
    const { phone, memberId, account, serverFamily, clock } = await startFamily();
    const form = documentForm({
      memberId,
      title: "Card",
      number: "X-9",
      front: fileOf("a"),
      back: fileOf("b"),
    });
    let saved = false;
    phone.device.disk.writesLeft = writes;
    void phone.holder.family.save(form.edits, form.files).then(() => (saved = true));
    await clock.advance(0);
    survived = phone.device.isRunning();
    await phone.reopen();

    const record = account().records.get(form.id)?.record;
    expect(
      {
        number: record?.number,
        sides: record?.fileKeys.map((key) => textOf(account().files.get(key))),
        filesOnPhone: phone.device.disk.files.size,
      },
      `after ${writes} writes`,
    ).toEqual(saved || record ? { number: "X-9", sides: ["a", "b"], filesOnPhone: 3 } : { filesOnPhone: 0 });
    expect([phone.family, phone.holder.hasUnsent(), phone.toasts]).toEqual([serverFamily(), false, []]);
  }
});
