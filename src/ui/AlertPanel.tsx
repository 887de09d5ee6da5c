import { type ReactNode, useEffect, useRef, useState } from "react";
import { Animated, Easing, StyleSheet, View } from "react-native";
import { colors, radius, shadows, space } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  text: string;
  onPress(): void;
}

const HOLD_MS = 1000;

function Words({ title, text, large }: Omit<Props, "onPress"> & { large?: boolean }): ReactNode {
  return (
    <View style={styles.words}>
      <Text
        variant="heading"
        color={colors.white}
        selectable={false}
        maxFontSizeMultiplier={1.5}
        style={large && styles.largeTitle}
      >
        {title}
      </Text>
      <Text variant="secondary" color={colors.white} selectable={false} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

/** The large red button that opens the alert. */
export function AlertPanel({ title, text, onPress }: Props): ReactNode {
  return (
    <Touchable label={`${title}, ${text}`} onPress={onPress} style={[styles.panel, styles.tall]}>
      <View style={styles.well}>
        <Icon name="radio-outline" size={34} color={colors.white} />
      </View>
      <Words title={title} text={text} large />
      <Icon name="chevron-forward" size={22} color={colors.white} />
    </Touchable>
  );
}

/** Fills as it is held, and acts after a second. A tap, a key or a screen reader gives `onPress` instead. */
export function HoldPanel({
  title,
  text,
  onTouch,
  onHold,
  onPress,
}: Props & { onTouch(): void; onHold(): void }): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  // Pressable cancels `onLongPress` after 10 points of touch movement, so the hold has its own timer.
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isHoldComplete = useRef(false);

  useEffect(() => () => clearTimeout(holdTimer.current), []);

  function animateProgress(toValue: number, duration: number) {
    Animated.timing(progress, { toValue, duration, easing: Easing.linear, useNativeDriver: false }).start();
  }

  function startHold() {
    onTouch();
    animateProgress(1, HOLD_MS);
    isHoldComplete.current = false;
    clearTimeout(holdTimer.current);
    holdTimer.current = setTimeout(() => {
      isHoldComplete.current = true;
      onHold();
    }, HOLD_MS);
  }

  function cancelHold() {
    clearTimeout(holdTimer.current);
    animateProgress(0, 150);
  }

  function handlePress() {
    if (!isHoldComplete.current) onPress();
  }

  return (
    <Touchable
      label={`${title}, ${text}`}
      onPressIn={startHold}
      onPressOut={cancelHold}
      onPress={handlePress}
      // Without an `onLongPress` handler, a touch browser's context menu interrupts the hold.
      onLongPress={() => undefined}
      delayLongPress={HOLD_MS}
      style={styles.panel}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.progress, { transform: [{ scaleX: progress }] }]}
      />
      <Icon name="radio-outline" size={34} color={colors.white} />
      <Words title={title} text={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.alert,
    boxShadow: shadows.alert,
  },
  tall: { minHeight: 96 },
  well: { padding: 11, borderRadius: radius.pill, backgroundColor: colors.onAlertWell },
  words: { flex: 1, gap: 2 },
  largeTitle: { fontSize: 26, lineHeight: 31, letterSpacing: -0.5 },
  progress: { transformOrigin: "left", backgroundColor: colors.scrim },
});
