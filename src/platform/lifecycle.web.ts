import type { Lifecycle, Tab } from "@/services/device";
import { listen } from "./domEvents.web";

const INTERACTIONS = ["keydown", "pointerdown", "touchmove", "wheel", "input"];

export const lifecycle: Lifecycle = {
  // Losing focus is not leaving: a parent copies a number into the window beside this one.
  // Gaining it is reported, because only then does a browser let the clipboard be cleared.
  onPresence: (listener) =>
    listen(window, ["visibilitychange", "focus"], () => listener(document.hidden ? "background" : "active")),

  onReconnect: (listener) => listen(window, ["online"], () => listener()),
};

export const tab: Tab = {
  onInteraction: (listener) =>
    listen(window, INTERACTIONS, () => listener(), { capture: true, passive: true }),

  guardClose: (hasUnsent) =>
    listen(window, ["beforeunload"], (event) => {
      if (hasUnsent()) event.preventDefault();
    }),
};
