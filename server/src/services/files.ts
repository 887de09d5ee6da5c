import { randomUUID } from "node:crypto";
import { fileTypeFromBuffer } from "file-type";
import { DAY_MS } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { nameFiles, unfiledName } from "@domain/fileNames";
import { MAX_ACCOUNT_FILE_BYTES, MAX_FILE_BYTES } from "@domain/limits";
import type { FileFacts } from "@domain/recordRules";
import { FILE_MIMES, type FileMime, type LockerDocument } from "@domain/records";
import type { RouteAnswer } from "@domain/routes";
import type { Basics } from "../context";
import { type Db, takeTurn, transaction } from "../db";
import {
  abandonStray,
  type FileRow,
  findFiles,
  insertFile,
  insertStray,
  sumFileBytes,
} from "../queries/files";
import { listRows } from "../queries/records";
import type { Vault } from "./recordKinds";
import { readRecord } from "./records";
import { removeStrayFiles, writeSealed } from "./sealedFiles";

/** As much as `file-type` reads of a stream. */
const SNIFF_BYTES = 4100;

async function sniff(start: Buffer[]): Promise<FileMime> {
  const type = await fileTypeFromBuffer(Buffer.concat(start)).catch(() => undefined);
  const mime = FILE_MIMES.find((allowed) => allowed === type?.mime);
  if (!mime) throw new ApiError("UNSUPPORTED_TYPE");
  return mime;
}

/** Seals an upload as it arrives, and stops at the first sign that it is too large or of the wrong type. */
async function receive(
  context: Basics,
  vault: Vault,
  key: string,
  upload: AsyncIterable<Buffer>,
): Promise<FileFacts> {
  const start: Buffer[] = [];
  let mime: FileMime | undefined;
  let sizeBytes = 0;

  async function* inspect() {
    for await (const chunk of upload) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_BYTES) throw new ApiError("TOO_LARGE");
      if (!mime) start.push(chunk);
      if (sizeBytes >= SNIFF_BYTES) mime ??= await sniff(start);
      yield chunk;
    }
  }
  await writeSealed(context, vault, key, inspect());
  return { mime: mime ?? (await sniff(start)), sizeBytes };
}

export async function storeUpload(
  context: Basics,
  vault: Vault,
  upload: AsyncIterable<Buffer>,
): Promise<RouteAnswer<"files.upload">> {
  const { pool } = context;
  const accountId = vault.account.id;
  const key = randomUUID();
  await insertStray(pool, key, vault.now + DAY_MS);
  try {
    const facts = await receive(context, vault, key, upload);
    await transaction(pool, async (db) => {
      await takeTurn(db, `files ${accountId}`);
      const total = (await sumFileBytes(db, accountId)) + facts.sizeBytes;
      if (total > MAX_ACCOUNT_FILE_BYTES) throw new ApiError("LIMIT_REACHED");
      await insertFile(db, accountId, { key, ...facts }, vault.now);
    });
    return { fileKey: key, ...facts };
  } catch (error) {
    await abandonStray(pool, key);
    await removeStrayFiles(context);
    throw error;
  }
}

export interface OpenFile extends FileRow {
  document: LockerDocument | null;
}

/** Refuses another account's file, and a held document's. */
export async function openFile(db: Db, vault: Vault, key: string): Promise<OpenFile> {
  const [file] = await findFiles(db, vault.account.id, [key]);
  if (!file) throw new ApiError("NOT_FOUND");
  return {
    ...file,
    document: file.documentId ? await readRecord(db, vault, "documents", file.documentId) : null,
  };
}

export async function nameFile(db: Db, vault: Vault, { key, mime, document }: OpenFile): Promise<string> {
  if (!document) return unfiledName(mime);
  const names = nameFiles({
    members: await listRows(db, vault.account.id, "members"),
    documents: await listRows(db, vault.account.id, "documents"),
  });
  return names.fileName(document, document.fileKeys.indexOf(key), mime);
}
