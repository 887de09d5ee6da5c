import type { Family, FamilyKind } from "@domain/family";
import { createStore } from "zustand/vanilla";
import type { Backend } from "../api/backend";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import type { Conflicts } from "./conflicts";
import type { EditQueue } from "./editQueue";
import { allRecords, type Change, type FamilyRecord, isPartOf, overlay, recordName } from "./edits";

/** The family as the server last described it. A phone keeps it sealed; a browser only while unlocked. */
export interface Snapshot {
  store: Watchable<{ current: Stored<"family"> | null }>;
  /** Reads it again, and notes this device's changes that another device has since replaced. */
  pull(): Promise<void>;
  /** Takes in what the server answered about one record: `known` as it is now, or null for gone. */
  learn(kind: FamilyKind, sent: FamilyRecord, known: FamilyRecord | null, isOwn: boolean): Promise<void>;
  forget(): void;
}

interface Dependencies {
  backend: Backend;
  /** Null where no copy is kept. */
  vault: Vault | null;
  queue: EditQueue;
  conflicts: Conflicts;
}

/** A change of this device's, by its record's id: the version that it left, or none after a delete. */
type OwnChange = [id: string, version: string | undefined];

/** A photo changes under its member's old stamp. */
function versionOf(record: FamilyRecord | undefined): string | undefined {
  return record && `${record.updatedAt} ${"photoKey" in record && record.photoKey}`;
}

export async function openSnapshot({ backend, vault, queue, conflicts }: Dependencies): Promise<Snapshot> {
  const stored = await vault?.read("family");
  const store = createStore(() => ({ current: stored ?? null }));
  /** All that a locked browser remembers. */
  let ownBeforeLock: OwnChange[] = [];

  // A queued edit may be on the server already, with its answer lost. That is no other device's doing.
  const queued = (deletes: boolean) =>
    queue.store.getState().queue.filter(({ action }) => (action === "delete") === deletes);
  const recordsIn = (family?: Family) =>
    new Map(family && allRecords(overlay(family, queued(false))).map((record) => [record.id, record]));
  const isBeingDeleted = (record?: FamilyRecord) =>
    record && queued(true).some((deletion) => isPartOf(deletion.record.id, record));

  function ownChanges(): OwnChange[] {
    const { current } = store.getState();
    const records = recordsIn(current?.family);
    return current?.ownIds.map((id) => [id, versionOf(records.get(id))]) ?? ownBeforeLock;
  }

  async function keep(current: Stored<"family">, earlierWrites: Promise<void>[] = []) {
    store.setState({ current });
    await Promise.all(earlierWrites);
    // The server has all of it, so a full disk must not stop sync.
    await Promise.allSettled([vault?.write("family", current)]);
  }

  return {
    store,

    forget() {
      ownBeforeLock = ownChanges();
      store.setState({ current: null });
    },

    async pull() {
      const before = store.getState().current;
      const latest = await backend.readFamily(before?.etag ?? null);
      if (!latest) return;

      const [earlier, now] = [recordsIn(before?.family), recordsIn(latest.family)];
      const ownIds: string[] = [];
      const names = { replaced: [] as string[], notDeleted: [] as string[] };
      for (const [id, version] of ownChanges()) {
        const record = earlier.get(id) ?? now.get(id);
        if (versionOf(now.get(id)) === version || (!now.has(id) && isBeingDeleted(record))) ownIds.push(id);
        else
          names[version ? "replaced" : "notDeleted"].push(
            record ? recordName(record) : "something saved here",
          );
      }
      const noting = (["replaced", "notDeleted"] as const)
        .filter((outcome) => names[outcome].length > 0)
        .map((outcome) => conflicts.note({ outcome, names: names[outcome] }));
      await keep({ ...latest, ownIds }, noting);
    },

    async learn(kind, sent, known, isOwn) {
      const { current } = store.getState();
      if (!current) return;
      const actions: Change["action"][] = known ? ["put", "photo"] : ["delete"];
      const family = overlay(
        current.family,
        actions.map((action) => ({ kind, action, record: known ?? sent })),
      );
      const others = current.ownIds.filter((id) => id !== sent.id);
      await keep({ family, etag: null, ownIds: isOwn ? [...others, sent.id] : others });
    },
  };
}
