import { parseInput } from "@domain/errors";
import { formatPhone, withReadPhone } from "@domain/phone";
import { type Contact, contactFields } from "@domain/records";
import type { z } from "zod";
import type { NewEdit } from "@/services/family/family";
import type { Identity } from "./memberForm";
import { readAll } from "./readAll";

export interface ContactValues
  extends Identity, Record<"memberId" | "name" | "relation" | "phone" | "email", string> {
  alertDefault: boolean;
  /** All the numbers of a contact picked from the address book. */
  pickedPhones: string[];
}

export function contactValues(contact: Partial<Contact> & Pick<Contact, "id" | "memberId">): ContactValues {
  const { id, memberId, updatedAt = "", name = "", relation, phone, email, alertDefault = true } = contact;
  return {
    id,
    memberId,
    updatedAt,
    name,
    relation: relation ?? "",
    phone: formatPhone(phone ?? ""),
    email: email ?? "",
    alertDefault,
    pickedPhones: [],
  };
}

/** Parses a form that has a `phone` field, which is read by the rules of `country`. */
export function readWithPhone<Fields>(
  schema: z.ZodType<Fields>,
  values: { phone: string },
  country: string,
): Fields & { phone: string | null } {
  const [fields, { phone }] = readAll(
    () => parseInput(schema, values),
    () => withReadPhone({ phone: values.phone.trim() || null }, country),
  );
  return { ...fields, phone };
}

export function contactEdit(values: ContactValues, country: string): NewEdit {
  const { id, updatedAt } = values;
  return {
    kind: "contacts",
    action: "put",
    record: { id, updatedAt, ...readWithPhone(contactFields, values, country) },
  };
}
