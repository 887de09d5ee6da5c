import { type Family, FAMILY_KINDS, type FamilyKind, MEMBER_PARTS } from "@domain/family";
import type { Member } from "@domain/records";
import type { Stored } from "../storage/storedValues";

export type Edit = Stored<"edits">["queue"][number];
export type FamilyRecord = Edit["record"];
export type NotSaved = Stored<"edits">["notSaved"][number];
/** What the cache may not hold: a document's number, and a payment card's notes. */
export type EditSecrets = Stored<"editSecrets">[string];

export type Change = Pick<Edit, "kind" | "action" | "record">;

export function recordName(record: FamilyRecord): string {
  if ("name" in record) return record.name;
  return "title" in record ? record.title : record.text;
}

export function findRecord(family: Family, kind: FamilyKind, id: string): FamilyRecord | undefined {
  return (family[kind] as FamilyRecord[]).find((record) => record.id === id);
}

export function allRecords(family: Family): FamilyRecord[] {
  return FAMILY_KINDS.flatMap((kind): FamilyRecord[] => family[kind]);
}

/** The record with this id, or anything that belongs to it. */
export function isPartOf(id: string, record: FamilyRecord): boolean {
  return record.id === id || ("memberId" in record && record.memberId === id);
}

/** The files that must be on the server before this edit can go. */
export function filesOf({ action, record }: Change): string[] {
  if (action === "photo") return "photoKey" in record && record.photoKey ? [record.photoKey] : [];
  return action === "put" && "fileKeys" in record ? record.fileKeys : [];
}

function withChange(existing: FamilyRecord, { kind, action, record }: Change): FamilyRecord {
  if (kind !== "members") return record;
  const [fields, photo] = (action === "photo" ? [existing, record] : [record, existing]) as [Member, Member];
  return { ...fields, photoKey: photo.photoKey };
}

export function applyChange(family: Family, change: Change): Family {
  const { kind, action, record } = change;
  if (action === "delete") {
    const affected = kind === "members" ? [kind, ...MEMBER_PARTS] : [kind];
    const remaining = affected.map((name) => [
      name,
      family[name].filter((other) => !isPartOf(record.id, other)),
    ]);
    return { ...family, ...Object.fromEntries(remaining) };
  }
  if (findRecord(family, kind, record.id)) {
    return {
      ...family,
      [kind]: family[kind].map((other) => (other.id === record.id ? withChange(other, change) : other)),
    };
  }
  return action === "put" ? { ...family, [kind]: [...family[kind], record] } : family;
}

/** What the screens show: the server's snapshot with the queued edits laid over it. */
export function overlay(snapshot: Family, queue: Change[]): Family {
  return queue.reduce(applyChange, snapshot);
}
