import { readFile } from "node:fs/promises";
import { findFiles } from "./files";

/** The product's own folders, libraries, and what Metro generates. Workspaces are linked as `kinflare*`. */
const PRODUCT_SOURCE = /^\/?(index\.tsx$|src\/|domain\/|assets\/|node_modules\/(?!kinflare)|\0|__prelude__)/;
const TEST_SOURCE = /^\/?(src|domain)\/.*\.test\.tsx?$/;

/** Reads the source map of every bundle in an export, and fails if any other file went into one. */
export async function assertProductOnly(folder: string): Promise<void> {
  const sources = new Set<string>();
  for (const bundle of await findFiles(`${folder}/_expo`, /\.(js|hbc)$/)) {
    const map = JSON.parse(await readFile(`${bundle}.map`, "utf8")) as { sources: string[] };
    for (const source of map.sources) sources.add(source);
  }
  if (!sources.has("/index.tsx")) throw new Error("No bundle was made from the production entry");
  const strays = [...sources].filter((source) => !PRODUCT_SOURCE.test(source) || TEST_SOURCE.test(source));
  if (strays.length > 0) throw new Error(`A production bundle holds ${strays.join(", ")}`);
}
