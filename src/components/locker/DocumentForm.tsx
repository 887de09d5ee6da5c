import { toInstant } from "@domain/clock";
import { CATEGORY_LABELS } from "@domain/labels";
import { CATEGORIES, type DocumentSummary } from "@domain/records";
import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { newId } from "@/services/ids";
import { useApp, useFamily } from "@/state/contexts";
import { documentEdit, documentValues } from "@/state/forms/documentForm";
import { useDraftForm } from "@/state/forms/useForm";
import { useSaveEdits } from "@/state/forms/useSaveEdits";
import { ChoiceField } from "@/ui/choices";
import { DateField } from "@/ui/DateField";
import { Field } from "@/ui/Field";
import { DeleteButton } from "../shell/DeleteButton";
import { FormScreen } from "../shell/FormScreen";
import { goBack } from "../shell/navigation";
import { SideSlot } from "./SideSlot";
import { useDocumentSecrets } from "./useDocumentSecrets";

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

/** Edits a document, or without one adds one to the member's locker. */
export function DocumentForm({
  memberId,
  document,
}: {
  memberId: string;
  document?: DocumentSummary;
}): ReactNode {
  const { clock, device } = useApp();
  const owner = useFamily().members.find(({ id }) => id === memberId);
  const form = useDraftForm(
    document ? `/documents/${document.id}/edit` : `/members/${memberId}/documents/new`,
    () => documentValues(document ?? { id: newId(device.crypto), memberId }),
  );
  const saveEdits = useSaveEdits(form);
  const screensBelow = useNavigation().getState()?.index ?? 0;
  const secrets = useDocumentSecrets(document);
  const { front, back } = form.values;
  const locker = `/members/${memberId}?tab=locker`;

  const isPdf = (key: string | null) =>
    key !== null && (form.files[key] ?? document)?.mime === "application/pdf";
  const sealedField = (name: "number" | "notes") => ({
    ...form.field(name),
    value: form.values[name] ?? secrets[name] ?? "",
    hint:
      secrets.unreachable && secrets[name] === undefined
        ? "What is saved cannot be shown without a connection. It stays unless you type here."
        : null,
  });

  const save = form.submit(async () => {
    const edit = documentEdit(form, document, toInstant(clock.now()));
    if (form.hasChanges()) await saveEdits(edit);
    goBack(locker);
  });

  function leaveViewerToo() {
    if (screensBelow >= 2) router.dismiss(2);
    else router.replace(locker);
  }

  return (
    <FormScreen
      title={document ? "Edit document" : "Add document"}
      kicker={owner?.name}
      parent={locker}
      form={form}
      onSave={save}
    >
      <SideSlot side="front" form={form} isPdf={isPdf(front)} />
      {(back !== null || !isPdf(front)) && <SideSlot side="back" form={form} isPdf={isPdf(back)} />}
      <Field label="Title" onSubmit={save} {...form.field("title")} />
      <ChoiceField label="Category" options={CATEGORY_OPTIONS} {...form.field("category")} />
      <Field label="Number" keyboard="verbatim" onSubmit={save} {...sealedField("number")} />
      <DateField label="Expiry" {...form.field("expiry")} />
      <Field label="Notes" keyboard="paragraph" {...sealedField("notes")} />
      {document && (
        <DeleteButton
          label="Delete document"
          name={document.title}
          consequence="It goes from every device, with its pictures. This cannot be undone."
          onDelete={() =>
            saveEdits({ kind: "documents", action: "delete", record: document }).then(leaveViewerToo)
          }
        />
      )}
    </FormScreen>
  );
}
