import type { Clock } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { createStore } from "zustand/vanilla";
import type { Backend } from "../api/backend";
import { createRetryLoop, isPermanent, type RetryLoop } from "../api/retry";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import type { EditQueue } from "./editQueue";
import { type Edit, filesOf } from "./edits";

interface Progress {
  /** The file that is leaving now. */
  key: string | null;
  fraction: number;
}

export interface Uploader extends RetryLoop {
  store: Watchable<Progress>;
}

/** Uploads the queued edits' files, apart from the edits themselves, so that it holds none of them up. */
export function createUploader(clock: Clock, backend: Backend, vault: Vault, queue: EditQueue): Uploader {
  const store = createStore<Progress>(() => ({ key: null, fraction: 0 }));

  async function uploadFilesOf(edit: Edit) {
    for (const key of filesOf(edit)) {
      const { uploads, queue: edits } = queue.store.getState();
      if (uploads[key] !== null || !edits.includes(edit)) continue;
      const file = await vault.readFile(key);
      if (!file) throw new ApiError("FILE_MISSING");
      const { fileKey } = await backend
        .upload(file, (fraction) => store.setState({ key, fraction }))
        .finally(() => store.setState({ key: null }));
      await queue.setUpload(key, fileKey);
    }
  }

  // A large file that keeps stalling goes to the back, and lets the smaller ones behind it go.
  const places = new WeakMap<Edit, number>();
  const placeOf = (edit: Edit) => places.get(edit) ?? 0;
  let lastPlace = 0;

  const loop = createRetryLoop(clock, async () => {
    for (const edit of [...queue.store.getState().queue].sort((a, b) => placeOf(a) - placeOf(b))) {
      try {
        await uploadFilesOf(edit);
      } catch (error) {
        places.set(edit, ++lastPlace);
        if (!isPermanent(error)) throw error;
        await queue.refuse(edit, error.message);
      }
    }
  });

  return { ...loop, store };
}
