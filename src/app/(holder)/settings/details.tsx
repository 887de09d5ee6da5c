import { accountFields } from "@domain/account";
import { formatPhone } from "@domain/phone";
import type { ReactNode } from "react";
import { HolderFields } from "@/components/account/HolderFields";
import { FormScreen } from "@/components/shell/FormScreen";
import { goBack } from "@/components/shell/navigation";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { readWithPhone } from "@/state/forms/contactForm";
import { useDraftForm } from "@/state/forms/useForm";

export default function YourDetails(): ReactNode {
  const { toasts } = useApp();
  const { backend, family } = useHolder();
  const { email, name, country, phone } = useFamily().account;
  const form = useDraftForm("/settings/details", () => ({ name, country, phone: formatPhone(phone ?? "") }));

  const save = form.submit(async (values) => {
    await backend.call("account.put", { body: readWithPhone(accountFields, values, values.country) });
    await family.refresh();
    form.discard();
    toasts.done("Your details are saved.");
    goBack("/settings");
  });

  return (
    <FormScreen title="Your details" kicker={email} parent="/settings" form={form} onSave={save}>
      <HolderFields field={form.field} onSubmit={save} />
    </FormScreen>
  );
}
