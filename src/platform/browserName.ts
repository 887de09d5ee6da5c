// Each browser's user agent also names those it descends from, so the first match is the right one.
const BROWSERS = {
  Edge: /Edg(A|iOS)?\//,
  Opera: /OPR\//,
  "Samsung Internet": /SamsungBrowser\//,
  Firefox: /Firefox\/|FxiOS\//,
  Chrome: /Chrome\/|CriOS\//,
  Safari: /Safari\//,
};

const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

/** Enough for a parent to recognise the computer in the list of signed-in devices. */
export function describeBrowser(userAgent: string): string {
  const firstMatch = (patterns: Record<string, RegExp>) =>
    Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0];
  const browser = firstMatch(BROWSERS) ?? "A browser";
  const system = firstMatch(SYSTEMS);
  return system ? `${browser} on ${system}` : browser;
}
