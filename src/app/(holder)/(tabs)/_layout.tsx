import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { MainDock } from "@/components/shell/MainDock";
import { renderPrivateTab } from "@/components/shell/WhileUnlocked";
import { useWide } from "@/ui/layout";
import { SurroundContext } from "@/ui/Screen";

export default function TabsLayout(): ReactNode {
  const wide = useWide();
  return (
    <SurroundContext value={wide ? "sidebar" : "dock"}>
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={renderPrivateTab}
        tabBar={({ state }) => !wide && <MainDock selectedRouteName={state.routes[state.index]?.name} />}
      />
    </SurroundContext>
  );
}
