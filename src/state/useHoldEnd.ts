import { formatMoment } from "@domain/dates";
import { useStore } from "zustand";
import { useHolder } from "./contexts";

/** When the hold after a PIN reset ends ("tomorrow, 09:12"), or null if there is none. */
export function useHoldEnd(): string | null {
  const { session } = useHolder();
  const heldUntil = useStore(session.store, ({ facts }) => facts?.heldUntil);
  const now = session.serverNow();
  return heldUntil && Date.parse(heldUntil) > now ? formatMoment(heldUntil, now) : null;
}
