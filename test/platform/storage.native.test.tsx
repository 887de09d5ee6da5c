import AsyncStorage from "@react-native-async-storage/async-storage";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { cryptography } from "@/platform/cryptography";
import { createStorage as launch } from "@/platform/storage/storage";
import { disk } from "./modules/fileSystem";

const mockKeychain = new Map();
const mockRows = new Map();
let mockWritesUntilCrash = Infinity;

jest.mock("expo-crypto", () => jest.requireActual("./modules/crypto"));
jest.mock("expo-file-system", () => jest.requireActual("./modules/fileSystem"));

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: jest.fn(async (name) => mockKeychain.get(name) ?? null),
  setItemAsync: jest.fn(async (name, value) => {
    if (!/^[\w.-]+$/.test(name) || value.length > 2048) throw new Error("Refused by the keychain");
    mockKeychain.set(name, value);
  }),
  deleteItemAsync: async (name) => void mockKeychain.delete(name),
}));

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: jest.fn(async (name) => {
    if (mockRows.get(name)?.length > 2_000_000) throw new Error("Row too big to fit into CursorWindow");
    return mockRows.get(name) ?? null;
  }),
  async setItem(name, value) {
    if (mockWritesUntilCrash-- <= 0) throw new Error("The app was killed");
    mockRows.set(name, value);
  },
  removeItem: async (name) => void mockRows.delete(name),
  multiRemove: async (names) => names.forEach((name) => mockRows.delete(name)),
  getAllKeys: async () => [...mockRows.keys()],
}));

beforeEach(() => {
  mockKeychain.clear();
  mockRows.clear();
  mockWritesUntilCrash = Infinity;
  disk.reset();
});

describe("the keychain", () => {
  test("keeps tokens and secrets apart, through a restart, on this device only", async () => {
    const before = launch();
    await Promise.all([before.tokens.set("holder", "token"), before.secrets.set("holder", "verifier")]);

    const { tokens, secrets } = launch();
    expect([await tokens.get("holder"), await secrets.get("holder")]).toEqual(["token", "verifier"]);
    await tokens.remove("holder");
    expect([await tokens.get("holder"), await secrets.get("holder")]).toEqual([null, "verifier"]);
    for (const call of setItemAsync.mock.calls)
      expect(call[2]).toEqual({ keychainAccessible: "this device only" });
  });

  test("is wiped before the first read after a reinstall", async () => {
    const before = launch();
    await Promise.all([before.tokens.set("holder", "token"), before.secrets.set("cache-key", "key")]);
    mockRows.clear();

    expect(await launch().tokens.get("holder")).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  test("is not wiped when the install marker only failed to read", async () => {
    await launch().tokens.set("holder", "token");
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("database is locked"));
    expect(await launch().tokens.get("holder")).toBe("token");
  });

  test("treats a value that Android can no longer decrypt as absent", async () => {
    const { tokens } = launch();
    await tokens.set("holder", "token");
    getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
    expect(await tokens.get("holder")).toBeNull();
  });
});

describe("the cache", () => {
  const text = (length, pattern = "0123456") => "".padEnd(length, pattern);

  test.each([0, 10, 499_999, 500_000, 500_001, 2_600_000])("reads back %i characters", async (length) => {
    await launch().cache.set("family", text(length));
    expect((await launch().cache.get("family")) === text(length)).toBe(true);
  });

  test.each([0, 1, 2])(
    "keeps the old value when the app dies after %i writes of a new one",
    async (writes) => {
      const { cache } = launch();
      await cache.set("queue", text(1_200_000, "old"));
      mockWritesUntilCrash = writes;
      await expect(cache.set("queue", text(1_200_000, "new"))).rejects.toThrow("killed");
      expect((await launch().cache.get("queue")) === text(1_200_000, "old")).toBe(true);
    },
  );

  test("applies overlapping calls in order, and leaves no unused part behind", async () => {
    const { cache } = launch();
    const [, , read] = await Promise.all([
      cache.set("a", text(2_600_000)),
      cache.set("a", "short"),
      cache.get("a"),
    ]);
    expect(read).toBe("short");

    await cache.set("a.b", text(1_200_000));
    await cache.remove("a.b");
    expect([...mockRows.keys()].sort()).toEqual(["cache/a", "installed"]);
  });
});

describe("private files", () => {
  const [oldBytes, newBytes] = [Uint8Array.of(1, 2, 3), Uint8Array.of(7, 8, 9, 10)];

  test("are kept by name, outside the folder that the system may empty", async () => {
    const { files } = launch();
    expect([await files.keys(), await files.get("upload.1")]).toEqual([[], null]);
    await files.remove("upload.1");

    await files.set("upload.1", oldBytes);
    expect(await launch().files.keys()).toEqual(["upload.1"]);
    expect([...disk.files.keys()]).toEqual(["file:///app/documents/sealed/upload.1"]);
  });

  test.each([0, 1, 2, 3, 4])(
    "stay whole, and can be erased, when the app twice dies at step %i",
    async (step) => {
      await launch().files.set("card", oldBytes);
      for (let attempt = 1; attempt <= 2; attempt += 1) {
        disk.stepsUntilCrash = step;
        await expect(launch().files.set("card", newBytes)).rejects.toThrow("killed");
        expect([oldBytes, newBytes]).toContainEqual(await launch().files.get("card"));
      }

      disk.stepsUntilCrash = Infinity;
      const { files } = launch();
      for (const key of await files.keys()) await files.remove(key);
      expect(disk.files.size).toBe(0);
    },
  );
});

describe("sealing", () => {
  const key = cryptography.randomBytes(32);

  test.each([0, 1, 5000])("gives back exactly %i bytes, without old Android's surplus", async (length) => {
    const plain = cryptography.randomBytes(length);
    expect(await cryptography.open(key, await cryptography.seal(key, plain))).toEqual(plain);
  });

  test("refuses another key and a changed byte", async () => {
    const sealed = await cryptography.seal(key, Uint8Array.of(1, 2, 3));
    await expect(cryptography.open(cryptography.randomBytes(32), sealed)).rejects.toThrow("authenticate");
    sealed[13] ^= 1;
    await expect(cryptography.open(key, sealed)).rejects.toThrow("authenticate");
  });

  test("hashes with SHA-256", async () => {
    const hash = await cryptography.sha256(new TextEncoder().encode("abc"));
    expect(Buffer.from(hash).toString("hex")).toMatch(/^ba7816bf8f01cfea/);
  });
});
