import { createStore } from "zustand/vanilla";
import type { Lifecycle } from "@/services/device";
import { onSwitches, readSwitches } from "../preview/switches";

let openSystemScreens = 0;

/** As on Android, the app is also in the background behind the camera, a picker or a prompt. */
const isAway = (): boolean => readSwitches().background || openSystemScreens > 0;

export const away = createStore(isAway);
onSwitches(() => away.setState(isAway()));

export async function behindSystemScreen<Result>(screen: () => Promise<Result>): Promise<Result> {
  openSystemScreens += 1;
  away.setState(isAway());
  try {
    return await screen();
  } finally {
    openSystemScreens -= 1;
    away.setState(isAway());
  }
}

export function createLifecycle(browser: Lifecycle): Lifecycle {
  onSwitches((now, before) => {
    if (before.airplane && !now.airplane) window.dispatchEvent(new Event("online"));
  });
  return {
    onPresence: (listener) => away.subscribe((isBehind) => listener(isBehind ? "background" : "active")),
    onReconnect: browser.onReconnect,
  };
}
