import type { Family } from "@domain/family";
import { type Context, createContext, use } from "react";
import type { App, Holder } from "./createApp";

export const AppContext = createContext<App | null>(null);
export const HolderContext = createContext<Holder | null>(null);
export const FamilyContext = createContext<Family | null>(null);

function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = use(context);
  if (!value) throw new Error(`This component needs <${provider}> above it`);
  return value;
}

export const useApp = (): App => useProvided(AppContext, "Root");
export const useHolder = (): Holder => useProvided(HolderContext, "HolderShell");
/** Only a screen behind the lock has the family. */
export const useFamily = (): Family => useProvided(FamilyContext, "WhileUnlocked");
