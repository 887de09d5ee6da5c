import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { exportWeb } from "./expo";
import { findFiles } from "./files";

const COMPRESSIBLE = /\.(html|js|css|json|ttf|wasm|ico)$/;

interface WebBuildOptions {
  settings?: Record<string, string>;
  /** Where to keep the source maps, for reading crash reports. They are never served. */
  mapsFolder?: string;
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** The web app as the server serves it. */
export async function buildWeb(
  folder: string,
  { settings, mapsFolder }: WebBuildOptions = {},
): Promise<void> {
  await exportWeb(folder, settings);
  for (const map of await findFiles(folder, /\.map$/)) {
    if (mapsFolder) await cp(map, join(mapsFolder, basename(map)));
    await rm(map);
  }
  await Promise.all((await findFiles(folder, COMPRESSIBLE)).map(precompress));
}
