import type { Cancel } from "@domain/clock";
import { recordName } from "@/services/family/edits";
import type { HolderServices } from "@/services/holder";
import type { Toasts } from "./toasts";

/** Shows a toast when the server rejects a queued edit. While locked it shows none, since it names a record. */
export function showRejectedEdits({ lock, family }: HolderServices, toasts: Toasts): Cancel {
  return family.queue.store.subscribe(({ notSaved }, previous) => {
    if (lock.store.getState().locked) return;
    const previousEditIds = previous.notSaved.map(({ edits }) => edits[0].editId);
    for (const { edits } of notSaved) {
      const { editId, action, record } = edits[0];
      if (previousEditIds.includes(editId)) continue;
      const verb = action === "delete" ? "deleted" : "saved";
      toasts.problem(`${recordName(record)} could not be ${verb}. Home shows why.`);
    }
  });
}
