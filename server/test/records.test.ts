import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { DAY_MS, SECOND_MS, toInstant } from "@domain/clock";
import { addDocument, addMember, jpeg, outcome, PIN, startTestServer, tally, times } from "./support";

process.env.TZ = "Pacific/Auckland";
const server = await startTestServer();
const { clock } = server;

const ago = (seconds) => toInstant(clock.now() - seconds * SECOND_MS);
const put = (api, kind, record) => api.call(`${kind}.put`, { params: record, body: record });
const remove = (api, kind, record, updatedAt?) =>
  api.call(`${kind}.delete`, { params: record, query: { updatedAt } });

describe("limits", () => {
  test("acceptance check 1: of ten people and three pets sent at once, four and one are kept", async () => {
    const api = await server.newHolder();
    expect(await tally(times(10, () => addMember(api)))).toEqual({ ok: 4, LIMIT_REACHED: 6 });
    const pets = times(3, () => api.save("members", { kind: "pet", name: "Biscuit" }));
    expect(await tally(pets)).toEqual({ ok: 1, LIMIT_REACHED: 2 });
    await expect(addMember(api)).rejects.toMatchObject({ status: 409, message: "limit reached" });

    const [first, second] = (await api.call("members.list")).items;
    expect(await outcome(api.save("members", { ...first, heightCm: 146 }))).toBe("ok");
    expect(await outcome(api.save("members", { ...first, kind: "pet" }))).toBe("LIMIT_REACHED");
    await remove(api, "members", second);
    expect(await outcome(addMember(api))).toBe("ok");
  });

  test("the database holds the member limit by itself", async () => {
    const { accountId } = await (await server.newHolder()).call("session.get");
    const five = server.sql(
      `INSERT INTO members (id, account_id, kind, name, sort_order, created_at, updated_at)
       SELECT gen_random_uuid(), $1, 'person', 'Mia', 0, now(), now() FROM generate_series(1, 5)`,
      [accountId],
    );
    await expect(five).rejects.toThrow("member_limit");
  });

  test("a member has 50 contacts, which can still be edited, and none can be moved in", async () => {
    const api = await server.newHolder();
    const [full, other] = [await addMember(api), await addMember(api)];
    const add = ({ id }) => api.save("contacts", { memberId: id, name: "Sam", email: "sam@example.org" });
    const first = await add(full);
    expect(await tally(times(51, () => add(full)))).toEqual({ ok: 49, LIMIT_REACHED: 2 });
    expect(await outcome(api.save("contacts", { ...first, name: "Samuel" }))).toBe("ok");
    expect(await outcome(api.save("contacts", { ...(await add(other)), memberId: full.id }))).toBe(
      "LIMIT_REACHED",
    );
  });

  test.each([
    ["healthItems", 200, "health_items", "member_id, type, text", { type: "allergy", text: "Nuts" }],
    [
      "documents",
      1000,
      "documents",
      "member_id, title, category, file_keys, size_bytes",
      { title: "Card", category: "id" },
    ],
    ["passwords", 2000, "passwords", "service, sealed_fields", { service: "Bank" }],
  ])("%s stop at %i under concurrent requests", async (kind, limit, table, ownColumns, fields) => {
    const api = await server.newHolder();
    const { id: memberId } = await addMember(api);
    const addRecord = () => api.save(kind, { memberId, ...fields });
    const columns = `account_id, created_at, updated_at, ${ownColumns}`;
    // Copies one row until there is room for exactly one more.
    await server.sql(
      `INSERT INTO ${table} (id, ${columns})
       SELECT gen_random_uuid(), ${columns} FROM ${table}, generate_series(1, $2) WHERE id = $1`,
      [(await addRecord()).id, limit - 2],
    );
    expect(await tally(times(3, addRecord))).toEqual({ ok: 1, LIMIT_REACHED: 2 });
  });

  test.each([
    [5000, "ok"],
    [5001, "INVALID_REQUEST"],
  ])("free text of %i characters is %s", async (length, expected) => {
    const api = await server.newHolder();
    const saving = api.save("members", { kind: "pet", name: "Rex", marks: "护".repeat(length) });
    expect(await outcome(saving)).toBe(expected);
  });
});

describe("what is saved", () => {
  test("acceptance check 3: a profile comes back as given, its dates on the same day in any time zone", async () => {
    const api = await server.newHolder();
    const fields = {
      kind: "person",
      name: "李明 O'Neil 😀",
      dateOfBirth: "2015-03-09",
      heightCm: 146.5,
      weightKg: 18.1,
    };
    const saved = await api.save("members", {
      ...fields,
      marks: 'Scar\n"left" \\ brow',
      lastPhysical: "2026-12-31",
    });
    expect(saved).toMatchObject(fields);
    expect(await api.call("members.get", { params: saved })).toEqual(saved);
    expect((await api.call("family.get")).members).toEqual([saved]);
  });

  test("a contact's number is read with the account's country", async () => {
    const api = await server.newHolder({ country: "GB" });
    const contact = { memberId: (await addMember(api)).id, name: "Sam" };
    expect(await api.save("contacts", { ...contact, phone: "020 7946 0958" })).toMatchObject({
      phone: "+442079460958",
    });
    await expect(api.save("contacts", { ...contact, phone: "0958" })).rejects.toHaveProperty("fields.phone");
  });

  test("secrets and files that an edit leaves out keep their values, and null clears them", async () => {
    const api = await server.newHolder();
    const { photoKey, ...member } = await api.save("members", {
      kind: "pet",
      name: "Rex",
      photoKey: await api.upload(await jpeg()),
    });
    const { number, notes, fileKeys, ...document } = await addDocument(api, member.id, {
      number: "X1",
      notes: "Drawer",
    });
    const { id } = await api.save("passwords", {
      service: "Bank",
      username: "ada",
      secret: " pa ss\t",
      pinCode: "0482",
    });

    expect(await api.save("members", member)).toMatchObject({ photoKey });
    expect(await api.save("documents", document)).toMatchObject({ number: "X1", notes: "Drawer", fileKeys });
    await api.save("documents", { ...document, number: null });
    expect(await api.call("documents.get", { params: document })).toMatchObject({
      number: null,
      hasNumber: false,
      notes,
    });
    await api.save("passwords", { id, service: "Riverside", pinCode: null });
    expect(await api.call("passwords.get", { params: { id } })).toMatchObject({
      username: "ada",
      secret: " pa ss\t",
      pinCode: null,
    });
  });

  test("lists and the family hold no secret, document number or card's notes", async () => {
    const api = await server.newHolder();
    const { id } = await addMember(api);
    await addDocument(api, id, { number: "HIDDEN", notes: "Drawer" });
    await addDocument(api, id, { category: "payment_card", number: "HIDDEN", notes: "HIDDEN" });
    await api.save("passwords", {
      service: "Bank",
      secret: "HIDDEN",
      pinCode: "HIDDEN",
      securityCode: "HIDDEN",
    });
    const answers = await Promise.all(
      ["family.get", "documents.list", "passwords.list"].map((name) => api.call(name)),
    );
    expect(JSON.stringify(answers)).not.toContain("HIDDEN");
    expect(answers[0]).toMatchObject({
      passwordCount: 1,
      documents: [{ hasNumber: true, notes: "Drawer" }, { hasNumber: true }],
    });
  });

  test("nothing can be filed under a missing member or another account's, nor that member deleted", async () => {
    const [api, other] = [await server.newHolder(), await server.newHolder()];
    const theirs = await addMember(other);
    const attempts = [randomUUID(), theirs.id].map((memberId) =>
      api.save("healthItems", { memberId, type: "allergy", text: "Nuts" }),
    );
    expect(await tally([...attempts, remove(api, "members", theirs)])).toEqual({ NOT_FOUND: 3 });
  });
});

describe("the latest change wins", () => {
  test("an older edit loses, a newer one says what it overwrote, and a repeat is quiet", async () => {
    const api = await server.newHolder();
    const { record: base } = await put(api, "members", {
      id: randomUUID(),
      kind: "person",
      name: "Mia",
      updatedAt: ago(40),
    });
    const edit = (name, age) =>
      put(api, "members", { ...base, name, updatedAt: ago(age), baseUpdatedAt: base.updatedAt });

    expect(await edit("Web", 20)).toMatchObject({ applied: true, overwrote: false });
    expect(await edit("Older", 30)).toMatchObject({ applied: false, record: { name: "Web" } });
    expect(await edit("Newer", 10)).toMatchObject({
      applied: true,
      overwrote: true,
      record: { name: "Newer" },
    });
    expect(await edit("Newer", 10)).toMatchObject({ applied: true, overwrote: false });
    expect(await edit("Fast clock", -3600)).toMatchObject({ record: { updatedAt: ago(0) } });
  });

  test("a deleted member takes their records along, and no older edit brings any back", async () => {
    const api = await server.newHolder();
    const member = await addMember(api);
    const allergy = await api.save("healthItems", { memberId: member.id, type: "allergy", text: "Nuts" });
    const document = await addDocument(api, member.id);
    clock.jump(SECOND_MS);
    expect([await remove(api, "members", member), await remove(api, "members", member, ago(60))]).toEqual([
      { applied: true },
      { applied: true },
    ]);

    for (const [kind, record] of Object.entries({
      members: member,
      healthItems: allergy,
      documents: document,
    })) {
      expect(await put(api, kind, record)).toEqual({ applied: false, overwrote: false, record: null });
      expect(await api.call(`${kind}.list`)).toEqual({ items: [] });
    }
    expect(await server.storedFiles()).not.toHaveProperty(document.fileKeys[0]);
    clock.jump(SECOND_MS);
    expect(await api.save("members", member)).toMatchObject({ name: "Mia" });
  });

  test("an older delete removes neither a newer record nor a member with one", async () => {
    const api = await server.newHolder();
    const member = await addMember(api);
    clock.jump(20 * SECOND_MS);
    const document = await addDocument(api, member.id);
    expect(await remove(api, "documents", document, ago(10))).toEqual({ applied: false });
    expect(await remove(api, "members", member, ago(10))).toEqual({ applied: false });
    expect(await api.call("documents.get", { params: document })).toEqual(document);
  });
});

test("the family's ETag holds until its answer changes", async () => {
  const api = await server.newHolder();
  const member = await addMember(api);
  const changes = [
    () => api.save("healthItems", { memberId: member.id, type: "allergy", text: "Nuts" }),
    () => api.save("passwords", { service: "Bank" }),
    () => remove(api, "members", member),
    () => api.call("account.put", { body: { name: "Ada O", country: "US" } }),
    () => server.addBackup(api),
    () => server.pass(30 * DAY_MS).then(() => api.call("pin.unlock", { body: { pin: PIN } })),
  ];
  for (const change of changes) {
    const headers = { "if-none-match": `W/${(await api.fetch("family.get")).headers.get("etag")}` };
    expect((await api.fetch("family.get", { headers })).status).toBe(304);
    await change();
    expect((await api.fetch("family.get", { headers })).status).toBe(200);
  }
});
