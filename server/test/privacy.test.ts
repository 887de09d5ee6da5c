import { randomBytes, randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY_MS } from "@domain/clock";
import { seedSampleFamily } from "../../dev/server/sampleFamily";
import { sealStream, unsealStream } from "../src/lib/sealing";
import { addDocument, addMember, alertBody, jpeg, outcome, PIN, startTestServer } from "./support";

const server = await startTestServer();

test("no secret is in the database, the files or the logs, and no family data is in the logs", async () => {
  const MARK = "MARKED-SECRET";
  const pin = "830571";
  const api = await server.newHolder({ pin, name: "Zuleika" });
  const member = await addMember(api, "Zuleika");
  const contact = await api.save("contacts", {
    memberId: member.id,
    name: "Zuleika",
    email: "zuleika@example.org",
    alertDefault: true,
  });
  const secrets = Object.fromEntries(
    ["username", "secret", "pinCode", "securityCode", "url", "notes"].map((field) => [field, MARK]),
  );
  await api.save("passwords", { service: "Bank", ...secrets });
  const marked = Buffer.concat([await jpeg(), Buffer.from(MARK.repeat(10_000))]);
  const { fileKeys } = await addDocument(api, member.id, { number: MARK, notes: MARK }, [marked]);
  await api.download("files.preview", { params: { key: fileKeys[0] } });
  await api.download("export.get", { query: { includeSecrets: "true", note: MARK } });
  const { code } = await api.call("assistant.code");

  // Failures are what get logged, and these quote an address and a whole row.
  server.mail.refusals.set(contact.email, 550);
  await api.call("alerts.send", { body: alertBody() });
  await server.sql("ALTER TABLE members ADD CONSTRAINT fault CHECK (false) NOT VALID");
  expect(await outcome(api.save("members", { ...member, marks: "Zuleika\n    at Zuleika" }))).toBe(
    "INTERNAL_ERROR",
  );
  await server.sql("ALTER TABLE members DROP CONSTRAINT fault");

  const logs = server.logs.join("");
  const files = Buffer.concat(Object.values(await server.storedFiles())).toString("latin1");
  const everything = [...(await server.dumpDatabase()), files, logs].join("\n");
  const signInCode = /\d{8}/.exec(server.inbox.find({ to: api.email })[0].text)[0];
  expect(everything).toContain("Zuleika");
  for (const secret of [MARK, api.token, pin, code, signInCode]) {
    expect(everything).not.toMatch(new RegExp(`(?<![\\w.])${secret}(?!\\w)`));
    expect(everything).not.toContain(Buffer.from(secret).toString("hex"));
  }
  expect(files).not.toMatch(/MARKED|\xff\xd8\xff\xdb\x00/);
  expect(logs).toMatch(/"responseCode":550[^]*"constraint":"fault"/);
  expect(logs).not.toMatch(/zuleika|@example|47\.71234|remoteAddress/i);
});

test("a sealed value copied into another row does not open there", async () => {
  const api = await server.newHolder();
  const [bank, other] = [
    await api.save("passwords", { service: "Bank", secret: "s" }),
    await api.save("passwords", { service: "Other" }),
  ];
  await server.sql(
    "UPDATE passwords SET sealed_fields = (SELECT sealed_fields FROM passwords WHERE id = $1) WHERE id = $2",
    [bank.id, other.id],
  );
  expect(await outcome(api.call("passwords.get", { params: other }))).toBe("UNAVAILABLE");
});

test("a sealed stream of any size and chunking opens, but not once it is cut, changed or renamed", () => {
  const key = randomBytes(32);
  const sizes = fc.oneof(fc.constantFrom(0, 65_535, 65_536, 65_537, 131_072), fc.nat(200_000));
  const chunks = (bytes, size) =>
    Array.from({ length: Math.ceil(bytes.length / size) }, (_, n) =>
      bytes.subarray(n * size, (n + 1) * size),
    );
  return fc.assert(
    fc.asyncProperty(
      sizes,
      fc.integer({ min: 500, max: 150_000 }),
      fc.nat(),
      async (size, chunkSize, position) => {
        const plain = randomBytes(size);
        const sealed = await buffer(sealStream(key, "here", chunks(plain, chunkSize)));
        const open = (bytes, place = "here") => buffer(unsealStream(key, place, chunks(bytes, chunkSize)));
        const changed = Buffer.from(sealed);
        changed[position % sealed.length] ^= 1;

        expect((await open(sealed)).equals(plain)).toBe(true);
        await expect(open(sealed, "there")).rejects.toThrow();
        await expect(open(changed)).rejects.toThrow();
        await expect(open(sealed.subarray(0, size > 65_536 ? 65_564 : 0))).rejects.toThrow();
      },
    ),
    { numRuns: 40 },
  );
});

describe("deleting an account", () => {
  test("is reported to both addresses, and can be cancelled for seven days", async () => {
    const api = await server.newHolder();
    const backup = await server.addBackup(api);
    await api.call("deletion.request", { body: { pin: PIN } });
    await Promise.all(
      [api.email, backup].map((to) => server.inbox.waitFor({ to, text: "deleted in 7 days" })),
    );
    await server.pass(7 * DAY_MS - 1);
    await api.call("pin.unlock", { body: { pin: PIN } });
    expect(await api.call("deletion.cancel")).toMatchObject({ deleteRequestedAt: null });
    await server.pass(DAY_MS);
    expect(await outcome(api.call("session.get"))).toBe("ok");
  });

  test("then leaves the database and the files exactly as they were before it existed", async () => {
    const neighbour = await server.newHolder();
    await addDocument(neighbour, (await addMember(neighbour)).id);
    await server.pass(DAY_MS);
    const before = [await server.dumpDatabase(), Object.keys(await server.storedFiles())];

    const api = await seedSampleFamily(server, "leaver@example.org");
    const staff = await server.newStaff();
    const [document, removed] = (await api.call("family.get")).documents;
    const params = await staff.call("console.openCall", { body: await api.call("assistant.code") });
    await staff.call("console.send", {
      params,
      body: { id: randomUUID(), documentIds: [document.id], channel: "fax", destination: "2025550147" },
    });
    await api.download("files.preview", { params: { key: document.fileKeys[0] } });
    await api.call("documents.delete", { params: removed });
    await api.call("alerts.send", { body: alertBody() });
    await server.addBackup(api);
    await api.call("deletion.request", { body: { pin: "2580" } });
    await outcome(api.call("pin.unlock", { body: { pin: PIN } }));
    await server.sql("DELETE FROM staff");

    await server.pass(7 * DAY_MS);
    expect([await server.dumpDatabase(), Object.keys(await server.storedFiles())]).toEqual(before);
    expect(await outcome(api.call("session.get"))).toBe("SIGN_IN_REQUIRED");
  });
});
