import { useKeyDown } from "./browserHooks";

export function useDismissKey(onDismiss: () => void): void {
  useKeyDown((key) => key === "Escape" && onDismiss());
}
