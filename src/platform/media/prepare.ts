import { ApiError } from "@domain/errors";
import { MAX_FILE_BYTES } from "@domain/limits";
import type { Bytes, FileData } from "@/services/device";

export const JPEG_QUALITY = 0.8;

const SIGNATURE_BYTES = 12;
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  heic: /^[^]{4}ftyp(he[iv][cxms]|m[is]f1)/,
  pdf: /^%PDF/,
};

type Format = keyof typeof SIGNATURES;
export type PictureFormat = Exclude<Format, "pdf">;

/** A picked file, as the phone or the browser holds it. */
export interface Original {
  sizeBytes: number;
  readStart(byteCount: number): Promise<Bytes>;
  readAll(): Promise<Bytes>;
  /** Upright, on white, without metadata, never enlarged and no wider than the limit. */
  toJpeg(format: PictureFormat): Promise<Bytes>;
}

export type Source = "camera" | "pictures" | "files";

/** Goes by content alone: names and declared types are often wrong. */
async function formatOf(original: Original): Promise<Format | undefined> {
  const start = String.fromCharCode(...(await original.readStart(SIGNATURE_BYTES)));
  return (Object.keys(SIGNATURES) as Format[]).find((format) => SIGNATURES[format].test(start));
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new ApiError("TOO_LARGE");
}

const unsupported = (message?: string): ApiError => new ApiError("UNSUPPORTED_TYPE", { message });

/** Turns what the parent picked into what the locker stores, or says why it cannot be stored. */
export async function prepare(original: Original, source: Source): Promise<FileData> {
  // Nobody can "choose a smaller one" from the camera, so only its result is measured.
  if (source !== "camera") checkSize(original.sizeBytes);

  const format = await formatOf(original);
  if (format === "pdf" && source === "files")
    return { bytes: await original.readAll(), mime: "application/pdf" };
  if (!format || format === "pdf")
    throw unsupported(source === "files" ? undefined : "Choose a JPEG or PNG picture.");

  const bytes = await original.toJpeg(format).catch(() => {
    throw unsupported(
      format === "heic"
        ? "HEIC pictures cannot be opened here. Choose a JPEG or PNG instead."
        : "That picture could not be opened. It may be damaged. Choose another one.",
    );
  });
  checkSize(bytes.length);
  return { bytes, mime: "image/jpeg" };
}
