import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@domain/clock";
import { ApiError, invalidField } from "@domain/errors";
import {
  MAX_CODES_PER_ADDRESS_AND_IP_PER_HOUR,
  MAX_CODES_PER_ADDRESS_PER_HOUR,
  MAX_CODES_PER_IP_PER_HOUR,
  SIGN_IN_CODE_DIGITS,
} from "@domain/limits";
import { requireWithinRate } from "@domain/rateLimit";
import type { Context } from "../context";
import { takeTurn, transaction } from "../db";
import { toSendFailure } from "../delivery/failure";
import { sendToAddress } from "../delivery/notices";
import { randomCode } from "../lib/keyring";
import { codeMessage, noticeMessage } from "../messages/account";
import {
  type Challenge,
  deleteChallenge,
  insertChallenge,
  listRecentChallenges,
  type Purpose,
  tryChallenge,
} from "../queries/challenges";

async function store({ pool, clock, keyring }: Context, challenge: Challenge, ip: string) {
  const id = randomUUID();
  const code = randomCode(SIGN_IN_CODE_DIGITS);
  const ipHash = keyring.digest("ip", ip);
  const now = clock.now();

  await transaction(pool, async (db) => {
    await takeTurn(db, `codes ${challenge.email}`);
    const recent = await listRecentChallenges(db, challenge, ipHash, now - HOUR_MS);
    const fromIp = recent.filter(({ sameIp }) => sameIp);
    for (const [earlier, limit] of [
      [recent.filter(({ sameAddress }) => sameAddress), MAX_CODES_PER_ADDRESS_PER_HOUR],
      [fromIp.filter(({ sameAddress }) => sameAddress), MAX_CODES_PER_ADDRESS_AND_IP_PER_HOUR],
      [fromIp, MAX_CODES_PER_IP_PER_HOUR],
    ] as const) {
      const message = "Too many codes were asked for. Use the latest one, or try again later.";
      requireWithinRate(earlier, { limit, periodMs: HOUR_MS, message }, now);
    }
    await insertChallenge(db, { ...challenge, id, ipHash, codeHash: keyring.digest("code", id, code) }, now);
  });
  return { id, code };
}

/** Stores and sends a code. Neither the answer nor its delay tells whether there is such an account. */
export async function issueChallenge(
  context: Context,
  challenge: Challenge,
  ip: string,
): Promise<{ challengeId: string }> {
  const { purpose, email, destination } = challenge;
  const { id, code } = await store(context, challenge, ip);
  const message = codeMessage(code, purpose === "newBackup" ? "backup address" : "sign-in");
  const report = (err: unknown) => context.log.warn({ err }, "a code could not be sent");

  if (purpose === "backupSignIn") {
    // Not waited for: with no backup address there would be nothing to wait for, and that would show.
    if (destination) sendToAddress(context, destination, message).catch(report);
    return { challengeId: id };
  }

  try {
    await sendToAddress(context, destination ?? email, destination ? message : noticeMessage("noAccount"));
    return { challengeId: id };
  } catch (error) {
    report(error);
    const failure = toSendFailure(error);
    if (failure.permanent)
      throw invalidField(purpose === "signIn" ? "email" : "address", `${failure.message}.`);
    // An outage of ours must not use up anybody's codes for the hour.
    await deleteChallenge(context.pool, id);
    throw new ApiError("UNAVAILABLE", {
      message: "The code could not be sent just now. Try again in a moment.",
    });
  }
}

export async function answerChallenge(
  { pool, clock, keyring }: Context,
  { challengeId: id, code }: { challengeId: string; code: string },
  expected: { purposes: Purpose[]; email?: string },
): Promise<Challenge> {
  const codeHash = keyring.digest("code", id, code);
  const challenge = await tryChallenge(pool, { id, codeHash, ...expected }, clock.now());
  if (!challenge) throw new ApiError("WRONG_CODE");
  return challenge;
}
