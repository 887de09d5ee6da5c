import type { Context } from "../context";
import { listAlerts } from "../queries/alerts";
import { readAlert, sendAlert, showAlerts } from "../services/alerts";
import type { Handlers } from "./handler";

export function alertHandlers(context: Context): Handlers<"alerts."> {
  const { pool } = context;
  return {
    "alerts.send": ({ caller, body }) => sendAlert(context, caller, body),
    "alerts.get": ({ caller, params }) => readAlert(context, caller, params.id),
    "alerts.list": async ({ caller }) => ({
      items: await showAlerts(pool, await listAlerts(pool, caller.account.id)),
    }),
  };
}
