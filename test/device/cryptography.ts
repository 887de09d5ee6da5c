import { Buffer } from "node:buffer";
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import type { Cryptography } from "@/services/device";

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Real AES-256-GCM, off no thread pool, so that all work ends before the manual clock moves on. */
export const cryptography: Cryptography = {
  randomBytes: (count) => new Uint8Array(randomBytes(count)),
  sha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),

  async seal(key, plain) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv("aes-256-gcm", key, iv);
    return new Uint8Array(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  },

  async open(key, sealed) {
    const cipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, IV_BYTES));
    cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return new Uint8Array(
      Buffer.concat([cipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), cipher.final()]),
    );
  },
};
