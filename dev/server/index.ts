import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import envPaths from "env-paths";
import getPort from "get-port";
import { systemClock } from "@domain/clock";
import { findAccount } from "../../server/src/queries/accounts";
import { devDatabaseUrl, dropDatabase, ensureDatabase } from "./database";
import { SAMPLE_LOGINS, seedSampleFamily } from "./sampleFamily";
import { startStack } from "./stack";
import type { Storage } from "./surroundings";

const USUAL_PORT = 3000;
const USUAL_INBOX_PORT = 3025;

export interface DevServer {
  /** The server's origin, without /v1. */
  apiUrl: string;
  inboxUrl: string;
  logins: typeof SAMPLE_LOGINS;
  close(): Promise<unknown>;
}

/** The key and the files belong with the database, so a second checkout finds the same ones. */
async function openStorage(reset: boolean): Promise<Storage> {
  const databaseUrl = devDatabaseUrl();
  const { hostname, port, pathname } = new URL(databaseUrl);
  const name = `${hostname.replace("localhost", "127.0.0.1")} ${port || 5432}${pathname}`.replace(
    /[^\w.]+/g,
    "-",
  );
  const folder = join(envPaths("kinflare-dev", { suffix: "" }).data, name);
  const keyFile = join(folder, "master-key");

  await ensureDatabase(databaseUrl);
  if (reset) {
    await dropDatabase(databaseUrl);
    await ensureDatabase(databaseUrl);
    await rm(folder, { recursive: true, force: true });
  }
  await mkdir(folder, { recursive: true });
  if (!existsSync(keyFile)) await writeFile(keyFile, randomBytes(32).toString("base64"), { mode: 0o600 });
  return { databaseUrl, masterKey: await readFile(keyFile, "utf8"), filesDir: join(folder, "files") };
}

/** The server side of `npm run dev`. `reset` drops its database and files first. */
export async function startDevServer({ reset = false }: { reset?: boolean } = {}): Promise<DevServer> {
  const stack = await startStack({
    ...(await openStorage(reset)),
    clock: systemClock,
    port: await getPort({ port: USUAL_PORT }),
    inboxPort: await getPort({ port: USUAL_INBOX_PORT }),
  }).catch((error: Error) => {
    throw new Error(`${error.message}\nTo erase that database and start afresh: npm run dev -- --reset`);
  });
  if (!(await findAccount(stack.server.context.pool, "email", SAMPLE_LOGINS.email)))
    await seedSampleFamily(stack);
  return { apiUrl: stack.url, inboxUrl: stack.inboxUrl, logins: SAMPLE_LOGINS, close: stack.close };
}
