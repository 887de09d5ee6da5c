import { type Clock, DAY_MS, HOUR_MS } from "@domain/clock";
import type { Fix, Locator } from "@/services/device";
import { PREVIEW_PLACE, type Switches } from "../preview/contract";
import { readSwitches } from "../preview/switches";
import { requestPermission } from "./permissions";

/** How old each call's answer is. A call that is not listed never answers. */
const AGES_MS: Record<Switches["fix"], { current?: number; lastKnown?: number }> = {
  good: { current: 0, lastKnown: HOUR_MS },
  old: { lastKnown: 4 * DAY_MS },
  silent: {},
};

export function createLocator(clock: Clock): Locator {
  async function locate(call: "current" | "lastKnown"): Promise<Fix | null> {
    const { location, fix } = readSwitches();
    if (location !== "granted") return null;
    const ageMs = AGES_MS[fix][call];
    if (ageMs === undefined) return new Promise(() => {});
    return { ...PREVIEW_PLACE, takenAt: clock.now() - ageMs, coarse: false };
  }

  return {
    permission: async () => readSwitches().location,
    requestPermission: () => requestPermission("location"),
    current: () => locate("current"),
    lastKnown: () => locate("lastKnown"),
  };
}
