import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "@/theme/tokens";
import { Text } from "./Text";

/** A small capital heading with a hairline after it. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="kicker" headingLevel={2} style={styles.words}>
        {children}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginTop: space.xs,
    paddingHorizontal: space.xs,
  },
  words: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.hairline },
});
