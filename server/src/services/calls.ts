import { randomUUID } from "node:crypto";
import {
  ASSISTANT_CODE_DIGITS,
  type AssistantCode,
  type Call,
  CALL_LIFE_MS,
  type ConsoleDocument,
  consoleDocumentSchema,
} from "@domain/assistant";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { type Family, profileOf } from "@domain/family";
import { CODE_LIFE_MS } from "@domain/limits";
import type { ParsedInput } from "@domain/routes";
import type { Basics } from "../context";
import { transaction } from "../db";
import { randomCode } from "../lib/keyring";
import { type AccountRow, findAccount } from "../queries/accounts";
import { logAction } from "../queries/assistantActions";
import {
  type CallRow,
  findOpenCall,
  insertCall,
  saveAssistantCode,
  tryAssistantCode,
} from "../queries/calls";
import type { Staff } from "../queries/staff";
import { requireMembership } from "./accountState";
import { openVault, type Vault } from "./recordKinds";

export interface OpenCall {
  call: Call;
  vault: Vault;
  /** What each action on this call is logged with. */
  actor: { accountId: string; callId: string; staff: Staff };
}

function showCall({ id, expiresAt }: CallRow, { assistantId, name, country }: AccountRow): Call {
  return { id, expiresAt, assistantId, holderName: name, country };
}

export async function issueAssistantCode(
  { pool, clock, keyring, config }: Basics,
  { id, assistantId }: AccountRow,
): Promise<AssistantCode> {
  const code = randomCode(ASSISTANT_CODE_DIGITS);
  const expiresAt = toInstant(clock.now() + CODE_LIFE_MS);
  await saveAssistantCode(pool, id, keyring.digest("assistant", id, code), expiresAt);
  return { assistantId, code, expiresAt, phone: config.ASSISTANT_PHONE ?? null };
}

export async function openCall(
  { pool, clock, keyring }: Basics,
  staff: Staff,
  { assistantId, code }: ParsedInput<"console.openCall">["body"],
): Promise<Call> {
  const account = await findAccount(pool, "assistant_id", assistantId);
  if (!account) throw new ApiError("WRONG_CODE");
  const accountId = account.id;
  const now = clock.now();
  const call = { id: randomUUID(), accountId, expiresAt: toInstant(now + CALL_LIFE_MS) };

  const opened = await transaction(pool, async (db) => {
    if (!(await tryAssistantCode(db, accountId, keyring.digest("assistant", accountId, code), now))) {
      await logAction(db, { type: "refused", accountId, staff }, now);
      return false;
    }
    requireMembership(account, now);
    await logAction(db, { type: "opened", accountId, staff, callId: call.id }, now);
    await insertCall(db, staff.id, call);
    return true;
  });
  if (!opened) throw new ApiError("WRONG_CODE");
  return showCall(call, account);
}

/** That open call of theirs, or with no id their latest. */
export async function findCall(context: Basics, staff: Staff, id: string | null): Promise<OpenCall | null> {
  const row = await findOpenCall(context.pool, staff.id, id, context.clock.now());
  const account = row && (await findAccount(context.pool, "id", row.accountId));
  if (!row || !account) return null;
  const actor = { accountId: account.id, callId: row.id, staff };
  return { call: showCall(row, account), vault: openVault(context, account), actor };
}

export async function requireCall(context: Basics, staff: Staff, id: string): Promise<OpenCall> {
  const call = await findCall(context, staff, id);
  if (!call)
    throw new ApiError("NOT_FOUND", { message: "This call has ended. Ask the caller for a new code." });
  return call;
}

/** All that staff see of a family. The schema drops every other field. */
export function consoleDocuments(family: Family): ConsoleDocument[] {
  return family.members.flatMap((member) =>
    profileOf(family, member).documents.map((document) =>
      consoleDocumentSchema.parse({ ...document, memberName: member.name }),
    ),
  );
}
