import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadows, sizes, space } from "@/theme/tokens";
import { Announced } from "./Announced";
import { DOCK_CLEARANCE } from "./Dock";
import { Icon } from "./Icon";
import { useWide } from "./layout";
import { Text } from "./Text";

interface Props {
  toasts: { text: string; kind: "done" | "problem" }[];
}

/** Above the dock and a pinned button, and never in the way of a touch. */
export function Toasts({ toasts }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: bottom + space.md + (useWide() ? space.xl : DOCK_CLEARANCE) }]}>
      {toasts.map(({ text, kind }) => (
        <Announced key={text} urgent message={text} style={styles.toast}>
          <Icon name={kind === "done" ? "checkmark-circle" : "alert-circle"} color={colors.white} />
          <Text variant="medium" color={colors.white} style={styles.text}>
            {text}
          </Text>
        </Announced>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: space.xl,
    right: space.xl,
    alignItems: "center",
    gap: space.sm,
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: 440,
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.action,
    boxShadow: shadows.card,
  },
  text: { flexShrink: 1 },
});
