import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";
import { HolderContext, useApp } from "@/state/contexts";
import { Button } from "@/ui/Button";
import { QuickAlert } from "../alert/QuickAlert";
import { AuthPage } from "../auth/AuthPage";

/** The services live outside React, so an alert can still be sent when a screen has failed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { auth, reportCrash } = useApp();
  const holder = useStore(auth.store, (state) => state.holder);
  useEffect(() => reportCrash?.(error), [error, reportCrash]);

  const page = (footer?: ReactNode) => (
    <AuthPage
      title="Something went wrong"
      text="This screen could not be shown. Everything you saved is safe."
      footer={footer}
    >
      <Button label="Try again" onPress={retry} />
    </AuthPage>
  );
  if (!holder) return page();
  return (
    <HolderContext value={holder}>
      <QuickAlert>{page}</QuickAlert>
    </HolderContext>
  );
}
