import { systemClock } from "@domain/clock";
import { readDatabaseUrl } from "./config";
import { createPool, migrate } from "./db";
import { readCommand } from "./services/adminCommands";

try {
  const run = readCommand(process.argv.slice(2));
  const pool = createPool(readDatabaseUrl(process.env), 2);
  await migrate(pool);
  console.log(await run(pool, systemClock.now()));
  await pool.end();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
