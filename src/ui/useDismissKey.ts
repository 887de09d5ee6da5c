import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Android's Back button, or Escape in a browser. */
export function useDismissKey(onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
