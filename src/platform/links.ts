import { openURL } from "expo-linking";
import type { Links } from "@/services/device";
import { succeeds } from "./outcome";

// Asking `canOpenURL` first would fail on iOS, for any scheme that the app has not declared.
export const links: Links = { open: (url) => succeeds(() => openURL(url)) };
