import { createStore, del, get, keys, set } from "idb-keyval";
import type { Bytes, Shelf, Storage } from "@/services/device";

const VALID_KEY = /^[A-Za-z0-9.-]+$/;
/** Some iOS releases refuse a longer keychain value. */
const MAX_KEYCHAIN_CHARS = 2048;

/** Refuses here what a phone would refuse. */
function checked(key: string): string {
  if (!VALID_KEY.test(key)) throw new Error(`A phone cannot store the key "${key}"`);
  return key;
}

function localShelf(prefix: string, maxChars = Infinity): Shelf<string> {
  const name = (key: string) => `${prefix}/${checked(key)}`;
  return {
    get: async (key) => localStorage.getItem(name(key)),
    async set(key, value) {
      if (value.length > maxChars) throw new Error(`"${key}" is too long for a phone's keychain`);
      localStorage.setItem(name(key), value);
    },
    remove: async (key) => localStorage.removeItem(name(key)),
  };
}

export function createStorage(): Storage {
  const folder = createStore("private-files", "files");
  return {
    tokens: localShelf("keychain/token", MAX_KEYCHAIN_CHARS),
    secrets: localShelf("keychain/secret", MAX_KEYCHAIN_CHARS),
    cache: localShelf("cache"),
    files: {
      get: async (key) => (await get<Bytes>(checked(key), folder)) ?? null,
      set: async (key, bytes) => set(checked(key), bytes, folder),
      remove: async (key) => del(checked(key), folder),
      keys: () => keys<string>(folder),
    },
  };
}
