import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const SEGMENT_BYTES = 64 * 1024;

export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

/** The bytes were changed or moved, or the key is another. */
export class BrokenSeal extends Error {}

/** AES-256-GCM. `place` names where the value belongs: moved to another row or file, it will not open. */
export function seal(key: Buffer, place: string, plain: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key: Buffer, place: string, sealed: Buffer): Buffer {
  try {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv("aes-256-gcm", key, nonce, { authTagLength: TAG_BYTES })
      .setAAD(Buffer.from(place))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return plain;
  } catch (cause) {
    throw new BrokenSeal("A sealed value does not open", { cause });
  }
}

/** Converts a stream in segments of `size` bytes, each named by its number and by whether it is the last. */
async function* convertSegments(
  chunks: Chunks,
  size: number,
  convert: (segment: Buffer, name: string) => Buffer,
): AsyncGenerator<Buffer> {
  const segment = Buffer.allocUnsafe(size);
  let filled = 0;
  let number = 0;
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      if (filled === size) {
        yield convert(segment, `${number++}`);
        filled = 0;
      }
      const copied = chunk.copy(segment, filled, taken);
      filled += copied;
      taken += copied;
    }
  }
  yield convert(segment.subarray(0, filled), `${number} last`);
}

/** Each segment is checked before it is given out, and a file that was cut short or reordered fails. */
export function sealStream(key: Buffer, place: string, plain: Chunks): AsyncGenerator<Buffer> {
  return convertSegments(plain, SEGMENT_BYTES, (segment, name) => seal(key, `${place} ${name}`, segment));
}

export function unsealStream(key: Buffer, place: string, sealed: Chunks): AsyncGenerator<Buffer> {
  const size = NONCE_BYTES + SEGMENT_BYTES + TAG_BYTES;
  return convertSegments(sealed, size, (segment, name) => unseal(key, `${place} ${name}`, segment));
}
