import type { Bytes, Shelf, Storage } from "@/services/device";

function memoryShelf<Value>(): Shelf<Value> & { keys(): Promise<string[]> } {
  const values = new Map<string, Value>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

function tabShelf(): Shelf<string> {
  try {
    const { sessionStorage } = window;
    return {
      get: async (key) => sessionStorage.getItem(key),
      set: async (key, value) => sessionStorage.setItem(key, value),
      remove: async (key) => sessionStorage.removeItem(key),
    };
  } catch {
    // A locked-down computer may refuse all site data. The sign-in then lasts until a reload.
    return memoryShelf();
  }
}

export function createStorage(): Storage {
  return { tokens: tabShelf(), secrets: memoryShelf(), cache: memoryShelf(), files: memoryShelf<Bytes>() };
}
