import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from "expo-crypto";
import type { Bytes, Cryptography } from "@/services/device";

export const cryptography: Cryptography = {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  async seal(key, plain) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key));
    return (await sealed.combined()) as Bytes;
  },

  async open(key, combined) {
    const sealed = AESSealedData.fromCombined(combined);
    const plain = (await aesDecryptAsync(sealed, await AESEncryptionKey.import(key))) as Bytes;
    // Android hands back its whole buffer, which before Android 10 is longer than the text.
    return plain.slice(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
  },
};
