import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { colors, type } from "@/theme/tokens";

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  centered?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({ variant = "body", color, centered, headingLevel, style, ...rest }: Props): ReactNode {
  const defaultColorStyle = variant === "secondary" || variant === "kicker" ? styles.muted : styles.primary;
  return (
    <NativeText
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      {...rest}
      style={[
        variants[variant],
        color ? { color } : defaultColorStyle,
        centered ? styles.centered : styles.leftAligned,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  primary: { color: colors.ink },
  muted: { color: colors.muted },
  centered: { textAlign: "center" },
  leftAligned: { textAlign: "left" },
});
