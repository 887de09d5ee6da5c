/** For work that nobody waits on, and whose failure a later attempt or a visible state already covers. */
export function inBackground(work: Promise<unknown>): void {
  work.catch(() => undefined);
}
