import { expect, test } from "vitest";
import { DAY_MS } from "@domain/clock";
import { readCommand } from "../src/services/adminCommands";
import { addMember, outcome, PIN, startTestServer } from "./support";

const server = await startTestServer();
const { clock } = server;

const runCommand = (line) => readCommand(line.split(" "))(server.server.context.pool, clock.now());

test("sets a membership", async () => {
  const holder = await server.newHolder();
  await runCommand(`membership ${holder.email} active --plan yearly --until 2030-01-31`);
  expect(await holder.call("membership.get")).toMatchObject({
    status: "active",
    plan: "yearly",
    currentPeriodEnd: "2030-01-31T23:59:59.999Z",
  });
  expect(await runCommand(`membership ${holder.email} expired`)).toBe(
    `${holder.email} is now expired, read-only.`,
  );
});

test("cancelling keeps the end of the paid period", async () => {
  const { email } = await server.newHolder();
  await runCommand(`membership ${email} active --plan yearly --until 2027-03-01`);
  expect(await runCommand(`membership ${email} canceled`)).toContain("until 2027-03-01T23:59:59.999Z");
});

test("cancelling an expired membership grants no access", async () => {
  const { email } = await server.newHolder();
  await runCommand(`membership ${email} expired`);
  expect(await runCommand(`membership ${email} canceled`)).toContain("read-only");
});

test("a past_due membership accepts edits for 7 days", async () => {
  const holder = await server.newHolder();
  await runCommand(`membership ${holder.email} past_due`);
  clock.jump(7 * DAY_MS - 1);
  await holder.call("pin.unlock", { body: { pin: PIN } });
  expect(await outcome(addMember(holder))).toBe("ok");
  clock.jump(1);
  expect(await outcome(addMember(holder))).toBe("MEMBERSHIP_EXPIRED");
});

test.each([
  ["staff add a@example.org --until 2030-01-31", "Usage"],
  ["membership a@example.org active --help", "Usage"],
  ["staff", "Give add or remove"],
  ["staff remove nobody@example.org", "is not a member of staff"],
  ["membership nobody@example.org active", "has no account"],
  ["membership a@example.org gold", '"gold" is not a status'],
  ["membership a@example.org active --until 31/01/2030", "is not a date"],
  ["--help", "Usage"],
])("%s says: %s", async (line, words) => {
  await expect(async () => runCommand(line)).rejects.toThrow(words);
});
