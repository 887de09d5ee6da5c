import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { afterAll, afterEach, expect } from "vitest";
import { type ApiClient, signIn, signUp } from "../../dev/server/apiClient";
import { waitForCode } from "../../dev/server/inbox";
import { writeLeaflet } from "../../dev/server/sampleDocuments";
import { type StackOptions, startThrowawayStack } from "../../dev/server/stack";
import { createManualClock } from "../../test/manualClock";

export const PIN = "0482";
export const WRONG_PIN = "9157";

let serial = 0;
export const newEmail = (name = "parent") => `${name}${++serial}@example.org`;
export const newPhone = () => `+1202555${String(1000 + ++serial)}`;
export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Expects something of work that goes on in the background, as soon as it holds. */
export const soon = (read: () => unknown) => expect.poll(read, { timeout: 45_000, interval: 20 });

/** "ok", or the code of the refusal. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => "ok",
    (error) => error.code ?? Promise.reject(error),
  );

/** How many calls had each outcome. */
export async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export const picture = (width = 320, height = 200) =>
  sharp({ create: { width, height, channels: 3, background: "#5560B0" } });
export const jpeg = () => picture().jpeg().toBuffer();
export const pdf = (pages = 1) =>
  writeLeaflet("Plan", Object.fromEntries(times(pages, (page) => [`Page ${page}`, ["Text"]])));
/** A file of exactly that size, which is a PDF by its first bytes. */
export const pdfOfSize = (bytes: number) => Buffer.concat([Buffer.from("%PDF-1.7\n")], bytes);

export const addMember = (api: ApiClient, name = "Mia") => api.save("members", { kind: "person", name });

export async function addDocument(api: ApiClient, memberId: string, fields = {}, files?: Buffer[]) {
  const fileKeys = await Promise.all((files ?? [await jpeg()]).map((file) => api.upload(file)));
  return api.save("documents", { memberId, title: "Passport", category: "id", fileKeys, ...fields });
}

export const alertBody = (fields = {}) => ({
  id: randomUUID(),
  message: "I need help, my location:",
  channels: ["sms", "email"],
  lat: 47.71234,
  lng: 9.01234,
  accuracyM: 12,
  ...fields,
});

/** The real server on a database of its own, for one test file, with a clock that only the tests move. */
export async function startTestServer(options: Partial<StackOptions> = {}) {
  const clock = createManualClock();
  const logs: string[] = [];
  const logStream = { write: (line: string) => logs.push(line) };
  const stack = await startThrowawayStack({ clock, logStream, ...options });
  const { pool, outbox, notices } = stack.server.context;
  afterEach(() => [stack.mail, stack.sms].forEach((gateway) => gateway.setState("up")));
  afterAll(stack.close);

  const sql = async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows;

  async function newHolder(details = {}) {
    const email = newEmail();
    const api = await signUp(stack, { email, pin: PIN, ...details });
    return { ...api, email, otherDevice: (device = {}) => signIn(stack, { email, ...device }) };
  }

  return {
    ...stack,
    clock,
    logs,
    sql,
    newHolder,
    async newStaff() {
      const email = newEmail("staff");
      await stack.addStaff(email);
      return { ...(await signIn(stack, { email, client: "console" })), email };
    },
    async addBackup(api: ApiClient, address = newEmail("backup")) {
      const since = stack.inbox.messages.length;
      const { challengeId } = await api.call("backup.request", { body: { address } });
      await api.call("backup.verify", {
        body: { challengeId, code: await waitForCode(stack.inbox, address, since) },
      });
      return address;
    },
    /** Moves the clock, and waits for the background work that has then fallen due. */
    async pass(ms: number) {
      clock.jump(ms);
      await Promise.all([outbox.drain(), notices.runNow(), stack.server.housekeeping.runNow()]);
    },
    /** Every row of every table, as text. */
    async dumpDatabase() {
      const tables = await sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
      const selects = tables.map(
        ({ tablename }) => `SELECT '${tablename} ' || t::text AS line FROM ${tablename} t`,
      );
      return (await sql(`${selects.join(" UNION ALL ")} ORDER BY 1`)).map(({ line }) => line as string);
    },
    /** What is in the files folder, by name. */
    async storedFiles() {
      const entries = await readdir(stack.filesDir, { recursive: true, withFileTypes: true });
      const files = entries.filter((entry) => entry.isFile());
      return Object.fromEntries(
        await Promise.all(
          files.map(async ({ parentPath, name }) => [name, await readFile(join(parentPath, name))]),
        ),
      ) as Record<string, Buffer>;
    },
  };
}
