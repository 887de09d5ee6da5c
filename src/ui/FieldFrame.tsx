import { type ReactNode, type RefObject, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, space, tones, type } from "@/theme/tokens";
import { Announced } from "./Announced";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FrameProps {
  label: string;
  error?: string;
  hint?: string | null;
  /** Across from the label, such as the characters left. */
  aside?: string;
}

export interface InputProps extends FrameProps {
  value: string;
  onChange(value: string): void;
  /** Each new value brings the field into view: a form sets it on its first field at fault. */
  attention?: object;
}

export const inputLook = {
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
  color: colors.ink,
  minHeight: sizes.button,
  paddingLeft: 14,
  paddingRight: 14,
  backgroundColor: colors.field,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  borderRadius: radius.field,
} as const;

export const faultyLook = { borderColor: tones.bad.text } as const;

export function useAttention<Input extends { focus(): void }>(
  attention: object | undefined,
): RefObject<Input | null> {
  const input = useRef<Input>(null);
  useEffect(() => {
    if (attention) input.current?.focus();
  }, [attention]);
  return input;
}

export function ErrorText({ children }: { children?: string | null }): ReactNode {
  if (!children) return null;
  return (
    <Announced urgent message={children} style={styles.error}>
      <Icon name="alert-circle" size={18} color={tones.bad.text} />
      <Text variant="label" color={tones.bad.text} style={styles.errorText}>
        {children}
      </Text>
    </Announced>
  );
}

/** The label above an input, and its hint or error below. */
export function FieldFrame({
  label,
  error,
  hint,
  aside,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.top}>
        <Text variant="label">{label}</Text>
        {aside ? <Text variant="secondary">{aside}</Text> : null}
      </View>
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  top: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  error: { flexDirection: "row", gap: space.xs },
  errorText: { flexShrink: 1 },
});
