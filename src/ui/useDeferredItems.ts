import { useDeferredValue } from "react";

/**
 * Returns the first `initialCount` items in the first render, and all of them in a background render that
 * follows. The first frame's cost is then independent of the list's length.
 */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  const includesAllItems = useDeferredValue(items.length > initialCount, false);
  return includesAllItems ? items : items.slice(0, initialCount);
}
