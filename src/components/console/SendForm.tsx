import { type Call, type SendChannel, sendFields } from "@domain/assistant";
import { ApiError, invalidField, parseInput } from "@domain/errors";
import { formatPhone } from "@domain/phone";
import { countOf } from "@domain/text";
import { type ReactNode, useState } from "react";
import type { Backend } from "@/services/api/backend";
import { newId } from "@/services/ids";
import { useApp } from "@/state/contexts";
import { useForm } from "@/state/forms/useForm";
import { space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Checkbox, Segmented } from "@/ui/choices";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";
import { Text } from "@/ui/Text";
import { PhoneField } from "../contacts/PhoneField";

interface Props {
  backend: Backend;
  call: Call;
  documentIds: string[];
  onSettled(): Promise<void>;
}

const CHANNEL_OPTIONS = [
  { value: "email", label: "Email" },
  { value: "fax", label: "Fax" },
] as const;

export function SendForm({ backend, call, documentIds, onSettled }: Props): ReactNode {
  const { device, toasts } = useApp();
  const form = useForm({ channel: "email" as SendChannel, destination: "", readBack: false });
  const { channel, destination, readBack } = form.values;
  /** The same send keeps its id until it is answered, so that trying again cannot send it twice. */
  const [unanswered] = useState(() => new Map<string, string>());

  const send = form.submit(async () => {
    const request = JSON.stringify([channel, destination, documentIds]);
    const id = unanswered.get(request) ?? newId(device.crypto);
    const body = parseInput(sendFields, { id, documentIds, channel, destination });
    if (!readBack) throw invalidField("readBack", "Read the destination back to the caller first.");

    unanswered.set(request, id);
    const action = await backend.call("console.send", { params: { id: call.id }, body }).finally(onSettled);
    if (action.status !== "sending") unanswered.delete(request);
    if (action.status !== "sent")
      throw new ApiError("UNAVAILABLE", {
        message: action.error ?? "It is still being sent. Press again in a moment to check.",
      });
    form.set({ readBack: false });
    toasts.done(`Sent to ${formatPhone(action.destination ?? destination)}.`);
  });

  function changeChannel(nextChannel: SendChannel) {
    if (nextChannel !== channel) form.set({ channel: nextChannel, destination: "", readBack: false });
  }

  // A changed destination has not been read back.
  const destinationField = {
    ...form.field("destination"),
    onChange: (typed: string) => form.set({ destination: typed, readBack: false }),
  };

  return (
    <Card style={{ padding: space.xl }}>
      <Text variant="heading">
        {documentIds.length > 0 ? countOf(documentIds.length, "document") : "Choose the documents"}
      </Text>
      <Segmented label="Send by" options={CHANNEL_OPTIONS} value={channel} onChange={changeChannel} />
      {channel === "fax" ? (
        <PhoneField
          label="Fax number the caller states"
          country={call.country}
          understoodAs="Read back"
          {...destinationField}
        />
      ) : (
        <Field label="Email address the caller states" keyboard="email" {...destinationField} />
      )}
      <Checkbox label="I read it back and the caller agreed" {...form.field("readBack")} />
      <ErrorText>{form.fault("readBack").error ?? form.error}</ErrorText>
      <Button
        icon={channel === "fax" ? "print-outline" : "mail-outline"}
        label={`Send ${channel}`}
        busy={form.busy}
        onPress={send}
      />
    </Card>
  );
}
