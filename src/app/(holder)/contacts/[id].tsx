import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ContactForm } from "@/components/contacts/ContactForm";
import { Missing } from "@/components/shell/Missing";
import { useFamily } from "@/state/contexts";

export default function EditContact(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const contact = useFamily().contacts.find((candidate) => candidate.id === id);
  return contact ? <ContactForm memberId={contact.memberId} contact={contact} /> : <Missing what="contact" />;
}
