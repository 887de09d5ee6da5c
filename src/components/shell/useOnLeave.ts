import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useApp } from "@/state/contexts";

/** Runs when the parent goes to another screen, by any means. The lock and signing out do not count. */
export function useOnLeave(onLeave: () => void): void {
  const { auth } = useApp();
  const focused = useIsFocused();
  const leave = useEffectEvent(() => {
    if (auth.store.getState().holder?.lock.store.getState().locked === false) onLeave();
  });
  useEffect(() => (focused ? () => leave() : undefined), [focused]);
}
