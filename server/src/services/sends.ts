import pLimit from "p-limit";
import type { AssistantAction, ConsoleDocument } from "@domain/assistant";
import { ApiError } from "@domain/errors";
import { type FileNames, nameFiles } from "@domain/fileNames";
import { readEmail, readPhone } from "@domain/phone";
import type { ParsedInput } from "@domain/routes";
import { formatBytes } from "@domain/text";
import type { Context } from "../context";
import { SendFailure, toSendFailure } from "../delivery/failure";
import { mergeForFax } from "../delivery/fax";
import { coverNote } from "../messages/documents";
import { finishSend, listSends, logAction } from "../queries/assistantActions";
import { findFiles } from "../queries/files";
import { consoleDocuments, type OpenCall } from "./calls";
import { readFamily } from "./family";
import type { Vault } from "./recordKinds";
import { requireNotHeld } from "./records";
import { readSealed } from "./sealedFiles";

/** Encoded for mail this comes to 25 MB, the most that common mailboxes take. */
const MAX_SEND_BYTES = 18_000_000;
// A send holds its files in memory.
const inTurn = pLimit(4);

interface Parcel {
  vault: Vault;
  documents: ConsoleDocument[];
  names: FileNames;
  destination: string;
}

function requireSendable(bytes: number) {
  if (bytes <= MAX_SEND_BYTES) return;
  throw new SendFailure(
    `Too large to send: ${formatBytes(bytes)}, and the limit is ${formatBytes(MAX_SEND_BYTES)}. Send fewer at a time`,
  );
}

function loadEnclosures(context: Context, { vault, documents, names }: Parcel) {
  const empty = documents.find(({ fileKeys }) => fileKeys.length === 0);
  if (empty) throw new SendFailure(`"${empty.title}" has no picture or PDF to send`);
  requireSendable(documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));

  return Promise.all(
    documents.map(async (document) => {
      const rows = await findFiles(context.pool, vault.account.id, document.fileKeys);
      if (rows.length < document.fileKeys.length)
        throw new SendFailure(`"${document.title}" was just changed`);
      const files = rows.map(async ({ key, mime }, side) => ({
        mime,
        filename: names.fileName(document, side, mime),
        content: await readSealed(context, vault, key),
      }));
      return { title: document.title, files: await Promise.all(files) };
    }),
  );
}

async function sendEmail(context: Context, parcel: Parcel) {
  const attachments = (await loadEnclosures(context, parcel))
    .flatMap(({ files }) => files)
    .map(({ mime, ...file }) => ({ ...file, contentType: mime }));
  const note = coverNote(parcel.vault.account.name, parcel.documents);
  await context.mailer.sendDocuments(parcel.destination, { ...note, attachments });
}

async function sendFax(context: Context, parcel: Parcel) {
  const { FAX_ADDRESS, FAX_SUBJECT } = context.config;
  if (!FAX_ADDRESS) throw new SendFailure("Faxes are not set up on this server");
  const content = await mergeForFax(context, await loadEnclosures(context, parcel));
  requireSendable(content.length);

  const fill = (template: string) => template.replaceAll("{digits}", parcel.destination.slice(1));
  const { subject, text } = coverNote(parcel.vault.account.name, parcel.documents);
  await context.mailer.sendDocuments(fill(FAX_ADDRESS), {
    subject: FAX_SUBJECT ? fill(FAX_SUBJECT) : subject,
    text,
    attachments: [{ filename: "Documents.pdf", contentType: "application/pdf", content }],
  });
}

/** Logs the send, then makes it. A repeat finds its id logged, and only reports how the first one stands. */
export async function sendDocuments(
  context: Context,
  { call, vault, actor }: OpenCall,
  { id, documentIds, channel, destination: stated }: ParsedInput<"console.send">["body"],
): Promise<AssistantAction> {
  const { pool, log } = context;
  const destination =
    channel === "email" ? readEmail(stated, "destination") : readPhone(stated, call.country, "destination");
  const family = await readFamily(pool, vault);
  const locker = consoleDocuments(family);
  const documents = [...new Set(documentIds)].map((documentId) => {
    const document = locker.find((candidate) => candidate.id === documentId);
    if (!document) throw new ApiError("NOT_FOUND");
    requireNotHeld(document);
    return document;
  });

  if (await logAction(pool, { ...actor, id, type: "send", documents, channel, destination }, vault.now)) {
    const parcel = { vault, documents, names: nameFiles(family), destination };
    const error = await inTurn(channel === "email" ? sendEmail : sendFax, context, parcel).then(
      () => null,
      (err: unknown) => {
        log.warn({ err, channel }, "an assistant's send failed");
        return `${toSendFailure(err).message}.`;
      },
    );
    await finishSend(pool, id, error);
  }
  const action = (await listSends(pool, call.id)).find((send) => send.id === id);
  if (!action) throw new ApiError("NOT_FOUND");
  return action;
}
