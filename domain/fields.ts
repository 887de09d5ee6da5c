import { z } from "zod";
import { toInstant } from "./clock";
import { MAX_FREE_TEXT_CHARS } from "./limits";
import { plainCharacters, singleLine } from "./text";

type TextSchema = z.ZodType<string, string>;

// PostgreSQL stores neither NUL nor half a surrogate pair, and no keyboard types the other controls.
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;

const storable = z.refine<string>(
  (text) => !UNSTORABLE.test(text),
  "This holds a hidden character that cannot be saved. Type it again.",
);
const atMost = (chars: number) => z.maxLength(chars, `Use at most ${chars} characters.`);

export const id = z.guid("This is not a valid id.").toLowerCase();

/** An instant in an answer: always UTC, to the millisecond. */
export const instant = z.iso.datetime();

/** An instant from a client, in any time zone. */
export const stamp = z.iso
  .datetime({ offset: true, abort: true, error: "Use an ISO 8601 date and time." })
  .refine((text) => Date.parse(text) >= 0, "Use a time after 1970.")
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : toInstant(Date.parse(text))));

/** A day on the calendar, with no time zone: "2015-03-09". */
export const calendarDate = z.iso
  .date("Choose a complete date.")
  .refine((date) => date >= "1900" && date < "2200", "Check the year.");

export function line(maxChars: number, whenEmpty = "Fill this in."): TextSchema {
  return z.string(whenEmpty).overwrite(singleLine).min(1, whenEmpty).check(atMost(maxChars), storable);
}

const normaliseLines = (text: string) => text.replace(/\r\n?/g, "\n").trim();

export const freeText: TextSchema = z
  .string()
  .overwrite(normaliseLines)
  .check(atMost(MAX_FREE_TEXT_CHARS), storable);

/** Free text that drops unstorable characters instead of rejecting them, for input that cannot wait. */
export const sanitisedText: TextSchema = z
  .string()
  .overwrite((text) => text.split(UNSTORABLE).join(""))
  .overwrite(normaliseLines)
  .check(atMost(MAX_FREE_TEXT_CHARS));

/** Kept exactly as typed: a space at the end of a password is part of it. */
export const exactText = z
  .string()
  .check(atMost(1000), storable)
  .nullable()
  .overwrite((text) => (text === "" ? null : text));

const EMAIL_HINT = "Enter an email address, like name@example.org.";

export const email: TextSchema = z
  .string(EMAIL_HINT)
  .overwrite((text) =>
    plainCharacters(text)
      // As copied from a mail app: "Sam Okafor <sam@example.org>" or a mailto link.
      .replace(/^(?:[^<>@]*|"[^"]*" *)<([^<>]+)>$/, "$1")
      .toLowerCase()
      .replace(/^mailto:/, "")
      .replace(/’/g, "'"),
  )
  .max(254, { error: EMAIL_HINT, abort: true })
  .regex(z.regexes.html5Email, EMAIL_HINT)
  .refine((address) => /@.+\.[^.]{2,}$/.test(address), EMAIL_HINT);

/** A phone number as typed. `readPhone` turns it into E.164 once the account's country is known. */
export const typedPhone = line(60, "Enter a phone number.");

/** Removes the spaces, dots and dashes that group the characters of a code or an ID. */
export function stripSeparators(text: string): string {
  return plainCharacters(text).replace(/[\s.\u2010-\u2015-]/g, "");
}

/** A one-time code. It stays text, so that a leading zero counts. */
export function digitCode(digits: number): TextSchema {
  const hint = `Enter the ${digits} digits of the code.`;
  return z
    .string(hint)
    .overwrite(stripSeparators)
    .regex(new RegExp(`^\\d{${digits}}$`), hint);
}

const blankAsNull = (value: unknown) => (typeof value === "string" && !singleLine(value) ? null : value);

/** Blank and null both clear the field. Left out, it keeps its stored value. */
export function keptIfAbsent<Out, In>(
  schema: z.ZodType<Out, In>,
): z.ZodOptional<z.ZodType<Out | null, In | null>> {
  return (z.preprocess(blankAsNull, schema.nullable()) as z.ZodType<Out | null, In | null>).optional();
}

/** Absent, blank and null all mean "not given". */
export function optional<Out, In>(
  schema: z.ZodType<Out, In>,
): z.ZodDefault<z.ZodType<Out | null, In | null>> {
  return keptIfAbsent(schema).unwrap().default(null);
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}
