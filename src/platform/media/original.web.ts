import { MAX_PICTURE_WIDTH_PX } from "@domain/limits";
import type { Bytes } from "@/services/device";
import { colors } from "@/theme/tokens";
import { JPEG_QUALITY, type Original } from "./prepare";

const bytesOf = async (blob: Blob): Promise<Bytes> => new Uint8Array(await blob.arrayBuffer());

/** The browser turns the pixels upright as it decodes them, and a canvas holds nothing but pixels. */
async function toJpeg(picture: Blob): Promise<Bytes> {
  const bitmap = await createImageBitmap(picture);
  try {
    const width = Math.min(bitmap.width, MAX_PICTURE_WIDTH_PX);
    const height = Math.max(1, Math.round((bitmap.height * width) / bitmap.width));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
    context.fillStyle = colors.white;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    return await bytesOf(await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }));
  } finally {
    bitmap.close();
  }
}

export function originalOf(file: Blob): Original {
  return {
    sizeBytes: file.size,
    readStart: (byteCount) => bytesOf(file.slice(0, byteCount)),
    readAll: () => bytesOf(file),
    toJpeg: () => toJpeg(file),
  };
}
