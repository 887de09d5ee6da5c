import fc from "fast-check";
import { expect, test } from "vitest";
import { readHeightCm, readWeightKg } from "./measures";

test("a weight reads the same with a point or a comma, with or without its unit", () => {
  const grams = fc.integer({ min: 1, max: 300_000 });
  fc.assert(
    fc.property(
      grams,
      fc.constantFrom(".", ","),
      fc.constantFrom("", "kg", " KG ", "\u00a0kilos"),
      (grams, mark, unit) => {
        expect(readWeightKg(String(grams / 1000).replace(".", mark) + unit)).toBe(grams / 1000);
      },
    ),
    {
      examples: [
        [18_500, ",", ""],
        [18_500, ".", " kg"],
      ],
    },
  );
});

test.each([
  ["146", 146],
  ["146,5 cm", 146.5],
  ["1,46 m", 146],
  ["4'9\"", 144.8],
  ["4’ 9”", 144.8],
  ["4′9″", 144.8],
  ["4 ft 9 in", 144.8],
  ["4 ft. 9 in.", 144.8],
  ["4 feet, 9 inches", 144.8],
  ["4ft.9", 144.8],
  [" ", null],
])("a height of %j is %s cm", (typed, cm) => {
  expect(readHeightCm(typed)).toBe(cm);
});

test("pounds are converted, and what could mean two things is refused", () => {
  expect(readWeightKg("41 lbs.")).toBe(18.6);
  for (const typed of ["18 5", "1.8.5", "18-19", "-18", "3 stone", "1e3"])
    expect(() => readWeightKg(typed)).toThrow("kilograms");
  for (const typed of ["1.46", "5,4", "tall"]) expect(() => readHeightCm(typed)).toThrow("centimetres");
});
