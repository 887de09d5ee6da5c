import { FILE_MIMES } from "@domain/records";
import { fromByteArray, toByteArray } from "base64-js";
import type { Bytes, Device, FileData, Shelf } from "../device";

interface SealedShelves {
  texts: Record<"cache" | "files", Shelf<string>>;
  files: Shelf<FileData>;
}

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

/** The device's cache and private files, as seen through one key. */
export function sealShelves({ storage, crypto }: Device, key: Promise<Bytes>): SealedShelves {
  const sealed = (shelf: Shelf<Bytes>) =>
    convertShelf(
      shelf,
      async (plain: Bytes) => crypto.seal(await key, plain),
      async (raw) => crypto.open(await key, raw),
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
  return {
    texts: { cache: asText(sealed(cacheBytes)), files: asText(sealed(storage.files)) },
    files: convertShelf(sealed(storage.files), packFile, unpackFile),
  };
}
