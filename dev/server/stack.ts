import type { Clock } from "@domain/clock";
import { type Environment, readConfig } from "../../server/src/config";
import type { LogStream } from "../../server/src/lib/logging";
import { addStaff } from "../../server/src/queries/staff";
import { createServer, type Server } from "../../server/src/server";
import { registerDevRoutes } from "./devRoutes";
import { startFaxWorker } from "./faxWorker";
import { startInboxSite } from "./inboxSite";
import {
  createThrowawayStorage,
  type Gateways,
  serverSettings,
  startGateways,
  type Storage,
} from "./surroundings";

const ERROR_LEVEL = 50;

export interface StackOptions {
  clock: Clock;
  /** Any free port, unless given. */
  port?: number;
  inboxPort?: number;
  /** A built web app, to serve as production does. */
  webDir?: string;
  /** Settings to add or replace. An empty one is unset. */
  settings?: Environment;
  /** Errors go to standard error, unless this is given. */
  logStream?: LogStream;
}

export interface Stack extends Gateways, Storage {
  url: string;
  inboxUrl: string;
  clock: Clock;
  server: Server;
  addStaff(email: string): Promise<void>;
}

const errorsOnly: LogStream = {
  write: (line) => JSON.parse(line).level >= ERROR_LEVEL && console.error(line),
};

/** The real server, with a mail server, a text gateway and their inbox beside it, all on loopback. */
export async function startStack(options: StackOptions & Storage): Promise<Stack> {
  const { clock, port = 0, inboxPort = 0, webDir, settings, logStream = errorsOnly, ...storage } = options;
  const gateways = await startGateways();
  // Few connections, so that many stacks fit in a stock PostgreSQL's hundred.
  const config = readConfig({ ...serverSettings(storage, gateways), DATABASE_CONNECTIONS: "4", ...settings });
  const server = await createServer({ config, clock, startFaxWorker, webDir, logStream }).catch(
    async (error: unknown) => {
      await gateways.close();
      throw error;
    },
  );
  await registerDevRoutes(server);
  const inboxSite = await startInboxSite(gateways.inbox, inboxPort);

  return {
    ...storage,
    ...gateways,
    url: await server.app.listen({ host: config.HOST, port }),
    inboxUrl: inboxSite.url,
    clock,
    server,
    addStaff: (email) => addStaff(server.context.pool, email),
    async close() {
      server.app.server.closeAllConnections();
      await server.close();
      await Promise.all([gateways.close(), inboxSite.close()]);
    },
  };
}

/** A stack on a database and a folder of its own, which `close` removes. */
export async function startThrowawayStack(options: StackOptions): Promise<Stack> {
  const { discard, ...storage } = await createThrowawayStorage();
  const stack = await startStack({ ...options, ...storage });
  return { ...stack, close: () => stack.close().finally(discard) };
}
