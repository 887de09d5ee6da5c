import type { FamilyKind } from "@domain/family";
import { createStore } from "zustand/vanilla";
import type { Backend } from "../api/backend";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import { allRecords, type Change, type FamilyRecord, overlay } from "./edits";

/** The family as the server last described it. A phone keeps it sealed; a browser only while unlocked. */
export interface Snapshot {
  store: Watchable<{ current: Stored<"family"> | null }>;
  /** Reads it again, and resolves to this device's changes that another device has since replaced. */
  pull(queued: () => Change[]): Promise<FamilyRecord[]>;
  /** Takes in what the server answered about one record: `known` as it is now, or null for gone. */
  learn(kind: FamilyKind, sent: FamilyRecord, known: FamilyRecord | null, isOwn: boolean): Promise<void>;
  forget(): void;
}

export async function openSnapshot(backend: Backend, vault: Vault | null): Promise<Snapshot> {
  const stored = await vault?.read("family");
  const store = createStore(() => ({ current: stored ?? null }));

  async function keep(current: Stored<"family">) {
    store.setState({ current });
    await vault?.write("family", current);
  }

  return {
    store,
    forget: () => store.setState({ current: null }),

    async pull(queued) {
      const before = store.getState().current;
      const latest = await backend.readFamily(before?.etag ?? null);
      if (!latest) return [];

      const ownIds = new Set(before?.ownIds);
      const own = before
        ? allRecords(overlay(before.family, queued())).filter(({ id }) => ownIds.has(id))
        : [];
      const now = new Map(allRecords(overlay(latest.family, queued())).map((record) => [record.id, record]));
      const stands = (record: FamilyRecord) =>
        Object.entries(record).every(
          ([name, value]) =>
            name === "held" ||
            JSON.stringify(value) === JSON.stringify(Reflect.get(now.get(record.id) ?? {}, name)),
        );
      const replaced = own.filter(
        (record) => !stands(record) && !Reflect.get(now.get(record.id) ?? {}, "held"),
      );
      await keep({ ...latest, ownIds: own.filter(stands).map(({ id }) => id) });
      return replaced;
    },

    async learn(kind, sent, known, isOwn) {
      const { current } = store.getState();
      if (!current) return;
      const actions: Change["action"][] = !known
        ? ["delete"]
        : kind === "members"
          ? ["put", "photo"]
          : ["put"];
      const family = overlay(
        current.family,
        actions.map((action) => ({ kind, action, record: known ?? sent })),
      );
      const others = current.ownIds.filter((id) => id !== sent.id);
      await keep({ family, etag: null, ownIds: known && isOwn ? [...others, sent.id] : others });
    },
  };
}
