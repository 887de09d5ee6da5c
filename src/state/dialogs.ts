import { createStore } from "zustand/vanilla";
import type { Watchable } from "@/services/store";

interface Option<Value> {
  label: string;
  value: Value;
  look?: "main" | "quiet" | "alert";
}

interface Question<Value> {
  title: string;
  text?: string;
  options: Option<Value>[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  answer(value: unknown): void;
}

export interface Dialogs {
  store: Watchable<{ open: OpenQuestion | null }>;
  /** Null when it is cancelled, by the parent or by the lock. */
  choose<Value>(question: Question<Value>): Promise<Value | null>;
  confirm(question: Omit<Question<true>, "options"> & Omit<Option<true>, "value">): Promise<boolean>;
  cancel(): void;
}

export function createDialogs(): Dialogs {
  const store = createStore<{ open: OpenQuestion | null }>(() => ({ open: null }));
  const cancel = () => store.getState().open?.answer(null);

  function choose<Value>(question: Question<Value>) {
    cancel();
    return new Promise<Value | null>((resolve) => {
      const answer = (value: Value | null) => {
        store.setState({ open: null });
        resolve(value);
      };
      store.setState({ open: { ...question, answer } });
    });
  }

  return {
    store,
    choose,
    cancel,
    confirm: async ({ label, look = "main", ...question }) =>
      (await choose({ ...question, options: [{ label, look, value: true }] })) ?? false,
  };
}
