import { formatDate } from "@domain/dates";
import { DELETION_GRACE_MS } from "@domain/limits";
import type { ReactNode } from "react";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/status";

export function DeletionNotice(): ReactNode {
  const { toasts } = useApp();
  const { backend, family } = useHolder();
  const { deleteRequestedAt } = useFamily().account;
  const cancel = useAction(async () => {
    await backend.call("deletion.cancel");
    await family.refresh();
    toasts.done("Your account will be kept.");
  });
  if (!deleteRequestedAt) return null;
  return (
    <Notice
      icon="trash-outline"
      tone="bad"
      title={`Your account will be erased on ${formatDate(Date.parse(deleteRequestedAt) + DELETION_GRACE_MS)}`}
      text="Until then everything works, alerts too."
    >
      <Button look="quiet" size="compact" label="Cancel deletion" {...cancel} />
    </Notice>
  );
}
