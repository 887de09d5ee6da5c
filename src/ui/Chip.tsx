import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, type Tone, tones } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface ChipProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ text, tone = "neutral", icon }: ChipProps): ReactNode {
  const { text: ink, fill } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="chip" color={ink} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
});
