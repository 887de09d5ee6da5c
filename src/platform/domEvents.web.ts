import type { Cancel } from "@domain/clock";

export function listen(
  target: EventTarget,
  types: string[],
  listener: (event: Event) => void,
  options?: AddEventListenerOptions,
): Cancel {
  const subscription = new AbortController();
  for (const type of types)
    target.addEventListener(type, listener, { ...options, signal: subscription.signal });
  return () => subscription.abort();
}
