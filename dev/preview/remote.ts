import type { MembershipStatus } from "@domain/membership";
import type { Page } from "@playwright/test";
import { ORIGIN_PATH, type Switches, SWITCHES_KEY } from "./contract";

/** The preview's switches, for a test. Each holds until it is changed, through reloads too. */
export interface PhoneRemote {
  /** Works before the app is opened, and while it runs. */
  set(changes: Partial<Switches>): Promise<void>;
  /** Sends the app to the background, if it is not there yet, and brings it back this much later. */
  comeBackAfter(minutes: number): Promise<void>;
  /** For the account that is signed in. */
  setMembership(status: MembershipStatus): Promise<void>;
}

export function phoneRemote(page: Page, phoneUrl: string): PhoneRemote {
  async function set(changes: Partial<Switches>, minutesPassed = 0): Promise<void> {
    if (!page.url().startsWith(phoneUrl)) await page.goto(phoneUrl + ORIGIN_PATH);
    await page.evaluate(
      ([key, changed, minutes]) => {
        const switches: Partial<Switches> = { ...JSON.parse(localStorage.getItem(key) ?? "{}"), ...changed };
        switches.minutesAhead = (switches.minutesAhead ?? 0) + minutes;
        localStorage.setItem(key, JSON.stringify(switches));
        window.dispatchEvent(new Event("storage"));
      },
      [SWITCHES_KEY, changes, minutesPassed] as const,
    );
  }

  return {
    set: (changes) => set(changes),
    async comeBackAfter(minutes) {
      await set({ background: true });
      await set({ background: false }, minutes);
    },
    async setMembership(status) {
      await page.waitForFunction(() => window.setMembership !== undefined);
      await page.evaluate((chosen) => window.setMembership?.(chosen), status);
    },
  };
}
