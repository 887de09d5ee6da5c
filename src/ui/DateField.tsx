import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { colors, space } from "@/theme/tokens";
import { Button, IconButton } from "./Button";
import { faultyLook, FieldFrame, inputLook, type InputProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Without one, Android's picker stops at 1970.
const EARLIEST = new Date(1900, 0, 1);

/** A calendar date as "2015-03-09", or "" for none. It is read from local date parts, so it never shifts. */
export function DateField({ label, error, hint, value, onChange }: InputProps): ReactNode {
  const [shown, setShown] = useState<Date | null>(null);
  const text = value ? format(parseISO(value), "d MMMM yyyy") : "Choose a date";
  // Android's picker is a dialog that answers once. iOS turns wheels in place.
  const inPlace = Platform.OS === "ios";

  function open() {
    Keyboard.dismiss();
    setShown(value ? parseISO(value) : new Date());
  }

  function pick(date: Date, staysOpen: boolean) {
    setShown(staysOpen ? date : null);
    onChange(format(date, "yyyy-MM-dd"));
  }

  return (
    <FieldFrame {...{ label, error, hint }}>
      <View style={styles.line}>
        <Touchable
          label={`${label}, ${text}`}
          onPress={open}
          style={[inputLook, styles.line, styles.input, Boolean(error) && faultyLook]}
        >
          <Text color={value ? colors.ink : colors.placeholder}>{text}</Text>
          <Icon name="calendar-outline" />
        </Touchable>
        {value && !shown ? (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange("")} />
        ) : null}
      </View>
      {shown && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={inPlace ? "spinner" : "default"}
          themeVariant="light"
          minimumDate={EARLIEST}
          value={shown}
          onValueChange={(_event, date) => pick(date, inPlace)}
          onDismiss={() => setShown(null)}
        />
      )}
      {shown && inPlace && (
        <Button look="quiet" size="compact" label="Done" onPress={() => pick(shown, false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  input: { flex: 1, justifyContent: "space-between" },
});
