import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import type { Environment } from "../../server/src/config";

export const BUILT_SERVER = fileURLToPath(new URL("../../server/dist/index.js", import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built server as production does, on a free port. Rejects with its words if it will not start. */
export async function startServerProcess(
  settings: Environment,
  args = [BUILT_SERVER],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...settings },
  });
  const endWithUs = () => child.kill("SIGKILL");
  process.on("exit", endWithUs);
  const ended = once(child, "exit").finally(() => process.off("exit", endWithUs));
  const complaint = text(child.stderr);

  let url: string | undefined;
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    url = /listening at (http[^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  lines.close();
  child.stdout.resume();
  if (!url || !child.pid) throw new Error((await complaint).trim());

  return {
    url,
    pid: child.pid,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
