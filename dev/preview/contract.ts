import type { MembershipStatus } from "@domain/membership";
import type { Permission } from "@/services/device";

// What the dev app, the server in front of it, the preview page and the browser tests agree on.

export const PREVIEW_PATH = "/preview";
export const ORIGIN_PATH = `${PREVIEW_PATH}/origin.json`;
/** Redirects to the web account. */
export const WEB_ACCOUNT_PATH = `${PREVIEW_PATH}/web-account`;
/** Redirects to the inbox. */
export const INBOX_PATH = `${PREVIEW_PATH}/inbox`;

export interface Origin {
  device: "phone" | "browser";
  apiUrl: string;
}

export const PERMISSION_NAMES = ["location", "camera", "contacts"] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface Switches extends Record<PermissionName, Permission> {
  airplane: boolean;
  background: boolean;
  /** How far the phone's wall clock runs ahead. Below zero, it has been set back. */
  minutesAhead: number;
  /** `old`: no new fix comes, and the last one is four days old. `silent`: neither call ever answers. */
  fix: "good" | "old" | "silent";
}

/** Where in localStorage the switches are kept, so that they outlast a reload. */
export const SWITCHES_KEY = "preview.switches";

export const DEFAULT_SWITCHES: Switches = {
  airplane: false,
  background: false,
  minutesAhead: 0,
  fix: "good",
  location: "granted",
  camera: "granted",
  contacts: "granted",
};

export const PREVIEW_PLACE = { lat: 38.90972, lng: -77.04339, accuracyM: 12 };

declare global {
  interface Window {
    /** Set by the dev app once someone has signed in. */
    setMembership?: (status: MembershipStatus) => Promise<void>;
  }
}
