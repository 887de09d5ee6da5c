import type { Member } from "@domain/records";
import type { ReactNode } from "react";
import { useFamily } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { useTakeaway } from "@/state/useTakeaway";
import { Button, type ButtonLook } from "@/ui/Button";

export function PrintSheetButton({
  members,
  label = "Print emergency sheet",
  look = "quiet",
}: {
  members: Member[];
  label?: string;
  look?: ButtonLook;
}): ReactNode {
  const family = useFamily();
  const { printSheet } = useTakeaway();
  return (
    <Button
      look={look}
      size="compact"
      icon="print-outline"
      label={label}
      disabled={members.length === 0}
      {...useAction(() => printSheet(family, members))}
    />
  );
}
