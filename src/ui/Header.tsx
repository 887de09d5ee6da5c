import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/tokens";
import { IconButton } from "./Button";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  kicker?: string;
  onBack?(): void;
  /** The way back is a cross rather than an arrow. */
  closes?: boolean;
  actions?: ReactNode;
}

/** A long name would fill a phone's screen at the title's size. */
export function Title({ children }: { children: string }): ReactNode {
  return (
    <Text variant={children.length > 28 ? "heading" : "title"} headingLevel={1}>
      {children}
    </Text>
  );
}

export function Header({ title, kicker, onBack, closes, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={closes ? "close" : "chevron-back"}
          label={closes ? "Close" : "Back"}
          onPress={onBack}
        />
      )}
      <View style={styles.words}>
        {kicker ? (
          <Text variant="kicker" numberOfLines={1}>
            {kicker}
          </Text>
        ) : null}
        <Title>{title}</Title>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
