import { v4 } from "uuid";
import type { Cryptography } from "./device";

/** Phones have no global `crypto` for uuid to find, so it is given its random bytes. */
export function newId(crypto: Cryptography): string {
  return v4({ random: crypto.randomBytes(16) });
}
