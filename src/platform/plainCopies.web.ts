import type { PlainCopies } from "@/services/device";
import { discardPrintout } from "./print.web";

export function createPlainCopies(): PlainCopies {
  const liveUris = new Set<string>();

  function release(uri: string): void {
    URL.revokeObjectURL(uri);
    liveUris.delete(uri);
  }

  return {
    async create({ bytes, mime }) {
      const blob = new Blob([bytes], { type: mime });
      const uri = URL.createObjectURL(blob);
      liveUris.add(uri);
      return { uri, formPart: blob, release: () => release(uri) };
    },
    releaseAll() {
      liveUris.forEach(release);
      discardPrintout();
    },
  };
}
