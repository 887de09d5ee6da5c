import { randomInt, randomUUID } from "node:crypto";
import { ASSISTANT_CODE_DIGITS, ASSISTANT_ID_ALPHABET, ASSISTANT_ID_CHARS } from "@domain/assistant";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { holdEnd } from "@domain/hold";
import { CODE_LIFE_MS, SIGN_IN_CODE_DIGITS } from "@domain/limits";
import { membershipAt, startTrial } from "@domain/membership";
import { readAddress, withReadPhone } from "@domain/phone";
import { checkPin } from "./pin";
import type { Call, Challenge, Handlers, Holder } from "./state";

const randomCode = (length: number, alphabet = "0123456789") =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

function sendCode({ state, now }: Call, challenge: Omit<Challenge, "code" | "expiresAt">) {
  const challengeId = randomUUID();
  const code = randomCode(SIGN_IN_CODE_DIGITS);
  if (challenge.to) {
    state.challenges.set(challengeId, { ...challenge, code, expiresAt: now + CODE_LIFE_MS });
    state.codes.push({ to: challenge.to, code });
  }
  return { challengeId };
}

function redeemCode({ state, now }: Call, { challengeId, code }: { challengeId: string; code: string }) {
  const challenge = state.challenges.get(challengeId);
  if (challenge?.code !== code || now >= challenge.expiresAt) throw new ApiError("WRONG_CODE");
  state.challenges.delete(challengeId);
  return challenge;
}

const newHolder = ({ email, signUp }: Challenge, now: number): Holder => ({
  account: {
    ...(signUp as NonNullable<Challenge["signUp"]>),
    id: randomUUID(),
    email,
    backupAddress: null,
    assistantId: randomCode(ASSISTANT_ID_CHARS, ASSISTANT_ID_ALPHABET),
    createdAt: toInstant(now),
    deleteRequestedAt: null,
  },
  membership: startTrial(now),
  pin: { current: null, version: 0, beforeReset: null, resetAt: null },
  tries: {},
  records: new Map(),
  deletedAt: new Map(),
  files: new Map(),
  alerts: new Map(),
  assistantActions: [],
  assistantCodeExpiresAt: 0,
});

function requireNoHold({ holder, now }: Call) {
  if (holdEnd(holder.pin.resetAt, now)) throw new ApiError("HELD_AFTER_RESET");
}

function setBackup(call: Call, backupAddress: Challenge["to"]) {
  requireNoHold(call);
  return Object.assign(call.holder.account, { backupAddress });
}

function endSession({ state, holder }: Call, id: string) {
  state.sessions = state.sessions.filter((session) => session.id !== id || session.holder !== holder);
}

export const accountHandlers: Handlers = {
  "auth.signUp": ({ body: { email, ...details }, ...call }) =>
    sendCode(call, { email, to: email, signUp: withReadPhone(details, details.country) }),

  "auth.signIn"({ body: { email, via }, ...call }) {
    const account = call.state.holders.get(email)?.account;
    return sendCode(call, { email, to: via ? account?.backupAddress : account?.email });
  },

  "auth.verify"({ body: { client, deviceName, ...answer }, ...call }) {
    const { state, now } = call;
    const challenge = redeemCode(call, answer);
    const holder = state.holders.get(challenge.email) ?? newHolder(challenge, now);
    const viaBackup = challenge.to !== challenge.email;
    const token = randomUUID();
    state.holders.set(challenge.email, holder);
    if (!viaBackup) holder.tries.email = undefined;
    state.sessions.push({
      ...{ id: randomUUID(), token, holder, client, deviceName, viaBackup },
      ...{ createdAt: toInstant(now), lastSeenAt: toInstant(now), unlockedUntil: 0, pinExhausted: false },
    });
    return { token, hasPin: holder.pin.current !== null, accountId: holder.account.id };
  },

  "auth.signOut": (call) => endSession(call, call.session.id),
  "sessions.delete": (call) => endSession(call, call.params.id),
  "sessions.list": ({ state, holder, session }) => ({
    items: state.sessions
      .filter((other) => other.holder === holder)
      .map((other) => ({ ...other, current: other === session })),
  }),

  "membership.get": ({ holder, now }) => membershipAt(holder.membership, now),
  "account.put": ({ holder, body }) => Object.assign(holder.account, withReadPhone(body, body.country)),

  "backup.request"(call) {
    requireNoHold(call);
    const { email, country } = call.holder.account;
    return sendCode(call, { email, to: readAddress(call.body.address, country) });
  },
  "backup.verify": (call) => setBackup(call, redeemCode(call, call.body).to),
  "backup.delete": (call) => setBackup(call, null),

  "deletion.request"(call) {
    checkPin(call, call.body);
    call.holder.account.deleteRequestedAt ??= toInstant(call.now);
    return call.holder.account;
  },
  "deletion.cancel": ({ holder }) => Object.assign(holder.account, { deleteRequestedAt: null }),

  "assistant.code"({ holder, now }) {
    holder.assistantCodeExpiresAt = now + CODE_LIFE_MS;
    return {
      assistantId: holder.account.assistantId,
      code: randomCode(ASSISTANT_CODE_DIGITS),
      expiresAt: toInstant(holder.assistantCodeExpiresAt),
      phone: "+12025550100",
    };
  },
  "assistant.actions": ({ holder, now }) => ({
    items: holder.assistantActions,
    hasUsableCode: now < holder.assistantCodeExpiresAt,
  }),
};
