import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Platform } from "react-native";
import { succeeds } from "./outcome";

const FULL_BLUR = 1;

/** The system pictures the app as it leaves, sooner than React can draw a cover. */
export function coverInAppSwitcher(): void {
  if (Platform.OS === "ios") {
    void succeeds(() => enableAppSwitcherProtectionAsync(FULL_BLUR));
    return;
  }
  // Android's flag is lost with the activity, and the module skips a request whose key it has seen.
  let requests = 0;
  const secureWindow = () => void succeeds(() => preventScreenCaptureAsync(`window-${requests++}`));
  secureWindow();
  AppState.addEventListener("change", (state) => {
    if (state === "active") secureWindow();
  });
}
