import Constants from "expo-constants";

/** What `app.config.ts` puts into a build. */
export interface BuildSettings {
  apiUrl?: string;
  hasIosMapKey: boolean;
  hasAndroidMapKey: boolean;
  webMapKey?: string;
  sentryDsn?: string;
  /** The web app must know its routes before it has loaded them, and Metro lists only what it bundles. */
  routeFiles: string[];
}

export function readBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}
