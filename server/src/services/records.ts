import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { clampStamp, deleteWins, judgePut } from "@domain/latestWins";
import type { EditOf, RecordKind, RecordOf, SummaryOf } from "@domain/records";
import type { Basics } from "../context";
import { type Db, transaction } from "../db";
import { reviseAccount } from "../queries/accounts";
import { assignFiles, type FileOwner, findFiles } from "../queries/files";
import {
  countOthers,
  deleteRow,
  findHistory,
  listMemberParts,
  listRows,
  type RecordAddress,
  type RowOf,
  saveRow,
} from "../queries/records";
import { type Complete, KINDS, openVault, type Vault } from "./recordKinds";
import { removeStrayFiles } from "./sealedFiles";

export interface Saved<Kind extends RecordKind> {
  applied: boolean;
  overwrote: boolean;
  record: RecordOf<Kind> | null;
}

export function requireNotHeld(record: object | null): void {
  if (record && "held" in record && record.held) throw new ApiError("HELD_AFTER_RESET");
}

export function summariseRows<Kind extends RecordKind>(
  vault: Vault,
  kind: Kind,
  rows: RowOf<Kind>[],
): SummaryOf<Kind>[] {
  return rows.map((row) => KINDS[kind].toSummary(row, vault));
}

/** In full, secrets included. Held ones come closed. */
export async function listRecords<Kind extends RecordKind>(
  db: Db,
  vault: Vault,
  kind: Kind,
): Promise<RecordOf<Kind>[]> {
  return (await listRows(db, vault.account.id, kind)).map((row) => KINDS[kind].toRecord(row, vault));
}

/** Refuses another account's record, and a held one. */
async function openHistory<Kind extends RecordKind>(db: Db, vault: Vault, kind: Kind, id: string) {
  const { row, deletedAt, isForeign } = await findHistory(db, { accountId: vault.account.id, kind, id });
  if (isForeign) throw new ApiError("NOT_FOUND");
  const record = row ? KINDS[kind].toRecord(row, vault) : null;
  requireNotHeld(record);
  return { row, record, deletedAt };
}

export async function readRecord<Kind extends RecordKind>(
  db: Db,
  vault: Vault,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind>> {
  const { record } = await openHistory(db, vault, kind, id);
  if (!record) throw new ApiError("NOT_FOUND");
  return record;
}

/** An account's changes take turns, so each sees all before it: limits, stamps and file owners hold. */
async function changeRecords<Result>(
  context: Basics,
  { accountId, kind }: RecordAddress,
  change: (db: Db, vault: Vault) => Promise<Result>,
): Promise<Result> {
  const result = await transaction(context.pool, async (db) =>
    change(db, openVault(context, await reviseAccount(db, accountId))),
  );
  if (KINDS[kind].files) await removeStrayFiles(context);
  return result;
}

async function requireRoom(db: Db, vault: Vault, address: RecordAddress, record: object) {
  const memberId = "memberId" in record ? String(record.memberId) : undefined;
  if (memberId) await readRecord(db, vault, "members", memberId);
  const { limit } = KINDS[address.kind];
  if (limit && (await countOthers(db, address, limit.per === "member" ? memberId : undefined)) >= limit.max) {
    throw new ApiError("LIMIT_REACHED");
  }
}

/** The files, if each is the account's and belongs to this record or to none. */
async function requireFiles(db: Db, accountId: string, owner: FileOwner, keys: string[]) {
  const files = keys.length > 0 ? await findFiles(db, accountId, keys) : [];
  const usable = files.filter(
    ({ memberId, documentId }) =>
      [null, owner.memberId].includes(memberId) && [null, owner.documentId].includes(documentId),
  );
  if (usable.length < keys.length) throw new ApiError("FILE_MISSING");
  return usable;
}

function fillIn<Kind extends RecordKind>(kind: Kind, given: object, stored: object | null): Complete<Kind> {
  const blank = KINDS[kind].blank ?? {};
  const leftOut = Object.keys(blank).filter((field) => Reflect.get(given, field) === undefined);
  const kept = Object.fromEntries(leftOut.map((field) => [field, Reflect.get(stored ?? blank, field)]));
  return { ...given, ...kept } as Complete<Kind>;
}

export function saveRecord<Kind extends RecordKind>(
  context: Basics,
  address: RecordAddress<Kind>,
  typed: EditOf<Kind>,
): Promise<Saved<Kind>> {
  const { accountId, kind, id } = address;
  const rules = KINDS[kind];

  return changeRecords(context, address, async (db, vault) => {
    const history = await openHistory(db, vault, kind, id);
    const edit = rules.readEdit?.(typed, vault) ?? typed;
    const { applied, overwrote, updatedAt } = judgePut(history, edit, vault.now);
    if (!applied) return { applied, overwrote, record: history.record };

    const { baseUpdatedAt, ...fields } = edit as EditOf<RecordKind>;
    const record = fillIn(kind, { ...fields, id, updatedAt }, history.record);
    await requireRoom(db, vault, address, record);
    const owner = { memberId: null, documentId: null, ...(rules.files && { [rules.files.owner]: id }) };
    const keys = rules.files?.keysOf(record) ?? [];
    const files = await requireFiles(db, accountId, owner, keys);

    const row = rules.toRow(record, { vault, before: history.row, files });
    if (!(await saveRow(db, address, row, toInstant(vault.now)))) throw new ApiError("NOT_FOUND");
    // Housekeeping may have removed a week-old upload since it was checked above.
    if (rules.files && (await assignFiles(db, owner, keys)) < keys.length) throw new ApiError("FILE_MISSING");
    return { applied, overwrote, record: rules.toRecord(row, vault) };
  });
}

export function deleteRecord(
  context: Basics,
  address: RecordAddress,
  stamp: string | undefined,
): Promise<{ applied: boolean }> {
  const { accountId, kind, id } = address;

  return changeRecords(context, address, async (db, vault) => {
    const { record } = await openHistory(db, vault, kind, id);
    const parts = kind === "members" ? await listMemberParts(db, accountId, id) : [];
    if (parts.some((part) => part.kind === "documents")) {
      const documents = await listRecords(db, vault, "documents");
      documents.filter(({ memberId }) => memberId === id).forEach(requireNotHeld);
    }
    const deletedAt = clampStamp(stamp, vault.now);
    const applied = deleteWins(record ? [record, ...parts] : [], deletedAt);
    if (applied) await deleteRow(db, address, parts, deletedAt);
    return { applied };
  });
}
