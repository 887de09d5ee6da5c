import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { expect, onTestFinished, test } from "vitest";
import { assertProductOnly } from "../../scripts/bundleSources";

const PRODUCT = ["/index.tsx", "/src/Root.tsx", "/domain/pin.ts", "/node_modules/zod/dev/test/index.js"];

/** Checks an export with one bundle for each list of sources. Null is a bundle without a source map. */
async function check(...bundles) {
  const folder = await mkdtemp(`${tmpdir()}/kinflare-export-`);
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(`${folder}/_expo`);
  for (const [index, sources] of bundles.entries()) {
    await writeFile(`${folder}/_expo/${index}.js`, "");
    if (sources) await writeFile(`${folder}/_expo/${index}.js.map`, JSON.stringify({ sources }));
  }
  return assertProductOnly(folder);
}

test("an export of the product and its libraries passes", async () => {
  await expect(check(PRODUCT)).resolves.toBeUndefined();
});

test.each([
  "/dev/billing.ts",
  "/test/manualClock.ts",
  "/domain/pin.test.ts",
  "/server/src/config.ts",
  "/node_modules/kinflare-dev/billing.ts",
])("%s in any chunk fails the build by name", async (stray) => {
  await expect(check(PRODUCT, [stray])).rejects.toThrow(stray);
});

test("an export that cannot be checked fails too", async () => {
  await expect(check()).rejects.toThrow("production entry");
  await expect(check(PRODUCT, null)).rejects.toThrow("1.js.map");
});
