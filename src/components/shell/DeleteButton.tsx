import type { ReactNode } from "react";
import { useApp } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { Button } from "@/ui/Button";

interface Props {
  label: string;
  /** What is deleted, as the question names it. */
  name: string;
  consequence: string;
  onDelete(): Promise<void>;
}

export function DeleteButton({ label, name, consequence, onDelete }: Props): ReactNode {
  const { dialogs, toasts } = useApp();
  const remove = useAction(async () => {
    await onDelete();
    toasts.done(`${name} was deleted.`);
  });

  async function ask() {
    if (
      await dialogs.confirm({ title: `Delete ${name}?`, text: consequence, label: "Delete", look: "alert" })
    )
      remove.onPress();
  }

  return <Button look="destructive" icon="trash-outline" label={label} busy={remove.busy} onPress={ask} />;
}
