import { withReadPhone } from "@domain/phone";
import type { Context } from "../context";
import { saveDetails } from "../queries/accounts";
import { cancelDeletion, changeBackup, proposeBackup, requestDeletion } from "../services/account";
import { showAccount, showMembership } from "../services/accountState";
import { answerChallenge } from "../services/challenges";
import type { Handlers } from "./handler";

export function accountHandlers(
  context: Context,
): Handlers<"account." | "membership." | "backup." | "deletion."> {
  return {
    "membership.get": async ({ caller }) => showMembership(caller.account, context.clock.now()),
    "account.put": ({ caller, body }) =>
      saveDetails(context.pool, caller.account.id, withReadPhone(body, body.country)).then(showAccount),

    "backup.request": ({ caller, body, request }) =>
      proposeBackup(context, caller.account, body.address, request.ip),
    async "backup.verify"({ caller: { account }, body }) {
      const { destination } = await answerChallenge(context, body, {
        purposes: ["newBackup"],
        email: account.email,
      });
      return showAccount(await changeBackup(context, account.id, destination));
    },
    "backup.delete": ({ caller }) => changeBackup(context, caller.account.id, null).then(showAccount),

    "deletion.request": ({ caller, body }) => requestDeletion(context, caller, body.pin).then(showAccount),
    "deletion.cancel": ({ caller }) => cancelDeletion(context, caller.account.id).then(showAccount),
  };
}
