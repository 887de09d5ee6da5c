import { Directory, File, Paths } from "expo-file-system";
import type { Storage } from "@/services/device";

// A move onto an existing file deletes it first, and a crash could fall between the two. So a file
// is written as `key_partial`, renamed `key_whole` once complete, and only then replaces `key`.
const PARTIAL = "_partial";
const WHOLE = "_whole";

export function openPrivateFiles(): Storage["files"] {
  // The system may empty the cache folder, and with it an upload that is still pending.
  const folder = new Directory(Paths.document, "sealed");
  const file = (name: string) => new File(folder, name);

  return {
    async get(key) {
      const newest = [file(key + WHOLE), file(key)].find(({ exists }) => exists);
      return newest ? newest.bytes() : null;
    },

    async set(key, bytes) {
      folder.create({ idempotent: true });
      const settle = () => file(key + WHOLE).moveSync(file(key), { overwrite: true });
      if (file(key + WHOLE).exists) settle();
      file(key + PARTIAL).write(bytes);
      file(key + PARTIAL).moveSync(file(key + WHOLE));
      settle();
    },

    async remove(key) {
      for (const stage of [file(key + PARTIAL), file(key), file(key + WHOLE)])
        if (stage.exists) stage.delete();
    },

    // The key of an interrupted write is listed too, so that erasing reaches what it left.
    async keys() {
      const names = folder.exists ? folder.list().map(({ name }) => name) : [];
      return [...new Set(names.map((name) => name.replace(PARTIAL, "").replace(WHOLE, "")))];
    },
  };
}
