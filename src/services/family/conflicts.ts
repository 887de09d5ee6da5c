import { createStore } from "zustand/vanilla";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";

/** A change that latest-wins has cost someone. */
export type Conflict = Stored<"conflicts">[number];

/** Each is kept until the parent has been told, since sync also runs while nobody is looking. */
export interface Conflicts {
  store: Watchable<{ untold: Conflict[] }>;
  note(conflict: Conflict): Promise<void>;
  markTold(conflicts: Conflict[]): Promise<void>;
}

export async function openConflicts(vault: Vault): Promise<Conflicts> {
  const stored = await vault.read("conflicts");
  const store = createStore(() => ({ untold: stored ?? [] }));

  async function keep(untold: Conflict[]) {
    store.setState({ untold });
    // A full disk must not stop sync.
    await Promise.allSettled([vault.write("conflicts", untold)]);
  }

  return {
    store,
    note: (conflict) => keep([...store.getState().untold, conflict]),
    markTold: (told) => keep(store.getState().untold.filter((conflict) => !told.includes(conflict))),
  };
}
