import { type AlertKind, type AlertRequest, MAX_FIX_AGE_MS } from "./alert";
import { SECOND_MS } from "./clock";
import { shorten } from "./shorten";
import { countOf, singleLine } from "./text";

export const MAX_SMS_CHARS = 320;

export const PRESET_MESSAGES: Record<AlertKind, string> = {
  help: "I need help, my location:",
  safe: "I am safe now. No need to come.",
  practice: "I am trying out my emergency alert.",
};

export interface Sender {
  name: string;
  phone: string | null;
}

export type AlertContent = Omit<AlertRequest, "id" | "channels" | "contactIds">;

/** What every form of an alert says: the text, the email and the phone's own composer. */
export interface AlertWording {
  /** Set on a practice alert, and shown before anything else. */
  banner: string | null;
  message: string;
  /** "approximate, 4 days old", "raised 25 min ago" */
  notes: string[];
  mapUrl: string | null;
}

/** Never by locale, and never as an exponent. Six decimals are about 10 cm. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

export function mapUrl({ lat, lng }: Pick<AlertContent, "lat" | "lng">): string | null {
  if (lat == null || lng == null) return null;
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinate(lat)},${formatCoordinate(lng)}`;
}

export function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 120) return `${minutes} min`;
  const hours = Math.round(minutes / 60);
  return hours < 48 ? countOf(hours, "hour") : countOf(Math.round(hours / 24), "day");
}

export function formatAccuracy(metres: number): string {
  return metres < 1000 ? `${Math.max(1, Math.round(metres))} m` : `${Number((metres / 1000).toFixed(1))} km`;
}

const isStale = ({ fixAgeS }: AlertContent) => (fixAgeS ?? 0) * SECOND_MS > MAX_FIX_AGE_MS;

export function isApproximate(content: AlertContent): boolean {
  return content.lat != null && (Boolean(content.approximate) || isStale(content));
}

export function alertWording(content: AlertContent): AlertWording {
  const kind = content.kind ?? "help";
  const link = mapUrl(content);
  const typed = singleLine(content.message) || PRESET_MESSAGES[kind];
  const waitedS = content.waitedS ?? 0;

  const notes: string[] = [];
  if (isApproximate(content)) {
    notes.push(isStale(content) ? `approximate, ${formatDuration(content.fixAgeS ?? 0)} old` : "approximate");
  }
  if (!link && kind === "help") notes.push("location not available");
  if (waitedS >= 60) notes.push(`raised ${formatDuration(waitedS)} ago`);

  return {
    banner: kind === "practice" ? "PRACTICE, not an emergency." : null,
    message: typed,
    notes,
    mapUrl: link,
  };
}

function assemble(sender: Sender | null, wording: AlertWording, message: string): string {
  // The call-back number goes with the name, so that it does not part "my location:" from its link.
  const from = sender && `${sender.name}${sender.phone ? ` (call ${sender.phone})` : ""}:`;
  const { notes } = wording;
  return [wording.banner, from, message, notes.length && `(${notes.join("; ")})`, wording.mapUrl]
    .filter(Boolean)
    .join(" ");
}

/** How long the message may be before the text has to shorten it. */
export function messageRoom(sender: Sender | null, content: AlertContent): number {
  return MAX_SMS_CHARS - (assemble(sender, alertWording(content), "x").length - 1);
}

/**
 * The text message, link last. The fixed wording is ASCII, so that a usual alert is one SMS.
 * There is no sender when a locked phone sends it from its own number.
 */
export function alertText(sender: Sender | null, content: AlertContent): string {
  const wording = alertWording(content);
  return assemble(sender, wording, shorten(wording.message, messageRoom(sender, content)));
}
