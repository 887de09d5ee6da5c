import { MEMBER_PARTS } from "@domain/family";
import type { Contact, HealthItem, LockerDocument, Member, RecordKind } from "@domain/records";
import { type Db, query, queryFirst, queryOne } from "../db";

/** Sealed values are base64 here. */
interface Rows {
  members: Member;
  healthItems: HealthItem;
  contacts: Contact;
  documents: Omit<LockerDocument, "number" | "notes" | "hasNumber" | "held"> & {
    sealedNumber: string | null;
    sealedNotes: string | null;
  };
  passwords: { id: string; service: string; sealedFields: string; createdAt: string; updatedAt: string };
}

export type RowOf<Kind extends RecordKind> = Rows[Kind];

/** Tables without encrypted columns stay JSON text, which a response can include without parsing. */
interface FamilyRow {
  membersJson: string;
  healthItemsJson: string;
  contactsJson: string;
  documents: RowOf<"documents">[];
  passwordCount: number;
}

export interface RecordAddress<Kind extends RecordKind = RecordKind> {
  accountId: string;
  kind: Kind;
  id: string;
}

const columnOf = (field: string) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

function readingOf(field: string): string {
  const column = columnOf(field);
  if (field.endsWith("At")) return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return field.startsWith("sealed") ? `encode(${column}, 'base64')` : column;
}

/** The statements for one kind of record. Rows are read as JSON, so that one query can bring a family. */
function defineTable(name: string, fieldNames: string, order = "position") {
  const fields = ["id", "updatedAt", ...fieldNames.split(/\s+/)];
  const written = fields.filter((field) => field !== "createdAt");
  const columns = written.map(columnOf);
  const values = written.map((field, index) =>
    field.startsWith("sealed") ? `decode($${index + 3}, 'base64')` : `$${index + 3}`,
  );
  const select = `SELECT ${fields.map((field) => `${readingOf(field)} AS "${field}"`)} FROM ${name}`;
  return {
    name,
    written,
    one: `(SELECT to_json(r) FROM (${select} WHERE account_id = $1 AND id = $2) r)`,
    all: `to_json(ARRAY(SELECT r FROM (${select} WHERE account_id = $1 ORDER BY ${order}) r))`,
    save: `INSERT INTO ${name} (account_id, created_at, ${columns}) VALUES ($1, $2, ${values})
      ON CONFLICT (id) DO UPDATE SET ${columns.slice(1).map((column) => `${column} = excluded.${column}`)}
      WHERE ${name}.account_id = $1 RETURNING id`,
  };
}

const TABLES = {
  members: defineTable(
    "members",
    `kind name dateOfBirth heightCm weightKg marks photoKey bloodType insurer policyNumber physician
     lastPhysical sortOrder`,
    "sort_order, position",
  ),
  healthItems: defineTable("health_items", "memberId type text detail"),
  contacts: defineTable("contacts", "memberId name relation phone email alertDefault"),
  documents: defineTable(
    "documents",
    "memberId title category expiry sealedNumber sealedNotes fileKeys mime sizeBytes createdAt",
  ),
  passwords: defineTable("passwords", "service sealedFields createdAt"),
};

export async function listRows<Kind extends RecordKind>(
  db: Db,
  accountId: string,
  kind: Kind,
): Promise<RowOf<Kind>[]> {
  return (await queryOne<{ rows: RowOf<Kind>[] }>(db, `SELECT ${TABLES[kind].all} AS rows`, [accountId]))
    .rows;
}

const SELECT_FAMILY = `SELECT
  ${TABLES.members.all}::text AS members_json,
  ${TABLES.healthItems.all}::text AS health_items_json,
  ${TABLES.contacts.all}::text AS contacts_json,
  ${TABLES.documents.all} AS documents,
  (SELECT count(*) FROM passwords WHERE account_id = $1) AS password_count`;

/** A single statement, so all tables are read from one snapshot. */
export function selectFamily(db: Db, accountId: string): Promise<FamilyRow> {
  return queryOne(db, SELECT_FAMILY, [accountId]);
}

/** All that is known of an id. `isForeign`: it names another account's record. */
export function findHistory<Kind extends RecordKind>(
  db: Db,
  { accountId, kind, id }: RecordAddress<Kind>,
): Promise<{ row: RowOf<Kind> | null; deletedAt: string | null; isForeign: boolean }> {
  return queryOne(
    db,
    `SELECT ${TABLES[kind].one} AS row,
       (SELECT deleted_at FROM delete_markers WHERE account_id = $1 AND id = $2 AND kind = $3) AS deleted_at,
       EXISTS (SELECT FROM ${TABLES[kind].name} WHERE id = $2 AND account_id <> $1) AS is_foreign`,
    [accountId, id, kind],
  );
}

/** False if another account has the id. */
export async function saveRow<Kind extends RecordKind>(
  db: Db,
  { accountId, kind }: RecordAddress<Kind>,
  row: RowOf<Kind>,
  createdAt: string,
): Promise<boolean> {
  const { save, written } = TABLES[kind];
  const values = written.map((field) => Reflect.get(row, field));
  return (await queryFirst(db, save, [accountId, createdAt, ...values])) !== null;
}

/** How many others of its kind the account holds, or that member if one is given. */
export async function countOthers(db: Db, record: RecordAddress, memberId?: string): Promise<number> {
  const { count } = await queryOne<{ count: number }>(
    db,
    `SELECT count(*) FROM ${TABLES[record.kind].name} WHERE account_id = $1 AND id <> $2
     ${memberId ? "AND member_id = $3" : ""}`,
    [record.accountId, record.id, ...(memberId ? [memberId] : [])],
  );
  return count;
}

interface Stamp {
  kind: RecordKind;
  id: string;
  updatedAt: string;
}

export function listMemberParts(db: Db, accountId: string, memberId: string): Promise<Stamp[]> {
  const selects = MEMBER_PARTS.map(
    (kind) =>
      `SELECT '${kind}' AS kind, id, updated_at FROM ${TABLES[kind].name} WHERE account_id = $1 AND member_id = $2`,
  );
  return query(db, selects.join(" UNION ALL "), [accountId, memberId]);
}

/** Deletes the record, whose parts and files go by cascade, and leaves a marker for it and for each part. */
export async function deleteRow(
  db: Db,
  record: RecordAddress,
  parts: Stamp[],
  deletedAt: string,
): Promise<void> {
  const marked = [record, ...parts];
  await query(
    db,
    `WITH deleted AS (DELETE FROM ${TABLES[record.kind].name} WHERE account_id = $1 AND id = $2)
     INSERT INTO delete_markers (account_id, kind, id, deleted_at)
     SELECT $1, kind, id, $5 FROM unnest($3::text[], $4::uuid[]) marked (kind, id)
     ON CONFLICT (account_id, kind, id) DO UPDATE SET deleted_at = greatest(delete_markers.deleted_at, $5)`,
    [record.accountId, record.id, marked.map(({ kind }) => kind), marked.map(({ id }) => id), deletedAt],
  );
}
