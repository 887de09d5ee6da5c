import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { countDefaultRecipients } from "@domain/recipients";
import type { Context } from "../context";
import { listRows } from "../queries/records";
import { deleteSession, findSessionOwner, listSessions } from "../queries/sessions";
import { heldUntil } from "../services/accountState";
import { pinCounter, readTally } from "../services/pinTries";
import type { Handlers } from "./handler";

export function sessionHandlers({ pool, clock }: Context): Handlers<"session"> {
  return {
    async "session.get"({ caller }) {
      const { account, session } = caller;
      const now = clock.now();
      const ifAhead = (time: number | null) => (time !== null && time > now ? toInstant(time) : null);
      return {
        accountId: account.id,
        pinVersion: account.pinVersion,
        pinExhausted: session.pinExhausted,
        lockedUntil: ifAhead((await readTally(pool, pinCounter(caller), now)).lockedUntil),
        heldUntil: ifAhead(heldUntil(account, now)),
        alertRecipients: countDefaultRecipients(await listRows(pool, account.id, "contacts")),
        serverTime: toInstant(clock.now()),
      };
    },

    "sessions.list": async ({ caller }) => ({ items: await listSessions(pool, caller, clock.now()) }),

    async "sessions.delete"({ caller, params }) {
      // One that has ended already is no error, so that a repeat is safe.
      const owner = await findSessionOwner(pool, params.id);
      if (owner && owner.accountId !== caller.account.id) throw new ApiError("NOT_FOUND");
      await deleteSession(pool, params.id);
    },
  };
}
