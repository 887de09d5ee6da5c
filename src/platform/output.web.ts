import { ApiError, errorBodySchema } from "@domain/errors";
import type { LargeDownload, Output } from "@/services/device";
import { print } from "./print.web";

function saveBlob(fileName: string, blob: Blob): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = URL.createObjectURL(blob);
  link.click();
  // Safari resolves the address only after the click's own task.
  setTimeout(() => URL.revokeObjectURL(link.href));
}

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

export const output: Output = {
  saveFile: async (fileName, { bytes, mime }) => saveBlob(fileName, new Blob([bytes], { type: mime })),

  async download(request) {
    const zip = await fetchZip(request).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError("UNAVAILABLE");
    });
    return async () => saveBlob(request.fileName, zip);
  },

  print,
};
