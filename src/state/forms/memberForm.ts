import { parseInput } from "@domain/errors";
import type { Profile } from "@domain/family";
import { readHeightCm, readWeightKg } from "@domain/measures";
import { requirePastDates } from "@domain/recordRules";
import { healthItemFields, type HealthType, memberFields, type MemberKind } from "@domain/records";
import { z } from "zod";
import type { NewEdit } from "@/services/family/family";
import type { Draft } from "../drafts";
import { readAll } from "./readAll";
import { textValues } from "./textValues";

const TEXT_FIELDS = [
  "name",
  "dateOfBirth",
  "heightCm",
  "weightKg",
  "marks",
  "bloodType",
  "insurer",
  "policyNumber",
  "physician",
  "lastPhysical",
] as const;

type TextValues = Record<(typeof TEXT_FIELDS)[number], string>;

/** A record's id, and the stamp of the version being edited: "" for a new one. */
export interface Identity {
  id: string;
  updatedAt: string;
}

export interface HealthRow extends Identity {
  type: HealthType;
  text: string;
  detail: string;
}

export interface MemberValues extends Identity, TextValues {
  kind: MemberKind;
  sortOrder: number;
  photoKey: string | null;
  health: HealthRow[];
}

export function memberValues(
  member: Partial<Profile["member"]> & Pick<MemberValues, "id" | "kind" | "sortOrder">,
  healthItems: Profile["healthItems"] = [],
): MemberValues {
  const { id, kind, sortOrder, updatedAt = "", photoKey = null } = member;
  const texts = textValues(member, TEXT_FIELDS);
  const health = healthItems.map((item) => ({ ...item, detail: item.detail ?? "" }));
  return { id, kind, sortOrder, updatedAt, photoKey, ...texts, health };
}

const isSame = (left: unknown, right: unknown) => JSON.stringify(left) === JSON.stringify(right);
const ownFields = ({ health, photoKey, ...fields }: MemberValues) => fields;

/** Only what the parent changed becomes an edit, so that it competes with as little as possible. */
export function memberEdits({ initial, values }: Draft<MemberValues>, now: number): NewEdit[] {
  const { id, updatedAt, photoKey } = values;
  const rows = values.health.filter((row) => row.text.trim() || row.detail.trim());
  const rowsById = Object.fromEntries(rows.map((row) => [row.id, { ...row, memberId: id }]));
  // A stored height is in centimetres, even a hamster's 7, which as typed would need its unit.
  const typedHeight =
    values.heightCm && values.heightCm === initial.heightCm ? `${values.heightCm} cm` : values.heightCm;

  const [fields, height, weight, { health }] = readAll(
    () => parseInput(memberFields.omit({ heightCm: true, weightKg: true }), values),
    () => parseInput(memberFields.pick({ heightCm: true }), { heightCm: readHeightCm(typedHeight) }),
    () => parseInput(memberFields.pick({ weightKg: true }), { weightKg: readWeightKg(values.weightKg) }),
    () => parseInput(z.object({ health: z.record(z.string(), healthItemFields) }), { health: rowsById }),
    () => requirePastDates(values, now),
  );

  const member = { ...fields, ...height, ...weight, id, updatedAt, photoKey: initial.photoKey };
  const healthEdit = (action: "put" | "delete", row: HealthRow): NewEdit => ({
    kind: "healthItems",
    action,
    record: { ...row, memberId: id, ...health[row.id] },
  });

  const edits: NewEdit[] = [];
  if (!isSame(ownFields(initial), ownFields(values)))
    edits.push({ kind: "members", action: "put", record: member });
  if (photoKey !== initial.photoKey) {
    edits.push({ kind: "members", action: "photo", record: { ...member, photoKey }, base: initial.photoKey });
  }
  return [
    ...edits,
    ...initial.health.filter((row) => !(row.id in health)).map((row) => healthEdit("delete", row)),
    ...rows
      .filter((row) => !initial.health.some((before) => isSame(before, row)))
      .map((row) => healthEdit("put", row)),
  ];
}
