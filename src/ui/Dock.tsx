import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadows, space } from "@/theme/tokens";
import { ScreenDoubleTapGuard } from "./DoubleTapGuard";
import { Icon, type IconName } from "./Icon";
import { useTight } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const HEIGHT = 68;
export const DOCK_CLEARANCE = HEIGHT + space.xl;

export interface NavigationItemProps {
  label: string;
  current?: boolean;
  onPress(): void;
}

/** Marks the page that is open, for browsers and for phones. */
export function currentPage(current: boolean | undefined): object {
  return current ? { "aria-current": "page", accessibilityState: { selected: true } } : {};
}

/** Tabs on either side of a raised centre button. */
export function Dock({ left, centre, right }: Record<"left" | "centre" | "right", ReactNode>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: Math.max(bottom, space.lg) }]}>
      <ScreenDoubleTapGuard role="navigation" aria-label="Main" style={styles.dock}>
        <View style={styles.side}>{left}</View>
        {centre}
        <View style={styles.side}>{right}</View>
      </ScreenDoubleTapGuard>
    </View>
  );
}

export function DockTab({
  label,
  icon,
  current,
  onPress,
}: NavigationItemProps & { icon: IconName }): ReactNode {
  const color = current ? colors.ink : colors.muted;
  return (
    <Touchable label={label} {...currentPage(current)} onPress={onPress} style={styles.tab}>
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={useTight() && styles.tightLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function DockAlertButton({ label, onPress }: NavigationItemProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.alert}>
      <Icon name="radio-outline" size={32} color={colors.white} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  dock: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 360,
    height: HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dock,
    boxShadow: shadows.card,
  },
  side: { flex: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    minWidth: 44,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.card,
  },
  tightLabel: { fontSize: 11 },
  alert: {
    width: 62,
    height: 62,
    marginTop: -6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.alert,
    boxShadow: shadows.alert,
  },
});
