import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import type { Shelf } from "@/services/device";

/** Android writes a value of over 2 MB, but cannot read it back. */
const PART_CHARS = 500_000;

/**
 * A value is a head and any further parts. New parts go into the bank that is not in use, and
 * the head is written last, so a crash leaves the old value or the new one.
 */
interface Head {
  bank: "a" | "b";
  furtherParts: number;
  start: string;
}

const headName = (key: string): string => `cache/${key}`;

const partNames = (key: string, { bank, furtherParts }: Head): string[] =>
  Array.from({ length: furtherParts }, (_, index) => `${headName(key)}/${bank}${index}`);

async function readHead(key: string): Promise<Head | null> {
  const json = await AsyncStorage.getItem(headName(key));
  return json === null ? null : (JSON.parse(json) as Head);
}

async function removeParts(key: string, except: string[] = []): Promise<void> {
  const names = await AsyncStorage.getAllKeys();
  const unused = names.filter((name) => name.startsWith(`${headName(key)}/`) && !except.includes(name));
  if (unused.length > 0) await AsyncStorage.multiRemove(unused);
}

async function get(key: string): Promise<string | null> {
  const head = await readHead(key);
  if (!head) return null;
  const parts = await Promise.all(partNames(key, head).map((name) => AsyncStorage.getItem(name)));
  return head.start + parts.join("");
}

async function set(key: string, value: string): Promise<void> {
  const part = (index: number) => value.slice(index * PART_CHARS, (index + 1) * PART_CHARS);
  const head: Head = {
    bank: (await readHead(key))?.bank === "a" ? "b" : "a",
    furtherParts: Math.floor(value.length / PART_CHARS),
    start: part(0),
  };
  const names = partNames(key, head);
  for (const [index, name] of names.entries()) await AsyncStorage.setItem(name, part(index + 1));
  await AsyncStorage.setItem(headName(key), JSON.stringify(head));
  await removeParts(key, names);
}

async function remove(key: string): Promise<void> {
  await AsyncStorage.removeItem(headName(key));
  await removeParts(key);
}

export function createCache(): Shelf<string> {
  // One at a time, so that no call sees another's half-done write.
  const inTurn = pLimit(1);
  return {
    get: (key) => inTurn(() => get(key)),
    set: (key, value) => inTurn(() => set(key, value)),
    remove: (key) => inTurn(() => remove(key)),
  };
}
