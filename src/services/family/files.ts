import { hasCode } from "@domain/errors";
import type { Family } from "@domain/family";
import { isPaymentCard } from "@domain/recordRules";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Backend } from "../api/backend";
import { isPermanent } from "../api/retry";
import type { FileData } from "../device";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import type { EditQueue } from "./editQueue";
import { type Edit, filesOf } from "./edits";

/** Photos and documents: from the device where it has them, otherwise from the server. */
export interface Files {
  store: Watchable<{ onDevice: ReadonlySet<string> }>;
  isOnDevice(key: string): boolean;
  read(key: string): Promise<FileData>;
  readPreview(key: string): Promise<FileData>;
  /** Stores new files, and guards them from `tidy` until `queueThem` has made an edit name them. */
  whileAdding(newFiles: Record<string, FileData>, queueThem: () => Promise<void>): Promise<void>;
  /** The same for an applied edit's files, which from now on go by the server's keys. */
  whileRenaming(applied: Edit | null, settle: () => Promise<void>): Promise<void>;
  /** Removes the files that neither the offline copy nor an unsent edit needs. */
  tidy(family: Family): Promise<void>;
  /** Fetches what a phone needs to open this family with no signal. */
  fetchMissing(family: Family): Promise<void>;
}

interface Dependencies {
  backend: Backend;
  vault: Vault;
  queue: EditQueue;
  keepsCopies: boolean;
}

// Fewer than the five or six connections that a device opens to one server, so an alert never queues.
const PARALLEL_PREVIEWS = 3;
const PREVIEW_SUFFIX = ".preview";

/** The names of what a phone keeps, small things first. Never a payment card. */
function offlineCopy({ members, documents }: Family, serverKey: EditQueue["serverKey"]): string[] {
  const photos = members.flatMap(({ photoKey }) => photoKey ?? []);
  const kept = documents.filter((document) => !isPaymentCard(document));
  const fronts = kept.flatMap(({ mime, fileKeys }) =>
    mime === "application/pdf" ? [] : fileKeys.slice(0, 1),
  );
  return [
    ...[...photos, ...fronts].map((key) => serverKey(key) + PREVIEW_SUFFIX),
    ...[...photos, ...kept.flatMap(({ fileKeys }) => fileKeys)].map(serverKey),
  ];
}

export async function openFiles({ backend, vault, queue, keepsCopies }: Dependencies): Promise<Files> {
  const names = await vault.fileNames().catch(() => []);
  const store = createStore<{ onDevice: ReadonlySet<string> }>(() => ({ onDevice: new Set(names) }));
  const isOnDevice = (name: string) => store.getState().onDevice.has(name);
  const guarded = new Set<string>();
  const damaged = new Set<string>();
  /** What the server has refused is asked for again only at the next launch. */
  const unobtainable = new Set<string>();
  const inTurn = pLimit(PARALLEL_PREVIEWS);
  const wantedOffline = (family: Family) => (keepsCopies ? offlineCopy(family, queue.serverKey) : []);

  async function write(name: string, file: FileData | null) {
    await vault.writeFile(name, file);
    const onDevice = new Set(store.getState().onDevice);
    if (file) onDevice.add(name);
    else onDevice.delete(name);
    store.setState({ onDevice });
  }

  /** The first of these that opens. */
  async function readLocal(...names: string[]) {
    for (const name of names.filter(isOnDevice)) {
      const file = await vault.readFile(name);
      if (file) return file;
      damaged.add(name);
    }
    return null;
  }

  function download(name: string) {
    const params = { key: queue.serverKey(name.replace(PREVIEW_SUFFIX, "")) };
    return backend.download(name.endsWith(PREVIEW_SUFFIX) ? "files.preview" : "files.get", { params });
  }

  async function whileGuarding(keys: string[], work: () => Promise<void>) {
    keys.forEach((key) => guarded.add(key));
    await work().finally(() => keys.forEach((key) => guarded.delete(key)));
  }

  async function copyToServerKey(key: string) {
    const file = !isOnDevice(queue.serverKey(key)) && (await readLocal(key));
    if (file) await write(queue.serverKey(key), file);
  }

  return {
    store,
    isOnDevice,
    read: async (key) => (await readLocal(key, queue.serverKey(key))) ?? download(key),

    async readPreview(key) {
      const name = queue.serverKey(key) + PREVIEW_SUFFIX;
      return (await readLocal(name, key, queue.serverKey(key))) ?? inTurn(() => download(name));
    },

    whileAdding: (newFiles, queueThem) =>
      whileGuarding(Object.keys(newFiles), async () => {
        await Promise.all(Object.entries(newFiles).map(([key, file]) => write(key, file)));
        await queueThem();
      }),

    whileRenaming(applied, settle) {
      const isKept =
        keepsCopies && applied && !("category" in applied.record && isPaymentCard(applied.record));
      const keys = isKept ? filesOf(applied) : [];
      return whileGuarding(keys.map(queue.serverKey), async () => {
        // A copy that finds no room is fetched later.
        await Promise.allSettled(keys.map(copyToServerKey));
        await settle();
      });
    },

    async tidy(family) {
      if (queue.isUnreadable) return;
      const needed = new Set([...wantedOffline(family), ...queue.unsentFiles(), ...guarded]);
      await Promise.all(
        [...store.getState().onDevice].filter((name) => !needed.has(name)).map((name) => write(name, null)),
      );
    },

    async fetchMissing(family) {
      const unsent = queue.unsentFiles().map(queue.serverKey);
      for (const name of wantedOffline(family)) {
        if (unobtainable.has(name) || unsent.some((key) => name.startsWith(key))) continue;
        if (isOnDevice(name) && !damaged.has(name)) continue;
        try {
          await write(name, await download(name));
          damaged.delete(name);
        } catch (error) {
          // One file that is gone or damaged there must not keep the others off the phone.
          if (isPermanent(error)) unobtainable.add(name);
          else if (!hasCode(error, "INTERNAL_ERROR")) throw error;
        }
      }
    },
  };
}
