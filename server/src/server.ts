import type { FastifyInstance } from "fastify";
import { type Clock, SECOND_MS } from "@domain/clock";
import { buildApp } from "./app";
import type { Config } from "./config";
import type { Basics, Context } from "./context";
import { createPool, migrate } from "./db";
import type { StartFaxWorker } from "./delivery/fax";
import { createMailer } from "./delivery/mail";
import { startNotices } from "./delivery/notices";
import { startOutbox } from "./delivery/outbox";
import { acceptReceipt } from "./delivery/receipts";
import { createTexter } from "./delivery/sms";
import { openFolderStore } from "./lib/fileStore";
import { createKeyring } from "./lib/keyring";
import { createLog, type LogStream } from "./lib/logging";
import { type Routine, waitAtMost } from "./lib/timing";
import { settleMasterKeyCheck } from "./queries/accounts";
import { startHousekeeping } from "./services/housekeeping";

/** How long each stage of a shutdown waits for work in hand. */
const SHUTDOWN_WAIT_MS = 5 * SECOND_MS;

interface ServerOptions {
  config: Config;
  clock: Clock;
  startFaxWorker: StartFaxWorker;
  webDir?: string;
  /** Standard output, unless given. */
  logStream?: LogStream;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  housekeeping: Routine;
  close(): Promise<void>;
}

async function prepareDatabase({ pool, keyring }: Basics): Promise<void> {
  await migrate(pool);
  const id = "master key check";
  const wrappedKey = await settleMasterKeyCheck(pool, keyring.newWrappedKey(id));
  try {
    keyring.unwrapKey({ id, wrappedKey });
  } catch {
    throw new Error("MASTER_KEY is not the key that this database was sealed with.");
  }
}

/** Migrates the database and starts the background work. The caller makes `app` listen. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { config, clock, startFaxWorker, webDir, logStream } = options;
  const store = await openFolderStore(config.FILES_DIR);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_CONNECTIONS);
  const basics = {
    config,
    clock,
    store,
    pool,
    keyring: createKeyring(config.MASTER_KEY),
    log: createLog(logStream),
  };
  await prepareDatabase(basics).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

  const alertPool = createPool(config.DATABASE_URL, Math.ceil(config.DATABASE_CONNECTIONS / 2));
  const mailer = createMailer(basics);
  const texter = createTexter(basics, (receipt) => acceptReceipt(alertPool, receipt, clock.now()));
  const sending = { ...basics, mailer, texter };
  const outbox = startOutbox({ ...sending, pool: alertPool });
  const context = { ...sending, alertPool, outbox, notices: startNotices(sending), startFaxWorker };
  const housekeeping = startHousekeeping(basics);
  const app = await buildApp(context, webDir);

  async function close() {
    const stage = (...work: Promise<unknown>[]) => waitAtMost(clock, SHUTDOWN_WAIT_MS, Promise.all(work));
    await stage(app.close());
    app.server.closeAllConnections();
    await stage(outbox.stop(), context.notices.stop(), housekeeping.stop());
    await stage(mailer.close(), texter.close());
    await stage(pool.end(), alertPool.end());
  }

  return { app, context, housekeeping, close };
}
