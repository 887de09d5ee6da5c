import fc from "fast-check";
import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import examples from "libphonenumber-js/mobile/examples";
import { expect, test } from "vitest";
import { formatPhone, readAddress, readPhone } from "./phone";

test.each([
  "(202) 555-0143",
  "202.555.0143",
  " 2025550143\n",
  "1-202-555-0143",
  "+1 (202) 555 0143",
  "(+1) 202 555 0143",
  "+ 1 202 555 0143",
  "011 1 202 555 0143",
  "tel:+12025550143",
  "Tel: 202-555-0143",
  "202\t555\t0143",
  "\u202a+1\u00a0(202)\u00a0555\u20110143\u202c",
  "202–555–0143",
  "２０２５５５０１４３",
  "٢٠٢٥٥٥٠١٤٣",
])("%j is +12025550143 in the US", (typed) => {
  expect(readPhone(typed, "US")).toBe("+12025550143");
});

test.each([
  ["+44 (0)20 7946 0958", "US", "+442079460958"],
  ["0044 20 7946 0958", "DE", "+442079460958"],
  ["0171/234 56 78", "DE", "+491712345678"],
  ["02 1234 5678", "IT", "+390212345678"],
])("%s in %s is %s", (typed, country, number) => {
  expect(readPhone(typed, country)).toBe(number);
});

test.each([
  "555-0143",
  "911",
  "202 555 014",
  "202 555 01433",
  "2O2 555 0143",
  "202-555-0143 x12",
  "2025550143, 2025550144",
  "Sam",
])("%j is refused at its field, not guessed at", (typed) => {
  expect(() => readPhone(typed, "US")).toThrow(
    expect.objectContaining({ fields: { phone: expect.any(String) } }),
  );
});

test("a mobile number of any country reads the same as written at home, abroad or by us", () => {
  fc.assert(
    fc.property(fc.constantFrom(...getCountries()), (country) => {
      const example = getExampleNumber(country, examples);
      expect(readPhone(example.formatNational(), country)).toBe(example.number);
      expect(readPhone(formatPhone(example.number), "US")).toBe(example.number);
    }),
  );
});

test("a backup address is a mailbox or a mobile", () => {
  expect([" Sam＠Example.org", "202 555 0143"].map((typed) => readAddress(typed, "US"))).toEqual([
    "sam@example.org",
    "+12025550143",
  ]);
  expect(() => readAddress("sam@", "US")).toThrow(
    expect.objectContaining({ fields: { address: expect.any(String) } }),
  );
});
