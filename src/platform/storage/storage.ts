import type { Storage } from "@/services/device";
import { createCache } from "./cache";
import { openKeychain } from "./keychain";
import { openPrivateFiles } from "./privateFiles";

export function createStorage(): Storage {
  const keychainShelf = openKeychain();
  return {
    tokens: keychainShelf("token"),
    secrets: keychainShelf("secret"),
    cache: createCache(),
    files: openPrivateFiles(),
  };
}
