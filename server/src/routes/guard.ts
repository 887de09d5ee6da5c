import type { FastifyRequest } from "fastify";
import { SECOND_MS, toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { SESSION_IDLE_LOCK_MS } from "@domain/limits";
import type { Access } from "@domain/routes";
import type { Basics } from "../context";
import { findCaller, touchSession } from "../queries/sessions";
import { isUnlocked, requireMembership } from "../services/accountState";
import type { Callers } from "./handler";

/** A busy session's row is written this often, not at each request. */
const TOUCH_MS = 10 * SECOND_MS;

interface Requirements<Level extends Access> {
  access: Level;
  needsMembership?: boolean;
}

/** The one check of who may call a route. */
export async function admit<Level extends Access>(
  { pool, clock, keyring }: Basics,
  request: FastifyRequest,
  { access, needsMembership }: Requirements<Level>,
): Promise<Callers[Level]> {
  if (access === "public") return null as Callers[Level];
  const now = clock.now();
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const caller = token && (await findCaller(pool, keyring.digest("token", token), now));
  if (!caller) throw new ApiError("SIGN_IN_REQUIRED");

  const { session } = caller;
  const isStaff = "staff" in caller;
  if (access !== "signedIn" && isStaff !== (access === "staff")) throw new ApiError("FORBIDDEN");
  if (access === "unlocked" && !isUnlocked(session, now)) throw new ApiError("LOCKED");
  if (needsMembership && !isStaff) requireMembership(caller.account, now);

  // Only what needs the PIN counts as use, so that polling cannot keep a session open.
  const openUntil = access === "unlocked" ? now + SESSION_IDLE_LOCK_MS : null;
  const isBehind = (stored: string | null, due: number | null) =>
    stored && due && due - Date.parse(stored) >= TOUCH_MS;
  if (isBehind(session.lastSeenAt, now) || isBehind(session.unlockedUntil, openUntil)) {
    await touchSession(pool, session.id, now, openUntil ? toInstant(openUntil) : null);
  }
  return caller as Callers[Level];
}
