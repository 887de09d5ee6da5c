import type { ReactNode } from "react";
import { useHoldEnd } from "@/state/useHoldEnd";
import type { ChipProps } from "@/ui/Chip";
import { Notice } from "@/ui/status";

export const HELD_CHIP: ChipProps = { text: "Closed for now", tone: "warning", icon: "lock-closed-outline" };

export function HoldNotice({
  what = "Passwords and payment cards saved before it stay closed",
}: {
  what?: string;
}): ReactNode {
  const end = useHoldEnd();
  return (
    end && (
      <Notice
        icon="lock-closed-outline"
        title="Your PIN was reset"
        text={`${what} until ${end}, in case it was not you.`}
      />
    )
  );
}
