import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { Dock, DockAlertButton, DockTab } from "@/ui/Dock";

export function MainDock(): ReactNode {
  const pathname = usePathname();

  function tab(label: string, address: string, icon: "home" | "folder" | "key" | "settings") {
    const current = pathname === address;
    return (
      <DockTab
        key={label}
        label={label}
        icon={current ? icon : `${icon}-outline`}
        current={current}
        onPress={() => router.navigate(address)}
      />
    );
  }

  return (
    <Dock
      left={[tab("Home", "/", "home"), tab("Locker", "/locker", "folder")]}
      centre={<DockAlertButton label="Send Alert" onPress={() => router.push("/alert")} />}
      right={[tab("Passwords", "/passwords", "key"), tab("Settings", "/settings", "settings")]}
    />
  );
}
