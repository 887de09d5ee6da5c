import SMTPConnection, {
  type SMTPConnectionOptions,
  type SMTPEnvelope,
} from "nodemailer/lib/smtp-connection";
import { type Clock, SECOND_MS } from "@domain/clock";
import { startRoutine } from "../lib/timing";

const KEEP_ALIVE_MS = 30 * SECOND_MS;
const STEP_TIMEOUT_MS = 15 * SECOND_MS;

export interface SmtpSettings extends SMTPConnectionOptions {
  auth?: { user: string; pass: string };
}

export interface SmtpLines {
  send(envelope: SMTPEnvelope, message: Buffer): Promise<void>;
  close(): Promise<void>;
}

/**
 * Keeps `count` connections signed in, so that an alert after idle hours pays for no handshake.
 * Nodemailer's own pool connects only when there is a message, and lets idle connections go.
 */
export function openSmtpLines(
  { auth, ...options }: SmtpSettings,
  count: number,
  clock: Clock,
  onError: (error: unknown) => void,
): SmtpLines {
  const open = new Set<SMTPConnection>();
  const idle = new Set<SMTPConnection>();
  let closed = false;

  /** One exchange on a line. A line that fails or falls silent is closed. */
  function step(line: SMTPConnection, begin: (done: (error?: Error | null) => void) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const hangUp = () => done(Object.assign(new Error("The line closed"), { code: "ECONNECTION" }));
      const cancel = clock.after(STEP_TIMEOUT_MS, hangUp);
      function done(error?: Error | null) {
        cancel();
        line.off("error", done).off("end", hangUp);
        if (!error) return resolve();
        reject(error);
        line.close();
      }
      line.on("error", done).on("end", hangUp);
      begin(done);
    });
  }

  async function connect(): Promise<SMTPConnection> {
    const line = new SMTPConnection(options);
    const forget = () => {
      open.delete(line);
      idle.delete(line);
    };
    open.add(line.on("error", forget).on("end", forget));
    await step(line, (done) => line.connect(done));
    if (auth) await step(line, (done) => line.login({ ...auth }, done));
    return line;
  }

  function release(line: SMTPConnection) {
    if (closed || idle.size >= count) line.close();
    else if (open.has(line)) idle.add(line);
  }

  async function use(line: SMTPConnection, begin: Parameters<typeof step>[1]) {
    idle.delete(line);
    await step(line, begin);
    release(line);
  }

  async function keepWarm() {
    // One at a time, so that an alert finds the others ready. A line that fails is replaced below.
    for (const line of [...idle]) {
      if (idle.has(line)) await Promise.allSettled([use(line, (done) => line.reset(done))]);
    }
    if (!closed) await Promise.all(Array.from({ length: count - open.size }, () => connect().then(release)));
  }

  const routine = startRoutine(clock, KEEP_ALIVE_MS, keepWarm, (error) => closed || onError(error));

  return {
    async send(envelope, message) {
      const [warm] = idle;
      const line = warm ?? (await connect());
      await use(line, (done) => line.send(envelope, message, done));
    },
    close() {
      closed = true;
      for (const line of open) line.close();
      return routine.stop();
    },
  };
}
