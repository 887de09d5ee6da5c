import type { Cancel } from "@domain/clock";
import { listen } from "@/platform/domEvents.web";
import { DEFAULT_SWITCHES, type Switches, SWITCHES_KEY } from "./contract";

export function readSwitches(): Switches {
  return {
    ...DEFAULT_SWITCHES,
    ...(JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? "{}") as Partial<Switches>),
  };
}

export function setSwitches(changes: Partial<Switches>): void {
  localStorage.setItem(SWITCHES_KEY, JSON.stringify({ ...readSwitches(), ...changes }));
  // The browser tells only the origin's other documents.
  window.dispatchEvent(new Event("storage"));
}

export function onSwitches(listener: (now: Switches, before: Switches) => void): Cancel {
  let last = readSwitches();
  return listen(window, ["storage"], () => {
    const before = last;
    last = readSwitches();
    listener(last, before);
  });
}
