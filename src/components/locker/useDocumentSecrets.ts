import type { DocumentSummary } from "@domain/records";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { EditSecrets } from "@/services/family/edits";
import { useHolder } from "@/state/contexts";
import { useRemote } from "@/state/useRemote";

/**
 * A document's number and notes, each undefined while it is not known. The cache has no number, so that
 * comes from an edit still in the queue or else from the server.
 */
export function useDocumentSecrets(
  document: DocumentSummary | undefined,
): EditSecrets & { unreachable: boolean } {
  const { backend, family } = useHolder();
  const { id = "", updatedAt, hasNumber, notes } = document ?? { notes: null };
  const queued = useStore(
    family.queue.store,
    useShallow(() => family.queue.secretsFor(id)),
  );
  const known = { number: hasNumber ? undefined : null, notes, ...queued };
  // The version to ask the server about, if anything is missing.
  const wanted = (known.number === undefined || known.notes === undefined) && updatedAt;

  const { value: stored, error } = useRemote(
    useCallback(
      async () => (wanted ? backend.call("documents.get", { params: { id } }) : undefined),
      [backend, id, wanted],
    ),
  );
  return {
    number: known.number === undefined ? stored?.number : known.number,
    notes: known.notes === undefined ? stored?.notes : known.notes,
    unreachable: Boolean(error),
  };
}
