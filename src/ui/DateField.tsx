import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { colors, space } from "@/theme/tokens";
import { Button, IconButton } from "./Button";
import { faultyLook, FieldFrame, inputLook, type InputProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Without `minimumDate`, Android's picker stops at 1970.
const MINIMUM_DATE = new Date(1900, 0, 1);

function dismissAndroidDialog(): void {
  if (Platform.OS === "android") void DateTimePickerAndroid.dismiss("date");
}

/** A calendar date as "2015-03-09", or "" for none. It is read from local date parts, so it never shifts. */
export function DateField({ label, error, hint, value, onChange }: InputProps): ReactNode {
  /** The date in iOS's inline picker, or null while that picker is closed. */
  const [inlineDate, setInlineDate] = useState<Date | null>(null);
  const text = value ? format(parseISO(value), "d MMMM yyyy") : "Choose a date";

  // The lock unmounts the form, and a native dialog would stay above the lock overlay.
  useEffect(() => dismissAndroidDialog, []);

  function selectDate(date: Date) {
    onChange(format(date, "yyyy-MM-dd"));
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = value ? parseISO(value) : new Date();
    if (Platform.OS === "ios") return setInlineDate(initialDate);
    // As a component, Android's dialog resets to `value` whenever the form re-renders.
    DateTimePickerAndroid.open({
      mode: "date",
      value: initialDate,
      minimumDate: MINIMUM_DATE,
      onValueChange: (_event, date) => selectDate(date),
    });
  }

  return (
    <FieldFrame {...{ label, error, hint }}>
      <View style={styles.line}>
        <Touchable
          label={`${label}, ${text}`}
          onPress={openPicker}
          style={[inputLook, styles.line, styles.input, Boolean(error) && faultyLook]}
        >
          <Text color={value ? colors.ink : colors.placeholder}>{text}</Text>
          <Icon name="calendar-outline" />
        </Touchable>
        {value && !inlineDate ? (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange("")} />
        ) : null}
      </View>
      {inlineDate && (
        <>
          <DateTimePicker
            testID="date-picker"
            mode="date"
            display="spinner"
            themeVariant="light"
            minimumDate={MINIMUM_DATE}
            value={inlineDate}
            onValueChange={(_event, date) => {
              setInlineDate(date);
              selectDate(date);
            }}
            style={styles.inlinePicker}
          />
          <Button
            look="quiet"
            size="compact"
            label="Done"
            onPress={() => {
              setInlineDate(null);
              selectDate(inlineDate);
            }}
          />
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  input: { flex: 1, justifyContent: "space-between" },
  inlinePicker: { alignSelf: "center" },
});
