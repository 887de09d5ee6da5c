import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { SECOND_MS } from "./clock";
import type { Member } from "./records";
import { countOf } from "./text";

// `parseISO` reads a bare date as local midnight, so a calendar date is the same day in every time zone.

const EXPIRY_WARNING_DAYS = 60;

type Moment = string | number;
const toDate = (moment: Moment) => (typeof moment === "string" ? parseISO(moment) : new Date(moment));

/** "9 March 2015", for a calendar date or for the local day of an instant. */
export function formatDate(moment: Moment): string {
  return format(toDate(moment), "d MMMM yyyy");
}

/** "Thursday 7 January" */
export function formatWeekday(moment: Moment): string {
  return format(toDate(moment), "EEEE d MMMM");
}

export function formatTime(moment: Moment): string {
  return format(toDate(moment), "HH:mm");
}

/** "today, 14:05", "tomorrow, 09:12", "4 Jan, 09:12" */
export function formatMoment(moment: Moment, now: number): string {
  const date = toDate(moment);
  const nearby = ["yesterday", "today", "tomorrow"][differenceInCalendarDays(date, now) + 1];
  const sameYear = date.getFullYear() === new Date(now).getFullYear();
  return `${nearby ?? format(date, sameYear ? "d MMM" : "d MMM yyyy")}, ${formatTime(moment)}`;
}

/** "9:41" */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Whole months lived. A month is complete on the day of birth, or on the 1st if it has no such day. */
export function ageInMonths(dateOfBirth: string, now: number): number {
  const born = parseISO(dateOfBirth);
  const monthIncomplete = new Date(now).getDate() < born.getDate();
  return Math.max(0, differenceInCalendarMonths(now, born) - Number(monthIncomplete));
}

/** Whole years for a person ("11 years"); years and months for a pet ("3 yr 4 mo"). */
export function formatAge(
  { kind, dateOfBirth }: Pick<Member, "kind" | "dateOfBirth">,
  now: number,
): string | null {
  if (!dateOfBirth) return null;
  const months = ageInMonths(dateOfBirth, now);
  const years = Math.floor(months / 12);
  if (kind === "pet") return `${years} yr ${months % 12} mo`;
  return years === 0 ? "Under 1 year" : countOf(years, "year");
}

/** A document is good through its expiry day. Null while that is more than 60 days off. */
export function expiryNotice(expiry: string | null, now: number): { expired: boolean; text: string } | null {
  if (!expiry) return null;
  const days = differenceInCalendarDays(parseISO(expiry), now);
  if (days > EXPIRY_WARNING_DAYS) return null;
  if (days < 0) return { expired: true, text: "Expired" };
  return { expired: false, text: days === 0 ? "Expires today" : `Expires in ${countOf(days, "day")}` };
}
