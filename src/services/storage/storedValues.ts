import { sessionSchema } from "@domain/account";
import { ALERT_KINDS, alertFields, CHANNELS } from "@domain/alert";
import { FAMILY_KINDS, familySchema } from "@domain/family";
import {
  contactSchema,
  documentSummarySchema,
  FILE_MIMES,
  healthItemSchema,
  memberSchema,
} from "@domain/records";
import { z } from "zod";

// Everything that a device keeps for an account, but for its files. A later release must still read
// what these schemas wrote, so add only optional fields, or migrate.

const editSchema = z.object({
  editId: z.string(),
  kind: z.enum(FAMILY_KINDS),
  /** A member's photo is an edit of its own, so that its upload holds nothing else up. */
  action: z.enum(["put", "photo", "delete"]),
  /** The record as the edit leaves it. Its `updatedAt` is the edit's stamp. */
  record: z.union([memberSchema, healthItemSchema, contactSchema, documentSummarySchema]),
  /** What the parent saw before editing: the record's stamp, or the photo's key. */
  base: z.string().nullable(),
});

/** No more than the server takes: it would refuse the whole alert. iOS gives -1 for an unknown accuracy. */
export const fixSchema = z.object({
  lat: alertFields.shape.lat.unwrap().unwrap(),
  lng: alertFields.shape.lng.unwrap().unwrap(),
  accuracyM: alertFields.shape.accuracyM.unwrap().catch(null),
  takenAt: z.number(),
  coarse: z.boolean(),
});

const outgoingAlertSchema = z.object({
  id: z.string(),
  kind: z.enum(ALERT_KINDS),
  message: z.string(),
  channels: z.array(z.enum(CHANNELS)),
  contactIds: z.array(z.string()).nullable(),
  raisedAt: z.number(),
  fix: fixSchema.nullable(),
  /** An `accepted` alert is kept only to be repeated, once its `unsyncedContactIds` reach the server. */
  phase: z.enum(["locating", "sending", "queued", "accepted", "failed"]),
  unsyncedContactIds: z.array(z.string()),
  error: z.string().nullable(),
});

interface StoredValue {
  /** `secrets` is the keychain. The other two are sealed under a key that is kept there. */
  place: "secrets" | "cache" | "files";
  /** Work that the server has not got yet outlives a remote sign-out, for the same account's return. */
  unsent: boolean;
  schema: z.ZodType;
}

export const STORED_VALUES = {
  pin: {
    place: "secrets",
    unsent: false,
    schema: z.object({
      /** Null until this device has seen the PIN accepted. */
      pinVersion: z.int().nullable(),
      verifier: z.object({ salt: z.string(), hash: z.string() }).nullable(),
      tries: z.object({ failures: z.int(), lockedUntil: z.number().nullable() }),
      /** Wrong entries that the server has not heard of. */
      offlineFailures: z.int(),
    }),
  },
  lockAfterMs: { place: "secrets", unsent: false, schema: z.number() },
  session: {
    place: "secrets",
    unsent: false,
    schema: z.object({ facts: sessionSchema.nullable(), clockOffsetMs: z.number() }),
  },
  family: {
    place: "cache",
    unsent: false,
    schema: z.object({
      family: familySchema,
      etag: z.string().nullable(),
      /** Records whose last change, or delete, was this device's. */
      ownIds: z.array(z.string()),
    }),
  },
  edits: {
    place: "cache",
    unsent: true,
    schema: z.object({
      queue: z.array(editSchema),
      notSaved: z.array(z.object({ reason: z.string(), edits: z.tuple([editSchema], editSchema) })),
      /** For each file that an edit brought, the key that the server gave it; null until uploaded. */
      uploads: z.record(z.string(), z.string().nullable()),
    }),
  },
  editSecrets: {
    place: "files",
    unsent: true,
    schema: z.record(z.string(), z.object({ number: z.string().nullish(), notes: z.string().nullish() })),
  },
  conflicts: {
    place: "cache",
    unsent: false,
    schema: z.array(
      z.object({
        /** `lost` and `notDeleted`: a later change stands. `replaced`: one came after this device's. */
        outcome: z.enum(["overwrote", "lost", "notDeleted", "replaced"]),
        names: z.array(z.string()),
      }),
    ),
  },
  alerts: { place: "cache", unsent: true, schema: z.array(outgoingAlertSchema) },
  /** The form that opened the camera, in case Android ends the app meanwhile. */
  interruptedForm: {
    place: "files",
    unsent: false,
    schema: z.object({
      address: z.string(),
      field: z.string(),
      initial: z.record(z.string(), z.unknown()),
      values: z.record(z.string(), z.unknown()),
      files: z.array(z.object({ key: z.string(), mime: z.enum(FILE_MIMES), base64: z.string() })),
    }),
  },
} as const satisfies Record<string, StoredValue>;

export type StoredName = keyof typeof STORED_VALUES;
export type Stored<Name extends StoredName> = z.infer<(typeof STORED_VALUES)[Name]["schema"]>;

/** The few plain strings that belong to the device rather than to an account. */
export const DEVICE_KEYS = {
  token: "kinflare.token",
  staffToken: "kinflare.staff-token",
  /** Whose token it is. Set once that account has a PIN. */
  accountId: "kinflare.account",
  clearClipboardAt: "kinflare.clear-clipboard-at",
} as const;
