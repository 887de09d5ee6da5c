import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const SERVER = fileURLToPath(new URL("../server", import.meta.url));

/**
 * Bundles the server and the admin command with `domain/`. Packages and migrations stay where they are,
 * so to be run, the result must be in a folder directly under server/.
 */
export async function buildServer(outDir = `${SERVER}/dist`): Promise<void> {
  await build({
    entryPoints: ["index.ts", "admin.ts", "delivery/faxWorker.ts"].map((entry) => `${SERVER}/src/${entry}`),
    entryNames: "[name]",
    outdir: outDir,
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
    format: "esm",
    logLevel: "warning",
  });
}
