import { type PassThrough, Readable } from "node:stream";
import { ZipFile } from "yazl";
import { toInstant } from "@domain/clock";
import { nameFiles } from "@domain/fileNames";
import { isPaymentCard } from "@domain/recordRules";
import type { FileMime } from "@domain/records";
import type { Basics } from "../context";
import { type Exported, exportPage } from "../messages/exportPage";
import { type FileRow, findFiles } from "../queries/files";
import { readFamily } from "./family";
import type { Vault } from "./recordKinds";
import { listRecords } from "./records";
import { streamSealed } from "./sealedFiles";

/** What goes into family.json, and the file behind each path that it names. */
async function gather({ pool }: Basics, vault: Vault, includeSecrets: boolean) {
  const { passwordCount, ...family } = await readFamily(pool, vault);
  const documents = includeSecrets
    ? await listRecords(pool, vault, "documents")
    : family.documents.filter((document) => !isPaymentCard(document));
  const passwords = includeSecrets ? await listRecords(pool, vault, "passwords") : [];

  const keys = [
    ...family.members.flatMap(({ photoKey }) => photoKey ?? []),
    ...documents.flatMap(({ fileKeys }) => fileKeys),
  ];
  const byKey = new Map((await findFiles(pool, vault.account.id, keys)).map((file) => [file.key, file]));
  const names = nameFiles(family);
  const files = new Map<string, FileRow>();

  function place(key: string | null, pathFor: (mime: FileMime) => string): string | null {
    const file = key && byKey.get(key);
    if (!file) return null;
    const path = pathFor(file.mime);
    files.set(path, file);
    return path;
  }

  const exported: Exported = {
    exportedAt: toInstant(vault.now),
    includesSecrets: includeSecrets,
    ...family,
    members: family.members.map((member) => ({
      ...member,
      photo: place(member.photoKey, (mime) => names.photoPath(member.id, mime)),
    })),
    documents: documents.map((document) => ({
      ...document,
      files: document.fileKeys.flatMap(
        (key, side) => place(key, (mime) => names.filePath(document, side, mime)) ?? [],
      ),
    })),
    passwords,
  };
  return { exported, files };
}

/** A ZIP that opens one file at a time as it is read. Nothing is compressed, so its size is known first. */
export async function buildExport(
  context: Basics,
  vault: Vault,
  includeSecrets: boolean,
): Promise<{ content: Readable; sizeBytes: number }> {
  const { exported, files } = await gather(context, vault, includeSecrets);
  const zip = new ZipFile();
  const content = zip.outputStream as PassThrough;
  const options = { mtime: new Date(vault.now), compress: false };
  const fail = (error: Error) => content.destroy(error);
  let reading: Readable | undefined;
  zip.on("error", fail);
  content.on("close", () => reading?.destroy());

  zip.addBuffer(Buffer.from(exportPage(exported)), "index.html", options);
  zip.addBuffer(Buffer.from(JSON.stringify(exported, null, 2)), "family.json", options);
  for (const [path, { key, sizeBytes }] of files) {
    zip.addReadStreamLazy(path, { ...options, size: sizeBytes }, (give) => {
      reading = Readable.from(streamSealed(context, vault, key), { objectMode: false }).on("error", fail);
      give(null, reading);
    });
  }
  const sizeBytes = await new Promise<number>((resolve) => zip.end(undefined, resolve as () => void));
  return { content, sizeBytes };
}
