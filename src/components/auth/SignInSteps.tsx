import { signInFields } from "@domain/account";
import { parseInput } from "@domain/errors";
import { type ReactNode, useState } from "react";
import type { CodeAnswer } from "@/services/auth";
import { useApp } from "@/state/contexts";
import { useForm } from "@/state/forms/useForm";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";
import { type AuthFrame, AuthPage } from "./AuthPage";
import { CodeStep, useChallenge } from "./CodeStep";

interface Props extends AuthFrame {
  title: string;
  text: string;
  offersBackup?: boolean;
  onAnswer(answer: CodeAnswer): Promise<void>;
  /** Further choices, under the buttons. */
  children?: ReactNode;
}

/** The email address, then the code that was sent for it. */
export function SignInSteps({ title, text, offersBackup, onAnswer, children, ...frame }: Props): ReactNode {
  const { publicBackend, device } = useApp();
  const form = useForm({ email: "" });
  const [challenge, sendCode, startOver] = useChallenge();
  const [viaBackup, setViaBackup] = useState(false);

  const request = (via?: "backup") =>
    form.submit((values) => {
      setViaBackup(via === "backup");
      const body = parseInput(signInFields, { ...values, via });
      form.set({ email: body.email });
      return sendCode(() => publicBackend.call("auth.signIn", { body }));
    });

  if (challenge) {
    const sentTo = viaBackup
      ? `If ${form.values.email} has a backup address, we have sent a code there.`
      : `If ${form.values.email} has an account, we have emailed it a code.`;
    return <CodeStep {...frame} {...challenge} text={sentTo} onAnswer={onAnswer} onBack={startOver} />;
  }
  return (
    <AuthPage title={title} text={text} {...frame}>
      <Field
        label="Email"
        keyboard="email"
        autoComplete={device.phone ? "email" : "off"}
        // A phone's keyboard would hide the alert button.
        autoFocus={!frame.footer}
        onSubmit={request()}
        {...form.field("email")}
      />
      <ErrorText>{form.error}</ErrorText>
      <Button label="Email me a code" busy={form.busy && !viaBackup} onPress={request()} />
      {offersBackup && (
        <Button
          look="quiet"
          label="Send it to my backup address"
          busy={form.busy && viaBackup}
          onPress={request("backup")}
        />
      )}
      {children}
    </AuthPage>
  );
}
