import SMTPConnection, {
  type SMTPConnectionOptions,
  type SMTPEnvelope,
} from "nodemailer/lib/smtp-connection";
import { type Clock, SECOND_MS } from "@domain/clock";
import { startRoutine } from "../lib/timing";

const KEEP_ALIVE_MS = 30 * SECOND_MS;
/** Mail servers slow down or drop a client that chatters and sends nothing, so the line is then replaced. */
const MAX_KEEP_ALIVES = 8;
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
  /** Each with the number of keep-alives since its last message. */
  const idle = new Map<SMTPConnection, number>();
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

  function release(line: SMTPConnection, keepAlives = 0) {
    if (closed || idle.size >= count) line.close();
    else if (open.has(line)) idle.set(line, keepAlives);
  }

  const addLine = () => connect().then((line) => release(line));

  async function keepAlive(line: SMTPConnection) {
    const keepAlives = idle.get(line);
    if (keepAlives === undefined) return;
    idle.delete(line);
    if (keepAlives < MAX_KEEP_ALIVES) {
      await step(line, (done) => line.reset(done));
      release(line, keepAlives + 1);
    } else {
      line.close();
      await addLine();
    }
  }

  async function keepWarm() {
    try {
      // One at a time, so that an alert finds the others ready.
      for (const line of [...idle.keys()]) await keepAlive(line);
    } catch {
      // What broke one line without a word, such as a firewall, has most likely broken them all.
      for (const line of idle.keys()) line.close();
    }
    if (!closed) await Promise.all(Array.from({ length: count - open.size }, addLine));
  }

  const routine = startRoutine(clock, KEEP_ALIVE_MS, keepWarm, (error) => closed || onError(error));

  return {
    async send(envelope, message) {
      const [warm] = idle.keys();
      const line = warm ?? (await connect());
      idle.delete(line);
      await step(line, (done) => line.send(envelope, message, done));
      release(line);
    },
    close() {
      closed = true;
      for (const line of open) line.close();
      return routine.stop();
    },
  };
}
