import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Fix, Locator, Permission } from "@/services/device";

// Nothing here rejects, because an alert must leave with or without a location.

async function readPermission(ask: () => Promise<LocationPermissionResponse>): Promise<Permission> {
  try {
    const { granted, canAskAgain } = await ask();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  } catch {
    return "denied";
  }
}

async function readFix(locate: () => Promise<LocationObject | null>): Promise<Fix | null> {
  try {
    const [position, access] = await Promise.all([locate(), getForegroundPermissionsAsync()]);
    if (!position) return null;
    return {
      lat: position.coords.latitude,
      lng: position.coords.longitude,
      accuracyM: position.coords.accuracy,
      takenAt: position.timestamp,
      coarse: access.ios?.accuracy === "reduced" || access.android?.accuracy === "coarse",
    };
  } catch {
    return null;
  }
}

async function currentPosition(): Promise<LocationObject | null> {
  if (!(await hasServicesEnabledAsync())) return null;
  // Android's settings dialog would hold the alert up until someone answered it.
  return getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
}

export const locator: Locator = {
  permission: () => readPermission(getForegroundPermissionsAsync),
  requestPermission: () => readPermission(requestForegroundPermissionsAsync),
  current: () => readFix(currentPosition),
  lastKnown: () => readFix(getLastKnownPositionAsync),
};
