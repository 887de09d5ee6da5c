import { memo, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import {
  AccessibilityInfo,
  ActivityIndicator,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { colors, fonts, radius, space } from "@/theme/tokens";
import { useKeyDown } from "./browserHooks";
import { cardSurface } from "./Card";
import { ErrorText } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  maxDigits: number;
  submitLabel: string;
  error?: string | null;
  busy?: boolean;
  /** False while another screen or a dialog has the keyboard. */
  listening: boolean;
  /** The pad empties itself after each entry. */
  onSubmit(pin: string): void;
}

interface DigitKeyProps {
  digit: string;
  size: number;
  onPress(digit: string): void;
}

const ROWS = ["123", "456", "789"];

const getKeyStyle = (size: number) => [styles.key, { width: Math.max(size, 64), height: size }];

const DigitKey = memo(function DigitKey({ digit, size, onPress }: DigitKeyProps): ReactNode {
  return (
    <Touchable label={digit} onPress={() => onPress(digit)} style={[cardSurface, getKeyStyle(size)]}>
      <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
});

export function PinPad({ maxDigits, submitLabel, error, busy, listening, onSubmit }: Props): ReactNode {
  const [pin, setPin] = useState("");
  const submitKey = useRef<View>(null);
  const { height } = useWindowDimensions();
  const keySize = height < 640 ? 52 : height < 780 ? 64 : 76;
  const progressLabel = `${pin.length} digits entered`;

  const appendDigit = useCallback(
    (digit: string) => setPin((previous) => (previous + digit).slice(0, maxDigits)),
    [maxDigits],
  );
  const removeLastDigit = () => setPin((previous) => previous.slice(0, -1));

  function submitPin() {
    if (busy) return;
    setPin("");
    onSubmit(pin);
  }

  useKeyDown((key) => {
    if (!listening) return;
    if (key === "Backspace") removeLastDigit();
    if (!/^\d$/.test(key)) return;
    appendDigit(key);
    // So that Enter submits, whichever control had the focus.
    submitKey.current?.focus();
  });

  // VoiceOver ignores `aria-live`.
  useEffect(() => {
    if (Platform.OS === "ios" && pin) AccessibilityInfo.announceForAccessibility(progressLabel);
  }, [pin, progressLabel]);

  const renderDigitKey = (digit: string) => (
    <DigitKey key={digit} digit={digit} size={keySize} onPress={appendDigit} />
  );

  return (
    <View style={[styles.pad, { gap: keySize < 64 ? 6 : space.md }]}>
      <View accessible role="img" aria-label={progressLabel} aria-live="polite" style={styles.dots}>
        {Array.from({ length: maxDigits }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.error}>
        <ErrorText>{error}</ErrorText>
      </View>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable label="Erase the last digit" onPress={removeLastDigit} style={getKeyStyle(keySize)}>
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        {renderDigitKey("0")}
        <Touchable
          ref={submitKey}
          label={submitLabel}
          aria-busy={busy}
          onPress={submitPin}
          style={[getKeyStyle(keySize), styles.submit]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.white} />
          ) : (
            <Icon name="arrow-forward" size={28} color={colors.white} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: "center" },
  dots: { flexDirection: "row", gap: space.md, marginTop: space.xs },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.action },
  filledDot: { backgroundColor: colors.action },
  error: { minHeight: 19, maxWidth: "100%" },
  row: { flexDirection: "row", gap: space.xl + space.xs },
  key: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  digit: { fontFamily: fonts.medium },
  submit: { backgroundColor: colors.action },
});
