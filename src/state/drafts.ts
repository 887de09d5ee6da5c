import { fromByteArray, toByteArray } from "base64-js";
import { createStore } from "zustand/vanilla";
import { inBackground } from "@/services/background";
import type { Bytes, Device, FileData, Picked } from "@/services/device";
import { newId } from "@/services/ids";
import type { Vault } from "@/services/storage/vault";
import type { Watchable } from "@/services/store";

export interface Draft<Values = object> {
  initial: Values;
  values: Values;
  /** Pictures and PDFs added in this form. A field holds a file by its key. */
  files: Record<string, FileData>;
}

/** What has been typed into each form, by the form's address. The lock unmounts forms; this outlives it. */
export interface Drafts {
  store: Watchable<Record<string, Draft | undefined>>;
  keep(address: string, draft: Draft): void;
  discard(address: string): void;
  /** Puts a picked file into a field, even if the app has locked by the time the picker returns. */
  attach(
    address: string,
    draft: Draft,
    field: string,
    pick: () => Promise<Picked<FileData>>,
  ): Promise<Picked<FileData>>;
  /** Answers once: the form that had the camera open when the app was last ended. */
  takeInterrupted(): string | null;
}

export function isDirty({ initial, values }: Draft): boolean {
  return JSON.stringify(initial) !== JSON.stringify(values);
}

export async function openDrafts(device: Device, vault: Vault): Promise<Drafts> {
  const store = createStore<Record<string, Draft | undefined>>(() => ({}));
  const keep: Drafts["keep"] = (address, draft) =>
    store.setState({ [address]: isDirty(draft) ? draft : undefined });

  function addFile(address: string, fallback: Draft, field: string, file: FileData) {
    const { initial, values, files } = store.getState()[address] ?? fallback;
    const key = newId(device.crypto);
    keep(address, { initial, values: { ...values, [field]: key }, files: { ...files, [key]: file } });
  }

  async function restoreInterrupted() {
    const form = await vault.read("interruptedForm");
    if (!form) return null;
    const files = form.files.map(({ key, mime, base64 }) => [
      key,
      { mime, bytes: toByteArray(base64) as Bytes },
    ]);
    const draft = { initial: form.initial, values: form.values, files: Object.fromEntries(files) };
    keep(form.address, draft);
    inBackground(
      device.media.recoverPicture().then((file) => file && addFile(form.address, draft, form.field, file)),
    );
    inBackground(vault.write("interruptedForm", null));
    return form.address;
  }

  let interrupted = await restoreInterrupted();

  return {
    store,
    keep,
    discard: (address) => store.setState({ [address]: undefined }),

    async attach(address, draft, field, pick) {
      if (device.phone) {
        const fieldValues = Object.values(draft.values);
        const referencedFiles = Object.entries(draft.files).filter(([key]) => fieldValues.includes(key));
        const files = referencedFiles.map(([key, { mime, bytes }]) => ({
          key,
          mime,
          base64: fromByteArray(bytes),
        }));
        const form = { address, field, files, initial: { ...draft.initial }, values: { ...draft.values } };
        // Only a precaution, so the camera opens even if this cannot be stored.
        await Promise.allSettled([vault.write("interruptedForm", form)]);
      }
      const picked = await pick().finally(() => inBackground(vault.write("interruptedForm", null)));
      if (typeof picked === "object") addFile(address, draft, field, picked);
      return picked;
    },

    takeInterrupted() {
      const address = interrupted;
      interrupted = null;
      return address;
    },
  };
}
