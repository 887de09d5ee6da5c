import { Readable } from "node:stream";
import type { FastifyRequest } from "fastify";
import { ApiError, invalidField } from "@domain/errors";
import { unfiledName } from "@domain/fileNames";
import { MAX_FILE_BYTES } from "@domain/limits";
import { isPaymentCard } from "@domain/recordRules";
import type { Context } from "../context";
import { nameFile, type OpenFile, openFile, storeUpload } from "../services/files";
import { openVault, type Vault } from "../services/recordKinds";
import { readPreview, streamSealed } from "../services/sealedFiles";
import type { Download, Handlers } from "./handler";

// The parser cuts a file at its limit without a word. One byte more lets `storeUpload` see that it is over.
const UPLOAD_LIMITS = { fileSize: MAX_FILE_BYTES + 1, fieldSize: 1000, parts: 10 };

async function* readUpload(request: FastifyRequest): AsyncGenerator<Buffer> {
  const unreadable = () => invalidField("file", 'Send one whole file, as the multipart field "file".');
  try {
    const part = await request.file({ limits: UPLOAD_LIMITS });
    if (part?.fieldname !== "file") throw unreadable();
    yield* part.file;
  } catch {
    throw unreadable();
  }
}

export async function downloadOf(context: Context, vault: Vault, file: OpenFile): Promise<Download> {
  const name = await nameFile(context.pool, vault, file);
  const content = Readable.from(streamSealed(context, vault, file.key), { objectMode: false });
  return { name, mime: file.mime, sizeBytes: file.sizeBytes, content };
}

export function fileHandlers(context: Context): Handlers<"files."> {
  return {
    "files.upload": ({ caller, request }) =>
      storeUpload(context, openVault(context, caller.account), readUpload(request)),

    async "files.get"({ caller, params }) {
      const vault = openVault(context, caller.account);
      return downloadOf(context, vault, await openFile(context.pool, vault, params.key));
    },

    async "files.preview"({ caller, params }) {
      const vault = openVault(context, caller.account);
      const { mime, document } = await openFile(context.pool, vault, params.key);
      if (mime === "application/pdf" || (document && isPaymentCard(document))) {
        throw new ApiError("NOT_FOUND", { message: "PDFs and payment cards have no preview." });
      }
      const content = await readPreview(context, vault, params.key);
      return { name: unfiledName("image/jpeg"), mime: "image/jpeg", sizeBytes: content.length, content };
    },
  };
}
