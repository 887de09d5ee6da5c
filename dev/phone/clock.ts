import { type Clock, MINUTE_MS } from "@domain/clock";
import { readSwitches } from "../preview/switches";
import { away } from "./lifecycle";

/** A phone's clock: time away moves only the wall time, and no timer fires in the background. */
export function createClock(browser: Clock): Clock {
  return {
    now: () => browser.now() + readSwitches().minutesAhead * MINUTE_MS,
    monotonic: browser.monotonic,
    after(delayMs, run) {
      let cancel = browser.after(delayMs, () => {
        if (!away.getState()) return run();
        cancel = away.subscribe(() => {
          cancel();
          run();
        });
      });
      return () => cancel();
    },
  };
}
