import fc from "fast-check";
import { expect, test } from "vitest";
import { parseInput } from "./errors";
import { calendarDate, digitCode, email, exactText, freeText, line, stamp } from "./fields";
import { contactFields, memberFields } from "./records";
import { searchMatcher } from "./text";

test.each([
  " Parent@Example.ORG ",
  "\u200bparent@example.org\n",
  "Ada Okafor <parent@example.org>",
  '"parent@example.org" <parent@example.org>',
  "MAILTO:parent@example.org",
])("%j is the same address as its clean form", (typed) => {
  expect(email.parse(typed)).toBe("parent@example.org");
});

test.each([
  "parent",
  "parent@example",
  "parent@example,org",
  "par ent@example.org",
  "a@example.org, b@example.org",
  "a@example.org, Bo <b@example.org>",
  "a@example.org\r\nBcc: b@example.org",
])("%j is not one address", (typed) => {
  expect(email.safeParse(typed).success).toBe(false);
});

test("a code keeps its leading zero, however it was pasted", () => {
  for (const typed of ["048291", " 048 291\n", "048-291", "048\u00a0291", "０４８２９１", "۰۴۸۲۹۱"]) {
    expect(digitCode(6).parse(typed)).toBe("048291");
  }
  expect(["48291", 48291].map((typed) => digitCode(6).safeParse(typed).success)).toEqual([false, false]);
});

test("what a field accepts can be stored, and is accepted again unchanged; a password is never changed", () => {
  const awkward = fc.constantFrom(..." \t\r\n\0e\u0301\u00ad\u200b\u2028\ufeff", "\ud83d", "\ude00");
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: "binary" })), (typed) => {
      for (const field of [line(60), freeText, exactText]) {
        const { data } = field.safeParse(typed);
        if (!data) continue;
        expect(data.isWellFormed() && !data.includes("\0")).toBe(true);
        expect(field.parse(data)).toBe(field === exactText ? typed : data);
      }
    }),
    { numRuns: 1000 },
  );
});

test("dates are real days, and stamps become UTC", () => {
  const accepted = ["2016-02-29", "2015-02-29", "0015-03-09", "09/03/2015"].filter(
    (date) => calendarDate.safeParse(date).success,
  );
  expect(accepted).toEqual(["2016-02-29"]);
  expect(stamp.parse("2027-01-07T01:00:00+13:00")).toBe("2027-01-06T12:00:00.000Z");
});

test("a form gets one message for each field at fault, and a blank field is not given", () => {
  expect(parseInput(memberFields, { kind: "pet", name: " Rex ", dateOfBirth: "", marks: " " })).toMatchObject(
    { name: "Rex", dateOfBirth: null, marks: null },
  );
  expect(() => parseInput(memberFields, { kind: "pet", name: "", weightKg: -1 })).toThrow(
    expect.objectContaining({ fields: { name: "Enter a name.", weightKg: expect.any(String) } }),
  );
  expect(() => parseInput(contactFields, { memberId: crypto.randomUUID(), name: "Sam", phone: " " })).toThrow(
    expect.objectContaining({ fields: { phone: "Enter a phone number or an email address." } }),
  );
});

test.each([
  ["wifi", "Home Wi-Fi", true],
  [" PASS zoe ", "Zoë’s passport", true],
  ["zoe's", "Zoë’s passport", true],
  ["Mia’s passport", "Passport Mia Okafor", true],
  ["license", "Driving licence", true],
  [".*", "Passport", false],
])("a search for %j finds %j: %s", (query, text, found) => {
  expect(searchMatcher(query)(text, null)).toBe(found);
});
