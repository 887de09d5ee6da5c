import { type Clock, SECOND_MS } from "@domain/clock";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "@/services/store";

interface Toast {
  text: string;
  kind: "done" | "problem";
}

export interface Toasts {
  store: Watchable<{ shown: Toast[] }>;
  done(text: string): void;
  problem(text: string): void;
  clear(): void;
}

const SHOWN_MS = { done: 4 * SECOND_MS, problem: 10 * SECOND_MS };

export function createToasts(clock: Clock): Toasts {
  const store = createStore<{ shown: Toast[] }>(() => ({ shown: [] }));

  function show(toast: Toast) {
    // Good news replaces good news, but a problem stays its whole time.
    store.setState(({ shown }) => ({
      shown: [...shown.filter(({ kind, text }) => kind === "problem" && text !== toast.text), toast],
    }));
    clock.after(SHOWN_MS[toast.kind], () =>
      store.setState(({ shown }) => ({ shown: shown.filter((other) => other !== toast) })),
    );
  }

  return {
    store,
    done: (text) => show({ text, kind: "done" }),
    problem: (text) => show({ text, kind: "problem" }),
    clear: () => store.setState({ shown: [] }),
  };
}
