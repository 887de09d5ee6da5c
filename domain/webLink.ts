import { plainCharacters } from "./text";

// "example.org:8080" starts with a host and a port, not a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;

/** The address to open for a website as typed, or null for anything but http and https. */
export function webLink(typed: string): string | null {
  const text = plainCharacters(typed);
  const link = SCHEME.test(text) ? text.replace(SCHEME, (scheme) => scheme.toLowerCase()) : `https://${text}`;
  return /^https?:\/\/[^\s/]\S*$/.test(link) ? link : null;
}
