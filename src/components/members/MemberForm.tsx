import type { Profile } from "@domain/family";
import { BLOOD_TYPES, CARE_LABELS } from "@domain/labels";
import { kindsWithRoom } from "@domain/recordRules";
import { HEALTH_TYPES } from "@domain/records";
import { countOf } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { newId } from "@/services/ids";
import { useApp, useFamily } from "@/state/contexts";
import { memberEdits, memberValues } from "@/state/forms/memberForm";
import { useDraftForm } from "@/state/forms/useForm";
import { useSaveEdits } from "@/state/forms/useSaveEdits";
import { ChoiceField, Segmented } from "@/ui/choices";
import { DateField } from "@/ui/DateField";
import { Field } from "@/ui/Field";
import { Grid } from "@/ui/layout";
import { SectionLabel } from "@/ui/SectionLabel";
import { DeleteButton } from "../shell/DeleteButton";
import { FormScreen } from "../shell/FormScreen";
import { goBack } from "../shell/navigation";
import { HealthRows } from "./HealthRows";
import { PhotoPicker } from "./PhotoPicker";

const KIND_LABELS = { person: "Person", pet: "Pet" };
const BLOOD_OPTIONS = [
  ...BLOOD_TYPES.map((value): { value: string; label: string } => ({ value, label: value })),
  { value: "", label: "Not known" },
];

/** Edits a member, or without a profile adds one. */
export function MemberForm({ profile }: { profile?: Profile }): ReactNode {
  const { clock, device } = useApp();
  const { members } = useFamily();
  const kinds = kindsWithRoom(members.filter((member) => member !== profile?.member));
  const form = useDraftForm(profile ? `/members/${profile.member.id}/edit` : "/members/new", () => {
    const sortOrder = Math.max(-1, ...members.map((member) => member.sortOrder)) + 1;
    return memberValues(
      profile?.member ?? { id: newId(device.crypto), kind: kinds[0] ?? "person", sortOrder },
      profile?.healthItems,
    );
  });
  const saveEdits = useSaveEdits(form);
  const { id, kind } = form.values;
  const detail = `/members/${id}`;

  const save = form.submit(async () => {
    await saveEdits(...memberEdits(form, clock.now()));
    if (profile) goBack(detail);
    else router.replace(detail);
  });

  return (
    <FormScreen
      title={profile ? "Edit profile" : `Add a ${kind}`}
      kicker={profile?.member.name ?? "Only the name is needed"}
      parent={profile ? detail : "/"}
      form={form}
      onSave={save}
    >
      {kinds.some((other) => other !== kind) && (
        <Segmented
          label="Kind"
          options={kinds.map((value) => ({ value, label: KIND_LABELS[value] }))}
          {...form.field("kind")}
        />
      )}
      <PhotoPicker form={form} />
      <Field label="Name" keyboard="name" onSubmit={save} {...form.field("name")} />
      <DateField label="Date of birth" {...form.field("dateOfBirth")} />
      <Grid columns={2}>
        <Field label="Height (cm)" keyboard="decimal" {...form.field("heightCm")} />
        <Field label="Weight (kg)" keyboard="decimal" {...form.field("weightKg")} />
      </Grid>
      <Field label="Distinguishing marks" keyboard="paragraph" {...form.field("marks")} />

      {HEALTH_TYPES.map((type) => (
        <HealthRows key={type} type={type} form={form} />
      ))}

      <SectionLabel>Care</SectionLabel>
      {kind === "person" ? (
        <ChoiceField label="Blood type" options={BLOOD_OPTIONS} {...form.field("bloodType")} />
      ) : (
        <Field label="Blood type" keyboard="verbatim" {...form.field("bloodType")} />
      )}
      <Field label="Insurer" keyboard="name" {...form.field("insurer")} />
      <Field label="Policy number" keyboard="verbatim" {...form.field("policyNumber")} />
      <Field label={CARE_LABELS[kind].physician} keyboard="name" {...form.field("physician")} />
      <DateField label={CARE_LABELS[kind].lastPhysical} {...form.field("lastPhysical")} />

      {profile && (
        <DeleteButton
          label="Delete member"
          name={profile.member.name}
          consequence={`The profile goes from every device, with its ${countOf(profile.contacts.length, "contact")} and ${countOf(profile.documents.length, "document")}. This cannot be undone.`}
          onDelete={() =>
            saveEdits({ kind: "members", action: "delete", record: profile.member }).then(() =>
              router.dismissTo("/"),
            )
          }
        />
      )}
    </FormScreen>
  );
}
