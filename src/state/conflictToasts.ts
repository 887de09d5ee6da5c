import { type Cancel, type Clock, SECOND_MS } from "@domain/clock";
import type { Conflict } from "@/services/family/conflicts";
import type { HolderServices } from "@/services/holder";
import type { Watchable } from "@/services/store";
import { conflictText } from "./conflictText";
import type { Toasts } from "./toasts";

/** A toast that a lock, a restart or another app takes away sooner than this is shown again. */
const READING_MS = 5 * SECOND_MS;

interface Surroundings {
  clock: Clock;
  toasts: Toasts;
  presence: Watchable<{ inFront: boolean }>;
}

/** Tells the parent of each conflict, when they are there to read it. */
export function showConflicts(
  { lock, family: { conflicts } }: HolderServices,
  { clock, toasts, presence }: Surroundings,
): Cancel {
  let showing: Conflict[] = [];
  let cancelTimer: Cancel | undefined;

  function update() {
    const isWatching = presence.getState().inFront && !lock.store.getState().locked;
    const due = isWatching ? conflicts.store.getState().untold : [];
    for (const conflict of due) if (!showing.includes(conflict)) toasts.problem(conflictText(conflict));
    showing = due;
    cancelTimer?.();
    if (due.length > 0) cancelTimer = clock.after(READING_MS, () => conflicts.markTold(due));
  }

  const subscriptions = [conflicts.store, lock.store, presence].map((store) => store.subscribe(update));
  return () => [...subscriptions, cancelTimer].forEach((cancel) => cancel?.());
}
