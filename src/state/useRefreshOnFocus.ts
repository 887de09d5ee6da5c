import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useHolder } from "./contexts";

/** Syncs the family in the background whenever the calling screen gains focus. */
export function useRefreshOnFocus(): void {
  const { family } = useHolder();
  useFocusEffect(useCallback(() => void family.refresh(), [family]));
}
