import { randomUUID } from "node:crypto";
import type { Clock } from "@domain/clock";
import type { Device, FileData, Fix, Permission, Picked, Presence } from "@/services/device";
import { cryptography } from "./cryptography";
import { createDisk, openStorage } from "./disk";

export const PLACE = { lat: 47.71234, lng: 9.01234, accuracyM: 12, coarse: false };

function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    listeners,
    emit: (value: Value) => [...listeners].map((listener) => listener(value)),
    on(listener: (value: Value) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone or a browser tab. Tests set its fields, and read what the app did to it. */
export function createTestDevice(flavour: "phone" | "browser", trueClock: Clock) {
  const signals = {
    presence: createSignal<Presence>(),
    reconnect: createSignal(),
    interaction: createSignal(),
    close: createSignal(),
  };
  const pausedTimers = new Set<() => void>();
  let presence: Presence = "active";
  let launch = { running: false };

  const hardware = {
    disk: createDisk(),
    /** How far its wall clock is ahead. */
    skewMs: 0,
    now: () => trueClock.now() + hardware.skewMs,
    permission: "granted" as Permission,
    currentFix: async (): Promise<Fix | null> => ({ ...PLACE, takenAt: hardware.now() }),
    lastKnownFix: async (): Promise<Fix | null> => null,
    pick: async (): Promise<Picked<FileData>> => "cancelled",
    recoveredPicture: null as FileData | null,
    clipboard: "",
    plainCopies: new Map<string, FileData>(),
    composedTexts: [] as { numbers: string[]; text: string }[],
    openedLinks: [] as string[],
    savedFiles: new Map<string, FileData>(),
    printed: [] as string[],

    isRunning: () => launch.running,
    reconnect: signals.reconnect.emit,
    interact: signals.interaction.emit,
    warnsOnClose: () => signals.close.emit().some(Boolean),
    /** As on Android, timers that fell due in the background run only after the app is told it is back. */
    setPresence(next: Presence) {
      presence = next;
      signals.presence.emit(next);
      if (next === "active") for (const run of [...pausedTimers]) if (pausedTimers.delete(run)) run();
    },

    /** Kills the running app, or reloads the tab, and gives what the next one is handed. */
    boot() {
      const { disk } = hardware;
      launch.running = false;
      const own = (launch = { running: true });
      presence = "active";
      disk.writesLeft = Infinity;
      Object.values(signals).forEach(({ listeners }) => listeners.clear());
      if (flavour === "browser") [disk.secrets, disk.cache, disk.files].forEach((shelf) => shelf.clear());
      return { clock: clockFor(own), device: deviceFor(own), isRunning: () => own.running };
    },
  };

  const clockFor = (own: typeof launch): Clock => ({
    now: hardware.now,
    monotonic: trueClock.monotonic,
    after(delayMs, run) {
      function fire() {
        if (flavour === "phone" && presence === "background") pausedTimers.add(fire);
        else if (own.running) run();
      }
      const cancel = trueClock.after(delayMs, fire);
      return () => {
        cancel();
        pausedTimers.delete(fire);
      };
    },
  });

  const pick = () => hardware.pick();
  const openLink = async (url: string) => hardware.openedLinks.push(url) > 0;

  const deviceFor = (own: typeof launch): Device => ({
    name: flavour === "phone" ? "iPhone 15" : "Chrome on Windows",
    region: "US",
    storage: openStorage(hardware.disk, own),
    crypto: cryptography,
    lifecycle: { onPresence: signals.presence.on, onReconnect: signals.reconnect.on },
    locator: {
      permission: async () => hardware.permission,
      requestPermission: async () => (hardware.permission = "granted"),
      current: () => hardware.currentFix(),
      lastKnown: () => hardware.lastKnownFix(),
    },
    media: {
      ...{ takePicture: pick, pickPicture: pick, pickFile: pick },
      recoverPicture: async () => hardware.recoveredPicture,
    },
    plainCopies: {
      async create(content) {
        const uri = `file:///copies/${randomUUID()}`;
        hardware.plainCopies.set(uri, content);
        // A real server reads the file. The in-memory one takes `content`, which needs no waiting.
        const formPart = Object.assign(new File([content.bytes], "file", { type: content.mime }), {
          content,
        });
        return { uri, formPart, release: () => void hardware.plainCopies.delete(uri) };
      },
      releaseAll: () => hardware.plainCopies.clear(),
    },
    output: {
      saveFile: async (name, file) => void hardware.savedFiles.set(name, file),
      download:
        async ({ url }) =>
        async () =>
          void openLink(url),
      print: async (html) => void hardware.printed.push(html),
    },
    links: { open: openLink },
    async writeClipboard(text) {
      if (flavour === "browser" && presence !== "active") return false;
      hardware.clipboard = text;
      return true;
    },
    phone:
      flavour === "phone"
        ? {
            pickContact: async () => ({ name: "Aunt Rosa", phones: ["(202) 555-0143"], emails: [] }),
            composeText: async (numbers, text) => hardware.composedTexts.push({ numbers, text }) > 0,
            openAppSettings: async () => void openLink("app-settings:"),
            openWebAccount: async () => void openLink("https://kinflare.test"),
          }
        : null,
    tab:
      flavour === "browser" ? { onInteraction: signals.interaction.on, guardClose: signals.close.on } : null,
  });

  return hardware;
}
