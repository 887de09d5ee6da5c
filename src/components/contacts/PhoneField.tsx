import { formatPhone, readPhone } from "@domain/phone";
import type { ReactNode } from "react";
import { Field } from "@/ui/Field";
import type { InputProps } from "@/ui/FieldFrame";

interface Props extends Omit<InputProps, "hint"> {
  country: string;
  understoodAs?: string;
  onSubmit?(): void;
}

function understand(typed: string, country: string): string | null {
  try {
    return formatPhone(readPhone(typed, country));
  } catch {
    // It is still being typed. Saving says what is wrong with it.
    return null;
  }
}

/** Shows how the number was understood before it is used. */
export function PhoneField({ country, understoodAs = "Will be saved as", ...field }: Props): ReactNode {
  const number = understand(field.value, country);
  return <Field keyboard="phone" hint={number && `${understoodAs} ${number}`} {...field} />;
}
