import { useHardwareBack } from "./useHardwareBack";

/** Android's Back button, or Escape in a browser. */
export function useDismissKey(onDismiss: () => void): void {
  useHardwareBack(onDismiss);
}
