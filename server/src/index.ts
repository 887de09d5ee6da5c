import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { systemClock } from "@domain/clock";
import { readConfig } from "./config";
import { createServer } from "./server";

const WEB_DIR = fileURLToPath(new URL("../../dist/web", import.meta.url));

try {
  const config = readConfig(process.env);
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  const { app, close } = await createServer({ config, clock: systemClock, webDir });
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
