import type { PlainCopies } from "@/services/device";
import type { BlobUrls } from "./blobUrls.web";
import { discardPrintout } from "./print.web";

export function createPlainCopies(blobUrls: BlobUrls): PlainCopies {
  return {
    async create({ bytes, mime }) {
      const blob = new Blob([bytes], { type: mime });
      const uri = blobUrls.create(blob);
      return { uri, formPart: blob, release: () => blobUrls.release(uri) };
    },
    releaseAll() {
      blobUrls.releaseAll();
      discardPrintout();
    },
  };
}
