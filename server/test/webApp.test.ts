import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import Fastify from "fastify";
import { afterAll, describe, expect, test } from "vitest";
import { registerSecurityHeaders } from "../src/lib/securityHeaders";
import { addDocument, addMember, alertBody, newEmail, newPhone, startTestServer } from "./support";

const webDir = await mkdtemp(join(tmpdir(), ".kinflare-web-"));
afterAll(() => rm(webDir, { recursive: true }));
await mkdir(join(webDir, "_expo"));
for (const [path, text] of Object.entries({
  "index.html": "<title>Kinflare</title>",
  "_expo/app-1a2b.js": "start()",
})) {
  await writeFile(join(webDir, path), text);
  await writeFile(join(webDir, `${path}.br`), brotliCompressSync(text));
}

const server = await startTestServer({
  webDir,
  settings: { SMPP_URL: "", FAX_ADDRESS: "", ASSISTANT_PHONE: "" },
});

async function get(path) {
  const response = await fetch(server.url + path, { headers: { "accept-encoding": "br" } });
  return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

describe("the web app", () => {
  test.each(["/", "/console", "/members/1?tab=a.b"])(
    "%s is the page, never stored or framed",
    async (path) => {
      expect(await get(path)).toMatchObject({
        status: 200,
        text: "<title>Kinflare</title>",
        "cache-control": "no-store",
        "x-frame-options": "DENY",
        "content-security-policy": expect.stringContaining("frame-ancestors 'none'"),
      });
    },
  );

  test("its scripts come precompressed and are kept for a year", async () => {
    expect(await get("/_expo/app-1a2b.js")).toMatchObject({
      text: "start()",
      "content-encoding": "br",
      "content-type": expect.stringContaining("javascript"),
      "cache-control": "public, max-age=31536000, immutable",
      vary: expect.stringMatching(/accept-encoding/i),
    });
  });

  test.each([
    "/_expo/gone-9f.js",
    "/v1/nothing",
    "/v1",
    "/..%2f..%2fpackage.json",
    "/a%00.js",
    `/${"x".repeat(300)}.js`,
  ])("missing or bad address %# is refused, not answered with the page", async (path) => {
    expect([400, 404]).toContain((await get(path)).status);
  });

  test("its policy allows no other origin by default", async () => {
    expect((await get("/"))["content-security-policy"]).not.toMatch(/http|\*|'unsafe-eval'|upgrade/);
  });

  test.each([
    [{ GOOGLE_MAPS_WEB_KEY: "key" }, "frame-src https://www.google.com"],
    [
      { SENTRY_DSN: "https://key@crashes.example.org/1" },
      "connect-src 'self' blob: https://crashes.example.org",
    ],
  ])("with %o its policy has the directive %s", async (config, expectedDirective) => {
    const app = Fastify();
    registerSecurityHeaders(app, config);
    const { headers } = await app.inject("/");
    expect(headers["content-security-policy"].split(";")).toContain(expectedDirective);
  });
});

test("with only the required settings, texts and faxes fail with that reason and email still goes", async () => {
  const [api, staff] = [await server.newHolder(), await server.newStaff()];
  const { id: memberId } = await addMember(api);
  await api.save("contacts", {
    memberId,
    name: "Sam",
    phone: newPhone(),
    email: newEmail(),
    alertDefault: true,
  });
  expect(await api.call("alerts.send", { body: alertBody() })).toMatchObject({
    status: "partial",
    deliveries: [{ status: "failed", error: "Texts are not set up on this server" }, { status: "delivered" }],
  });
  await expect(api.call("backup.request", { body: { address: newPhone() } })).rejects.toThrow(
    "Texts are not set up",
  );

  const params = await staff.call("console.openCall", { body: await api.call("assistant.code") });
  const body = {
    id: randomUUID(),
    documentIds: [(await addDocument(api, memberId)).id],
    channel: "fax",
    destination: newPhone(),
  };
  expect(await staff.call("console.send", { params, body })).toMatchObject({
    status: "failed",
    error: "Faxes are not set up on this server.",
  });
});
