import { type Clock, SECOND_MS } from "@domain/clock";
import type { Fix, Locator, Permission } from "@/services/device";

const FRESH_FIX: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 30 * SECOND_MS };
/** The timeout starts once the prompt is answered, so this asks and waits for nothing more. */
const PROMPT_ONLY: PositionOptions = { maximumAge: 0, timeout: 1 };

export function createLocator(clock: Clock): Locator {
  // Safari goes on saying "prompt" after an answer, so the answer is remembered.
  let answer: Permission = "undetermined";
  let lastFix: Fix | null = null;

  async function locate(options: PositionOptions): Promise<Fix | null> {
    try {
      const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, options),
      );
      answer = "granted";
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
      lastFix = { lat, lng, accuracyM, takenAt: clock.now(), coarse: false };
      return lastFix;
    } catch (error) {
      const allowed = error instanceof GeolocationPositionError && error.code !== error.PERMISSION_DENIED;
      answer = allowed ? "granted" : "denied";
      return null;
    }
  }

  return {
    async permission() {
      try {
        const { state } = await navigator.permissions.query({ name: "geolocation" });
        return state === "prompt" ? answer : state;
      } catch {
        return answer;
      }
    },
    async requestPermission() {
      await locate(PROMPT_ONLY);
      return answer;
    },
    current: () => locate(FRESH_FIX),
    lastKnown: async () => lastFix,
  };
}
