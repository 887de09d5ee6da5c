import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import pLimit from "p-limit";
import type { Shelf } from "@/services/device";
import { succeeds } from "../outcome";

/** In AsyncStorage, which goes with the app. The iOS keychain outlives it. */
const INSTALL_MARKER = "installed";
/** The keychain cannot list its items, so their names are an item too. */
const INDEX = "index";
/** An alert may still be leaving when the screen goes off. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android throws when its keystore has lost the key. The value is gone, and the app signs in again. */
const read = (name: string): Promise<string | null> => getItemAsync(name, OPTIONS).catch(() => null);

const readIndex = async (): Promise<string[]> => (await read(INDEX))?.split(" ") ?? [];

async function write(name: string, value: string): Promise<void> {
  const names = await readIndex();
  if (!names.includes(name)) await setItemAsync(INDEX, [...names, name].join(" "), OPTIONS);
  await setItemAsync(name, value, OPTIONS);
}

async function wipeAfterReinstall(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALL_MARKER)) return;
  for (const name of [...(await readIndex()), INDEX]) await deleteItemAsync(name, OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARKER, "yes");
}

/** Opens the keychain, and gives a shelf in it for each prefix. */
export function openKeychain(): (prefix: string) => Shelf<string> {
  const inTurn = pLimit(1);
  // A marker that cannot be read is not a missing one: the sign-in stays.
  void succeeds(() => inTurn(wipeAfterReinstall));
  return (prefix) => ({
    get: (key) => inTurn(() => read(`${prefix}.${key}`)),
    set: (key, value) => inTurn(() => write(`${prefix}.${key}`, value)),
    remove: (key) => inTurn(() => deleteItemAsync(`${prefix}.${key}`, OPTIONS)),
  });
}
