import { ApiError } from "@domain/errors";
import { fromByteArray, toByteArray } from "base64-js";
import type { Bytes, Device, FileData, Shelf } from "../device";
import { sealShelves } from "./sealedShelves";
import { type Stored, STORED_VALUES, type StoredName } from "./storedValues";

/** One account's corner of the device. Whatever is not in the keychain is sealed. */
export interface Vault {
  /** Null when absent or unreadable: the app must open, and send an alert, whatever its disk does. */
  read<Name extends StoredName>(name: Name): Promise<Stored<Name> | null>;
  /** Unsent work that failed to read. It is not written over, since the next launch may do better. */
  unreadable: ReadonlySet<StoredName>;
  write<Name extends StoredName>(name: Name, value: Stored<Name> | null): Promise<void>;
  fileNames(): Promise<string[]>;
  readFile(name: string): Promise<FileData | null>;
  writeFile(name: string, file: FileData | null): Promise<void>;
  /** Erases all but the unsent work and these files of it; with null, that too. Later writes are refused. */
  erase(unsentFiles: string[] | null): Promise<void>;
}

const KEY_BYTES = 32;
const STORED_NAMES = Object.keys(STORED_VALUES) as StoredName[];

export function unreadableError(): ApiError {
  return new ApiError("UNAVAILABLE", {
    message:
      "Kinflare could not read its data on this phone. Restart the app, or else sign out and in again.",
  });
}

export async function openVault(device: Device, accountId: string): Promise<Vault> {
  const { storage, crypto } = device;
  const keyName = `${accountId}.key`;
  const filePrefix = `${accountId}.file.`;
  const nameOnDevice = (name: StoredName) => `${accountId}.${name}`;

  const fileNames = async () =>
    (await storage.files.keys())
      .filter((name) => name.startsWith(filePrefix))
      .map((name) => name.slice(filePrefix.length));

  async function remove(values: StoredName[], keptFiles: string[]) {
    const doomedFiles = (await fileNames()).filter((name) => !keptFiles.includes(name));
    await Promise.all([
      ...values.map((name) => storage[STORED_VALUES[name].place].remove(nameOnDevice(name))),
      ...doomedFiles.map((name) => storage.files.remove(filePrefix + name)),
    ]);
  }

  async function loadKey() {
    const stored = await storage.secrets.get(keyName);
    if (stored) return toByteArray(stored) as Bytes;
    // A failed keychain read looks like a missing value, but a keystore that is lost takes the PIN too.
    if (await storage.secrets.get(nameOnDevice("pin"))) throw unreadableError();
    // Nothing sealed under a lost key can ever be opened.
    await remove(
      STORED_NAMES.filter((name) => STORED_VALUES[name].place !== "secrets"),
      [],
    );
    const fresh = crypto.randomBytes(KEY_BYTES);
    await storage.secrets.set(keyName, fromByteArray(fresh));
    return fresh;
  }

  const key = loadKey();
  await Promise.allSettled([key]);
  const { texts, files } = sealShelves(device, key);
  const shelfOf = (name: StoredName) => ({ ...texts, secrets: storage.secrets })[STORED_VALUES[name].place];

  // Sealing takes time, so without a turn for each name an older value could land last.
  const turns = new Map<string, Promise<unknown>>();
  const unreadable = new Set<StoredName>();
  let erased = false;

  function inTurn<Result>(name: string, step: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(turns.get(name)).then(step);
    turns.set(
      name,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  }
  const get = <Value>(shelf: Shelf<Value>, name: string) => inTurn(name, () => shelf.get(name));
  async function put<Value>(shelf: Shelf<Value>, name: string, value: Value | null) {
    if (erased) throw new ApiError("SIGN_IN_REQUIRED");
    await inTurn(name, () => (value === null ? shelf.remove(name) : shelf.set(name, value)));
  }

  return {
    unreadable,
    fileNames,
    readFile: (name) => get(files, filePrefix + name).catch(() => null),
    writeFile: (name, file) => put(files, filePrefix + name, file),

    async read<Name extends StoredName>(name: Name) {
      try {
        const json = await get(shelfOf(name), nameOnDevice(name));
        return json === null ? null : (STORED_VALUES[name].schema.parse(JSON.parse(json)) as Stored<Name>);
      } catch {
        if (STORED_VALUES[name].unsent) unreadable.add(name);
        return null;
      }
    },

    async write(name, value) {
      if (unreadable.has(name)) throw unreadableError();
      await put(shelfOf(name), nameOnDevice(name), value === null ? null : JSON.stringify(value));
    },

    async erase(unsentFiles) {
      erased = true;
      await Promise.all([...turns.values()]);
      await remove(
        STORED_NAMES.filter((name) => !(unsentFiles && STORED_VALUES[name].unsent)),
        unsentFiles ?? [],
      );
      if (!unsentFiles) await storage.secrets.remove(keyName);
    },
  };
}
