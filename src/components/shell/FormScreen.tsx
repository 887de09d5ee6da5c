import { type Href, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useApp } from "@/state/contexts";
import type { DraftForm } from "@/state/forms/useForm";
import { Button } from "@/ui/Button";
import { ErrorText } from "@/ui/FieldFrame";
import { Screen } from "@/ui/Screen";
import { goBack } from "./navigation";
import { useOnLeave } from "./useOnLeave";

interface Props {
  title: string;
  kicker?: string;
  /** Where Close leads when the form was opened by its address. */
  parent: Href;
  form: Pick<DraftForm<object>, "busy" | "error" | "hasFieldErrors" | "hasChanges" | "discard">;
  saveLabel?: string;
  onSave(): void;
  children: ReactNode;
}

/** A form with its Save button, which asks before its changes are thrown away. */
export function FormScreen({
  title,
  kicker,
  parent,
  form,
  saveLabel = "Save",
  onSave,
  children,
}: Props): ReactNode {
  const { dialogs, toasts } = useApp();
  const navigation = useNavigation();

  usePreventRemove(form.hasChanges(), async ({ data }) => {
    const question = {
      title: "Discard your changes?",
      text: "They have not been saved.",
      cancelLabel: "Keep editing",
    };
    if (form.hasChanges() && !(await dialogs.confirm({ ...question, label: "Discard", look: "alert" })))
      return;
    form.discard();
    navigation.dispatch(data.action);
  });

  // The sidebar and a browser's Back button cannot be held up by a question.
  useOnLeave(() => form.hasChanges() && toasts.problem("Not saved yet. The form keeps what you typed."));

  // A phone scrolls only to text inputs, so an invalid date or file field may be off screen.
  const footerError = form.hasFieldErrors ? "Check what is marked above, then save again." : form.error;
  const footer = (
    <>
      <ErrorText>{footerError}</ErrorText>
      <Button label={saveLabel} busy={form.busy} onPress={onSave} />
    </>
  );
  return (
    <Screen title={title} kicker={kicker} closes onBack={() => goBack(parent)} footer={footer}>
      {children}
    </Screen>
  );
}
