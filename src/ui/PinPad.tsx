import { type ReactNode, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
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

const ROWS = ["123", "456", "789"];

export function PinPad({ maxDigits, submitLabel, error, busy, listening, onSubmit }: Props): ReactNode {
  const [pin, setPin] = useState("");
  const submitKey = useRef<View>(null);
  const { height } = useWindowDimensions();
  const keySize = height < 640 ? 52 : height < 780 ? 64 : 76;
  const key = [styles.key, { width: Math.max(keySize, 64), height: keySize }];

  const type = (digit: string) => setPin((typed) => (typed + digit).slice(0, maxDigits));
  const erase = () => setPin((typed) => typed.slice(0, -1));

  function submit() {
    if (busy) return;
    setPin("");
    onSubmit(pin);
  }

  useKeyDown((pressed) => {
    if (!listening) return;
    if (pressed === "Backspace") erase();
    if (!/^\d$/.test(pressed)) return;
    type(pressed);
    // So that Enter submits, whichever control had the focus.
    submitKey.current?.focus();
  });

  const digitKey = (digit: string) => (
    <Touchable key={digit} label={digit} onPress={() => type(digit)} style={[cardSurface, key]}>
      <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.pad, { gap: keySize < 64 ? 6 : space.md }]}>
      <View
        accessible
        role="img"
        aria-label={`${pin.length} digits entered`}
        aria-live="polite"
        style={styles.dots}
      >
        {Array.from({ length: maxDigits }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.error}>
        <ErrorText>{error}</ErrorText>
      </View>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable label="Erase the last digit" onPress={erase} style={key}>
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        {digitKey("0")}
        <Touchable
          ref={submitKey}
          label={submitLabel}
          aria-busy={busy}
          onPress={submit}
          style={[key, styles.submit]}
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
