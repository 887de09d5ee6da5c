import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, shadows, space } from "@/theme/tokens";
import { useFocusReturn } from "./browserHooks";
import { Button } from "./Button";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { Text } from "./Text";
import { useDismissKey } from "./useDismissKey";

interface Props {
  title: string;
  text?: string;
  cancelLabel?: string;
  onCancel(): void;
  /** The buttons above Cancel. */
  children: ReactNode;
}

/** Drawn inside the app rather than as a native modal, which would sit above the lock. */
export function Dialog({ title, text, cancelLabel = "Cancel", onCancel, children }: Props): ReactNode {
  const panel = useRef<View>(null);
  useFocusReturn();
  useDismissKey(onCancel);
  useEffect(() => {
    Keyboard.dismiss();
    // `focus` notifies a browser's screen reader, and the announcement notifies a phone's.
    panel.current?.focus();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
      <View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onCancel}
        style={styles.panel}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {text ? <Text color={colors.muted}>{text}</Text> : null}
          <DoubleTapGuard style={styles.buttons}>
            {children}
            <Button look="plain" label={cancelLabel} onPress={onCancel} />
          </DoubleTapGuard>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: "center", justifyContent: "center", padding: space.xl, backgroundColor: colors.scrim },
  panel: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "85%",
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    boxShadow: shadows.card,
  },
  content: { gap: space.sm, padding: space.xl + space.xs, paddingBottom: space.md },
  buttons: { gap: space.sm, marginTop: space.md },
});
