import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync } from "node:crypto";

// expo-crypto as Android 9 has it. `getRandomBytes` is left out, since it may use Math.random.

export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const getRandomValues = (array) => randomFillSync(array);
export const digest = async (algorithm, bytes) =>
  new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;

export const AESEncryptionKey = { import: async (bytes) => ({ bytes }) };

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === "string") throw new Error("Cannot convert a string to ByteArray");
    return {
      combined: async () => new Uint8Array(bytes),
      combinedSize: bytes.length,
      ivSize: 12,
      tagSize: 16,
    };
  },
};

export async function aesEncryptAsync(plain, key) {
  const iv = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
  return AESSealedData.fromCombined(
    Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealed, key) {
  const bytes = await sealed.combined();
  const cipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, 12)).setAuthTag(
    bytes.subarray(-16),
  );
  const surplus = Buffer.alloc(16);
  return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final(), surplus]));
}
