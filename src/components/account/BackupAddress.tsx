import { backupFields } from "@domain/account";
import { parseInput } from "@domain/errors";
import { formatPhone, isEmailAddress, readAddress } from "@domain/phone";
import type { ReactNode } from "react";
import type { CodeAnswer } from "@/services/auth";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { useDraftForm } from "@/state/forms/useForm";
import { useHoldEnd } from "@/state/useHoldEnd";
import { colors } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { CodeStep } from "../auth/CodeStep";
import { DeleteButton } from "../shell/DeleteButton";
import { goBack } from "../shell/navigation";
import { useOnLeave } from "../shell/useOnLeave";
import { HoldNotice } from "./HoldNotice";

export function BackupAddress(): ReactNode {
  const { toasts } = useApp();
  const { backend, family } = useHolder();
  const { backupAddress, country } = useFamily().account;
  const isHeld = useHoldEnd() !== null;
  // A draft, because fetching the code from another app may take long enough to lock this one.
  const form = useDraftForm("/settings/backup", () => ({ address: "", challengeId: "" }));
  const { address, challengeId } = form.values;
  useOnLeave(form.discard);

  async function sendCode() {
    const body = { address: readAddress(parseInput(backupFields, { address }).address, country) };
    form.set({ ...body, ...(await backend.call("backup.request", { body })) });
  }

  async function confirm(body: CodeAnswer) {
    await backend.call("backup.verify", { body });
    await family.refresh();
    form.discard();
    toasts.done("Your backup address is set.");
  }

  if (challengeId) {
    return (
      <CodeStep
        challengeId={challengeId}
        text={`We have sent a code to ${formatPhone(address)}.`}
        sendAgain={sendCode}
        onAnswer={confirm}
        onBack={() => form.set({ challengeId: "" })}
      />
    );
  }

  const submit = form.submit(sendCode);

  return (
    <Screen title="Backup address" kicker="If you lose your phone" onBack={() => goBack("/settings")}>
      <Text color={colors.muted}>
        Your email may be out of reach when your phone is. A second address, such as a partner’s, can get your
        sign-in code instead. It opens nothing without your PIN.
      </Text>
      {backupAddress && (
        <List>
          <Row
            icon={isEmailAddress(backupAddress) ? "mail-outline" : "chatbubble-outline"}
            title={formatPhone(backupAddress)}
            chip={{ text: "Confirmed", tone: "good" }}
          />
        </List>
      )}
      {isHeld ? (
        <HoldNotice what="The backup address cannot be changed" />
      ) : (
        <>
          <Field
            label={`${backupAddress ? "New email" : "Email"} address or mobile number`}
            keyboard="email"
            onSubmit={submit}
            {...form.field("address")}
          />
          <ErrorText>{form.error}</ErrorText>
          <Button label="Send a code to it" busy={form.busy} onPress={submit} />
          {backupAddress && (
            <DeleteButton
              label="Delete backup address"
              name={formatPhone(backupAddress)}
              consequence="You will then need your own email to sign in."
              onDelete={() => backend.call("backup.delete").then(family.refresh)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
