import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, shadows, sizes, space } from "@/theme/tokens";
import { cardSurface } from "./Card";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { Inline } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A few choices in one pill. With `tabs`, they switch what the screen shows. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
}: ChoiceProps<Value> & { tabs?: boolean }): ReactNode {
  return (
    <View role={tabs ? "tablist" : "radiogroup"} aria-label={label} style={[cardSurface, styles.track]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            {...(tabs ? { role: "tab", "aria-selected": chosen } : { role: "radio", "aria-checked": chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.pill, styles.segment, chosen && styles.chosenSegment]}
          >
            <Text
              variant={chosen ? "strong" : "medium"}
              color={chosen ? colors.ink : colors.muted}
              style={styles.segmentText}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A form's choice among several, as pills that wrap. */
export function ChoiceField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value> & { error?: string }): ReactNode {
  return (
    <FieldFrame label={label} error={error}>
      <Inline role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              label={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.pill, styles.option, chosen && styles.chosenOption]}
            >
              <Text variant="medium" color={chosen ? colors.white : colors.ink}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </FieldFrame>
  );
}

export function Checkbox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={26}
        color={value ? colors.action : colors.muted}
      />
      <Text style={styles.checkboxText}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3 },
  pill: {
    minHeight: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  segment: { flexGrow: 1, paddingHorizontal: 6 },
  segmentText: { fontSize: 15 },
  chosenSegment: { backgroundColor: colors.white, boxShadow: shadows.raised },
  option: {
    minWidth: 60,
    paddingHorizontal: space.lg,
    backgroundColor: colors.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  chosenOption: { backgroundColor: colors.action, borderColor: colors.action },
  checkbox: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: sizes.target,
    maxWidth: "100%",
    borderRadius: radius.well,
  },
  checkboxText: { flexShrink: 1 },
});
