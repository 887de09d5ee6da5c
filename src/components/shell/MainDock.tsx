import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Dock, DockAlertButton, DockTab } from "@/ui/Dock";

const TABS = {
  index: { label: "Home", path: "/", icon: "home" },
  locker: { label: "Locker", path: "/locker", icon: "folder" },
  passwords: { label: "Passwords", path: "/passwords", icon: "key" },
  settings: { label: "Settings", path: "/settings", icon: "settings" },
} as const;

export const MainDock = memo(function MainDock({
  selectedRouteName,
}: {
  selectedRouteName: string | undefined;
}): ReactNode {
  function renderTab(routeName: keyof typeof TABS) {
    const { label, path, icon } = TABS[routeName];
    const isSelected = routeName === selectedRouteName;
    return (
      <DockTab
        key={routeName}
        label={label}
        icon={isSelected ? icon : `${icon}-outline`}
        current={isSelected}
        onPress={() => router.navigate(path)}
      />
    );
  }

  return (
    <Dock
      left={[renderTab("index"), renderTab("locker")]}
      centre={<DockAlertButton label="Send Alert" onPress={() => router.push("/alert")} />}
      right={[renderTab("passwords"), renderTab("settings")]}
    />
  );
});
