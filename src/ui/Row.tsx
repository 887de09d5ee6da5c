import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space, type Tone, tones } from "@/theme/tokens";
import { Chip, type ChipProps } from "./Chip";
import { Icon, type IconName, IconWell } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: a photo or a preview. */
  leading?: ReactNode;
  chip?: ChipProps | null;
  value?: string;
  /** Controls after the text, which move below it when there is no room. Not for a row that is pressed. */
  children?: ReactNode;
  /** A small control of its own, at the far end. */
  action?: ReactNode;
  onPress?(): void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  destructive?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  chip,
  value,
  children,
  action,
  onPress,
  checked,
  disabled,
  destructive,
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconWell name={icon} tone={destructive ? "bad" : tone} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong" color={destructive ? tones.bad.text : undefined}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {chip && <Chip {...chip} />}
        {value ? <Text variant="secondary">{value}</Text> : null}
        {children}
      </View>
    </>
  );
  const isCheckbox = checked !== undefined;
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, chip?.text, value].filter(Boolean).join(", ")}
          {...(isCheckbox && { role: "checkbox", "aria-checked": checked })}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
          {isCheckbox && (
            <Icon
              name={checked ? "checkmark-circle" : "ellipse-outline"}
              size={28}
              color={checked ? colors.action : colors.muted}
            />
          )}
          {!isCheckbox && !action && <Icon name="chevron-forward" color={colors.muted} />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

/** A label over its value, with any controls at the far end. */
export function FactRow({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.fact}>
        <Text variant="secondary">{label}</Text>
        <Text variant="medium" selectable>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.md,
    borderRadius: space.md,
  },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: 6,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  fact: { flex: 1, paddingVertical: space.md },
});
