import type { Contact } from "@domain/records";
import { type ReactNode, useState } from "react";
import { newId } from "@/services/ids";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { contactEdit, contactValues } from "@/state/forms/contactForm";
import { useDraftForm } from "@/state/forms/useForm";
import { useSaveEdits } from "@/state/forms/useSaveEdits";
import { useAction } from "@/state/useAction";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { ChoiceField } from "@/ui/choices";
import { Field } from "@/ui/Field";
import { Row } from "@/ui/Row";
import { Notice } from "@/ui/status";
import { MembersOnly } from "../membership/MembersOnly";
import { DeleteButton } from "../shell/DeleteButton";
import { FormScreen } from "../shell/FormScreen";
import { goBack } from "../shell/navigation";
import { PhoneField } from "./PhoneField";

/** Asks in a calm moment, so that no permission prompt stands in the way of the first real alert. */
function useLocationOffer(): () => Promise<void> {
  const { device, dialogs } = useApp();
  const { location } = useHolder();
  return async () => {
    if ((await device.locator.permission()) !== "undetermined") return;
    const text =
      "An alert can carry a map link to where you are. Kinflare reads your location only for an alert.";
    if (
      await dialogs.confirm({
        title: "Let them find you",
        text,
        label: "Allow location",
        cancelLabel: "Not now",
      })
    )
      await location.askPermission();
  };
}

/** Edits a contact, or without one adds one to the member. */
export function ContactForm({ memberId, contact }: { memberId: string; contact?: Contact }): ReactNode {
  const { crypto, phone } = useApp().device;
  const { account, members, contacts } = useFamily();
  const form = useDraftForm(contact ? `/contacts/${contact.id}` : `/members/${memberId}/contacts/new`, () =>
    contactValues(contact ?? { id: newId(crypto), memberId }),
  );
  const saveEdits = useSaveEdits(form);
  const offerLocation = useLocationOffer();
  const [refused, setRefused] = useState(false);
  const { alertDefault, pickedPhones } = form.values;
  const parent = `/members/${memberId}?tab=contacts`;

  const pick = useAction(async () => {
    const entry = await phone?.pickContact();
    setRefused(entry === "refused");
    if (typeof entry !== "object") return;
    form.set({
      name: entry.name,
      phone: entry.phones[0] ?? "",
      email: entry.emails[0] ?? "",
      pickedPhones: [...new Set(entry.phones)],
    });
  });

  const save = form.submit(async (values) => {
    const edit = contactEdit(values, account.country);
    if (form.hasChanges()) await saveEdits(edit);
    goBack(parent);
    if (alertDefault && !contacts.some((other) => other.alertDefault)) await offerLocation();
  });

  const deleteButton = contact && (
    <DeleteButton
      label="Delete contact"
      name={contact.name}
      consequence="They will no longer be listed for this member."
      onDelete={() =>
        saveEdits({ kind: "contacts", action: "delete", record: contact }).then(() => goBack(parent))
      }
    />
  );

  return (
    <MembersOnly stillAllowed={deleteButton}>
      <FormScreen
        title={contact ? "Edit contact" : "Add contact"}
        kicker={members.find(({ id }) => id === memberId)?.name}
        parent={parent}
        form={form}
        onSave={save}
      >
        {phone && <Button look="quiet" icon="book-outline" label="Pick from my contacts" {...pick} />}
        {refused && (
          <Notice
            icon="book-outline"
            title="Contacts are not allowed"
            text="That is fine: type the details below."
          />
        )}
        <Field label="Name" keyboard="name" onSubmit={save} {...form.field("name")} />
        <Field
          label="Relation"
          placeholder="Partner, grandmother, neighbour"
          onSubmit={save}
          {...form.field("relation")}
        />
        {pickedPhones.length > 1 && (
          <ChoiceField
            label="Which number gets texts?"
            options={pickedPhones.map((value) => ({ value, label: value }))}
            {...form.field("phone")}
            error={undefined}
          />
        )}
        <PhoneField label="Phone" country={account.country} onSubmit={save} {...form.field("phone")} />
        <Field label="Email" keyboard="email" onSubmit={save} {...form.field("email")} />
        <List>
          <Row
            icon="radio-outline"
            tone="bad"
            title="Gets alerts"
            subtitle="Ticked when you send one"
            checked={alertDefault}
            onPress={() => form.set({ alertDefault: !alertDefault })}
          />
        </List>
        {deleteButton}
      </FormScreen>
    </MembersOnly>
  );
}
