import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AlertStatus } from "@/components/alert/AlertStatus";
import { goBack } from "@/components/shell/navigation";
import { useFamily } from "@/state/contexts";

export default function AlertProgress(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AlertStatus
      id={id}
      family={useFamily()}
      onClose={() => goBack()}
      onRaised={(next) => router.replace(`/alerts/${next}`)}
    />
  );
}
