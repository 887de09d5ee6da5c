import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ZipExport } from "@/components/account/ZipExport";

export default function Zip(): ReactNode {
  return <ZipExport includeSecrets={useLocalSearchParams().include === "secrets"} />;
}
