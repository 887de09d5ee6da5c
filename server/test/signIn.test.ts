import { once } from "node:events";
import { request } from "node:http";
import { describe, expect, test } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@domain/clock";
import { createApiClient, signIn, signUp } from "../../dev/server/apiClient";
import { waitForCode } from "../../dev/server/inbox";
import { newEmail, newPhone, outcome, PIN, startTestServer, tally, times } from "./support";

const server = await startTestServer({ settings: { TRUST_PROXY: "true" } });
const { inbox, clock } = server;
const visitor = createApiClient(server);

async function askForCode(email = newEmail(), typed = email) {
  const since = inbox.messages.length;
  const body = { email: typed, name: "Ada", country: "us", phone: "(202) 555-0143" };
  return { ...(await visitor.call("auth.signUp", { body })), code: await waitForCode(inbox, email, since) };
}
const verify = (answer) =>
  visitor.call("auth.verify", { body: { client: "phone", deviceName: "iPhone", ...answer } });
const wrong = (answer) => ({
  ...answer,
  code: answer.code.replace(/^./, (digit) => String((+digit + 1) % 10)),
});

describe("signing up", () => {
  test("the account is made when the code is verified, with a 30-day trial, however the two were typed", async () => {
    const answer = await askForCode("parent@example.org", " Parent@Example.ORG ");
    expect(await server.sql("SELECT FROM accounts WHERE email = 'parent@example.org'")).toEqual([]);

    const { token, hasPin } = await verify({ ...answer, code: answer.code.replace(/^..../, " $& ") });
    const api = createApiClient(server, token);
    expect(hasPin).toBe(false);
    expect(await outcome(api.call("family.get"))).toBe("LOCKED");
    await api.call("pin.set", { body: { pin: PIN } });
    expect(await api.call("family.get")).toMatchObject({
      account: { email: "parent@example.org", country: "US", phone: "+12025550143" },
      membership: { status: "trial", trialEndsAt: toInstant(clock.now() + 30 * DAY_MS) },
    });
  });

  test("with a known address it is a sign-in, and changes nothing", async () => {
    const holder = await server.newHolder();
    const again = await signUp(server, { email: holder.email, name: "Mallory", country: "DE" });
    expect(await outcome(again.call("pin.set", { body: { pin: "7391" } }))).toBe("FORBIDDEN");
    expect((await holder.call("family.get")).account).toMatchObject({ name: "Ada Okafor", country: "US" });
  });

  test("twice at once makes one account", async () => {
    const email = newEmail();
    const [first, second] = await Promise.all([await askForCode(email), await askForCode(email)].map(verify));
    expect(first.accountId).toBe(second.accountId);
  });

  test.each([{ email: "parent@example" }, { name: " " }, { country: "XX" }, { phone: "555" }])(
    "%o gets a message at its field",
    async (fault) => {
      const body = { email: newEmail(), name: "Ada", country: "US", ...fault };
      const { fields } = await visitor.call("auth.signUp", { body }).catch((error) => error);
      expect(Object.keys(fields)).toEqual(Object.keys(fault));
    },
  );
});

describe("a code", () => {
  test("works once, even when sent ten times at once", async () => {
    const answer = await askForCode();
    expect(await tally(times(10, () => verify(answer)))).toEqual({ ok: 1, WRONG_CODE: 9 });
  });

  test.each([
    [4, "ok"],
    [5, "WRONG_CODE"],
  ])("after %i wrong tries is %s", async (tries, result) => {
    const answer = await askForCode();
    await tally(times(tries, () => verify(wrong(answer))));
    expect(await outcome(verify(answer))).toBe(result);
  });

  test("lasts ten minutes, and only for its own request", async () => {
    const email = newEmail();
    const [first, second] = [await askForCode(email), await askForCode(email)];
    expect(await outcome(verify({ ...first, code: second.code }))).toBe("WRONG_CODE");
    clock.jump(10 * MINUTE_MS - 1);
    expect(await outcome(verify(first))).toBe("ok");
    clock.jump(1);
    expect(await outcome(verify(second))).toBe("WRONG_CODE");
  });

  test("is limited to 10 an hour from one IP address and 30 for the address", async () => {
    const body = { email: newEmail() };
    const ask = (ip) => visitor.call("auth.signIn", { body, headers: { "x-forwarded-for": ip } });
    expect(await tally(times(12, (n) => ask(`198.51.100.${n}, 192.0.2.1`)))).toEqual({
      ok: 10,
      RATE_LIMITED: 2,
    });
    expect(await tally(times(22, (n) => ask(`203.0.113.${n}`)))).toEqual({ ok: 20, RATE_LIMITED: 2 });
    await expect(ask("192.0.2.9")).rejects.toMatchObject({ retryAfterS: 3600 });
    clock.jump(HOUR_MS);
    expect(await outcome(ask("192.0.2.1"))).toBe("ok");
  });

  test("is limited to 1,000 an hour from one IP address, over all email addresses", async () => {
    const headers = { "x-forwarded-for": "192.0.2.77" };
    const requestCode = () => visitor.call("auth.signIn", { body: { email: newEmail() }, headers });
    await server.sql(
      `INSERT INTO challenges (id, purpose, email, ip_hash, code_hash, created_at)
       SELECT gen_random_uuid(), purpose, n || email, ip_hash, code_hash, created_at
       FROM challenges, generate_series(1, 998) n WHERE id = $1`,
      [(await requestCode()).challengeId],
    );
    expect([await outcome(requestCode()), await outcome(requestCode())]).toEqual(["ok", "RATE_LIMITED"]);
  });

  test("is answered alike for an address with no account, whose owner alone learns why none came", async () => {
    const [known, unknown] = [(await server.newHolder()).email, newEmail()];
    for (const body of [known, unknown].flatMap((email) => [{ email }, { email, via: "backup" }])) {
      expect(await visitor.call("auth.signIn", { body })).toEqual({ challengeId: expect.any(String) });
    }
    expect(inbox.find({ to: unknown }).map(({ subject }) => subject)).toEqual([
      "This address has no Kinflare account",
    ]);
  });

  test("that cannot be sent says so, and an outage uses up none of the hour's codes", async () => {
    const [email, mistyped] = [newEmail(), newEmail()];
    server.mail.refusals.set(mistyped, 550).set(email, 451);
    await expect(askForCode(mistyped)).rejects.toMatchObject({
      fields: { email: "The mail server refused this address." },
    });
    expect(await tally(times(10, () => askForCode(email)))).toEqual({ UNAVAILABLE: 10 });
    server.mail.refusals.clear();
    expect(await outcome(askForCode(email))).toBe("ok");
  });
});

describe("sessions", () => {
  test("a browser's lasts 12 hours, and a phone's outlasts a year", async () => {
    const phone = await server.newHolder();
    const browser = await phone.otherDevice({ client: "web" });
    clock.jump(12 * HOUR_MS - 1);
    expect(await outcome(browser.call("session.get"))).toBe("ok");
    clock.jump(1);
    expect(await outcome(browser.call("session.get"))).toBe("SIGN_IN_REQUIRED");
    await server.pass(400 * DAY_MS);
    expect(await outcome(phone.call("pin.unlock", { body: { pin: PIN } }))).toBe("ok");
  });

  test("a staff session lasts 12 hours", async () => {
    const staff = await server.newStaff();
    clock.jump(12 * HOUR_MS - 1);
    expect(await outcome(staff.call("console.session"))).toBe("ok");
    clock.jump(1);
    expect(await outcome(staff.call("console.session"))).toBe("SIGN_IN_REQUIRED");
  });

  test("a request whose body arrives after its session was signed out is refused", async () => {
    const phone = await server.newHolder();
    const { id, updatedAt } = await phone.save("passwords", { service: "Bank", secret: "s" });
    const bodyRequested = new Promise((resolve) =>
      server.server.app.server.prependOnceListener("request", (incoming) => incoming.once("resume", resolve)),
    );
    const headers = { authorization: `Bearer ${phone.token}`, "content-type": "application/json" };
    const slowRequest = request(`${server.url}/v1/passwords/${id}`, { method: "PUT", headers });
    slowRequest.flushHeaders();
    await bodyRequested;

    await phone.call("auth.signOut");
    const [response] = await once(
      slowRequest.end(JSON.stringify({ service: "Bank", updatedAt })),
      "response",
    );

    expect(response.resume().statusCode).toBe(401);
  });

  test("a lost phone is listed with its last use, and can be signed out from the web", async () => {
    const phone = await server.newHolder();
    clock.jump(HOUR_MS);
    const { serverTime: lastSeenAt } = await phone.call("session.get");
    clock.jump(HOUR_MS);
    const web = await phone.otherDevice({ client: "web", deviceName: "Chrome", pin: PIN });

    const { items } = await web.call("sessions.list");
    expect(items).toMatchObject([
      { deviceName: "Chrome", current: true },
      { deviceName: "iPhone", client: "phone", current: false, lastSeenAt },
    ]);
    await web.call("sessions.delete", { params: { id: items[1].id } });
    await web.call("auth.signOut");
    expect(await tally([phone.call("session.get"), web.call("session.get")])).toEqual({
      SIGN_IN_REQUIRED: 2,
    });
  });
});

describe("the backup address", () => {
  test.each([newEmail("backup"), newPhone()])(
    "%s signs in, and the holder is told",
    async (backupAddress) => {
      const holder = await server.newHolder();
      await server.addBackup(holder, backupAddress);
      await inbox.waitFor({ to: holder.email, text: "backup address was changed" });

      const web = await signIn(server, { email: holder.email, backupAddress, client: "web", pin: PIN });
      expect((await web.call("family.get")).account.backupAddress).toBe(backupAddress);
      await inbox.waitFor({ to: holder.email, text: "backup address was used" });
      expect(await outcome(web.call("pin.reset", { body: { pin: "7391" } }))).toBe("FORBIDDEN");
    },
  );

  test("its confirming code is no sign-in code, and no use to another account", async () => {
    const [holder, other] = [await server.newHolder(), await server.newHolder()];
    const address = newEmail("backup");
    const challenge = await holder.call("backup.request", { body: { address } });
    const body = { ...challenge, code: await waitForCode(inbox, address, 0) };
    expect(await tally([verify(body), other.call("backup.verify", { body })])).toEqual({ WRONG_CODE: 2 });
    expect(await outcome(holder.call("backup.verify", { body }))).toBe("ok");
  });

  test("once it is removed, a code already sent to it opens nothing", async () => {
    const holder = await server.newHolder();
    const address = await server.addBackup(holder);
    const since = inbox.messages.length;
    const challenge = await visitor.call("auth.signIn", { body: { email: holder.email, via: "backup" } });
    const code = await waitForCode(inbox, address, since);
    await holder.call("backup.delete");
    expect(await outcome(verify({ ...challenge, code }))).toBe("WRONG_CODE");
  });

  test("its removal is reported to both addresses", async () => {
    const holder = await server.newHolder();
    const address = await server.addBackup(holder);
    await holder.call("backup.delete");
    await server.pass(0);
    for (const to of [holder.email, address]) {
      expect(inbox.find({ to, text: "backup address was removed" })).toHaveLength(1);
    }
  });

  test("it cannot be the account's own", async () => {
    const holder = await server.newHolder();
    const asked = holder.call("backup.request", { body: { address: holder.email.toUpperCase() } });
    await expect(asked).rejects.toHaveProperty("fields.address");
  });
});
