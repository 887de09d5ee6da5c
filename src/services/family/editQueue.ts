import { createStore } from "zustand/vanilla";
import { inBackground } from "../background";
import type { Stored } from "../storage/storedValues";
import { unreadableError, type Vault } from "../storage/vault";
import type { Watchable } from "../store";
import { type Edit, type EditSecrets, filesOf, isPartOf, type NotSaved } from "./edits";

type QueueState = Stored<"edits"> & { secrets: Stored<"editSecrets"> };

/** The edits that the server has not applied yet. Each change resolves once it is on the device's disk. */
export interface EditQueue {
  store: Watchable<QueueState>;
  /** The stored queue failed to read. Nothing is added to it, and no file may be taken for unused. */
  isUnreadable: boolean;
  add(edits: (Edit & { secrets?: EditSecrets })[], newFileKeys: string[]): Promise<void>;
  /** The first edit that waits neither for an upload nor for an earlier edit that does. */
  next(): Edit | undefined;
  /** An applied delete also ends the edits to its member's parts that still wait for an upload. */
  finish(edit: Edit, applied: boolean): Promise<void>;
  /** Moves an edit to "Not saved", with the later ones that `dependsOnIt` picks. */
  refuse(edit: Edit, reason: string, dependsOnIt?: (later: Edit) => boolean): Promise<void>;
  retry(entry: NotSaved): Promise<void>;
  discard(entry: NotSaved): Promise<void>;
  /** Records the server's key for a file, or with null asks for it to be uploaded again. */
  setUpload(key: string, serverKey: string | null): Promise<void>;
  serverKey(key: string): string;
  unsent(): Edit[];
  /** The files that exist nowhere else until their edit is applied. */
  unsentFiles(): string[];
  /** The newest secrets waiting to be sent for a document. */
  secretsFor(documentId: string): EditSecrets;
}

/** Edits in one lane keep their order. A photo has its own, beside its member's. */
const laneOf = ({ action, record }: Edit) => (action === "photo" ? `photo of ${record.id}` : record.id);

export async function openEditQueue(vault: Vault): Promise<EditQueue> {
  const [stored, storedSecrets] = await Promise.all([vault.read("edits"), vault.read("editSecrets")]);
  // An edit must not leave without its number.
  const isUnreadable = vault.unreadable.has("edits") || vault.unreadable.has("editSecrets");
  const store = createStore<QueueState>(() => ({
    ...{ queue: [], notSaved: [], uploads: {}, secrets: {} },
    ...(!isUnreadable && { ...stored, secrets: storedSecrets ?? {} }),
  }));
  const state = store.getState;

  const unsent = () => [...state().queue, ...state().notSaved.flatMap((entry) => entry.edits)];
  const unsentFiles = () =>
    unsent()
      .flatMap(filesOf)
      .filter((key) => key in state().uploads);

  // Memory keeps every upload's key, for a form that was opened before its upload finished.
  async function change(next: Partial<QueueState>) {
    store.setState(next);
    const { queue, notSaved, uploads } = state();
    await vault.write("edits", {
      queue,
      notSaved,
      uploads: Object.fromEntries(unsentFiles().map((key) => [key, uploads[key] ?? null])),
    });
  }

  async function setSecrets(secrets: QueueState["secrets"]) {
    store.setState({ secrets });
    await vault.write("editSecrets", Object.keys(secrets).length > 0 ? secrets : null);
  }

  async function dropSecrets(edits: Pick<Edit, "editId">[]) {
    if (!edits.some(({ editId }) => editId in state().secrets)) return;
    const kept = Object.entries(state().secrets).filter(([id]) => !edits.some(({ editId }) => editId === id));
    await setSecrets(Object.fromEntries(kept));
  }

  async function drop(edits: Edit[]) {
    if (edits.length === 0) return;
    await change({ queue: state().queue.filter((edit) => !edits.includes(edit)) });
    await dropSecrets(edits);
  }

  const undoneBy = (deletion: Edit) =>
    state().queue.filter(({ action, record }) => action !== "delete" && isPartOf(deletion.record.id, record));
  const without = (entry: NotSaved) => state().notSaved.filter((other) => other !== entry);

  // The app may have been closed between an edit's write and its secrets'.
  const orphanIds = Object.keys(state().secrets).filter(
    (id) => !unsent().some(({ editId }) => editId === id),
  );
  inBackground(dropSecrets(orphanIds.map((editId) => ({ editId }))));

  return {
    store,
    isUnreadable,
    unsent,
    unsentFiles,
    serverKey: (key) => state().uploads[key] ?? key,
    setUpload: (key, serverKey) => change({ uploads: { ...state().uploads, [key]: serverKey } }),

    async add(edits, newFileKeys) {
      if (isUnreadable) throw unreadableError();
      // Secrets reach the disk before the edit that needs them, and leave it after.
      const secrets = edits.flatMap((edit) => (edit.secrets ? [[edit.editId, edit.secrets] as const] : []));
      if (secrets.length > 0) await setSecrets({ ...state().secrets, ...Object.fromEntries(secrets) });

      const added = edits.map(({ secrets, ...edit }) => edit);
      await change({
        queue: [...state().queue, ...added],
        uploads: { ...Object.fromEntries(newFileKeys.map((key) => [key, null])), ...state().uploads },
      }).catch((error: unknown) => {
        // What a restart would lose must not look saved.
        inBackground(drop(added));
        throw error;
      });
      // A member's edits stay for now: a later change to any one part keeps the whole member.
      const deletions = added.filter(({ kind, action }) => action === "delete" && kind !== "members");
      await drop(deletions.flatMap(undoneBy));
    },

    next() {
      const waiting = new Set<string>();
      return state().queue.find((edit) => {
        if (filesOf(edit).some((key) => state().uploads[key] === null)) waiting.add(laneOf(edit));
        return !waiting.has(laneOf(edit));
      });
    },

    finish: (edit, applied) => drop(applied && edit.action === "delete" ? [edit, ...undoneBy(edit)] : [edit]),

    async refuse(edit, reason, dependsOnIt = () => false) {
      const { queue, notSaved } = state();
      if (!queue.includes(edit)) return;
      const dependants = queue
        .slice(queue.indexOf(edit) + 1)
        .filter((later) => laneOf(later) === laneOf(edit) || dependsOnIt(later));
      const edits: NotSaved["edits"] = [edit, ...dependants];
      await change({
        queue: queue.filter((other) => !edits.includes(other)),
        notSaved: [...notSaved, { reason, edits }],
      });
    },

    async retry(entry) {
      if (state().notSaved.includes(entry))
        await change({ queue: [...state().queue, ...entry.edits], notSaved: without(entry) });
    },

    async discard(entry) {
      await change({ notSaved: without(entry) });
      await dropSecrets(entry.edits);
    },

    secretsFor(documentId) {
      const theirs = state().queue.filter(({ record }) => record.id === documentId);
      const entries = theirs.flatMap(({ editId }) => Object.entries(state().secrets[editId] ?? {}));
      return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    },
  };
}
