import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { STACK_OPTIONS } from "@/components/shell/navigation";
import { PlainCover } from "@/components/shell/Overlays";
import { RedirectAfterSignIn } from "@/components/shell/RedirectAfterSignIn";
import { useApp } from "@/state/contexts";
import { useAppFonts } from "@/ui/useAppFonts";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export const SuspenseFallback = PlainCover;

// Screens paint their own ground, or share the sidebar's.
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: "transparent" } };

export default function RootLayout(): ReactNode {
  const { auth, device } = useApp();
  const { ready, holder, hasPin } = useStore(auth.store);
  const isReady = useAppFonts() && ready;

  return (
    <ThemeProvider value={THEME}>
      {!isReady && <PlainCover />}
      {isReady && (
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={hasPin}>
            <Stack.Screen name="(holder)" />
          </Stack.Protected>
          <Stack.Protected guard={holder !== null && !hasPin}>
            <Stack.Screen name="set-pin" />
          </Stack.Protected>
          <Stack.Protected guard={holder === null}>
            <Stack.Screen name="(auth)/welcome" />
            <Stack.Screen name="(auth)/sign-in" />
            <Stack.Screen name="(auth)/create-account" />
          </Stack.Protected>
          <Stack.Protected guard={device.tab !== null}>
            <Stack.Screen name="console" />
          </Stack.Protected>
        </Stack>
      )}
      <RedirectAfterSignIn isReady={isReady} isSignedIn={hasPin} />
    </ThemeProvider>
  );
}
