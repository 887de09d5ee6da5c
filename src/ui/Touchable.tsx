import type { ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** What a screen reader says. No control goes without one. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ label, role = "button", onPress, style, ...rest }: TouchableProps): ReactNode {
  // In a browser, Space presses only buttons by itself.
  const onKeyDown = (event: { key?: string; preventDefault(): void }) => {
    if (event.key !== " " || role === "button" || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      aria-label={label}
      role={role}
      onPress={() => onPress()}
      {...{ onKeyDown }}
      {...rest}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
