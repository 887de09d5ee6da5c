import { splitGraphemes } from "unicode-segmenter/grapheme";

/** At most `maxLength` UTF-16 units, the mark included, cut between whole characters. */
export function shorten(text: string, maxLength: number, mark = "..."): string {
  if (text.length <= maxLength) return text;
  let kept = "";
  for (const character of splitGraphemes(text)) {
    if (kept.length + character.length + mark.length > maxLength) break;
    kept += character;
  }
  return kept.trimEnd() + mark;
}
