import { ApiError } from "@domain/errors";
import type { Family } from "@domain/family";
import { stampAfter } from "@domain/latestWins";
import { createStore } from "zustand/vanilla";
import type { Adapters } from "../adapters";
import type { Backend } from "../api/backend";
import { createRetryLoop } from "../api/retry";
import { inBackground } from "../background";
import type { FileData } from "../device";
import { newId } from "../ids";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import { type Conflicts, openConflicts } from "./conflicts";
import { type EditQueue, openEditQueue } from "./editQueue";
import { allRecords, type Change, type EditSecrets, filesOf, isPartOf, overlay } from "./edits";
import { type Files, openFiles } from "./files";
import { openSnapshot } from "./snapshot";
import { createSync } from "./sync";
import { createUploader, type Uploader } from "./uploader";

/** The record's `updatedAt` is that of the version which the parent edited, or "" for a new record. */
export interface NewEdit extends Change {
  /** For a photo: the key of the one that it replaces. */
  base?: string | null;
  secrets?: EditSecrets;
}

/** The family as the parent sees and edits it, with or without a connection. */
export interface FamilyService {
  /** Null until it has been read once. */
  store: Watchable<{ family: Family | null }>;
  queue: EditQueue;
  files: Files;
  conflicts: Conflicts;
  uploadProgress: Uploader["store"];
  /** Resolves once the edits are safe on the device. They reach the server when they can. */
  save(edits: NewEdit[], newFiles?: Record<string, FileData>): Promise<void>;
  /** Whether the server has this contact with the same phone and email as this device. */
  isSynced(contactId: string): boolean;
  /** Reads the family and sends what is waiting. Never rejects. */
  refresh(): Promise<void>;
  forget(): void;
  stop(): void;
}

interface Dependencies extends Pick<Adapters, "clock" | "device"> {
  backend: Backend;
  vault: Vault;
  serverNow(): number;
}

export async function openFamily({
  clock,
  device,
  backend,
  vault,
  serverNow,
}: Dependencies): Promise<FamilyService> {
  const keepsCopies = device.phone !== null;
  const [queue, conflicts] = await Promise.all([openEditQueue(vault), openConflicts(vault)]);
  const snapshot = await openSnapshot({ backend, queue, conflicts, vault: keepsCopies ? vault : null });
  const files = await openFiles({ backend, vault, queue, keepsCopies });

  const currentView = () => {
    const { current } = snapshot.store.getState();
    return { family: current && overlay(current.family, queue.store.getState().queue) };
  };
  const store = createStore(currentView);
  const withFamily = (work: (family: Family) => Promise<void>) => async () => {
    const { family } = store.getState();
    if (family) await work(family);
  };

  const sync = createSync({ clock, backend, snapshot, queue, files, conflicts });
  const uploader = createUploader(clock, backend, vault, queue);
  const tidy = withFamily(files.tidy);
  const copier = createRetryLoop(clock, () => withFamily(files.fetchMissing)().finally(tidy));

  snapshot.store.subscribe(() => {
    store.setState(currentView());
    void copier.run();
  });
  queue.store.subscribe(() => {
    store.setState(currentView());
    inBackground(tidy());
    for (const loop of [sync, uploader, copier]) void loop.run();
  });

  function stampFor(family: Family, { action, record }: Change): string {
    const seen = allRecords(family).filter((other) =>
      action === "delete" ? isPartOf(record.id, other) : other.id === record.id,
    );
    return stampAfter(seen, serverNow());
  }

  return {
    store,
    queue,
    files,
    conflicts,
    uploadProgress: uploader.store,
    forget: snapshot.forget,

    isSynced(contactId) {
      const remote = snapshot.store.getState().current?.family.contacts.find(({ id }) => id === contactId);
      const local = store.getState().family?.contacts.find(({ id }) => id === contactId);
      if (!remote || !local) return false;
      return remote.phone === local.phone && remote.email === local.email;
    },

    async save(changes, newFiles = {}) {
      const { family } = store.getState();
      if (!family) throw new ApiError("LOCKED");
      const edits = changes.map((change) => ({
        base: change.record.updatedAt || null,
        ...change,
        editId: newId(device.crypto),
        record: { ...change.record, updatedAt: stampFor(family, change) },
      }));
      // A form may also hold pictures that were taken and then replaced.
      const named = Object.entries(newFiles).filter(([key]) => edits.flatMap(filesOf).includes(key));
      await files.whileAdding(Object.fromEntries(named), () =>
        queue.add(
          edits,
          named.map(([key]) => key),
        ),
      );
    },

    refresh() {
      void uploader.run();
      void copier.run();
      return sync.refresh();
    },

    stop: () => [sync, uploader, copier].forEach((loop) => loop.stop()),
  };
}
