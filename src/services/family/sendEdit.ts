import { ApiError } from "@domain/errors";
import type { DocumentSummary, Member } from "@domain/records";
import { summariseDocument } from "@domain/recordRules";
import type { Backend } from "../api/backend";
import type { EditQueue } from "./editQueue";
import type { Edit, FamilyRecord } from "./edits";

export interface Outcome {
  /** False when a later change from another device stands. */
  applied: boolean;
  overwrote: boolean;
  /** The server's record afterwards: null if it has none, undefined if it did not say. */
  record: FamilyRecord | null | undefined;
}

/** Sets the photo on the server's own version of the member, under its stamp, so no other field can lose. */
async function sendPhoto(
  backend: Backend,
  id: string,
  photoKey: string | null,
  replaces: string | null,
): Promise<Outcome> {
  const current = await backend.call("members.get", { params: { id } });
  const { applied, record } = await backend.call("members.put", {
    params: { id },
    body: { ...current, photoKey },
  });
  // The member changed between the two calls. The queue tries again.
  if (!applied) throw new ApiError("UNAVAILABLE");
  return { applied, record, overwrote: ![replaces, photoKey].includes(current.photoKey) };
}

export async function sendEdit(backend: Backend, queue: EditQueue, edit: Edit): Promise<Outcome> {
  const { kind, action, record, base } = edit;
  const params = { id: record.id };

  if (action === "delete") {
    const { applied } = await backend.call(`${kind}.delete`, {
      params,
      query: { updatedAt: record.updatedAt },
    });
    return { applied, overwrote: false, record: applied ? null : undefined };
  }
  if (action === "photo") {
    const { photoKey } = record as Member;
    return sendPhoto(
      backend,
      record.id,
      photoKey && queue.serverKey(photoKey),
      base && queue.serverKey(base),
    );
  }
  if (kind === "documents") {
    const document = record as DocumentSummary;
    const secrets = queue.store.getState().secrets[edit.editId];
    const body = {
      ...document,
      ...secrets,
      fileKeys: document.fileKeys.map(queue.serverKey),
      baseUpdatedAt: base,
    };
    const answer = await backend.call("documents.put", { params, body });
    return { ...answer, record: answer.record && summariseDocument(answer.record) };
  }
  // A photo that is left out stays as it is.
  return backend.call(`${kind}.put`, {
    params,
    body: { ...(record as Member), photoKey: undefined, baseUpdatedAt: base },
  });
}
