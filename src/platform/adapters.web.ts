import { systemClock } from "@domain/clock";
import { create as createHttp } from "axios";
import type { Adapters } from "@/services/adapters";
import { startCrashReports } from "./crashes/reports.web";
import { createDevice } from "./device.web";
import type { BuildSettings } from "./settings";

export function createAdapters({ sentryDsn }: BuildSettings): Adapters {
  return {
    reportCrash: sentryDsn ? startCrashReports(sentryDsn) : undefined,
    http: createHttp({ baseURL: window.location.origin }),
    clock: systemClock,
    device: createDevice(systemClock),
  };
}
