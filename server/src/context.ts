import type { Pool } from "pg";
import type { Clock } from "@domain/clock";
import type { Config } from "./config";
import type { StartFaxWorker } from "./delivery/fax";
import type { Mailer } from "./delivery/mail";
import type { Outbox } from "./delivery/outbox";
import type { Texter } from "./delivery/sms";
import type { FileStore } from "./lib/fileStore";
import type { Keyring } from "./lib/keyring";
import type { Log } from "./lib/logging";
import type { Routine } from "./lib/timing";

export interface Basics {
  config: Config;
  pool: Pool;
  clock: Clock;
  log: Log;
  keyring: Keyring;
  store: FileStore;
}

export interface Transports {
  mailer: Mailer;
  texter: Texter;
}

/** Everything with an effect. The server is a function of this. */
export interface Context extends Basics, Transports {
  /** Connections for alerts and the outbox alone, so that no other traffic can keep one waiting. */
  alertPool: Pool;
  outbox: Outbox;
  notices: Routine;
  startFaxWorker: StartFaxWorker;
}
