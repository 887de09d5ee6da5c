import { randomUUID } from "node:crypto";
import type { FamilyKind } from "@domain/family";
import type { FileMime } from "@domain/records";
import type { FileData } from "@/services/device";
import type { NewEdit } from "@/services/family/family";
import { contactEdit, contactValues } from "@/state/forms/contactForm";
import { documentEdit, documentValues } from "@/state/forms/documentForm";
import { memberEdits, memberValues } from "@/state/forms/memberForm";

// What each form hands to `family.save`, read by the forms' own readers.

export interface Saving {
  id: string;
  edits: NewEdit[];
  files?: Record<string, FileData>;
}

/** A file whose content says which one it is. */
export const fileOf = (content: string, mime: FileMime = "image/jpeg"): FileData => ({
  mime,
  bytes: new TextEncoder().encode(content),
});
export const textOf = ({ bytes }: FileData) => new TextDecoder().decode(bytes);

function fillIn(initial, typed: Record<string, unknown>) {
  const draft = { initial, values: { ...initial, ...typed }, files: {} };
  for (const [field, value] of Object.entries(typed)) {
    if (!value?.bytes) continue;
    draft.values[field] = randomUUID();
    draft.files[draft.values[field]] = value;
  }
  return draft;
}

export function memberForm(typed, member = { id: randomUUID(), kind: "person", sortOrder: 0 }): Saving {
  const draft = fillIn(memberValues(member), typed);
  return { id: member.id, edits: memberEdits(draft, Date.parse("2027-01-07")), files: draft.files };
}

export function healthForm({ memberId, ...typed }, item = { id: randomUUID(), memberId }): Saving {
  const record = { type: "allergy", detail: null, updatedAt: "", ...item, ...typed };
  return { id: item.id, edits: [{ kind: "healthItems", action: "put", record }] };
}

export function contactForm({ memberId, ...typed }, contact = { id: randomUUID(), memberId }): Saving {
  return { id: contact.id, edits: [contactEdit({ ...contactValues(contact), ...typed }, "US")] };
}

export function documentForm({ memberId, ...typed }, document?): Saving {
  const draft = fillIn(
    documentValues(document ?? { id: randomUUID(), memberId, category: "insurance" }),
    typed,
  );
  const edit = documentEdit(draft, document, "2027-01-07T00:00:00.000Z");
  return { id: edit.record.id, edits: [edit], files: draft.files };
}

export const deletion = (kind: FamilyKind, record): Saving => ({
  id: record.id,
  edits: [{ kind, action: "delete", record }],
});
