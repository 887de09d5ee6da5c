import { ApiError } from "@domain/errors";
import type { PlainCopies } from "../device";
import type { Files } from "./files";

/** Small pictures for lists, each opened once and shared until the app locks. */
export interface Previews {
  /** At once, if it is already open. */
  peek(key: string): string | undefined;
  open(key: string): Promise<string>;
  /** Also removes every other plain copy on the device. */
  closeAll(): void;
}

export function createPreviews(files: Files, plainCopies: PlainCopies): Previews {
  let entries = new Map<string, { opening: Promise<string>; uri?: string }>();

  async function load(key: string, into: typeof entries): Promise<string> {
    try {
      const copy = await plainCopies.create(await files.readPreview(key));
      const entry = into === entries && entries.get(key);
      if (entry) return (entry.uri = copy.uri);
      copy.release();
      throw new ApiError("LOCKED");
    } catch (error) {
      into.delete(key);
      throw error;
    }
  }

  return {
    peek: (key) => entries.get(key)?.uri,
    open(key) {
      const entry = entries.get(key) ?? { opening: load(key, entries) };
      entries.set(key, entry);
      return entry.opening;
    },
    closeAll() {
      entries = new Map();
      plainCopies.releaseAll();
    },
  };
}
