import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useApp } from "@/state/contexts";
import { Button } from "@/ui/Button";
import { AuthPage } from "../auth/AuthPage";

export function CrashScreen({
  error,
  retry,
  footer,
}: ErrorBoundaryProps & { footer?: ReactNode }): ReactNode {
  const { device, reportCrash } = useApp();
  useEffect(() => reportCrash?.(error), [error, reportCrash]);
  const advice = device.tab ? " If it happens again, reload the page." : "";
  return (
    <AuthPage
      title="Something went wrong"
      text={`This screen could not be shown. Everything you saved is safe.${advice}`}
      footer={footer}
    >
      <Button label="Try again" onPress={retry} />
    </AuthPage>
  );
}
