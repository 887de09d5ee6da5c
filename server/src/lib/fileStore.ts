import { access, constants, mkdir, open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Chunks } from "./sealing";

/** Bytes by name. It is only ever given sealed bytes. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  write(name: string, chunks: Chunks): Promise<void>;
  read(name: string): AsyncIterable<Buffer>;
  remove(name: string): Promise<void>;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and its file system does not need it.
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function openFolderStore(root: string): Promise<FileStore> {
  try {
    await mkdir(root, { recursive: true, mode: 0o700 });
    await access(root, constants.W_OK);
  } catch (cause) {
    throw new Error(`FILES_DIR cannot be written to: ${root}`, { cause });
  }
  const folderOf = (name: string) => join(root, name.slice(0, 2));
  const pathOf = (name: string) => join(folderOf(name), name);

  return {
    async write(name, chunks) {
      const isNewFolder = await mkdir(folderOf(name), { recursive: true, mode: 0o700 });
      const file = await open(pathOf(name), "w", 0o600);
      try {
        await writeFile(file, chunks);
        await file.sync();
      } finally {
        await file.close();
      }
      await syncFolder(folderOf(name));
      if (isNewFolder) await syncFolder(root);
    },
    async *read(name) {
      const file = await open(pathOf(name));
      yield* file.createReadStream();
    },
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
