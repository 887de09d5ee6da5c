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
function offlineCopy({ members, documents }: Pick<Family, "members" | "documents">): string[] {
  const photos = members.flatMap(({ photoKey }) => photoKey ?? []);
  const kept = documents.filter((document) => !isPaymentCard(document));
  const fronts = kept.flatMap(({ mime, fileKeys }) =>
    mime === "application/pdf" ? [] : fileKeys.slice(0, 1),
  );
  return [
    ...[...photos, ...fronts].map((key) => key + PREVIEW_SUFFIX),
    ...photos,
    ...kept.flatMap(({ fileKeys }) => fileKeys),
  ];
}

export async function openFiles({ backend, vault, queue, keepsCopies }: Dependencies): Promise<Files> {
  const names = await vault.fileNames();
  const store = createStore<{ onDevice: ReadonlySet<string> }>(() => ({ onDevice: new Set(names) }));
  const isOnDevice = (name: string) => store.getState().onDevice.has(name);
  const guarded = new Set<string>();
  const inTurn = pLimit(PARALLEL_PREVIEWS);

  async function write(name: string, file: FileData | null) {
    await vault.writeFile(name, file);
    const onDevice = new Set(store.getState().onDevice);
    if (file) onDevice.add(name);
    else onDevice.delete(name);
    store.setState({ onDevice });
  }

  const readLocal = async (name: string) => (isOnDevice(name) ? vault.readFile(name) : null);

  function download(name: string) {
    const params = { key: queue.serverKey(name.replace(PREVIEW_SUFFIX, "")) };
    return backend.download(name.endsWith(PREVIEW_SUFFIX) ? "files.preview" : "files.get", { params });
  }

  const whileAdding: Files["whileAdding"] = async (newFiles, queueThem) => {
    const entries = Object.entries(newFiles);
    entries.forEach(([key]) => guarded.add(key));
    try {
      await Promise.all(entries.map(([key, file]) => write(key, file)));
      await queueThem();
    } finally {
      entries.forEach(([key]) => guarded.delete(key));
    }
  };

  return {
    store,
    isOnDevice,
    whileAdding,
    read: async (key) => (await readLocal(key)) ?? (await readLocal(queue.serverKey(key))) ?? download(key),

    async readPreview(key) {
      const name = key + PREVIEW_SUFFIX;
      return (await readLocal(name)) ?? (await readLocal(key)) ?? inTurn(() => download(name));
    },

    async whileRenaming(applied, settle) {
      const renamed: Record<string, FileData> = {};
      const isKept =
        keepsCopies && applied && !("category" in applied.record && isPaymentCard(applied.record));
      for (const key of isKept ? filesOf(applied) : []) {
        const file = !isOnDevice(queue.serverKey(key)) && (await readLocal(key));
        if (file) renamed[queue.serverKey(key)] = file;
      }
      await whileAdding(renamed, settle);
    },

    async tidy(family) {
      const needed = new Set([
        ...(keepsCopies ? offlineCopy(family) : []),
        ...queue.unsentFiles(),
        ...guarded,
      ]);
      await Promise.all(
        [...store.getState().onDevice].filter((name) => !needed.has(name)).map((name) => write(name, null)),
      );
    },

    async fetchMissing(family) {
      const unsent = queue.unsentFiles();
      for (const name of keepsCopies ? offlineCopy(family) : []) {
        if (isOnDevice(name) || unsent.some((key) => name.startsWith(key))) continue;
        try {
          await write(name, await download(name));
        } catch (error) {
          // One file that is gone or damaged must not keep the others off the phone.
          if (!isPermanent(error)) throw error;
        }
      }
    },
  };
}
