import { codeAnswerFields } from "@domain/account";
import { hasCode, invalidField, parseInput } from "@domain/errors";
import { SIGN_IN_CODE_DIGITS } from "@domain/limits";
import { type ReactNode, useState } from "react";
import type { CodeAnswer } from "@/services/auth";
import { useApp } from "@/state/contexts";
import { useForm } from "@/state/forms/useForm";
import { useAction } from "@/state/useAction";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";
import { type AuthFrame, AuthPage } from "./AuthPage";

export interface Challenge {
  challengeId: string;
  sendAgain(): Promise<void>;
}

type RequestCode = () => Promise<{ challengeId: string }>;

/** The code that a form has asked for, if it has, and the means to ask and to start over. */
export function useChallenge(): [Challenge | null, (request: RequestCode) => Promise<void>, () => void] {
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  async function send(request: RequestCode) {
    setChallenge({ ...(await request()), sendAgain: () => send(request) });
  }
  return [challenge, send, () => setChallenge(null)];
}

interface Props extends AuthFrame, Challenge {
  /** Where the code went. */
  text: string;
  onAnswer(answer: CodeAnswer): Promise<void>;
}

export function CodeStep({ challengeId, sendAgain, text, onAnswer, ...frame }: Props): ReactNode {
  const { toasts } = useApp();
  const form = useForm({ code: "" });

  const submit = form.submit(({ code }) =>
    onAnswer(parseInput(codeAnswerFields, { challengeId, code })).catch((error: Error) => {
      throw hasCode(error, "WRONG_CODE") ? invalidField("code", error.message) : error;
    }),
  );
  const resend = useAction(async () => {
    await sendAgain();
    form.set({ code: "" });
    toasts.done("A new code is on its way. Use the newest one.");
  });

  return (
    <AuthPage title="Enter your code" text={`${text} It works for 10 minutes.`} {...frame}>
      <Field
        label={`${SIGN_IN_CODE_DIGITS}-digit code`}
        keyboard="code"
        autoFocus
        onSubmit={submit}
        {...form.field("code")}
      />
      <ErrorText>{form.error}</ErrorText>
      <Button label="Continue" busy={form.busy} onPress={submit} />
      <Button look="plain" label="Send a new code" {...resend} />
    </AuthPage>
  );
}
