import { toInstant } from "@domain/clock";
import { ApiError, invalidField } from "@domain/errors";
import { readAddress } from "@domain/phone";
import type { Context } from "../context";
import { transaction } from "../db";
import { type AccountRow, lockAccount, saveBackupAddress, saveDeleteRequest } from "../queries/accounts";
import { queueNotice } from "../queries/notices";
import type { Holder } from "../queries/sessions";
import { heldUntil } from "./accountState";
import { issueChallenge } from "./challenges";
import { withPin } from "./pinTries";

/** The backup address is the real holder's way back in, so whoever reset the PIN cannot touch it. */
function requireNoHold(account: AccountRow, now: number): void {
  if (heldUntil(account, now) === null) return;
  const message = "The backup address cannot be changed for 24 hours after a PIN reset.";
  throw new ApiError("HELD_AFTER_RESET", { message });
}

export async function proposeBackup(
  context: Context,
  account: AccountRow,
  typed: string,
  ip: string,
): Promise<{ challengeId: string }> {
  requireNoHold(account, context.clock.now());
  const destination = readAddress(typed, account.country);
  if (destination === account.email) {
    throw invalidField("address", "This is the address you sign in with. Choose another.");
  }
  return issueChallenge(context, { purpose: "newBackup", email: account.email, destination }, ip);
}

export async function changeBackup(
  { pool, clock, notices }: Context,
  accountId: string,
  address: string | null,
): Promise<AccountRow> {
  const changed = await transaction(pool, async (db) => {
    const account = await lockAccount(db, accountId);
    requireNoHold(account, clock.now());
    if (account.backupAddress === address) return account;
    await queueNotice(db, account, address ? "backupChanged" : "backupRemoved", clock.now());
    return saveBackupAddress(db, accountId, address);
  });
  void notices.runNow();
  return changed;
}

/** Asking again leaves the date as it is. */
export async function requestDeletion(context: Context, holder: Holder, pin: string): Promise<AccountRow> {
  const changed = await withPin(context, holder, { pin }, async (db, account) => {
    if (account.deleteRequestedAt) return account;
    await queueNotice(db, account, "deletionRequested", context.clock.now());
    return saveDeleteRequest(db, account.id, toInstant(context.clock.now()));
  });
  void context.notices.runNow();
  return changed;
}

export async function cancelDeletion(
  { pool, clock, notices }: Context,
  accountId: string,
): Promise<AccountRow> {
  const changed = await transaction(pool, async (db) => {
    const account = await lockAccount(db, accountId);
    if (account.deleteRequestedAt) await queueNotice(db, account, "deletionCancelled", clock.now());
    return saveDeleteRequest(db, accountId, null);
  });
  void notices.runNow();
  return changed;
}
