import { ApiError } from "@domain/errors";
import type { Context } from "../context";
import { listSends, logAction } from "../queries/assistantActions";
import { deleteCall } from "../queries/calls";
import { consoleDocuments, findCall, openCall, requireCall } from "../services/calls";
import { readFamily } from "../services/family";
import { openFile } from "../services/files";
import { sendDocuments } from "../services/sends";
import { downloadOf } from "./files";
import type { Handlers, Incoming } from "./handler";

export function consoleHandlers(context: Context): Handlers<"console."> {
  const { pool } = context;
  const callOf = ({ caller, params }: Incoming<"console.endCall">) =>
    requireCall(context, caller.staff, params.id);

  return {
    async "console.session"({ caller: { staff } }) {
      const call = (await findCall(context, staff, null))?.call ?? null;
      return { email: staff.email, call, sends: call ? await listSends(pool, call.id) : [] };
    },

    "console.openCall": ({ caller, body }) => openCall(context, caller.staff, body),

    async "console.documents"(incoming) {
      const { vault } = await callOf(incoming);
      return { items: consoleDocuments(await readFamily(pool, vault)) };
    },

    async "console.file"(incoming) {
      const { vault, actor } = await callOf(incoming);
      const file = await openFile(pool, vault, incoming.params.key);
      if (!file.document) throw new ApiError("NOT_FOUND");
      await logAction(pool, { ...actor, type: "viewed", documents: [file.document] }, vault.now);
      return downloadOf(context, vault, file);
    },

    "console.send": async (incoming) => sendDocuments(context, await callOf(incoming), incoming.body),
    "console.endCall": async (incoming) => deleteCall(pool, (await callOf(incoming)).call.id),
  };
}
