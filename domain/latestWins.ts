import { toInstant } from "./clock";

interface Stamped {
  updatedAt: string;
}

/** What the server knows of one id: the record, or when it was deleted, or neither. */
export interface History {
  record: Stamped | null;
  deletedAt: string | null;
}

export interface PutVerdict {
  applied: boolean;
  /** The edit replaces a change that its author had not seen. */
  overwrote: boolean;
  /** The stamp to store. */
  updatedAt: string;
}

/** A device whose clock runs ahead must not win every later conflict. */
export function clampStamp(stamp: string | undefined, now: number): string {
  return toInstant(stamp ? Math.min(Date.parse(stamp), now) : now);
}

/** The stamp for a new edit: now, but always later than every version that its author was looking at. */
export function stampAfter(seen: Stamped[], now: number): string {
  return toInstant(Math.max(now, ...seen.map(({ updatedAt }) => Date.parse(updatedAt) + 1)));
}

function differs(record: object, fields: object): boolean {
  return Object.entries(fields).some(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(Reflect.get(record, name)),
  );
}

/** The latest stamp wins. On a tie the later arrival does, so a repeat is applied; a delete beats both. */
export function judgePut(
  { record, deletedAt }: History,
  { updatedAt: claimed, baseUpdatedAt, ...fields }: Stamped & { baseUpdatedAt?: string | null },
  now: number,
): PutVerdict {
  const updatedAt = clampStamp(claimed, now);
  if (!record) return { applied: !deletedAt || updatedAt > deletedAt, overwrote: false, updatedAt };
  const applied = updatedAt >= record.updatedAt;
  const unseen = Boolean(baseUpdatedAt) && baseUpdatedAt !== record.updatedAt;
  return { applied, overwrote: applied && unseen && differs(record, fields), updatedAt };
}

/** A delete removes nothing newer than itself: `doomed` is the record and all that would go with it. */
export function deleteWins(doomed: Stamped[], deletedAt: string): boolean {
  return doomed.every((record) => record.updatedAt <= deletedAt);
}
