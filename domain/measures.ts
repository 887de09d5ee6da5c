import { invalidField } from "./errors";
import { plainCharacters } from "./text";

const CM_PER_INCH = 2.54;
const KG_PER_POUND = 0.45359237;

// Nobody in a family is a thousand of any unit here, so a comma is always a decimal mark.
const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const AMOUNT = new RegExp(`^${NUMBER} ?([a-z"]*)\\.?$`);
const FEET_AND_INCHES = new RegExp(
  `^(\\d) ?(?:'|ft|feet|foot)\\.? ?(?:${NUMBER} ?(?:"|''|in|inches)?\\.?)?$`,
);

const HEIGHT_UNITS: [RegExp, number][] = [
  [/^(cms?|centimet(re|er)s?)?$/, 1],
  [/^(m|met(re|er)s?)$/, 100],
  [/^("|in|inches)$/, CM_PER_INCH],
];
const WEIGHT_UNITS: [RegExp, number][] = [
  [/^(kgs?|kilos?|kilograms?)?$/, 1],
  [/^(lbs?|pounds?)$/, KG_PER_POUND],
];

function tidy(typed: string): string {
  return plainCharacters(typed)
    .toLowerCase()
    .replace(/[,٫]/g, ".")
    .replace(/[’′]/g, "'")
    .replace(/”/g, '"')
    .replace(/\s+/g, " ");
}

function convert(text: string, units: [RegExp, number][]): number | null {
  const [, amount, unit = ""] = AMOUNT.exec(text) ?? [];
  const factor = units.find(([pattern]) => pattern.test(unit))?.[1];
  return amount && factor ? Number(amount) * factor : null;
}

/** Centimetres from "146", "146,5 cm", "1.46 m" or 4'9". Null when blank. */
export function readHeightCm(typed: string): number | null {
  const text = tidy(typed);
  if (!text) return null;
  const [, feet, inches = 0] = FEET_AND_INCHES.exec(text) ?? [];
  const cm = feet ? (Number(feet) * 12 + Number(inches)) * CM_PER_INCH : convert(text, HEIGHT_UNITS);
  // A bare 1.46 or 5.4 could be metres or feet, and is surely not centimetres.
  if (cm === null || Number(text) < 8)
    throw invalidField("heightCm", "Enter centimetres, like 146, or add the unit.");
  return Number(cm.toFixed(1));
}

/** Kilograms from "18,5", "18.5 kg" or "41 lb". Null when blank. */
export function readWeightKg(typed: string): number | null {
  const text = tidy(typed);
  if (!text) return null;
  const kg = convert(text, WEIGHT_UNITS);
  if (kg === null) throw invalidField("weightKg", "Enter kilograms, like 18.5, or add lb.");
  return Number(kg.toFixed(/lb|pound/.test(text) ? 1 : 3));
}
