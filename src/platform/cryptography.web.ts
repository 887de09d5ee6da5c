import type { Bytes, Cryptography } from "@/services/device";

const CIPHER = "AES-GCM";
const IV_BYTES = 12;

const randomBytes = (count: number): Bytes => crypto.getRandomValues(new Uint8Array(count));

const importKey = (key: Bytes): Promise<CryptoKey> =>
  crypto.subtle.importKey("raw", key, CIPHER, false, ["encrypt", "decrypt"]);

export const cryptography: Cryptography = {
  randomBytes,

  sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),

  async seal(key, plain) {
    const iv = randomBytes(IV_BYTES);
    const ciphertext = await crypto.subtle.encrypt({ name: CIPHER, iv }, await importKey(key), plain);
    const sealed = new Uint8Array(IV_BYTES + ciphertext.byteLength);
    sealed.set(iv);
    sealed.set(new Uint8Array(ciphertext), IV_BYTES);
    return sealed;
  },

  async open(key, sealed) {
    const cipher = { name: CIPHER, iv: sealed.subarray(0, IV_BYTES) };
    return new Uint8Array(
      await crypto.subtle.decrypt(cipher, await importKey(key), sealed.subarray(IV_BYTES)),
    );
  },
};
