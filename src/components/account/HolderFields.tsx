import type { ReactNode } from "react";
import type { Form } from "@/state/forms/useForm";
import { Field } from "@/ui/Field";
import { PhoneField } from "../contacts/PhoneField";
import { CountryField } from "./CountryField";

type Name = "name" | "country" | "phone";

interface Props {
  field(name: Name): ReturnType<Form<Record<Name, string>>["field"]>;
  onSubmit(): void;
}

/** What an alert says about its sender. Sign-up asks for it, and Settings changes it. */
export function HolderFields({ field, onSubmit }: Props): ReactNode {
  return (
    <>
      <Field
        label="Your name"
        keyboard="name"
        hint="Alerts say who they are from."
        onSubmit={onSubmit}
        {...field("name")}
      />
      <CountryField {...field("country")} />
      <PhoneField
        label="Number to call you back on (optional)"
        country={field("country").value}
        onSubmit={onSubmit}
        {...field("phone")}
      />
    </>
  );
}
