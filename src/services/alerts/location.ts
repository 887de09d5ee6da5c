import { FIX_WAIT_MS, MAX_FIX_AGE_MS } from "@domain/alert";
import type { AlertContent } from "@domain/alertText";
import { type Clock, SECOND_MS } from "@domain/clock";
import { createStore } from "zustand/vanilla";
import { waitAtMost } from "../api/deadline";
import type { Fix, Locator, Permission } from "../device";
import { fixSchema } from "../storage/storedValues";
import type { Watchable } from "../store";

export interface LocationState {
  /** Null until the device has been asked. */
  permission: Permission | null;
  /** The newest fix so far, however old. */
  fix: Fix | null;
  searching: boolean;
}

export interface LocationService {
  store: Watchable<LocationState>;
  /** Looks for a fix for at most 10 s, or joins the search in progress. A late fix is still kept. */
  search(): Promise<void>;
  /** Shows the system's permission prompt, if the parent has not answered it yet. */
  askPermission(): Promise<void>;
  forget(): void;
}

// A fix dated in the future was taken before the clock was set back, and may be of any age.

export function isFresh(fix: Fix | null, now: number): boolean {
  return fix !== null && Math.abs(now - fix.takenAt) <= MAX_FIX_AGE_MS;
}

export function newerFix(known: Fix | null, found: Fix | null, now: number): Fix | null {
  return found && (!known || found.takenAt >= known.takenAt || known.takenAt > now) ? found : known;
}

export function secondsSince(time: number, now: number): number {
  return Math.max(0, Math.round((now - time) / SECOND_MS));
}

export function describeFix(fix: Fix | null, now: number): Omit<AlertContent, "message"> {
  if (!fix) return {};
  const { lat, lng, accuracyM } = fix;
  return {
    lat,
    lng,
    accuracyM,
    approximate: fix.coarse || !isFresh(fix, now),
    fixAgeS: secondsSince(fix.takenAt, now),
  };
}

export function createLocation(clock: Clock, locator: Locator): LocationService {
  const store = createStore<LocationState>(() => ({ permission: null, fix: null, searching: false }));
  let running: Promise<void> | null = null;

  function take(reported: Fix | null) {
    const found = fixSchema.safeParse(reported).data ?? null;
    store.setState(({ fix }) => ({ fix: newerFix(fix, found, clock.now()) }));
    return found;
  }

  async function look() {
    const permission = await locator.permission();
    // A parent who has withdrawn the permission does not want an earlier fix sent either.
    if (permission !== "granted") return store.setState({ permission, fix: null });
    store.setState({ permission });
    const lastKnown = locator.lastKnown().then(take);
    if (!take(await locator.current())) await lastKnown;
  }

  function search() {
    store.setState({ searching: true });
    return (running ??= waitAtMost(clock, FIX_WAIT_MS, look()).then(() => {
      running = null;
      store.setState({ searching: false });
    }));
  }

  return {
    store,
    search,
    forget: () => store.setState({ fix: null }),
    async askPermission() {
      if ((await locator.permission()) === "undetermined")
        store.setState({ permission: await locator.requestPermission() });
    },
  };
}
