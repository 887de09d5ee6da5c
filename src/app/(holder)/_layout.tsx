import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { HolderShell } from "@/components/shell/HolderShell";
import { STACK_OPTIONS } from "@/components/shell/navigation";
import { privateScreen } from "@/components/shell/WhileUnlocked";
import { useApp } from "@/state/contexts";
import { useWide } from "@/ui/layout";

export default function HolderLayout(): ReactNode {
  const holder = useStore(useApp().auth.store, (state) => state.holder);
  // Beside the sidebar, screens have no ground of their own to slide in on.
  const animation = useWide() ? "none" : "default";
  if (!holder) return null;
  return (
    <HolderShell key={holder.accountId} holder={holder}>
      <Stack screenOptions={{ ...STACK_OPTIONS, animation }} screenLayout={privateScreen}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </HolderShell>
  );
}
