import { MAX_PICTURE_WIDTH_PX } from "@domain/limits";
import { File, FileMode } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { Bytes } from "@/services/device";
import { discard, newScratchFile } from "../scratch";
import { JPEG_QUALITY, type Original } from "./prepare";
import { hasTransparency, layOnWhite } from "./transparency";

/** Wide enough to show a card's rounded corners, and small enough to search at once. */
const PROBE_WIDTH_PX = 160;

/** The module turns the pixels upright as it loads them, and saves nothing but pixels. */
async function reencode(file: File, maxWidthPx: number, format: SaveFormat): Promise<Bytes> {
  const context = ImageManipulator.manipulate(file.uri);
  let whole: ImageRef | undefined;
  let narrowed: ImageRef | undefined;
  try {
    whole = await context.renderAsync();
    if (whole.width > maxWidthPx) narrowed = await context.resize({ width: maxWidthPx }).renderAsync();
    const saved = new File((await (narrowed ?? whole).saveAsync({ format, compress: JPEG_QUALITY })).uri);
    return await saved.bytes().finally(() => discard(saved));
  } finally {
    for (const native of [narrowed, whole, context]) native?.release();
  }
}

/** Android's JPEG encoder turns transparent pixels black, which would hide a card's dark print. */
async function pngToJpeg(png: File): Promise<Bytes> {
  if (!hasTransparency(await reencode(png, PROBE_WIDTH_PX, SaveFormat.PNG))) return opaqueToJpeg(png);
  const onWhite = newScratchFile("handover", "on-white.png");
  try {
    onWhite.write(layOnWhite(await reencode(png, MAX_PICTURE_WIDTH_PX, SaveFormat.PNG)));
    return await opaqueToJpeg(onWhite);
  } finally {
    discard(onWhite.parentDirectory);
  }
}

function opaqueToJpeg(picture: File): Promise<Bytes> {
  return reencode(picture, MAX_PICTURE_WIDTH_PX, SaveFormat.JPEG);
}

export function originalOf(file: File): Original {
  return {
    sizeBytes: file.size,
    async readStart(byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    readAll: () => file.bytes(),
    toJpeg: (format) => (format === "png" ? pngToJpeg(file) : opaqueToJpeg(file)),
  };
}
