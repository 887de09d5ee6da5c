import { disk, File } from "./fileSystem";

// expo-image-manipulator as Android has it, on real pixels: it turns a picture upright as it loads,
// enlarges when asked to, distorts when given both sides, and makes transparency black in a JPEG.

/** Loaded by Node itself, since Jest resolves packages as a phone would. */
export const sharp = process.getBuiltinModule("node:module").createRequire(__filename)("sharp");

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };
export const unreleased = new Set();
let savedCount = 0;

function nativeObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function manipulate(uri) {
  let size;
  const context = nativeObject({
    resize(asked) {
      size = { ...asked, fit: asked.width && asked.height ? "fill" : "inside" };
      return context;
    },
    async renderAsync() {
      const upright = sharp(Buffer.from(await new File(uri).bytes())).rotate();
      const { data, info } = await upright.resize(size).raw().toBuffer({ resolveWithObject: true });
      const raw = { width: info.width, height: info.height, channels: info.channels };
      return nativeObject({
        ...raw,
        async saveAsync({ format, compress = 1 }) {
          const pixels = sharp(data, { raw });
          const encoded =
            format === "png" ? pixels.png() : pixels.flatten().jpeg({ quality: compress * 100 });
          return {
            uri: disk.put(`file:///cache/ImageManipulator/${savedCount++}`, await encoded.toBuffer()),
          };
        },
      });
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
