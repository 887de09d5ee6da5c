import { type Clock, MINUTE_MS } from "@domain/clock";
import { ApiError, errorBodySchema } from "@domain/errors";
import type { LargeDownload, Output } from "@/services/device";
import type { BlobUrls } from "./blobUrls.web";
import { print } from "./print.web";

/** A browser may read the file only after it has asked whether to allow the download. */
const DOWNLOAD_URL_LIFE_MS = MINUTE_MS;

async function refusalOf(response: Response): Promise<ApiError> {
  const { error } = errorBodySchema.parse(await response.json());
  return new ApiError(error.code, { message: error.message });
}

async function fetchZip({ url, headers, signal, onProgress }: LargeDownload): Promise<Blob> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw await refusalOf(response);
  let receivedBytes = 0;
  const meter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      stream.enqueue(chunk);
    },
  });
  // The browser keeps a streamed blob outside the page's memory.
  return new Response(response.body?.pipeThrough(meter), { headers: response.headers }).blob();
}

export function createOutput(blobUrls: BlobUrls, clock: Clock): Output {
  function saveBlob(fileName: string, blob: Blob): void {
    const href = blobUrls.create(blob);
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    clock.after(DOWNLOAD_URL_LIFE_MS, () => blobUrls.release(href));
  }

  return {
    saveFile: async (fileName, { bytes, mime }) => saveBlob(fileName, new Blob([bytes], { type: mime })),

    async download(request) {
      const zip = await fetchZip(request).catch((error: unknown) => {
        throw error instanceof ApiError ? error : new ApiError("UNAVAILABLE");
      });
      return async () => saveBlob(request.fileName, zip);
    },

    print,
  };
}
