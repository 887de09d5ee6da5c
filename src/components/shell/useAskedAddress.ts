import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

const NOT_DESTINATIONS = /^\/(welcome|sign-in|create-account|set-pin|console.*)?$/;

/** Takes the parent to the page that they opened Kinflare at, once they have signed in. */
export function useAskedAddress(ready: boolean, signedIn: boolean): void {
  const asked = useRef<string | null>(usePathname());
  const turnedAway = useRef(false);

  useEffect(() => {
    if (!ready) return;
    turnedAway.current ||= !signedIn;
    if (!signedIn || !asked.current) return;
    if (turnedAway.current && !NOT_DESTINATIONS.test(asked.current))
      router.replace(asked.current, { withAnchor: true });
    asked.current = null;
  }, [ready, signedIn]);
}
