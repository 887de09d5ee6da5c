import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { SESSION_IDLE_LOCK_MS } from "@domain/limits";
import { RESET_WINDOW_MS } from "@domain/pin";
import type { ParsedInput, RouteAnswer } from "@domain/routes";
import type { Context } from "../context";
import { type Db, transaction } from "../db";
import { type AccountRow, lockAccount, type PinState, saveDeleteRequest, savePin } from "../queries/accounts";
import { endAssistantAccess } from "../queries/calls";
import { queueNotice } from "../queries/notices";
import { clearTallies } from "../queries/pinTries";
import { deleteOtherSessions, type Holder, lockAllSessions, unlockSession } from "../queries/sessions";
import { heldUntil } from "./accountState";
import { pinCounter, UNDO, undoCounter, withPin } from "./pinTries";

type Unlocked = RouteAnswer<"pin.unlock">;

async function unlock(db: Db, { session, account }: Holder, now: number): Promise<Unlocked> {
  const isUndisputed = heldUntil(account, now) === null;
  const unlocked = await unlockSession(db, session.id, now + SESSION_IDLE_LOCK_MS, isUndisputed);
  if (!unlocked) throw new ApiError("PIN_EXHAUSTED");
  return { pinVersion: account.pinVersion };
}

/** Other sessions are locked but stay signed in, so that a phone keeps its alert. */
async function replacePin(db: Db, { session, account }: Holder, changes: Partial<PinState>, now: number) {
  const changed = await savePin(db, account.id, { ...account, ...changes });
  await lockAllSessions(db, account.id);
  return unlock(db, { session, account: changed }, now);
}

export async function presentPin(
  context: Context,
  holder: Holder,
  { pinVersion, ...entry }: ParsedInput<"pin.unlock">["body"],
): Promise<Unlocked> {
  if (pinVersion != null && pinVersion !== holder.account.pinVersion) throw new ApiError("PIN_CHANGED");
  return withPin(context, holder, entry, (db) => unlock(db, holder, context.clock.now()));
}

export async function setFirstPin(
  { pool, clock, keyring }: Context,
  holder: Holder,
  pin: string,
): Promise<Unlocked> {
  const requireNoPin = (account: AccountRow) => {
    if (account.pinHash) throw new ApiError("FORBIDDEN", { message: "Enter your current PIN to change it." });
  };
  requireNoPin(holder.account);
  const pinHash = await keyring.hashPin(pin);
  return transaction(pool, async (db) => {
    requireNoPin(await lockAccount(db, holder.account.id));
    return replacePin(db, holder, { pinHash }, clock.now());
  });
}

export async function changePin(
  context: Context,
  holder: Holder,
  pin: string,
  currentPin: string,
): Promise<Unlocked> {
  const pinHash = await context.keyring.hashPin(pin);
  const unlocked = await withPin(context, holder, { pin: currentPin }, async (db, account) => {
    await queueNotice(db, account, "pinChanged", context.clock.now());
    return replacePin(db, holder, { pinHash }, context.clock.now());
  });
  void context.notices.runNow();
  return unlocked;
}

export async function resetPin(context: Context, holder: Holder, pin: string): Promise<Unlocked> {
  const { pool, clock, keyring } = context;
  const { session } = holder;
  if (session.pinExhausted) throw new ApiError("PIN_EXHAUSTED");
  if (session.viaBackup || clock.now() > Date.parse(session.signedInAt) + RESET_WINDOW_MS) {
    throw new ApiError("FORBIDDEN", {
      message: "To reset your PIN, sign in again with your own email address.",
    });
  }
  if (!holder.account.pinHash) return setFirstPin(context, holder, pin);

  const pinHash = await keyring.hashPin(pin);
  const unlocked = await transaction(pool, async (db) => {
    const account = await lockAccount(db, holder.account.id);
    const now = clock.now();
    // A second reset makes the hold longer. It neither replaces the PIN to go back to nor buys guesses at it.
    const isFirst = heldUntil(account, now) === null;
    const pinHashBeforeReset = isFirst ? account.pinHash : account.pinHashBeforeReset;
    if (isFirst) await clearTallies(db, { accountId: account.id, name: UNDO });
    await clearTallies(db, pinCounter(holder));
    await queueNotice(db, account, "pinReset", now);
    return replacePin(
      db,
      { session, account },
      { pinHash, pinHashBeforeReset, pinResetAt: toInstant(now) },
      now,
    );
  });
  void context.notices.runNow();
  return unlocked;
}

/** Also ends what a thief may have set going: their sessions, a call to the assistant, a deletion. */
export async function undoReset(context: Context, holder: Holder, pin: string): Promise<Unlocked> {
  const now = context.clock.now();
  const hash = heldUntil(holder.account, now) && holder.account.pinHashBeforeReset;
  if (!hash) throw new ApiError("FORBIDDEN", { message: "There is no PIN reset to undo." });

  const against = { hash, counter: undoCounter(holder) };
  const unlocked = await withPin(context, holder, { pin, against }, async (db, account) => {
    await deleteOtherSessions(db, holder);
    await endAssistantAccess(db, account.id);
    await saveDeleteRequest(db, account.id, null);
    await clearTallies(db, { accountId: account.id, name: "" });
    await queueNotice(db, account, "resetUndone", now);
    return replacePin(db, holder, { pinHash: hash, pinHashBeforeReset: null, pinResetAt: null }, now);
  });
  void context.notices.runNow();
  return unlocked;
}
