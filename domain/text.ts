// Direction marks and zero-width spaces ride along when text is copied from address books and mail.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Arabic, Persian, Devanagari, Bengali and Thai keyboards have digits of their own.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? digit : String(code - zero);
}

/** The plain form of a number, code or address, however it was typed or pasted. Not for names. */
export function plainCharacters(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE, "")
    .replace(/[\u0660-\u0e59]/g, toAsciiDigit)
    .trim();
}

export function singleLine(text: string): string {
  return text.replace(INVISIBLE, "").replace(/\s+/g, " ").trim().normalize("NFC");
}

/** Removes differences in case, accents, hyphens, apostrophes and the spelling of "licence". */
function normaliseForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’‘-]/g, "")
    .toLowerCase()
    .replaceAll("licens", "licenc");
}

/** Matches texts that contain every word of `query`. A possessive suffix in `query` is ignored. */
export function searchMatcher(query: string): (...texts: (string | null | undefined)[]) => boolean {
  const words = normaliseForSearch(singleLine(query).replace(/['’]s\b/gi, "")).split(" ");
  return (...texts) => {
    const haystack = normaliseForSearch(texts.join(" "));
    return words.every((word) => haystack.includes(word));
  };
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "Partner · text and email". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function formatBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.ceil(bytes / 1000)} KB`;
  const megabytes = bytes / 1_000_000;
  return `${Number(megabytes.toFixed(megabytes < 10 ? 1 : 0))} MB`;
}
