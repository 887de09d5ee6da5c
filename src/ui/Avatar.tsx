import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { colors, initialFills, radius } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  name: string;
  size?: number;
  photoUri?: string;
  /** In place of the initial. */
  icon?: IconName;
}

export function Avatar({ name, size = 40, photoUri, icon }: Props): ReactNode {
  const [initial = ""] = name.trim().toUpperCase();
  const fill = initialFills[(initial.codePointAt(0) ?? 0) % initialFills.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : icon ? (
        <Icon name={icon} size={size / 2} />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
