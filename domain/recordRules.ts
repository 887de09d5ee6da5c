import { DAY_MS, toInstant } from "./clock";
import { invalidField } from "./errors";
import { MEMBER_LIMITS } from "./limits";
import {
  type DocumentSummary,
  type FileMime,
  type LockerDocument,
  type Member,
  MEMBER_KINDS,
  type MemberKind,
  type PasswordEntry,
  type PasswordSummary,
} from "./records";

export function placesLeft(members: Pick<Member, "kind">[], kind: MemberKind): number {
  return Math.max(0, MEMBER_LIMITS[kind] - members.filter((member) => member.kind === kind).length);
}

export function kindsWithRoom(members: Pick<Member, "kind">[]): MemberKind[] {
  return MEMBER_KINDS.filter((kind) => placesLeft(members, kind) > 0);
}

/** Refuses a birth or a check-up in the future. It is already tomorrow somewhere, so a day is allowed. */
export function requirePastDates(member: Pick<Member, "dateOfBirth" | "lastPhysical">, now: number): void {
  const latestDate = toInstant(now + DAY_MS).slice(0, 10);
  for (const field of ["dateOfBirth", "lastPhysical"] as const) {
    if ((member[field] ?? "") > latestDate) throw invalidField(field, "This date is in the future.");
  }
}

export interface FileFacts {
  mime: FileMime;
  sizeBytes: number;
}

/** A document's type and size, from its files. Refuses a PDF beside another file. */
export function describeFiles(files: FileFacts[]): Pick<LockerDocument, "mime" | "sizeBytes"> {
  if (files.length > 1 && files.some((file) => file.mime === "application/pdf")) {
    throw invalidField("fileKeys", "A document holds a front and a back, or one PDF.");
  }
  return { mime: files[0]?.mime ?? null, sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0) };
}

export function requirePicture(photo: FileFacts): void {
  if (photo.mime === "application/pdf")
    throw invalidField("photoKey", "A photo must be a JPEG or PNG picture.");
}

/** Payment cards get no preview and no offline copy, and are held after a PIN reset. */
export function isPaymentCard(document: Pick<LockerDocument, "category">): boolean {
  return document.category === "payment_card";
}

/** A document as lists and the phone's cache hold it. */
export function summariseDocument({
  number,
  notes,
  ...summary
}: DocumentSummary & { number?: string | null }): DocumentSummary {
  return isPaymentCard(summary) ? summary : { ...summary, notes };
}

export function summarisePassword({
  secret,
  pinCode,
  securityCode,
  ...summary
}: PasswordEntry): PasswordSummary {
  return summary;
}
