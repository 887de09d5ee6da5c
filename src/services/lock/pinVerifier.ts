import { fromByteArray } from "base64-js";
import type { Cryptography } from "../device";
import type { Stored } from "../storage/storedValues";

type Verifier = NonNullable<Stored<"pin">["verifier"]>;

// A slow hash would add nothing: the verifier sits in the keychain beside the key that it guards.
async function hashPin(crypto: Cryptography, salt: string, pin: string): Promise<string> {
  return fromByteArray(await crypto.sha256(new TextEncoder().encode(`${salt}:${pin}`)));
}

export async function createVerifier(crypto: Cryptography, pin: string): Promise<Verifier> {
  const salt = fromByteArray(crypto.randomBytes(16));
  return { salt, hash: await hashPin(crypto, salt, pin) };
}

export async function verifies(
  crypto: Cryptography,
  { salt, hash }: Verifier,
  pin: string,
): Promise<boolean> {
  return (await hashPin(crypto, salt, pin)) === hash;
}
