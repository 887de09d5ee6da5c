import { createHmac, hkdfSync, randomBytes, randomInt } from "node:crypto";
import { argon2id, hash, verify } from "argon2";
import pLimit from "p-limit";
import { seal, unseal } from "./sealing";

const KEY_BYTES = 32;
// OWASP's first choice. No cost saves six digits from a stolen database; the secret does that.
const PIN_COST = { type: argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 } as const;
// Half of Node's worker threads, so that a flood of guesses cannot stall files and name lookups.
const PIN_HASHES_AT_ONCE = 2;

/** Everything that is done with the master key. */
export interface Keyring {
  newWrappedKey(ownerId: string): Buffer;
  unwrapKey(owner: { id: string; wrappedKey: Buffer }): Buffer;
  /** A keyed hash, so that a stolen database cannot be searched for a short code or an IP address. */
  digest(...parts: string[]): Buffer;
  hashPin(pin: string): Promise<string>;
  verifyPin(pinHash: string, pin: string): Promise<boolean>;
}

export function createKeyring(masterKey: Buffer): Keyring {
  const derive = (use: string) => Buffer.from(hkdfSync("sha256", masterKey, "kinflare", use, KEY_BYTES));
  const wrappingKey = derive("account keys");
  const digestKey = derive("digests");
  const secret = derive("pins");
  const inTurn = pLimit(PIN_HASHES_AT_ONCE);

  return {
    newWrappedKey: (ownerId) => seal(wrappingKey, ownerId, randomBytes(KEY_BYTES)),
    unwrapKey: ({ id, wrappedKey }) => unseal(wrappingKey, id, wrappedKey),
    digest: (...parts) => createHmac("sha256", digestKey).update(JSON.stringify(parts)).digest(),
    hashPin: (pin) => inTurn(() => hash(pin, { ...PIN_COST, secret })),
    verifyPin: (pinHash, pin) => inTurn(() => verify(pinHash, pin, { secret })),
  };
}

export function randomCode(length: number, alphabet = "0123456789"): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}
