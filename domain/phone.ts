import { type CountryCode, isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import { invalidField } from "./errors";
import { email } from "./fields";
import { plainCharacters } from "./text";

export function readCountry(country: string): CountryCode {
  if (!isSupportedCountry(country)) throw invalidField("country", "Choose your country.");
  return country;
}

/** The E.164 form of a number as typed, stored or pasted. Refuses at `field` what it would have to guess. */
export function readPhone(typed: string, country: string, field = "phone"): string {
  const number = parsePhoneNumberFromString(
    plainCharacters(typed)
      .replace(/\s+/g, " ")
      .replace(/^tel: ?/i, "")
      .replace(/^\(\+/, "+("),
    {
      defaultCountry: readCountry(country),
      extract: false,
    },
  );
  if (!number?.isValid()) {
    throw invalidField(field, "Check this number. Give the area code, and start with + for another country.");
  }
  if (number.ext) throw invalidField(field, "An extension cannot be reached. Enter a direct number.");
  return number.number;
}

/** The same details, with their `phone` in E.164. */
export function withReadPhone<Details extends { phone: string | null }>(
  details: Details,
  country: string,
): Details {
  readCountry(country);
  return { ...details, phone: details.phone && readPhone(details.phone, country) };
}

export function isEmailAddress(address: string): boolean {
  return plainCharacters(address).includes("@");
}

export function readEmail(typed: string, field: string): string {
  const result = email.safeParse(typed);
  if (!result.success) throw invalidField(field, result.error.issues[0]?.message ?? "Check this address.");
  return result.data;
}

/** Reads a field named `address` that takes an email address or a mobile number. */
export function readAddress(address: string, country: string): string {
  return isEmailAddress(address) ? readEmail(address, "address") : readPhone(address, country, "address");
}

/** "+1 202 555 0143". An email address comes back as it is. */
export function formatPhone(address: string): string {
  return parsePhoneNumberFromString(address, { extract: false })?.formatInternational() ?? address;
}
