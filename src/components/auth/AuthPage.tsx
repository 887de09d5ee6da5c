import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, space } from "@/theme/tokens";
import { IconButton } from "@/ui/Button";
import { Column } from "@/ui/layout";
import { Mark } from "@/ui/Mark";
import { Page } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useHardwareBack } from "@/ui/useHardwareBack";

/** What the step around a sign-in or PIN page decides. */
export interface AuthFrame {
  onBack?(): void;
  footer?: ReactNode;
}

interface Props extends AuthFrame {
  title: string;
  kicker?: string;
  text?: string | null;
  children?: ReactNode;
}

/** The centred page of the welcome, sign-in and PIN steps. */
export function AuthPage({ title, kicker, text, onBack, footer, children }: Props): ReactNode {
  const isShort = useWindowDimensions().height < 700;
  useHardwareBack(onBack);
  return (
    <Page
      pageTitle={title}
      layout="centered"
      footer={footer ? <Column style={styles.narrow}>{footer}</Column> : null}
    >
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
      <Column style={styles.narrow}>
        {(!isShort || onBack) && (
          <View style={styles.top}>
            <Mark size={isShort ? 44 : kicker ? 72 : 52} />
          </View>
        )}
        {kicker ? (
          <Text variant="kicker" centered>
            {kicker}
          </Text>
        ) : null}
        <Text variant={isShort && onBack ? "heading" : "title"} headingLevel={1} centered>
          {title}
        </Text>
        {text ? (
          <Text color={colors.muted} centered style={styles.text}>
            {text}
          </Text>
        ) : null}
        {children}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  narrow: { width: "100%", maxWidth: 420, alignSelf: "center" },
  top: { alignItems: "center" },
  back: { position: "absolute", top: space.xl, left: space.xl, zIndex: 1 },
  text: { marginBottom: space.sm },
});
