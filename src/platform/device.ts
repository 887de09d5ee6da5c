import { setStringAsync } from "expo-clipboard";
import { modelName } from "expo-device";
import { getLocales } from "expo-localization";
import type { Device } from "@/services/device";
import { coverInAppSwitcher } from "./appSwitcher";
import { cryptography } from "./cryptography";
import { lifecycle } from "./lifecycle";
import { links } from "./links";
import { locator } from "./locator";
import { createMedia } from "./media/media";
import { createOutput } from "./output";
import { createPhone } from "./phone";
import { createPlainCopies } from "./plainCopies";
import { createScratch } from "./scratch";
import { createStorage } from "./storage/storage";

export function createDevice(serverUrl: string): Device {
  coverInAppSwitcher();
  const scratch = createScratch();
  return {
    name: modelName ?? "Phone",
    region: getLocales()[0].regionCode,
    storage: createStorage(),
    crypto: cryptography,
    lifecycle,
    locator,
    media: createMedia(scratch),
    plainCopies: createPlainCopies(scratch),
    output: createOutput(scratch),
    links,
    writeClipboard: (text) => setStringAsync(text).catch(() => false),
    phone: createPhone(serverUrl),
    tab: null,
  };
}
