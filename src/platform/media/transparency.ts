import UPNG from "@pdf-lib/upng";
import type { Bytes } from "@/services/device";

const OPAQUE = 255;
const WHITE = 255;
const LOSSLESS = 0;

function decode(png: Bytes): { rgba: Uint8ClampedArray<ArrayBuffer>; width: number; height: number } {
  const image = UPNG.decode(png.slice().buffer);
  const [frame] = UPNG.toRGBA8(image) as [ArrayBuffer];
  return { rgba: new Uint8ClampedArray(frame), width: image.width, height: image.height };
}

const isAlpha = (index: number): boolean => index % 4 === 3;

export function hasTransparency(png: Bytes): boolean {
  return decode(png).rgba.some((value, index) => isAlpha(index) && value < OPAQUE);
}

export function layOnWhite(png: Bytes): Bytes {
  const { rgba, width, height } = decode(png);
  for (let alpha = 3; alpha < rgba.length; alpha += 4) {
    if (rgba[alpha] === OPAQUE) continue;
    const cover = (rgba[alpha] ?? 0) / OPAQUE;
    for (let colour = alpha - 3; colour < alpha; colour += 1) {
      rgba[colour] = (rgba[colour] ?? 0) * cover + WHITE * (1 - cover);
    }
    rgba[alpha] = OPAQUE;
  }
  return new Uint8Array(UPNG.encode([rgba.buffer], width, height, LOSSLESS));
}
