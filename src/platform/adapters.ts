import { systemClock } from "@domain/clock";
import { create as createHttp } from "axios";
import type { Adapters } from "@/services/adapters";
import { startCrashReports } from "./crashes/reports";
import { createDevice } from "./device";
import type { BuildSettings } from "./settings";

export function createAdapters({ apiUrl, sentryDsn }: BuildSettings): Adapters {
  if (!apiUrl) throw new Error("This build has no server address. Set API_URL and build it again.");
  return {
    reportCrash: sentryDsn ? startCrashReports(sentryDsn) : undefined,
    http: createHttp({ baseURL: apiUrl }),
    clock: systemClock,
    device: createDevice(apiUrl),
  };
}
