import { searchMatcher } from "@domain/text";
import countryNames from "countries-list/minimal/countries.en.min.json";
import { getCountries, getCountryCallingCode } from "libphonenumber-js/min";
import { type ReactNode, useState } from "react";
import { List } from "@/ui/Card";
import { Field } from "@/ui/Field";
import type { InputProps } from "@/ui/FieldFrame";
import { Row } from "@/ui/Row";

const OTHER_NAMES: Record<string, string> = {
  US: "USA America",
  GB: "UK Great Britain England Scotland Wales",
  AE: "UAE",
  NL: "Holland",
};
const COUNTRIES = getCountries().map((code) => ({
  code,
  name: (countryNames as Record<string, string>)[code] ?? code,
}));
const MAX_SUGGESTIONS = 5;

function suggest(typed: string): typeof COUNTRIES {
  const word = typed.trim().toLowerCase();
  const matches = searchMatcher(word);
  const isExact = ({ code, name }: (typeof COUNTRIES)[number]) =>
    [code, name, ...(OTHER_NAMES[code]?.split(" ") ?? [])].some((text) => text.toLowerCase() === word);
  const found = COUNTRIES.filter(({ code, name }) => matches(name, code, OTHER_NAMES[code]));
  return found
    .sort((left, right) => Number(isExact(right)) - Number(isExact(left)))
    .slice(0, MAX_SUGGESTIONS);
}

/** A country, found by typing part of its name. The value is its two-letter code. */
export function CountryField({ value, onChange, ...field }: Omit<InputProps, "label">): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const suggestions = typed?.trim() && !value ? suggest(typed) : [];

  function choose(code: string) {
    setTyped(null);
    onChange(code);
  }

  function type(text: string) {
    setTyped(text);
    onChange(COUNTRIES.find(({ name }) => name.toLowerCase() === text.trim().toLowerCase())?.code ?? "");
  }

  return (
    <>
      <Field
        {...field}
        label="Country"
        hint="So that local phone numbers are understood."
        keyboard="name"
        selectTextOnFocus
        value={typed ?? COUNTRIES.find(({ code }) => code === value)?.name ?? ""}
        onChange={type}
        onSubmit={() => suggestions[0] && choose(suggestions[0].code)}
      />
      {suggestions.length > 0 && (
        <List>
          {suggestions.map(({ code, name }) => (
            <Row
              key={code}
              title={name}
              value={`+${getCountryCallingCode(code)}`}
              onPress={() => choose(code)}
            />
          ))}
        </List>
      )}
    </>
  );
}
