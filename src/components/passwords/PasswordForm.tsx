import { ApiError, parseInput } from "@domain/errors";
import { stampAfter } from "@domain/latestWins";
import { type PasswordEntry, passwordFields } from "@domain/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { newId } from "@/services/ids";
import { conflictText } from "@/state/conflictText";
import { useApp, useHolder } from "@/state/contexts";
import { textValues } from "@/state/forms/textValues";
import { useDraftForm } from "@/state/forms/useForm";
import { Field } from "@/ui/Field";
import { DeleteButton } from "../shell/DeleteButton";
import { FormScreen } from "../shell/FormScreen";
import { goBack } from "../shell/navigation";
import { SECRET_FIELDS } from "./secretFields";

/** Edits an entry, or without one adds one. It goes straight to the server: no device stores a password. */
export function PasswordForm({ entry }: { entry?: PasswordEntry }): ReactNode {
  const { device, toasts } = useApp();
  const { backend, family, session } = useHolder();
  const form = useDraftForm(entry ? `/passwords/${entry.id}/edit` : "/passwords/new", () => ({
    id: entry?.id ?? newId(device.crypto),
    baseUpdatedAt: entry?.updatedAt,
    ...textValues(entry ?? {}, passwordFields.keyof().options),
  }));
  const params = { id: form.values.id };
  const stamp = () => stampAfter(entry ? [entry] : [], session.serverNow());

  function finish(applied: boolean) {
    if (!applied)
      throw new ApiError("INVALID_REQUEST", {
        message: "Another device has just changed this. Try again to replace its change.",
      });
    form.discard();
    void family.refresh();
  }

  const save = form.submit(async ({ baseUpdatedAt, ...values }) => {
    const fields = parseInput(passwordFields, values);
    const { applied, overwrote } = await backend.call("passwords.put", {
      params,
      body: { ...fields, baseUpdatedAt, updatedAt: stamp() },
    });
    finish(applied);
    if (overwrote) toasts.problem(conflictText({ outcome: "overwrote", names: [fields.service] }));
    goBack("/passwords");
  });

  async function remove() {
    finish((await backend.call("passwords.delete", { params, query: { updatedAt: stamp() } })).applied);
    router.dismissTo("/passwords");
  }

  return (
    <FormScreen
      title={entry ? "Edit password" : "Add password"}
      kicker="Passwords"
      parent="/passwords"
      form={form}
      onSave={save}
    >
      <Field label="Service" placeholder="School portal" onSubmit={save} {...form.field("service")} />
      {SECRET_FIELDS.map(({ name, label }) => (
        <Field key={name} label={label} keyboard="secret" onSubmit={save} {...form.field(name)} />
      ))}
      <Field label="Website" keyboard="url" onSubmit={save} {...form.field("url")} />
      <Field label="Notes" keyboard="paragraph" {...form.field("notes")} />
      {entry && (
        <DeleteButton
          label="Delete password"
          name={entry.service}
          consequence="This cannot be undone."
          onDelete={remove}
        />
      )}
    </FormScreen>
  );
}
