import { hasCode } from "@domain/errors";
import { useState } from "react";
import { useApp } from "./contexts";
import { errorText } from "./errorText";

export interface Action<Args extends unknown[]> {
  busy: boolean;
  onPress(...args: Args): void;
}

/** Props for a button whose work takes time: a spinner meanwhile, and a toast if it fails. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const { toasts } = useApp();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    onPress(...args) {
      setBusy(true);
      work(...args)
        .catch(
          (error: unknown) =>
            hasCode(error, "LOCKED", "SIGN_IN_REQUIRED") || toasts.problem(errorText(error)),
        )
        .finally(() => setBusy(false));
    },
  };
}
