import { fireEvent, screen } from "expo-router/testing-library";
import { NativeModules, Platform } from "react-native";

let answerDialog: (result: object) => void;

// Android's pickers are dialogs behind native modules, which the preset does not have.
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = {
    open: () => new Promise((resolve) => (answerDialog = resolve)),
    dismiss: async () => true,
  };
}

/** Answers the open picker as its native side does. */
export function pickDate(date: Date) {
  const picked = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  if (Platform.OS === "android") answerDialog({ action: "dateSetAction", ...picked });
  else fireEvent(screen.getByTestId("date-picker"), "change", { nativeEvent: picked });
}
