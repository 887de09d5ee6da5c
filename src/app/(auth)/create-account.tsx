import { signUpFields } from "@domain/account";
import type { ReactNode } from "react";
import { HolderFields } from "@/components/account/HolderFields";
import { AuthPage } from "@/components/auth/AuthPage";
import { CodeStep, useChallenge } from "@/components/auth/CodeStep";
import { goBack } from "@/components/shell/navigation";
import { useApp } from "@/state/contexts";
import { readWithPhone } from "@/state/forms/contactForm";
import { useForm } from "@/state/forms/useForm";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";

export default function CreateAccount(): ReactNode {
  const { auth, device, publicBackend } = useApp();
  const form = useForm({ email: "", name: "", country: device.region ?? "", phone: "" });
  const [challenge, sendCode, startOver] = useChallenge();

  const submit = form.submit((values) => {
    const body = readWithPhone(signUpFields, values, values.country);
    form.set({ email: body.email });
    return sendCode(() => publicBackend.call("auth.signUp", { body }));
  });

  if (challenge)
    return (
      <CodeStep
        {...challenge}
        text={`We have emailed a code to ${form.values.email}.`}
        onAnswer={auth.signIn}
        onBack={startOver}
      />
    );
  return (
    <AuthPage title="Create account" onBack={() => goBack("/welcome")}>
      <Field
        label="Email"
        keyboard="email"
        autoComplete="email"
        hint="You sign in with a code sent here. There is no password."
        onSubmit={submit}
        {...form.field("email")}
      />
      <HolderFields field={form.field} onSubmit={submit} />
      <ErrorText>{form.error}</ErrorText>
      <Button label="Email me a code" busy={form.busy} onPress={submit} />
    </AuthPage>
  );
}
