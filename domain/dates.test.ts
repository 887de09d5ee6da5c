import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { expiryNotice, formatAge, formatDate, formatMoment } from "./dates";

const local = (time) => new Date(time).getTime();
afterAll(() => vi.unstubAllEnvs());

describe.each(["Pacific/Honolulu", "Pacific/Kiritimati", "America/Sao_Paulo"])("in %s", (zone) => {
  beforeAll(() => {
    vi.stubEnv("TZ", zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });

  test("acceptance check 3: 2015-03-09 is 9 March 2015", () => {
    expect(formatDate("2015-03-09")).toBe("9 March 2015");
  });

  test.each([
    ["person", "2015-03-09", "2027-03-08T23:59", "11 years"],
    ["person", "2015-03-09", "2027-03-09T00:00", "12 years"],
    ["person", "2016-02-29", "2017-02-28T12:00", "Under 1 year"],
    ["person", "2016-02-29", "2017-03-01T00:00", "1 year"],
    ["pet", "2023-09-02", "2027-01-07T12:00", "3 yr 4 mo"],
    ["pet", "2026-01-31", "2026-03-01T12:00", "0 yr 1 mo"],
  ])("a %s born on %s is, at %s, %s", (kind, dateOfBirth, now, age) => {
    expect(formatAge({ kind, dateOfBirth }, local(now))).toBe(age);
  });

  test("anyone's age is the number of birthdays that the calendar has passed", () => {
    const day = (from, to) =>
      fc
        .date({ min: new Date(from), max: new Date(to), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10));
    fc.assert(
      fc.property(day("1930", "2020"), day("2025", "2035"), (dateOfBirth, today) => {
        const years =
          today.slice(0, 4) - dateOfBirth.slice(0, 4) - Number(today.slice(5) < dateOfBirth.slice(5));
        expect(formatAge({ kind: "person", dateOfBirth }, local(`${today}T00:30`))).toBe(`${years} years`);
      }),
    );
  });

  test("a document warns from 60 days, and is good through its last day", () => {
    const notices = ["2027-03-09", "2027-03-08", "2027-01-08", "2027-01-07", "2027-01-06"].map(
      (expiry) => expiryNotice(expiry, local("2027-01-07T23:59"))?.text,
    );
    expect(notices).toEqual([
      undefined,
      "Expires in 60 days",
      "Expires in 1 day",
      "Expires today",
      "Expired",
    ]);
  });

  test("yesterday begins at local midnight", () => {
    expect(formatMoment(local("2027-01-06T23:59"), local("2027-01-07T00:01"))).toBe("yesterday, 23:59");
  });
});
