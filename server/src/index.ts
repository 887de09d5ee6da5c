import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { Worker } from "node:worker_threads";
import { systemClock } from "@domain/clock";
import { readConfig } from "./config";
import type { StartFaxWorker } from "./delivery/fax";
import { createServer } from "./server";

const WEB_DIR = fileURLToPath(new URL("../../dist/web", import.meta.url));

// The build emits the worker's bundle next to this file's.
const startFaxWorker: StartFaxWorker = (options) =>
  new Worker(new URL("./faxWorker.js", import.meta.url), options);

try {
  const config = readConfig(process.env);
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  const { app, close } = await createServer({ config, clock: systemClock, startFaxWorker, webDir });
  if (!webDir) app.log.warn("the web app is not built, so only the API is served");
  const stopAsked = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await app.listen({ host: config.HOST, port: config.PORT });
  await stopAsked;
  await close();
  process.exit(0);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
