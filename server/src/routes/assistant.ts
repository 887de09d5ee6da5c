import type { Context } from "../context";
import { listActions } from "../queries/assistantActions";
import { hasUsableCode } from "../queries/calls";
import { issueAssistantCode } from "../services/calls";
import type { Handlers } from "./handler";

export function assistantHandlers(context: Context): Handlers<"assistant."> {
  return {
    "assistant.code": ({ caller }) => issueAssistantCode(context, caller.account),
    "assistant.actions": async ({ caller }) => ({
      items: await listActions(context.pool, caller.account.id),
      hasUsableCode: await hasUsableCode(context.pool, caller.account.id, context.clock.now()),
    }),
  };
}
