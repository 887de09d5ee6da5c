import { invalidField, parseInput } from "@domain/errors";
import { describeFiles, isPaymentCard, summariseDocument } from "@domain/recordRules";
import { type Category, documentFields, type DocumentSummary } from "@domain/records";
import type { NewEdit } from "@/services/family/family";
import type { Draft } from "../drafts";
import type { Identity } from "./memberForm";
import { readAll } from "./readAll";

export interface DocumentValues extends Identity {
  memberId: string;
  front: string | null;
  back: string | null;
  title: string;
  category: Category | null;
  /** Null until typed in. A phone with no signal cannot read what is stored, and must not erase it. */
  number: string | null;
  expiry: string;
  notes: string | null;
}

export function documentValues(
  document: Partial<DocumentSummary> & Pick<DocumentValues, "id" | "memberId">,
): DocumentValues {
  const { id, memberId, updatedAt = "", title = "", category = null, expiry, fileKeys = [] } = document;
  const [front = null, back = null] = fileKeys;
  return {
    id,
    memberId,
    updatedAt,
    front,
    back,
    title,
    category,
    number: null,
    expiry: expiry ?? "",
    notes: null,
  };
}

export function documentEdit(
  { values, files }: Draft<DocumentValues>,
  existing: DocumentSummary | undefined,
  now: string,
): NewEdit {
  const fileKeys = [values.front, values.back].filter((key) => key !== null);
  // The server will give the exact type and size. Until then a stored file counts as its share of the whole.
  const storedFile = {
    mime: existing?.mime ?? "image/jpeg",
    sizeBytes: Math.round((existing?.sizeBytes ?? 0) / (existing?.fileKeys.length || 1)),
  };
  const factsOf = (key: string) =>
    files[key] ? { mime: files[key].mime, sizeBytes: files[key].bytes.length } : storedFile;

  const [{ number, notes, ...fields }, contents] = readAll(
    () =>
      parseInput(documentFields, {
        ...values,
        number: values.number ?? undefined,
        notes: values.notes ?? undefined,
      }),
    () => {
      if (values.back && !values.front) throw invalidField("front", "Add the front too, or remove the back.");
      return describeFiles(fileKeys.map(factsOf));
    },
  );

  // Notes that nobody touched are still known, unless they are a payment card's.
  const knownNotes = notes === undefined ? existing?.notes : notes;
  const record = summariseDocument({
    ...{ ...fields, ...contents, fileKeys, id: values.id, updatedAt: values.updatedAt },
    notes: knownNotes,
    hasNumber: number === undefined ? Boolean(existing?.hasNumber) : number !== null,
    createdAt: existing?.createdAt ?? now,
    held: false,
  });
  return {
    kind: "documents",
    action: "put",
    record,
    secrets: isPaymentCard(record) ? { number, notes: knownNotes } : { number },
  };
}
