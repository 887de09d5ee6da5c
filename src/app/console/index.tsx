import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ConsoleScreen } from "@/components/console/ConsoleScreen";
import { useApp } from "@/state/contexts";

export default function Console(): ReactNode {
  const { connection } = useStore(useApp().staff.store);
  return connection && <ConsoleScreen backend={connection.backend} />;
}
