import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { holdEnd } from "@domain/hold";
import { SESSION_IDLE_LOCK_MS } from "@domain/limits";
import {
  countWrongTries,
  isExhausted,
  NO_WRONG_TRIES,
  RESET_WINDOW_MS,
  tryRefusal,
  wrongPinRefusal,
} from "@domain/pin";
import { countDefaultRecipients } from "@domain/recipients";
import { listRecords } from "./records";
import type { Call, Handlers, Holder, Session } from "./state";

const counterOf = (session: Session): keyof Holder["tries"] => (session.viaBackup ? "backup" : "email");

export function checkPin(
  { holder, session, now }: Call,
  entry: { pin: string; offlineFailures?: number | null },
  expected = holder.pin.current,
  counter = counterOf(session),
) {
  if (session.pinExhausted) throw new ApiError("PIN_EXHAUSTED");
  if (!expected) throw new ApiError("FORBIDDEN");
  const before = holder.tries[counter] ?? NO_WRONG_TRIES;
  const refusal = tryRefusal(before, now);
  if (refusal) throw refusal;
  holder.tries[counter] = undefined;
  if (entry.pin === expected) return;

  const tries = countWrongTries(before, now, 1 + (entry.offlineFailures ?? 0));
  holder.tries[counter] = tries;
  if (tryRefusal(tries, now)) Object.assign(session, { unlockedUntil: 0, pinExhausted: isExhausted(tries) });
  throw wrongPinRefusal(tries, now);
}

function unlock({ holder, session, now }: Call) {
  session.unlockedUntil = now + SESSION_IDLE_LOCK_MS;
  return { pinVersion: holder.pin.version };
}

function replacePin(call: Call, change: Partial<Holder["pin"]>) {
  const { state, holder } = call;
  holder.pin = { ...holder.pin, ...change, version: holder.pin.version + 1 };
  for (const session of state.sessions) if (session.holder === holder) session.unlockedUntil = 0;
  return unlock(call);
}

export const pinHandlers: Handlers = {
  "session.get"(call) {
    const { holder, session, now } = call;
    const ifAhead = (time?: number | null) => (time && time > now ? toInstant(time) : null);
    return {
      accountId: holder.account.id,
      pinVersion: holder.pin.version,
      pinExhausted: session.pinExhausted,
      lockedUntil: ifAhead(holder.tries[counterOf(session)]?.lockedUntil),
      heldUntil: ifAhead(holdEnd(holder.pin.resetAt, now)),
      alertRecipients: countDefaultRecipients(listRecords(call, "contacts")),
      serverTime: toInstant(now),
    };
  },

  "pin.set"({ body: { pin, currentPin }, ...call }) {
    if (currentPin) checkPin(call, { pin: currentPin });
    else if (call.holder.pin.current) throw new ApiError("FORBIDDEN");
    return replacePin(call, { current: pin });
  },

  "pin.unlock"({ body: { pinVersion, ...entry }, ...call }) {
    if (pinVersion != null && pinVersion !== call.holder.pin.version) throw new ApiError("PIN_CHANGED");
    checkPin(call, entry);
    return unlock(call);
  },

  "pin.reset"(call) {
    const { holder, session, now } = call;
    if (session.pinExhausted) throw new ApiError("PIN_EXHAUSTED");
    if (session.viaBackup || now > Date.parse(session.createdAt) + RESET_WINDOW_MS)
      throw new ApiError("FORBIDDEN");
    holder.tries.email = undefined;
    const beforeReset = holdEnd(holder.pin.resetAt, now) ? holder.pin.beforeReset : holder.pin.current;
    return replacePin(call, { current: call.body.pin, beforeReset, resetAt: now });
  },

  "pin.undoReset"(call) {
    const { state, holder, session, now } = call;
    const earlier = holdEnd(holder.pin.resetAt, now) ? holder.pin.beforeReset : null;
    checkPin(call, call.body, earlier, "undo");
    state.sessions = state.sessions.filter((other) => other === session || other.holder !== holder);
    holder.tries = {};
    return replacePin(call, { current: earlier, beforeReset: null, resetAt: null });
  },

  "pin.lock"({ session }) {
    session.unlockedUntil = 0;
  },
};
