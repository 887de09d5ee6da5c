import { randomBytes, randomUUID } from "node:crypto";
import type { SignedIn } from "@domain/account";
import { ASSISTANT_ID_ALPHABET, ASSISTANT_ID_CHARS } from "@domain/assistant";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { BROWSER_SESSION_LIFE_MS } from "@domain/limits";
import { startTrial } from "@domain/membership";
import type { ParsedInput } from "@domain/routes";
import type { Context } from "../context";
import { type Db, transaction } from "../db";
import { randomCode } from "../lib/keyring";
import { type AccountRow, findAccount, insertAccount, saveMembership } from "../queries/accounts";
import type { Challenge } from "../queries/challenges";
import { queueNotice } from "../queries/notices";
import { clearTallies } from "../queries/pinTries";
import { insertSession } from "../queries/sessions";
import { findStaff } from "../queries/staff";
import { answerChallenge, issueChallenge } from "./challenges";
import { pinCounter } from "./pinTries";

const TOKEN_BYTES = 32;

export async function requestSignIn(
  context: Context,
  { email, via }: ParsedInput<"auth.signIn">["body"],
  ip: string,
): Promise<{ challengeId: string }> {
  const account = await findAccount(context.pool, "email", email);
  const staff = await findStaff(context.pool, email);
  const challenge: Challenge =
    via === "backup"
      ? { purpose: "backupSignIn", email, destination: account?.backupAddress ?? null }
      : { purpose: "signIn", email, destination: account || staff ? email : null };
  return issueChallenge(context, challenge, ip);
}

async function findOrCreateAccount(context: Context, db: Db, challenge: Challenge): Promise<AccountRow> {
  const { email, signUp } = challenge;
  const known = await findAccount(db, "email", email);
  if (known) return known;
  if (!signUp) throw new ApiError("FORBIDDEN", { message: "This address has no account. Create one first." });

  const id = randomUUID();
  const now = context.clock.now();
  const assistantId = randomCode(ASSISTANT_ID_CHARS, ASSISTANT_ID_ALPHABET);
  const wrappedKey = context.keyring.newWrappedKey(id);
  if (await insertAccount(db, { ...signUp, id, email, assistantId, wrappedKey, createdAt: toInstant(now) })) {
    await saveMembership(db, id, startTrial(now));
  }
  // Finds this account or a twin request's, or draws again if the assistant ID was taken.
  return findOrCreateAccount(context, db, challenge);
}

async function admitHolder(context: Context, db: Db, challenge: Challenge): Promise<AccountRow> {
  const account = await findOrCreateAccount(context, db, challenge);
  if (challenge.purpose === "signIn") {
    await clearTallies(db, pinCounter({ account, session: { viaBackup: false } }));
  } else {
    if (challenge.destination !== account.backupAddress) throw new ApiError("WRONG_CODE");
    await queueNotice(db, account, "backupUsed", context.clock.now());
  }
  return account;
}

async function admitStaff(db: Db, { purpose, email }: Challenge): Promise<string> {
  const staff = purpose === "signIn" && (await findStaff(db, email));
  if (!staff) throw new ApiError("FORBIDDEN", { message: "The console is for Kinflare staff only." });
  return staff.id;
}

export async function openSession(
  context: Context,
  answer: ParsedInput<"auth.verify">["body"],
): Promise<SignedIn> {
  const { pool, clock, keyring } = context;
  const { client, deviceName } = answer;
  const challenge = await answerChallenge(context, answer, { purposes: ["signIn", "backupSignIn"] });
  const viaBackup = challenge.purpose === "backupSignIn";
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const expiresAt = client === "phone" ? null : toInstant(clock.now() + BROWSER_SESSION_LIFE_MS);
  const session = { tokenHash: keyring.digest("token", token), client, deviceName, viaBackup, expiresAt };

  if (client === "console") {
    await insertSession(pool, { ...session, staffId: await admitStaff(pool, challenge) }, clock.now());
    return { token, hasPin: false, accountId: null };
  }
  const account = await transaction(pool, async (db) => {
    const admitted = await admitHolder(context, db, challenge);
    await insertSession(db, { ...session, accountId: admitted.id }, clock.now());
    return admitted;
  });
  if (viaBackup) void context.notices.runNow();
  return { token, hasPin: account.pinHash !== null, accountId: account.id };
}
