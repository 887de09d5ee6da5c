import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, shadows, sizes, space, tones } from "@/theme/tokens";
import { cardSurface } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const LOOKS = {
  main: { ink: colors.white, surface: { backgroundColor: colors.action } },
  alert: { ink: colors.white, surface: { backgroundColor: colors.alert, boxShadow: shadows.alert } },
  quiet: { ink: colors.ink, surface: cardSurface },
  destructive: { ink: tones.bad.text, surface: { backgroundColor: tones.bad.fill } },
  plain: { ink: colors.muted, surface: null },
};

export type ButtonLook = keyof typeof LOOKS;

interface Props extends Pick<TouchableProps, "label" | "onPress" | "disabled" | "ref"> {
  look?: ButtonLook;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

interface ButtonProps extends Props {
  icon?: IconName;
  size?: "compact" | "usual" | "large";
  /** For a screen reader, where the label alone would not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  spokenLabel,
  icon,
  look = "main",
  size = "usual",
  busy,
  onPress,
  ...rest
}: ButtonProps): ReactNode {
  const { ink, surface } = LOOKS[look];
  return (
    <Touchable
      {...rest}
      label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[surface, styles.button, styles[size]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} size={size === "large" ? 26 : 20} />
      )}
      <Text variant={size === "large" ? "heading" : "strong"} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  look = "quiet",
  busy,
  onPress,
  ...rest
}: Props & { icon: IconName }): ReactNode {
  const { ink, surface } = LOOKS[look];
  const color = look === "plain" ? colors.ink : ink;
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[surface, styles.button, styles.round]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} color={color} size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.pill,
    maxWidth: "100%",
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.lg, paddingVertical: space.xs },
  usual: { minHeight: sizes.button, paddingHorizontal: space.xl, paddingVertical: space.sm },
  large: { minHeight: 64, paddingHorizontal: space.xl, paddingVertical: space.sm },
  round: { width: sizes.target, height: sizes.target },
  label: { flexShrink: 1, minWidth: 0 },
});
