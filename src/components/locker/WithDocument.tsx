import type { DocumentSummary } from "@domain/records";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useFamily } from "@/state/contexts";
import { Screen } from "@/ui/Screen";
import { HoldNotice } from "../account/HoldNotice";
import { Missing } from "../shell/Missing";
import { goBack } from "../shell/navigation";

/** Gives the document whose id is in the address, or says why it cannot be opened. */
export function WithDocument({ children }: { children(document: DocumentSummary): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useFamily().documents.find((candidate) => candidate.id === id);
  if (!document) return <Missing what="document" />;
  if (!document.held) return children(document);
  return (
    <Screen
      title={document.title}
      pageTitle="Document"
      kicker="Closed for now"
      onBack={() => goBack("/locker")}
    >
      <HoldNotice />
    </Screen>
  );
}
