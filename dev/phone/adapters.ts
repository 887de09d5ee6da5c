import type { Adapters } from "@/services/adapters";
import { WEB_ACCOUNT_PATH } from "../preview/contract";
import { obeyAirplaneMode } from "./airplaneMode";
import { takePicture } from "./camera";
import { createClock } from "./clock";
import { pickContact } from "./contacts";
import { createLifecycle } from "./lifecycle";
import { createLocator } from "./locator";
import { openAppSettings } from "./permissions";
import { createStorage } from "./storage";
import { composeText, dial } from "./telephony";

/** Stands in for what only a phone has. Files, viewers, printing and downloads stay the browser's own. */
export function asPreviewPhone(browser: Adapters): Adapters {
  const { links, media, lifecycle, output } = browser.device;
  const clock = createClock(browser.clock);
  return {
    ...browser,
    clock,
    device: {
      ...browser.device,
      name: "Preview phone",
      storage: createStorage(),
      lifecycle: createLifecycle(lifecycle),
      locator: createLocator(clock),
      media: { ...media, takePicture },
      output: obeyAirplaneMode(browser.http, output),
      links: { open: (url) => (url.startsWith("tel:") ? dial(new URL(url).pathname) : links.open(url)) },
      phone: {
        pickContact,
        composeText,
        openAppSettings,
        openWebAccount: async () => void (await links.open(window.location.origin + WEB_ACCOUNT_PATH)),
      },
      tab: null,
    },
  };
}
