import { createAdapters } from "@/platform/adapters.web";
import type { BuildSettings } from "@/platform/settings";
import type { Adapters } from "@/services/adapters";
import { createDevBilling } from "./billing";
import { asPreviewPhone } from "./phone/adapters";
import { type Origin, ORIGIN_PATH } from "./preview/contract";

/** The server of this origin says which device it is and where the API runs, so one bundle serves all. */
export async function createDevAdapters(settings: BuildSettings): Promise<Adapters> {
  const { device, apiUrl } = (await (await fetch(ORIGIN_PATH)).json()) as Origin;
  const browser = createAdapters(settings);
  browser.http.defaults.baseURL = apiUrl;
  const adapters = device === "phone" ? asPreviewPhone(browser) : browser;

  return {
    ...adapters,
    createBilling(sessionToken) {
      const billing = createDevBilling(adapters.http, sessionToken);
      window.setMembership = async (status) => {
        await billing.setStatus(status);
        // A reconnect makes the app read the record again.
        window.dispatchEvent(new Event("online"));
      };
      return billing;
    },
  };
}
