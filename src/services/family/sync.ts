import type { Clock } from "@domain/clock";
import { type ApiError, hasCode } from "@domain/errors";
import type { Backend } from "../api/backend";
import { createRetryLoop, isPermanent, type RetryLoop } from "../api/retry";
import type { Conflicts } from "./conflicts";
import type { EditQueue } from "./editQueue";
import { type Edit, filesOf, findRecord, isPartOf, recordName } from "./edits";
import type { Files } from "./files";
import { sendEdit } from "./sendEdit";
import type { Snapshot } from "./snapshot";

interface Dependencies {
  clock: Clock;
  backend: Backend;
  snapshot: Snapshot;
  queue: EditQueue;
  files: Files;
  conflicts: Conflicts;
}

export interface Sync extends RetryLoop {
  /** Like `run`, but reads the family first. */
  refresh(): Promise<void>;
}

/** Sends the queued edits in order. Reads take turns with them, so an old read never hides a new edit. */
export function createSync({ clock, backend, snapshot, queue, files, conflicts }: Dependencies): Sync {
  /** The server clamps a stamp from a fast clock, which must not make the next edit look like a conflict. */
  const storedStamps = new Map<string, string>();
  const uploadedAgain = new WeakSet<Edit>();
  let stale = true;

  async function pullIfStale() {
    if (!stale) return;
    stale = false;
    await snapshot.pull().catch((error: unknown) => {
      stale = true;
      throw error;
    });
  }

  async function push(edit: Edit) {
    const { kind, action, record: sent } = edit;
    const base = storedStamps.get(`${sent.id} ${edit.base}`) ?? edit.base;
    const { applied, overwrote, record } = await sendEdit(backend, queue, { ...edit, base });

    const names = [recordName(sent)];
    if (!applied) await conflicts.note({ outcome: action === "delete" ? "notDeleted" : "lost", names });
    if (overwrote) await conflicts.note({ outcome: "overwrote", names });
    if (applied && record) storedStamps.set(`${sent.id} ${sent.updatedAt}`, record.updatedAt);
    await files.whileRenaming(applied ? edit : null, async () => {
      if (record !== undefined) await snapshot.learn(kind, sent, record, applied);
      await queue.finish(edit, applied);
    });
  }

  async function setAside(edit: Edit, refusal: ApiError) {
    const keys = filesOf(edit);
    // The server drops a file that no record has named for a week, and a deleted record's at once.
    if (hasCode(refusal, "FILE_MISSING") && !uploadedAgain.delete(edit) && keys.some(files.isOnDevice)) {
      uploadedAgain.add(edit);
      for (const key of keys.filter(files.isOnDevice)) await queue.setUpload(key, null);
      return;
    }
    const family = snapshot.store.getState().current?.family;
    const isNew = !family || !findRecord(family, edit.kind, edit.record.id);
    await queue.refuse(edit, refusal.message, ({ record }) => isNew && isPartOf(edit.record.id, record));
  }

  const loop = createRetryLoop(clock, async () => {
    await pullIfStale();
    for (let edit = queue.next(); edit; edit = queue.next()) {
      try {
        await push(edit);
      } catch (error) {
        if (!isPermanent(error)) throw error;
        await setAside(edit, error);
      }
      stale = true;
    }
    await pullIfStale();
  });

  return {
    ...loop,
    refresh() {
      stale = true;
      return loop.run();
    },
  };
}
