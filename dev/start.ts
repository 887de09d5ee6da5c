import getPort from "get-port";
import { existsSync } from "node:fs";
import { type ExpoRun, startExpo } from "../scripts/expo";
import { PREVIEW_PATH } from "./preview/contract";
import { serveDevApp } from "./preview/serve";
import { startDevServer } from "./server";

/** The same at each start where they are free, because a browser keeps the phone's data by origin. */
const USUAL_PORTS = { phone: 8081, browser: 8082, metro: 8083 };

const freePort = (port: number): Promise<number> => getPort({ port });

const closers: (() => Promise<unknown>)[] = [];

async function stop(exitCode: number): Promise<never> {
  await Promise.allSettled(closers.splice(0).map((close) => close()));
  process.exit(exitCode);
}

function whenListening({ process: expo, output }: ExpoRun): Promise<unknown> {
  const listening = new Promise<void>((resolve) =>
    expo.stdout?.on("data", (text: string) => {
      if (text.includes("Waiting on")) resolve();
    }),
  );
  return Promise.race([listening, output]);
}

async function run(): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile();

  const server = await startDevServer({ reset: process.argv.includes("--reset") });
  closers.push(server.close);

  const metroPort = await freePort(USUAL_PORTS.metro);
  const metro = await startExpo("dev", ["start", "--port", String(metroPort)]);
  closers.push(() => (metro.process.kill("SIGINT"), metro.output));
  await whenListening(metro);

  const { apiUrl, inboxUrl, logins } = server;
  const shared = { apiUrl, inboxUrl, bundle: { metroUrl: `http://localhost:${metroPort}` } };
  const browser = await serveDevApp({
    ...shared,
    device: "browser",
    port: await freePort(USUAL_PORTS.browser),
  });
  const phone = await serveDevApp({
    ...shared,
    device: "phone",
    port: await freePort(USUAL_PORTS.phone),
    webAccountUrl: browser.url,
  });

  console.log(`
Kinflare is running. Ctrl-C ends it.

  Phone preview      ${phone.url}${PREVIEW_PATH}
  Web account        ${browser.url}
  Assistant console  ${browser.url}/console
  Inbox              ${inboxUrl}

  Sample family      ${logins.email}, PIN ${logins.pin}
  Sample staff       ${logins.staffEmail}

Sign-in codes arrive in the inbox. The first page takes a while, as Metro bundles the app.
`);

  metro.process.stdout?.pipe(process.stdout);
  metro.process.stderr?.pipe(process.stderr);
  await metro.output;
}

const interrupted = new Promise((resolve) => {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
});

try {
  await Promise.race([run(), interrupted]);
  await stop(0);
} catch (error) {
  console.error((error as Error).message);
  await stop(1);
}
