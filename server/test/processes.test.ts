import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { afterAll, afterEach, expect, test } from "vitest";
import { systemClock } from "@domain/clock";
import { createApiClient, signIn, signUp } from "../../dev/server/apiClient";
import { dropConnections } from "../../dev/server/database";
import { BUILT_SERVER, startServerProcess } from "../../dev/server/serverProcess";
import { createThrowawayStorage, serverSettings, startGateways } from "../../dev/server/surroundings";
import { buildServer } from "../../scripts/buildServer";
import {
  addDocument,
  addMember,
  alertBody,
  newEmail,
  newPhone,
  outcome,
  PIN,
  soon,
  tally,
  times,
} from "./support";

// The production build, in processes of its own, on the real clock.

const [storage, gateways] = await Promise.all([createThrowawayStorage(), startGateways(), buildServer()]);
const { inbox, mail } = gateways;
const settings = { ...serverSettings(storage, gateways), DATABASE_CONNECTIONS: "4" };
const running = [];

afterEach(async () => {
  await Promise.all(running.splice(0).map((server) => server.stop("SIGKILL")));
  mail.setState("up");
});
afterAll(() => Promise.all([gateways.close(), storage.discard()]));

async function start() {
  const server = await startServerProcess(settings);
  running.push(server);
  const site = { ...server, inbox, clock: systemClock };
  return { ...site, as: ({ token }) => createApiClient(site, token) };
}

/** A holder whose alerts go to two mailboxes and a mobile. */
async function newFamily(site) {
  const email = newEmail();
  const api = await signUp(site, { email, pin: PIN });
  const { id: memberId } = await addMember(api);
  const contacts = [{ email: newEmail() }, { email: newEmail() }, { phone: newPhone() }];
  for (const contact of contacts)
    await api.save("contacts", { memberId, name: "Sam", alertDefault: true, ...contact });
  /** The numbers of the alerts that each contact has received. */
  const received = () =>
    contacts.map((contact) =>
      inbox
        .find({ to: contact.email ?? contact.phone })
        .map(({ text }) => Number(/number (\d+)/.exec(text)[1]))
        .sort((a, b) => a - b),
    );
  return { api, email, received };
}

const numbered = (number) => ({ body: alertBody({ message: `Alert number ${number}` }) });
const eachGets = (count) => times(3, () => times(count, (number) => number));
const statusesAt = async (api) => [
  ...new Set((await api.call("alerts.list")).items.map(({ status }) => status)),
];

test("two servers start at once on an empty database, and send each message once", async () => {
  const servers = await Promise.all([start(), start()]);
  const { api, received } = await newFamily(servers[0]);
  const send = (number) => servers[number % 2].as(api).call("alerts.send", numbered(number));

  await Promise.all(times(10, send));
  await soon(() => statusesAt(api)).toEqual(["sent"]);
  // These are left in the outbox, for both servers to compete for.
  mail.setState("down");
  await Promise.all(times(20, (number) => send(10 + number)));
  mail.setState("up");
  await soon(() => statusesAt(api)).toEqual(["sent"]);
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  expect(received()).toEqual(eachGets(30));
});

test("one alert posted 20 times at once, to two servers, is sent once", async () => {
  const servers = await Promise.all([start(), start()]);
  const { api, received } = await newFamily(servers[0]);
  const request = numbered(0);
  expect(await tally(times(20, (turn) => servers[turn % 2].as(api).call("alerts.send", request)))).toEqual({
    ok: 20,
  });
  await soon(() => statusesAt(api)).toEqual(["sent"]);
  expect(received()).toEqual(eachGets(1));
});

test("after kill -9 with 50 alerts accepted and the mail server not answering, everyone gets every alert", async () => {
  const doomed = await start();
  const { api, email, received } = await newFamily(doomed);
  const phones = [api, await signIn(doomed, { email })];
  mail.setState("silent");
  expect(
    await tally(times(50, (number) => phones[number % 2].call("alerts.send", numbered(number)))),
  ).toEqual({ ok: 50 });
  await doomed.stop("SIGKILL");
  expect(received()[0]).toEqual([]);

  mail.setState("up");
  const successor = await start();
  await soon(() => statusesAt(successor.as(api))).toEqual(["sent"]);
  expect(received().map((numbers) => [...new Set(numbers)])).toEqual(eachGets(50));
});

test("on SIGTERM a server answers the alert in hand, and leaves what it could not send to the next", async () => {
  const leaving = await start();
  const { api, received } = await newFamily(leaving);
  mail.setState("silent");
  const answer = api.call("alerts.send", numbered(0));
  await soon(() => received()[2]).toEqual([0]);
  const stopped = leaving.stop();
  mail.setState("down");
  expect([(await answer).status, await stopped]).toEqual(["sending", 0]);

  mail.setState("up");
  await start();
  await soon(received).toEqual(eachGets(1));
});

test("dropped database connections give no 500 and no crash, and no alert is lost or doubled", async () => {
  const { api, received } = await newFamily(await start());
  const requests = times(25, numbered);
  for (let round = 0; round < 5; round++) {
    const calls = requests.slice(5 * round, 5 * round + 5).map((request) => api.call("alerts.send", request));
    const traffic = tally([...calls, ...times(40, () => api.save("passwords", { service: "Bank" }))]);
    await dropConnections(storage.databaseUrl);
    expect(["ok", "UNAVAILABLE"]).toEqual(expect.arrayContaining(Object.keys(await traffic)));
  }
  for (const request of requests) await soon(() => outcome(api.call("alerts.send", request))).toBe("ok");
  await soon(() => statusesAt(api)).toEqual(["sent"]);
  expect(received()).toEqual(eachGets(25));
});

test("a server does not start with another master key or without its database, and says why in one line", async () => {
  await start();
  await Promise.all([
    expect(
      startServerProcess({ ...settings, MASTER_KEY: randomBytes(32).toString("base64") }),
    ).rejects.toThrow(/^MASTER_KEY is not the key.*$/),
    expect(
      startServerProcess({
        ...settings,
        DATABASE_URL: storage.databaseUrl.replace("kinflare_test", "absent"),
      }),
    ).rejects.toThrow(/^The database at DATABASE_URL.*$/),
  ]);
});

function runAdminCommand(...args) {
  const adminPath = BUILT_SERVER.replace(/index\.js$/, "admin.js");
  const env = { DATABASE_URL: storage.databaseUrl };
  return promisify(execFile)(process.execPath, [adminPath, ...args], { env });
}

test("the built admin command adds staff", async () => {
  const { stdout } = await runAdminCommand("staff", "add", "Desk@Example.org");
  expect(stdout).toBe("desk@example.org can now sign in at /console.\n");
});

test("the built server merges a fax on its bundled worker", async () => {
  const server = await start();
  const holder = await signUp(server, { email: newEmail(), pin: PIN });
  const document = await addDocument(holder, (await addMember(holder)).id);
  const staffEmail = newEmail("staff");
  await runAdminCommand("staff", "add", staffEmail);
  const staff = await signIn(server, { email: staffEmail, client: "console" });
  const params = await staff.call("console.openCall", { body: await holder.call("assistant.code") });

  const body = { id: randomUUID(), documentIds: [document.id], channel: "fax", destination: newPhone() };
  await staff.call("console.send", { params, body });

  expect(inbox.find({ kind: "fax" })).toMatchObject([{ attachments: [{ contentType: "application/pdf" }] }]);
});

test("the built server has no route that grants a membership", async () => {
  const response = await fetch(`${(await start()).url}/dev/membership`, { method: "PUT" });
  expect(response.status).toBe(404);
});

test("the built server allows no cross-origin request", async () => {
  const headers = { origin: "http://localhost:8081" };
  const response = await fetch(`${(await start()).url}/v1/health`, { headers });
  expect(response.headers.has("access-control-allow-origin")).toBe(false);
});

test("the built server contains no development module", async () => {
  const sources = (await readFile(BUILT_SERVER, "utf8")).match(/(?<=^\/\/ )\S+\.ts$/gm);
  expect(sources).toContain("server/src/app.ts");
  expect(sources.filter((source) => !/^(server\/src|domain)\//.test(source))).toEqual([]);
});
