import { formatPhone } from "@domain/phone";
import type { Contact } from "@domain/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { EmptyState } from "@/ui/status";
import { CallButton } from "./CallButton";

export function ContactList({ contacts }: { contacts: Contact[] }): ReactNode {
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No emergency contacts yet"
        text="Add the people who should hear first if something happens."
      />
    );
  }
  return (
    <List>
      {contacts.map((contact) => (
        <Row
          key={contact.id}
          leading={<Avatar name={contact.name} />}
          title={contact.name}
          subtitle={[contact.relation, contact.phone && formatPhone(contact.phone), contact.email]
            .filter(Boolean)
            .join("\n")}
          chip={contact.alertDefault ? { text: "Gets alerts", tone: "good" } : null}
          action={contact.phone && <CallButton contact={contact} />}
          onPress={() => router.push(`/contacts/${contact.id}`)}
        />
      ))}
    </List>
  );
}
