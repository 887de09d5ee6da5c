import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useApp } from "@/state/contexts";
import { Notice } from "@/ui/status";
import { ComposerButton } from "../alert/ComposerButton";

/** Says why the parent is back at the start, when it was not their choice. */
export function RevokedNotice(): ReactNode {
  const { auth, device } = useApp();
  const revoked = useStore(auth.store, (state) => state.revoked);
  if (!revoked) return null;
  if (revoked.unsentAlert) {
    return (
      <Notice
        icon="warning-outline"
        tone="bad"
        title="Your alert has not been sent"
        text="This device was signed out. The alert goes as soon as you sign in again."
      >
        <ComposerButton numbers={[]} text={revoked.unsentAlert} />
      </Notice>
    );
  }
  const text = device.phone ? "Its saved copy has been erased. Sign in to get it back." : "Sign in to go on.";
  return (
    <Notice
      icon="log-out-outline"
      title={`This ${device.phone ? "phone" : "browser"} was signed out`}
      text={text}
    />
  );
}
