import pLimit from "p-limit";
import sharp from "sharp";
import { ApiError } from "@domain/errors";

// Above any phone camera's usual picture; far below what a small, crafted file can claim to hold.
const MAX_INPUT_PIXELS = 64_000_000;
// A picture is decoded whole, so memory is bounded by doing few at once.
const inTurn = pLimit(2);

/** An upright JPEG without metadata, at most `sidePx` on its longer side. `load` runs when its turn comes. */
export function fitPicture(load: () => Promise<Buffer>, sidePx: number): Promise<Buffer> {
  return inTurn(async () =>
    sharp(await load(), { limitInputPixels: MAX_INPUT_PIXELS, failOn: "error" })
      .rotate()
      .resize(sidePx, sidePx, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(() => {
        throw new ApiError("UNSUPPORTED_TYPE", { message: "This picture is damaged or too large to show." });
      }),
  );
}
