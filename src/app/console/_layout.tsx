import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { STACK_OPTIONS } from "@/components/shell/navigation";
import { useApp } from "@/state/contexts";

export default function ConsoleLayout(): ReactNode {
  const { ready, connection } = useStore(useApp().staff.store);
  if (!ready) return null;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={connection !== null}>
        <Stack.Screen name="index" />
      </Stack.Protected>
      <Stack.Protected guard={connection === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
