import { createHash } from "node:crypto";
import type { Clock } from "@domain/clock";
import { ApiError, parseInput } from "@domain/errors";
import { BROWSER_SESSION_LIFE_MS, SESSION_IDLE_LOCK_MS } from "@domain/limits";
import { isReadOnly } from "@domain/membership";
import { type Route, type RouteName, ROUTES } from "@domain/routes";
import { accountHandlers } from "./accounts";
import { alertHandlers } from "./alerts";
import { pinHandlers } from "./pin";
import { readFamily, recordHandlers } from "./records";
import { type Call, isUnlocked, type State } from "./state";

const HANDLERS = { ...accountHandlers, ...pinHandlers, ...recordHandlers, ...alertHandlers };

export interface ApiRequest {
  name: RouteName;
  token?: string;
  etag?: string;
  params: object;
  query: object;
  body: unknown;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  data?: unknown;
}

export const refusal = (error: ApiError): Reply => ({
  status: error.status,
  headers: error.retryAfterS ? { "retry-after": String(error.retryAfterS) } : {},
  data: JSON.stringify(error.toBody()),
});

/** The holder's routes, in memory. It only stores: the route table and `domain/` decide. */
export function createMemoryBackend(clock: Clock) {
  const state: State = { holders: new Map(), sessions: [], challenges: new Map(), codes: [], messages: [] };

  function admit({ access, needsMembership }: Route, token?: string): Call {
    const now = clock.now();
    const session = state.sessions.find((known) => known.token === token);
    const call = { state, now, session, holder: session?.holder } as Call;
    if (access === "public") return call;
    if (
      !session ||
      (session.client === "web" && now >= Date.parse(session.createdAt) + BROWSER_SESSION_LIFE_MS)
    )
      throw new ApiError("SIGN_IN_REQUIRED");
    if (access === "staff") throw new ApiError("FORBIDDEN");
    if (access === "unlocked") {
      if (!isUnlocked(call)) throw new ApiError("LOCKED");
      session.unlockedUntil = now + SESSION_IDLE_LOCK_MS;
    }
    if (needsMembership && isReadOnly(session.holder.membership, now))
      throw new ApiError("MEMBERSHIP_EXPIRED");
    return call;
  }

  function serve(request: ApiRequest): Reply {
    const route: Route = ROUTES[request.name];
    const call = { ...request, ...admit(route, request.token) };
    for (const part of ["params", "query", "body"] as const)
      if (route[part]) call[part] = parseInput(route[part], request[part]);
    const result = HANDLERS[request.name](call);

    if (route.download)
      return { status: 200, headers: { "content-type": result.mime }, data: result.bytes.slice().buffer };
    if (!route.answer) return { status: 204 };
    const data = JSON.stringify(route.answer.parse(result));
    const etag = `"${createHash("sha256").update(data).digest("base64url")}"`;
    return etag === request.etag ? { status: 304 } : { status: 200, headers: { etag }, data };
  }

  return {
    state,
    lastCode: (to: string) => state.codes.findLast((sent) => sent.to === to)?.code ?? "",
    familyOf: (email: string) => readFamily({ holder: state.holders.get(email), now: clock.now() }),
    answer(request: ApiRequest): Reply {
      try {
        return serve(request);
      } catch (error) {
        if (error instanceof ApiError) return refusal(error);
        // The client would take a fault of this backend's for an outage, and hide it.
        void Promise.reject(error);
        return refusal(new ApiError("INTERNAL_ERROR"));
      }
    },
  };
}

export type MemoryBackend = ReturnType<typeof createMemoryBackend>;
