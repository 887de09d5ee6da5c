import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Blocks touches on its children for `DOUBLE_TAP_INTERVAL_MS` after its screen appears. Every screen's main
 * action has the same position, so the second tap of a double tap would otherwise trigger the next screen's.
 */
export function DoubleTapGuard({ style, ...rest }: ViewProps): ReactNode {
  const isFocused = useIsFocused();
  const [debouncedIsFocused, setDebouncedIsFocused] = useState<boolean | null>(null);
  const isBlocking = debouncedIsFocused !== isFocused;

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedIsFocused(isFocused), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return <View collapsable={false} {...rest} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: "box-only" } });
