// What a browser needs and a phone does by itself. The working versions are in browserHooks.web.ts.

export const usePageTitle: (title: string) => void = () => undefined;

/** Hears keys that are pressed outside any text field. */
export const useKeyDown: (listener: (key: string) => void) => void = () => undefined;

/** Gives the focus back to the control that had it, once this component is gone. */
export const useFocusReturn: () => void = () => undefined;
