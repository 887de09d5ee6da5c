import { z } from "zod";
import { MINUTE_MS } from "./clock";
import { digitCode, id, instant, line, stripSeparators } from "./fields";
import { documentSummarySchema } from "./records";

export const ASSISTANT_ID_CHARS = 8;
/** No two of these look alike (0 and O, 1 and I) or sound alike on a bad line (B and D, M and N). */
export const ASSISTANT_ID_ALPHABET = "234679FHKLMQRTWXY";
export const ASSISTANT_CODE_DIGITS = 6;
export const CALL_LIFE_MS = 30 * MINUTE_MS;
export const MAX_DOCUMENTS_PER_SEND = 20;
export const SEND_CHANNELS = ["email", "fax"] as const;

export const assistantCodeSchema = z.object({
  assistantId: z.string(),
  code: z.string(),
  expiresAt: instant,
  /** The assistant line, or null where the operator has set none. */
  phone: z.string().nullable(),
});

export const callFields = z.object({
  assistantId: z
    .string()
    .overwrite(stripSeparators)
    .toUpperCase()
    .regex(
      new RegExp(`^[A-Z0-9]{${ASSISTANT_ID_CHARS}}$`),
      `Enter the ${ASSISTANT_ID_CHARS} letters and digits of the ID.`,
    ),
  code: digitCode(ASSISTANT_CODE_DIGITS),
});

export const callSchema = z.object({
  id,
  expiresAt: instant,
  assistantId: z.string(),
  holderName: z.string(),
  /** For reading a fax number that the caller states without its country code. */
  country: z.string(),
});

export const consoleDocumentSchema = documentSummarySchema
  .pick({
    id: true,
    memberId: true,
    title: true,
    category: true,
    fileKeys: true,
    mime: true,
    sizeBytes: true,
    held: true,
  })
  .extend({ memberName: z.string() });

export const sendFields = z.object({
  id,
  documentIds: z
    .array(id)
    .min(1, "Choose at least one document.")
    .max(MAX_DOCUMENTS_PER_SEND, `Send at most ${MAX_DOCUMENTS_PER_SEND} documents at a time.`),
  channel: z.enum(SEND_CHANNELS),
  destination: line(320, "Enter where the caller wants it sent."),
});

export const assistantActionSchema = z.object({
  id,
  type: z.enum(["opened", "refused", "viewed", "send"]),
  staffId: z.string(),
  documentIds: z.array(id),
  /** As they were called at the time, so that the log outlives a rename or a delete. */
  documentTitles: z.array(z.string()),
  channel: z.enum(SEND_CHANNELS).nullable(),
  destination: z.string().nullable(),
  /** A send is logged as `sending` before it leaves. Null for the other types. */
  status: z.enum(["sending", "sent", "failed"]).nullable(),
  error: z.string().nullable(),
  at: instant,
});

export type AssistantCode = z.infer<typeof assistantCodeSchema>;
export type AssistantAction = z.infer<typeof assistantActionSchema>;
export type Call = z.infer<typeof callSchema>;
export type ConsoleDocument = z.infer<typeof consoleDocumentSchema>;
export type SendChannel = (typeof SEND_CHANNELS)[number];

/** "482 916": easier to read out. */
export function inTwoHalves(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}
