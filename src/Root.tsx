import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { AppProviders, type AppProvidersProps } from "@/components/shell/AppProviders";
import { routes } from "./routes";

export function Root(props: Omit<AppProvidersProps, "children">): ReactNode {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
