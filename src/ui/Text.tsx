import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { colors, type } from "@/theme/tokens";

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  centered?: boolean;
  headingLevel?: 1 | 2 | 3;
}

const variants = StyleSheet.create(type);

export function Text({ variant = "body", color, centered, headingLevel, style, ...rest }: Props): ReactNode {
  const usualColor = variant === "secondary" || variant === "kicker" ? colors.muted : colors.ink;
  return (
    <NativeText
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      {...rest}
      style={[
        variants[variant],
        { color: color ?? usualColor, textAlign: centered ? "center" : "left" },
        style,
      ]}
    />
  );
}
