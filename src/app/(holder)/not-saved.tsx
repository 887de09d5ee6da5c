import type { ReactNode } from "react";
import { useStore } from "zustand";
import { NotSavedCard } from "@/components/home/NotSavedCard";
import { goBack } from "@/components/shell/navigation";
import { useHolder } from "@/state/contexts";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";

export default function NotSaved(): ReactNode {
  const entries = useStore(useHolder().family.queue.store, ({ notSaved }) => notSaved);
  return (
    <Screen title="Not saved" kicker="Kept on this device" onBack={() => goBack()}>
      {entries.map((entry) => (
        <NotSavedCard key={entry.edits[0].editId} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyState
          icon="checkmark"
          title="Nothing needs your decision"
          text="A change that your account refuses waits here until you retry or discard it."
        />
      )}
    </Screen>
  );
}
