import { randomUUID } from "node:crypto";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { type Family, FAMILY_KINDS, familySchema } from "@domain/family";
import { closeDocument, closePassword, isHeld } from "@domain/hold";
import { clampStamp, deleteWins, judgePut } from "@domain/latestWins";
import { MAX_FILE_BYTES } from "@domain/limits";
import { membershipAt } from "@domain/membership";
import { withReadPhone } from "@domain/phone";
import {
  describeFiles,
  isPaymentCard,
  placesLeft,
  requirePastDates,
  requirePicture,
  summariseDocument,
} from "@domain/recordRules";
import { RECORD_KINDS, type RecordKind, type SummaryOf } from "@domain/records";
import type { Call, Handlers, StoredRecord } from "./state";

type Reader = Pick<Call, "holder" | "now">;

/** What a new record has in the fields that an edit may leave out. */
const BLANKS = {
  members: { photoKey: null },
  documents: { number: null, notes: null, fileKeys: [], held: false },
  passwords: { ...closePassword({ id: "", service: "", updatedAt: "" }), held: false },
};

function show({ holder, now }: Reader, { kind, record, firstSavedAt }: StoredRecord) {
  if (!isHeld(firstSavedAt, holder.pin.resetAt, now)) return record;
  if (kind === "passwords") return closePassword(record);
  return isPaymentCard(record) ? closeDocument(record) : record;
}

export function listRecords<Kind extends RecordKind>(reader: Reader, kind: Kind): SummaryOf<Kind>[] {
  const records = [...reader.holder.records.values()]
    .filter((stored) => stored.kind === kind)
    .map((stored) => show(reader, stored));
  if (kind === "members") return records.sort((a, b) => a.sortOrder - b.sortOrder);
  return kind === "documents" ? records.map(summariseDocument) : records;
}

export function readFamily(reader: Reader): Family {
  return familySchema.parse({
    ...Object.fromEntries(FAMILY_KINDS.map((kind) => [kind, listRecords(reader, kind)])),
    account: reader.holder.account,
    membership: membershipAt(reader.holder.membership, reader.now),
    passwordCount: listRecords(reader, "passwords").length,
  });
}

function findOpen(reader: Reader, id: string) {
  const stored = reader.holder.records.get(id);
  if (stored && show(reader, stored).held) throw new ApiError("HELD_AFTER_RESET");
  return stored?.record ?? null;
}

function found<Value>(value: Value | null | undefined | false): Value {
  if (!value) throw new ApiError("NOT_FOUND");
  return value;
}

function dropFiles({ holder }: Call, ownerId: string, except: string[] = []) {
  for (const [key, file] of holder.files)
    if (file.ownerId === ownerId && !except.includes(key)) holder.files.delete(key);
}

function put(call: Call, kind: RecordKind, id: string, typed) {
  const { holder, now } = call;
  const before = findOpen(call, id);
  const edit = kind === "contacts" ? withReadPhone(typed, holder.account.country) : typed;
  const history = { record: before, deletedAt: holder.deletedAt.get(id) ?? null };
  const { updatedAt, ...verdict } = judgePut(history, edit, now);
  if (!verdict.applied) return { ...verdict, record: before };

  const record = { ...BLANKS[kind], ...before, ...edit, id, updatedAt };
  if (record.memberId) found(findOpen(call, record.memberId));
  const keys: string[] = record.fileKeys ?? (record.photoKey ? [record.photoKey] : []);
  const files = keys
    .flatMap((key) => holder.files.get(key) ?? [])
    .filter(({ ownerId = id }) => ownerId === id);
  if (files.length < keys.length) throw new ApiError("FILE_MISSING");
  const facts = files.map(({ mime, bytes }) => ({ mime, sizeBytes: bytes.length }));
  const firstSavedAt = holder.records.get(id)?.firstSavedAt ?? now;

  if (kind === "members") {
    requirePastDates(record, now);
    facts.forEach(requirePicture);
    const others = listRecords(call, kind).filter((other) => other.id !== id);
    if (placesLeft(others, record.kind) === 0) throw new ApiError("LIMIT_REACHED");
  }
  if (kind === "documents") {
    const createdAt = toInstant(firstSavedAt);
    Object.assign(record, describeFiles(facts), { hasNumber: record.number !== null, createdAt });
  }
  dropFiles(call, id, keys);
  for (const file of files) file.ownerId = id;
  holder.records.set(id, { kind, record, firstSavedAt });
  return { ...verdict, record };
}

function remove(call: Call, id: string, stamp: string | undefined) {
  const { records, deletedAt: markers } = call.holder;
  const doomed = [...records.values()]
    .filter(({ record }) => record.id === id || record.memberId === id)
    .map(({ record }) => found(findOpen(call, record.id)));
  const deletedAt = clampStamp(stamp, call.now);
  if (!deleteWins(doomed, deletedAt)) return { applied: false };
  for (const goneId of [id, ...doomed.map((record) => record.id)]) {
    records.delete(goneId);
    dropFiles(call, goneId);
    if (deletedAt > (markers.get(goneId) ?? "")) markers.set(goneId, deletedAt);
  }
  return { applied: true };
}

function openFile(call: Call, key: string) {
  const file = found(call.holder.files.get(key));
  return { ...file, owner: findOpen(call, file.ownerId ?? "") };
}

const verbsFor = (kind: RecordKind): Handlers => ({
  [`${kind}.list`]: (call) => ({ items: listRecords(call, kind) }),
  [`${kind}.get`]: (call) => found(findOpen(call, call.params.id)),
  [`${kind}.put`]: (call) => put(call, kind, call.params.id, call.body),
  [`${kind}.delete`]: (call) => remove(call, call.params.id, call.query.updatedAt),
});

export const recordHandlers: Handlers = {
  ...Object.assign({}, ...RECORD_KINDS.map(verbsFor)),
  "family.get": readFamily,

  "files.upload"({ holder, body: { bytes, mime } }) {
    if (bytes.length > MAX_FILE_BYTES) throw new ApiError("TOO_LARGE");
    const fileKey = randomUUID();
    holder.files.set(fileKey, { bytes, mime });
    return { fileKey, mime, sizeBytes: bytes.length };
  },
  "files.get": (call) => openFile(call, call.params.key),
  "files.preview"(call) {
    const file = openFile(call, call.params.key);
    return found(file.mime !== "application/pdf" && !isPaymentCard(file.owner ?? {}) && file);
  },
};
