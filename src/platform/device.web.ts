import type { Clock } from "@domain/clock";
import type { Device } from "@/services/device";
import { createBlobUrls } from "./blobUrls.web";
import { describeBrowser } from "./browserName";
import { cryptography } from "./cryptography.web";
import { lifecycle, tab } from "./lifecycle.web";
import { links } from "./links.web";
import { createLocator } from "./locator.web";
import { media } from "./media/media.web";
import { succeeds } from "./outcome";
import { createOutput } from "./output.web";
import { createPlainCopies } from "./plainCopies.web";
import { createStorage } from "./storage/storage.web";

export function createDevice(clock: Clock): Device {
  const blobUrls = createBlobUrls();
  return {
    name: describeBrowser(navigator.userAgent),
    region: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    storage: createStorage(),
    crypto: cryptography,
    lifecycle,
    locator: createLocator(clock),
    media,
    plainCopies: createPlainCopies(blobUrls),
    output: createOutput(blobUrls, clock),
    links,
    writeClipboard: (text) => succeeds(() => navigator.clipboard.writeText(text)),
    phone: null,
    tab,
  };
}
