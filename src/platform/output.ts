import { ApiError, ERROR_STATUS } from "@domain/errors";
import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { LargeDownload, Output } from "@/services/device";
import { isNativeFailure } from "./outcome";
import { discard, newScratchFile, type Scratch } from "./scratch";

const failure = (message: string): ApiError => new ApiError("UNAVAILABLE", { message });

async function fetchZip({ url, headers, fileName, signal, onProgress }: LargeDownload): Promise<File> {
  const file = newScratchFile("handover", fileName);
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file;
  } catch (error) {
    discard(file.parentDirectory);
    // The module drops a refusal's body, and gives its status only inside the message.
    const status = Number(/response has status:? (\d+)/.exec(String(error))?.[1]);
    throw new ApiError(status === ERROR_STATUS.LOCKED ? "LOCKED" : "UNAVAILABLE");
  }
}

// The file stays until the next sweep, because on Android the chosen app reads it after the sheet closes.
async function share(file: File, mimeType: string): Promise<void> {
  if (!file.exists) throw failure("That download was removed when Kinflare locked. Start it again.");
  await shareAsync(file.uri, { mimeType }).catch(() => {
    throw failure("The share sheet could not be opened. Try again.");
  });
}

export function createOutput(scratch: Scratch): Output {
  return {
    saveFile: (fileName, { bytes, mime }) =>
      scratch.protect(() => {
        const file = newScratchFile("handover", fileName);
        file.write(bytes);
        return share(file, mime);
      }),

    async download(request) {
      const file = await scratch.protect(() => fetchZip(request));
      return () => scratch.protect(() => share(file, "application/zip"));
    },

    print: (html) =>
      printAsync({ html }).catch((error: unknown) => {
        // iOS reports a closed print dialog as a failure.
        if (!isNativeFailure(error, "ERR_PRINT_INCOMPLETE"))
          throw failure("Printing did not start. Try again.");
      }),
  };
}
