import { readFile } from "node:fs/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_MS } from "@domain/clock";
import { errorBodySchema } from "@domain/errors";
import { ROUTES, routeUrl } from "@domain/routes";
import { createApiClient } from "../../dev/server/apiClient";
import { tourApi } from "../../dev/server/tour";
import { describeApi, OPENAPI_FILE } from "../../scripts/describeApi";
import { jpeg, PIN, startTestServer } from "./support";

const server = await startTestServer();
const PRIVATE = /Zuleika|Bee stings|Microchip|Vet clinic|sam@example|47\.7/;

/** Tours every route as a new holder. It fails on a route that the tour leaves out. */
async function tour(visit) {
  const holder = await server.newHolder({ name: "Zuleika" });
  const pet = await holder.save("members", { kind: "pet", name: "Zuleika's dog" });
  const { email: staffEmail } = await server.newStaff();
  const visited = new Set();
  await tourApi(
    server,
    { email: holder.email, pin: PIN, petId: pet.id, staffEmail, picture: await jpeg() },
    (stop) => {
      visited.add(stop.name);
      return visit(stop, holder);
    },
  );
  expect([...visited].sort()).toEqual(Object.keys(ROUTES).sort());
}

test("every route answers exactly what the table says, with no field besides", () =>
  tour(async ({ name, proceed }) => {
    const answer = await proceed();
    const route = ROUTES[name];
    if (route.download) expect(answer.length, name).toBeGreaterThan(0);
    else expect(answer, name).toStrictEqual(route.answer?.parse(answer));
    return answer;
  }));

test("no token, a locked session, another account and other staff get no family data from any route", async () => {
  const stranger = await server.newHolder();
  const otherStaff = await server.newStaff();

  await tour(async ({ name, input, proceed }, holder) => {
    const { access, method, path } = ROUTES[name];
    // A record must be there before anyone can try to overwrite it.
    const saved = name.endsWith(".put") && (await proceed());
    async function statusFor(api) {
      const response = await api.fetch(name, input);
      expect(await response.text(), name).not.toMatch(PRIVATE);
      expect(response.headers.get("cache-control"), name).toBe("no-store");
      return response.status;
    }

    if (access !== "public") {
      expect(await statusFor(createApiClient(server)), name).toBe(401);
      expect(await statusFor(createApiClient(server, "made-up")), name).toBe(401);
    }
    if (access === "staff") expect(await statusFor(stranger), name).toBe(403);
    if (access === "staff" && input.params) expect(await statusFor(otherStaff), name).toBe(404);
    if (access === "holder" || access === "unlocked") {
      expect(await statusFor(otherStaff), name).toBe(403);
      // The tour's `members.delete` names no stored member.
      if (path.includes(":") && name !== "members.delete") expect(await statusFor(stranger), name).toBe(404);
      else if (method === "GET") expect(await statusFor(stranger), name).toBe(200);
    }
    if (access === "unlocked" || name === "session.get" || name === "alerts.get") {
      const locked = (await holder.fetch("pin.lock")).ok ? holder : await holder.otherDevice();
      expect(await statusFor(locked), name).toBe({ "session.get": 200, "alerts.get": 404 }[name] ?? 423);
    }
    return saved || proceed();
  });
});

test("acceptance check 10: an ended trial refuses what creates or changes, and nothing else", async () => {
  const refused = new Set();
  await tour(async ({ name, proceed }, { email }) => {
    const endTrialIn = (ms) =>
      server.sql(
        "UPDATE memberships SET trial_ends_at = $2 FROM accounts WHERE id = account_id AND email = $1",
        [email, new Date(server.clock.now() + ms)],
      );
    await endTrialIn(0);
    return proceed().catch(async (error) => {
      expect(error.code).toBe("MEMBERSHIP_EXPIRED");
      refused.add(name);
      await endTrialIn(DAY_MS);
      return proceed();
    });
  });
  expect([...refused].sort()).toEqual(
    `assistant.code console.openCall contacts.put documents.delete documents.put files.upload healthItems.delete
     healthItems.put members.delete members.put passwords.delete passwords.put`.split(/\s+/),
  );
});

const AWKWARD = [
  ...[
    "",
    " ",
    "\u0000",
    "\ud800",
    "'; DROP TABLE accounts; --",
    "../../x",
    "%",
    "😀".repeat(70),
    "a\r\nBcc: b@example.org",
  ],
  ...[
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "2015-02-30",
    "0000-00-00",
    "ZZ",
    "+1",
    "constructor",
  ],
  ...[
    "00000000-0000-0000-0000-000000000000",
    null,
    true,
    -1,
    0,
    0.5,
    5e-324,
    2 ** 31 - 1,
    2 ** 31,
    1e308,
    [],
    [[]],
    [null],
    {},
  ],
];

test("junk in any field of any route is answered in the API's own shape, never with a 500", async () => {
  const junk = fc.oneof({ arbitrary: fc.constantFrom(...AWKWARD), weight: 4 }, fc.jsonValue({ maxDepth: 2 }));
  const supply = fc.sample(junk, 3000);
  const tried = new Set();

  async function sendJunk({ name, input, api }) {
    if (tried.has(name)) return;
    tried.add(name);
    const inputs = [];
    for (const part of ["params", "query", "body"]) {
      for (const field of Object.keys(ROUTES[name][part]?.shape ?? {})) {
        for (const value of supply.splice(0, 6)) {
          const given = part === "body" ? value : JSON.stringify(value).replaceAll('"', "");
          inputs.push({ ...input, [part]: { ...input[part], [field]: given } });
        }
      }
    }
    if (ROUTES[name].body) inputs.push(...supply.splice(0, 5).map((body) => ({ ...input, body })));
    for (const changed of inputs) {
      const response = await api.fetch(name, changed);
      const text = await response.text();
      expect(response.status, `${name} ${JSON.stringify(changed)}`).toBeLessThan(500);
      if (!response.ok) errorBodySchema.parse(JSON.parse(text));
    }
  }

  await tour(async (stop) => {
    // Junk may happen to be a good edit, so the tour's own comes after it. Its codes are used before.
    if (stop.name.endsWith(".put")) await sendJunk(stop);
    const answer = await stop.proceed();
    await sendJunk(stop);
    return answer;
  });
  expect(supply.length).toBeGreaterThan(0);
});

test.each([
  ["broken JSON", "account.put", "application/json", '{"name":', 400],
  ["a poisoned prototype", "account.put", "application/json", '{"__proto__":{"x":1}}', 400],
  ["no body", "account.put", "application/json", "", 400],
  ["a body over 64 KiB", "account.put", "application/json", JSON.stringify("x".repeat(66_000)), 413],
  ["a form", "account.put", "application/x-www-form-urlencoded", "name=Ada", 415],
  ["multipart for JSON", "account.put", "multipart/form-data; boundary=x", "--x--", 400],
  ["JSON for an upload", "files.upload", "application/json", "{}", 400],
  ["multipart with no boundary", "files.upload", "multipart/form-data", "x", 400],
  ["multipart with no file", "files.upload", "multipart/form-data; boundary=x", "--x--", 400],
  [
    "multipart that stops halfway",
    "files.upload",
    "multipart/form-data; boundary=x",
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7 half',
    400,
  ],
  ["a POST with a JSON type and no body", "assistant.code", "application/json", "", 200],
  ["a DELETE with a JSON type and no body", "backup.delete", "application/json", "", 200],
  ["a POST with a form type and no body", "assistant.code", "application/x-www-form-urlencoded", "", 200],
])("%s", async (_what, name, type, body, status) => {
  const { token } = await server.newHolder();
  const headers = { authorization: `Bearer ${token}`, "content-type": type };
  const response = await fetch(server.url + routeUrl(name), { method: ROUTES[name].method, headers, body });
  expect(response.status).toBe(status);
  if (!response.ok) errorBodySchema.parse(await response.json());
});

test.each(["/v1/nothing", "/v1/members/%E0%A4%A", `/v1/members/${"x".repeat(500)}`])(
  "bad address %# is refused in the API's shape",
  async (path) => {
    const response = await fetch(server.url + path);
    expect([400, 404]).toContain(response.status);
    errorBodySchema.parse(await response.json());
  },
);

test("docs/openapi.json is current (npm run openapi)", async () => {
  expect(JSON.parse(await readFile(OPENAPI_FILE, "utf8"))).toEqual(describeApi());
});
