import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Environment } from "../../server/src/config";
import { createThrowawayDatabase } from "./database";
import { createInbox, type Inbox } from "./inbox";
import { FAX_DOMAIN, type MailServer, startMailServer } from "./mailServer";
import { type SmsGateway, startSmsGateway } from "./smsGateway";

// What a server needs around it, whether it runs in this process or in one of its own.

export interface Storage {
  databaseUrl: string;
  /** 32 bytes in base64. */
  masterKey: string;
  filesDir: string;
}

export async function createThrowawayStorage(): Promise<Storage & { discard(): Promise<void> }> {
  const database = await createThrowawayDatabase();
  const filesDir = await mkdtemp(join(tmpdir(), "kinflare-"));
  return {
    databaseUrl: database.url,
    masterKey: randomBytes(32).toString("base64"),
    filesDir,
    async discard() {
      await Promise.all([database.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}

export interface Gateways {
  inbox: Inbox;
  mail: MailServer;
  sms: SmsGateway;
  close(): Promise<unknown>;
}

export async function startGateways(): Promise<Gateways> {
  const inbox = createInbox();
  const [mail, sms] = await Promise.all([startMailServer(inbox), startSmsGateway(inbox)]);
  return { inbox, mail, sms, close: () => Promise.all([mail.close(), sms.close()]) };
}

export function serverSettings(storage: Storage, { mail, sms }: Gateways): Environment {
  return {
    DATABASE_URL: storage.databaseUrl,
    MASTER_KEY: storage.masterKey,
    FILES_DIR: storage.filesDir,
    SMTP_URL: mail.url,
    MAIL_FROM: "Kinflare <alerts@kinflare.example.org>",
    SMPP_URL: sms.url,
    SMS_FROM: "Kinflare",
    FAX_ADDRESS: `{digits}@${FAX_DOMAIN}`,
    ASSISTANT_PHONE: "+12025550100",
  };
}
