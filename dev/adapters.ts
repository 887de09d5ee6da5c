import { createAdapters } from "@/platform/adapters";
import type { BuildSettings } from "@/platform/settings";
import type { Adapters } from "@/services/adapters";
import { createDevBilling } from "./billing";

/** A real phone needs no stand-in but the store. */
export async function createDevAdapters(settings: BuildSettings): Promise<Adapters> {
  const adapters = createAdapters(settings);
  return { ...adapters, createBilling: (sessionToken) => createDevBilling(adapters.http, sessionToken) };
}
