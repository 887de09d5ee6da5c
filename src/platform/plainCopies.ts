import type { FileMime } from "@domain/records";
import type { PlainCopies } from "@/services/device";
import { discard, newScratchFile, type Scratch, scratchFolder } from "./scratch";

/** Native views go by a file's ending. */
const FILE_NAMES: Record<FileMime, string> = {
  "image/jpeg": "file.jpg",
  "image/png": "file.png",
  "application/pdf": "file.pdf",
};

export function createPlainCopies(scratch: Scratch): PlainCopies {
  return {
    async create({ bytes, mime }) {
      const file = newScratchFile("copies", FILE_NAMES[mime]);
      file.write(bytes);
      return {
        uri: file.uri,
        // React Native's FormData streams a part of this shape from disk.
        formPart: { uri: file.uri, name: file.name, type: mime } as unknown as Blob,
        release: () => discard(file.parentDirectory),
      };
    },

    releaseAll() {
      discard(scratchFolder("copies"));
      scratch.sweep();
    },
  };
}
