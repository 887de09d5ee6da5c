import type { Bytes, Storage } from "@/services/device";

const KEYCHAIN_LIMIT_CHARS = 2048;
const never = new Promise<never>(() => undefined);

/** What outlives the app's process. */
export function createDisk() {
  return {
    tokens: new Map<string, string>(),
    secrets: new Map<string, string>(),
    cache: new Map<string, string>(),
    files: new Map<string, Bytes>(),
    /** The keys whose reads, or writes, throw. */
    unreadable: null as RegExp | null,
    unwritable: null as RegExp | null,
    /** The app is killed when it tries one more write than this. */
    writesLeft: Infinity,
  };
}

export type Disk = ReturnType<typeof createDisk>;

/** One launch's view of the disk. Once that launch has ended, none of its calls lands or returns. */
export function openStorage(disk: Disk, launch: { running: boolean }): Storage {
  function shelf<Value extends string | Bytes>(values: Map<string, Value>, maxLength = Infinity) {
    async function write(change: () => unknown) {
      if (launch.running && disk.writesLeft-- <= 0) launch.running = false;
      await (launch.running ? change() : never);
    }
    return {
      async get(key: string) {
        if (disk.unreadable?.test(key)) throw new Error("Input/output error");
        return launch.running ? (values.get(key) ?? null) : never;
      },
      async set(key: string, value: Value) {
        if (!/^[a-z\d.-]+$/i.test(key) || value.length > maxLength) throw new Error(`Cannot store ${key}`);
        if (disk.unwritable?.test(key)) throw new Error("No space left on device");
        await write(() => values.set(key, value));
      },
      remove: (key: string) => write(() => values.delete(key)),
      keys: async () => [...values.keys()],
    };
  }
  return {
    tokens: shelf(disk.tokens, KEYCHAIN_LIMIT_CHARS),
    secrets: shelf(disk.secrets, KEYCHAIN_LIMIT_CHARS),
    cache: shelf(disk.cache),
    files: shelf(disk.files),
  };
}
