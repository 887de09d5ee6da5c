import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppContext } from "@/state/contexts";
import type { App } from "@/state/createApp";
import { type NativeViews, NativeViewsContext } from "@/ui/nativeViews";
import { Overlays } from "./Overlays";

export interface AppProvidersProps {
  app: App;
  views: NativeViews;
  children: ReactNode;
}

export function AppProviders({ app, views, children }: AppProvidersProps): ReactNode {
  return (
    <AppContext value={app}>
      <NativeViewsContext value={views}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="dark" />
          <Overlays>{children}</Overlays>
        </SafeAreaProvider>
      </NativeViewsContext>
    </AppContext>
  );
}
