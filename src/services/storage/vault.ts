import { FILE_MIMES } from "@domain/records";
import { fromByteArray, toByteArray } from "base64-js";
import type { Bytes, Device, FileData, Shelf } from "../device";
import { type Stored, STORED_VALUES, type StoredName } from "./storedValues";

/** One account's corner of the device. Whatever is not in the keychain is sealed. */
export interface Vault {
  /** Null when absent, or when its key is gone. */
  read<Name extends StoredName>(name: Name): Promise<Stored<Name> | null>;
  write<Name extends StoredName>(name: Name, value: Stored<Name> | null): Promise<void>;
  fileNames(): Promise<string[]>;
  readFile(name: string): Promise<FileData | null>;
  writeFile(name: string, file: FileData | null): Promise<void>;
  /** Erases all but the unsent work and these files of it; with null, that too. Later writes are dropped. */
  erase(unsentFiles: string[] | null): Promise<void>;
}

const KEY_BYTES = 32;

function convertShelf<Raw, Value>(
  shelf: Shelf<Raw>,
  encode: (value: Value) => Raw | Promise<Raw>,
  decode: (raw: Raw) => Value | Promise<Value>,
): Shelf<Value> {
  return {
    get: (key) => shelf.get(key).then((raw) => (raw === null ? null : decode(raw))),
    set: async (key, value) => shelf.set(key, await encode(value)),
    remove: (key) => shelf.remove(key),
  };
}

/** One byte for the type, then the content. */
function packFile({ mime, bytes }: FileData): Bytes {
  const packed = new Uint8Array(bytes.length + 1);
  packed[0] = FILE_MIMES.indexOf(mime);
  packed.set(bytes, 1);
  return packed;
}

function unpackFile(packed: Bytes): FileData {
  return { mime: FILE_MIMES[packed[0] as 0 | 1 | 2], bytes: packed.slice(1) };
}

export async function openVault({ storage, crypto }: Device, accountId: string): Promise<Vault> {
  const keyName = `${accountId}.key`;
  const filePrefix = `${accountId}.file.`;

  const storedKey = await storage.secrets.get(keyName);
  const key = storedKey ? new Uint8Array(toByteArray(storedKey)) : crypto.randomBytes(KEY_BYTES);
  if (!storedKey) await storage.secrets.set(keyName, fromByteArray(key));

  const sealed = (shelf: Shelf<Bytes>) =>
    convertShelf(
      shelf,
      (plain: Bytes) => crypto.seal(key, plain),
      (raw) => crypto.open(key, raw),
    );
  const asText = (shelf: Shelf<Bytes>) =>
    convertShelf(
      shelf,
      (text: string) => new TextEncoder().encode(text),
      (raw) => new TextDecoder().decode(raw),
    );
  const cacheBytes = convertShelf<string, Bytes>(
    storage.cache,
    fromByteArray,
    (raw) => toByteArray(raw) as Bytes,
  );
  const places = {
    secrets: storage.secrets,
    cache: asText(sealed(cacheBytes)),
    files: asText(sealed(storage.files)),
  };
  const files = convertShelf(sealed(storage.files), packFile, unpackFile);

  // Sealing takes time, so without a turn for each key an older value could land last.
  const turns = new Map<string, Promise<unknown>>();
  let erased = false;

  function inTurn<Result>(name: string, step: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve(turns.get(name)).then(step);
    turns.set(
      name,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  }
  const remove = (shelf: Pick<Shelf<never>, "remove">, name: string) =>
    inTurn(name, () => shelf.remove(name));
  async function put<Value>(shelf: Shelf<Value>, name: string, value: Value | null) {
    if (!erased) await (value === null ? remove(shelf, name) : inTurn(name, () => shelf.set(name, value)));
  }
  const get = <Value>(shelf: Shelf<Value>, name: string) =>
    inTurn(name, () => shelf.get(name)).catch(() => null);

  const shelfOf = (name: StoredName) => places[STORED_VALUES[name].place];
  const fileNames = async () =>
    (await storage.files.keys())
      .filter((name) => name.startsWith(filePrefix))
      .map((name) => name.slice(filePrefix.length));

  return {
    async read<Name extends StoredName>(name: Name) {
      const json = await get(shelfOf(name), `${accountId}.${name}`);
      return (STORED_VALUES[name].schema.safeParse(JSON.parse(json ?? "null")).data ??
        null) as Stored<Name> | null;
    },
    write: (name, value) =>
      put(shelfOf(name), `${accountId}.${name}`, value === null ? null : JSON.stringify(value)),
    fileNames,
    readFile: (name) => get(files, filePrefix + name),
    writeFile: (name, file) => put(files, filePrefix + name, file),

    async erase(unsentFiles) {
      erased = true;
      await Promise.all(turns.values());
      const values = (Object.keys(STORED_VALUES) as StoredName[]).filter(
        (name) => !(unsentFiles && STORED_VALUES[name].unsent),
      );
      const doomedFiles = (await fileNames()).filter((name) => !unsentFiles?.includes(name));
      await Promise.all([
        !unsentFiles && storage.secrets.remove(keyName),
        ...values.map((name) => remove(shelfOf(name), `${accountId}.${name}`)),
        ...doomedFiles.map((name) => remove(files, filePrefix + name)),
      ]);
    },
  };
}
