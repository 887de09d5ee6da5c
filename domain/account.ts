import { z } from "zod";
import { digitCode, email, id, instant, line, optional, typedPhone } from "./fields";
import { SIGN_IN_CODE_DIGITS } from "./limits";

export const CLIENTS = ["phone", "web", "console"] as const;
export type Client = (typeof CLIENTS)[number];

export const accountFields = z.object({
  name: line(60, "Enter your name, so that contacts know who an alert is from."),
  country: z
    .string("Choose your country.")
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, "Choose your country."),
  phone: optional(typedPhone),
});

export const signUpFields = accountFields.extend({ email });
export const signInFields = z.object({ email, via: z.literal("backup").nullish() });
export const challengeSchema = z.object({ challengeId: id });
export const codeAnswerFields = challengeSchema.extend({ code: digitCode(SIGN_IN_CODE_DIGITS) });
export const backupFields = z.object({ address: line(320, "Enter an email address or a mobile number.") });

export const signedInSchema = z.object({
  token: z.string(),
  hasPin: z.boolean(),
  /** Null for staff. */
  accountId: id.nullable(),
});

export const accountSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  country: z.string(),
  phone: z.string().nullable(),
  backupAddress: z.string().nullable(),
  assistantId: z.string(),
  createdAt: instant,
  deleteRequestedAt: instant.nullable(),
});

/** All that a locked session may know. */
export const sessionSchema = z.object({
  accountId: id,
  /** 0 until the first PIN is set; one more at each change, reset or undo. */
  pinVersion: z.int(),
  /** This session can never unlock again. */
  pinExhausted: z.boolean(),
  lockedUntil: instant.nullable(),
  heldUntil: instant.nullable(),
  /** How many people an alert without `contactIds` would reach. */
  alertRecipients: z.int(),
  serverTime: instant,
});

export const signedInDeviceSchema = z.object({
  id,
  client: z.enum(CLIENTS),
  deviceName: z.string(),
  createdAt: instant,
  lastSeenAt: instant,
  current: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
