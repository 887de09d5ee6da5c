import { withReadPhone } from "@domain/phone";
import type { Context } from "../context";
import { deleteSession } from "../queries/sessions";
import { issueChallenge } from "../services/challenges";
import { openSession, requestSignIn } from "../services/signIn";
import type { Handlers } from "./handler";

export function authHandlers(context: Context): Handlers<"auth."> {
  return {
    "auth.signUp": ({ body: { email, ...details }, request }) => {
      const signUp = withReadPhone(details, details.country);
      return issueChallenge(context, { purpose: "signIn", email, destination: email, signUp }, request.ip);
    },
    "auth.signIn": ({ body, request }) => requestSignIn(context, body, request.ip),
    "auth.verify": ({ body }) => openSession(context, body),
    "auth.signOut": ({ caller }) => deleteSession(context.pool, caller.session.id),
  };
}
