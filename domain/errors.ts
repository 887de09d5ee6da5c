import { z } from "zod";

export const ERROR_STATUS = {
  INVALID_REQUEST: 400,
  WRONG_CODE: 400,
  NO_RECIPIENTS: 400,
  SIGN_IN_REQUIRED: 401,
  WRONG_PIN: 403,
  PIN_EXHAUSTED: 403,
  MEMBERSHIP_EXPIRED: 403,
  HELD_AFTER_RESET: 403,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  LIMIT_REACHED: 409,
  PIN_CHANGED: 409,
  FILE_MISSING: 409,
  TOO_LARGE: 413,
  UNSUPPORTED_TYPE: 415,
  LOCKED: 423,
  PIN_LOCKOUT: 429,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

const MESSAGES: Record<ErrorCode, string> = {
  INVALID_REQUEST: "Some details need another look.",
  WRONG_CODE: "That code is wrong, used or too old. Check it, or ask for a new one.",
  NO_RECIPIENTS: "Nobody can be reached. Choose a contact with a phone number or an email address.",
  SIGN_IN_REQUIRED: "Sign in to continue.",
  WRONG_PIN: "That PIN is wrong.",
  PIN_EXHAUSTED: "Too many wrong PINs. Sign in again to continue.",
  MEMBERSHIP_EXPIRED: "Your membership has ended. You can still view, export and send alerts.",
  HELD_AFTER_RESET: "This stays closed for 24 hours after a PIN reset.",
  FORBIDDEN: "This sign-in cannot do that.",
  NOT_FOUND: "This could not be found. It may have been deleted.",
  LIMIT_REACHED: "limit reached",
  PIN_CHANGED: "Your PIN was changed on another device. Enter the new one.",
  FILE_MISSING: "A file is missing. Add it again.",
  TOO_LARGE: "That file is larger than 15 MB. Choose a smaller one.",
  UNSUPPORTED_TYPE: "Choose a JPEG, PNG or PDF file.",
  LOCKED: "Enter your PIN to continue.",
  PIN_LOCKOUT: "Too many wrong PINs. Try again in 5 minutes.",
  RATE_LIMITED: "That was too many in a short time. Try again later.",
  INTERNAL_ERROR: "Something went wrong on our side. Try again.",
  UNAVAILABLE: "Kinflare cannot be reached. Check your connection and try again.",
};

/** A message for each field at fault, by the field's name. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

interface ErrorDetails {
  message?: string;
  fields?: FieldErrors;
  retryAfterS?: number;
}

/** A refusal with a message fit to show. The server throws it, and the app's client throws it again. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldErrors;
  readonly retryAfterS?: number;

  constructor(code: ErrorCode, { message = MESSAGES[code], fields, retryAfterS }: ErrorDetails = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.fields = fields;
    this.retryAfterS = retryAfterS;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function invalidField(field: string, message: string): ApiError {
  return new ApiError("INVALID_REQUEST", { message, fields: { [field]: message } });
}

/** Parses input, or refuses it with the first complaint about each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join(".") || "body"] ??= issue.message;
  throw new ApiError("INVALID_REQUEST", { fields });
}
