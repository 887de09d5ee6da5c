import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, type Tone, tones } from "@/theme/tokens";

export type IconName = IoniconsIconName;

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({
  name,
  size = 20,
  color = colors.ink,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}

export function IconWell({ name, tone = "neutral" }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.well, { backgroundColor: tones[tone].fill }]}>
      <Icon name={name} color={tone === "neutral" ? colors.ink : tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { width: 40, height: 40, borderRadius: radius.well, alignItems: "center", justifyContent: "center" },
});
