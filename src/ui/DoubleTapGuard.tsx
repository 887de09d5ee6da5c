import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 500;

interface Props extends ViewProps {
  isVisible?: boolean;
}

/**
 * Blocks touches on its children for `DOUBLE_TAP_INTERVAL_MS` after they appear, so that the second tap of a
 * double tap cannot trigger a button that has replaced the first tap's target.
 */
export function DoubleTapGuard({ isVisible = true, style, ...rest }: Props): ReactNode {
  const [debouncedIsVisible, setDebouncedIsVisible] = useState(false);
  const isBlocking = isVisible && !debouncedIsVisible;

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedIsVisible(isVisible), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return <View collapsable={false} {...rest} style={[style, isBlocking && styles.blocking]} />;
}

/** A `DoubleTapGuard` that also blocks when navigation returns to its screen. */
export function ScreenDoubleTapGuard(props: ViewProps): ReactNode {
  return <DoubleTapGuard isVisible={useIsFocused()} {...props} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: "box-only" } });
