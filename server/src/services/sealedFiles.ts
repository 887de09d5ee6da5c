import type { Basics } from "../context";
import { fitPicture } from "../lib/pictures";
import { type Chunks, sealStream, unsealStream } from "../lib/sealing";
import { deleteStrays, findFiles, listDueStrays } from "../queries/files";
import type { Vault } from "./recordKinds";

/** Sharp on a high-density screen at the size of the web account's tiles. */
const PREVIEW_SIDE_PX = 640;

const previewName = (fileKey: string) => `${fileKey}.preview`;

export function writeSealed({ store }: Basics, { key }: Vault, name: string, plain: Chunks): Promise<void> {
  return store.write(name, sealStream(key, `file ${name}`, plain));
}

export function streamSealed({ store }: Basics, { key }: Vault, name: string): AsyncIterable<Buffer> {
  return unsealStream(key, `file ${name}`, store.read(name));
}

export async function readSealed(context: Basics, vault: Vault, name: string): Promise<Buffer> {
  const segments: Buffer[] = [];
  for await (const segment of streamSealed(context, vault, name)) segments.push(segment);
  return Buffer.concat(segments);
}

/** Made on first use and kept beside its file. One that is missing or half written is made again. */
export function readPreview(context: Basics, vault: Vault, fileKey: string): Promise<Buffer> {
  return readSealed(context, vault, previewName(fileKey)).catch(async () => {
    const preview = await fitPicture(() => readSealed(context, vault, fileKey), PREVIEW_SIDE_PX);
    await writeSealed(context, vault, previewName(fileKey), [preview]);
    const deletedMeanwhile = (await findFiles(context.pool, vault.account.id, [fileKey])).length === 0;
    if (deletedMeanwhile) await context.store.remove(previewName(fileKey));
    return preview;
  });
}

/** Removes the bytes of deleted files. It never fails: what is left stays listed for the next time. */
export async function removeStrayFiles({ pool, store, clock, log }: Basics): Promise<void> {
  const logError = (err: unknown) => log.warn({ err }, "deleted files are still on disk");
  try {
    const removedKeys: string[] = [];
    for (const key of await listDueStrays(pool, clock.now())) {
      const removal = Promise.all([store.remove(key), store.remove(previewName(key))]);
      await removal.then(() => removedKeys.push(key), logError);
    }
    if (removedKeys.length > 0) await deleteStrays(pool, removedKeys);
  } catch (err) {
    logError(err);
  }
}
