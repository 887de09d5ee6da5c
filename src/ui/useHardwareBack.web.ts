/** A no-op: the router handles a browser's Back button. */
export const useHardwareBack: (onBack: (() => void) | undefined) => void = () => undefined;
