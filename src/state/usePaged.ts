import { useState } from "react";

const PAGE_SIZE = 12;

export interface Paged<Item> {
  shown: Item[];
  /** Absent once everything is shown. */
  showMore?(): void;
}

/** Draws a long list a screenful at a time, so that opening or searching it costs the same at any size. */
export function usePaged<Item>(items: Item[], query = ""): Paged<Item> {
  const [grown, setGrown] = useState({ query, count: PAGE_SIZE });
  const count = grown.query === query ? grown.count : PAGE_SIZE;
  return {
    shown: items.slice(0, count),
    showMore: count < items.length ? () => setGrown({ query, count: count + 2 * PAGE_SIZE }) : undefined,
  };
}
