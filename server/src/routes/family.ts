import { toInstant } from "@domain/clock";
import type { Context } from "../context";
import { buildExport } from "../services/export";
import { familyTag, readFamilyJson } from "../services/family";
import { openVault } from "../services/recordKinds";
import { type Handlers, UNCHANGED } from "./handler";

export function familyHandlers(context: Context): Handlers<"family." | "export."> {
  return {
    async "family.get"({ caller: { account }, request, reply }) {
      const tag = familyTag(account, context.clock.now());
      reply.header("etag", tag);
      // Not equality: a proxy that compresses the answer marks its tag as weak.
      if (request.headers["if-none-match"]?.includes(tag)) return UNCHANGED;
      reply.type("application/json");
      return readFamilyJson(context.pool, openVault(context, account));
    },

    async "export.get"({ caller, query }) {
      const vault = openVault(context, caller.account);
      const name = `Kinflare export ${toInstant(vault.now).slice(0, 10)}.zip`;
      return {
        name,
        mime: "application/zip",
        ...(await buildExport(context, vault, query.includeSecrets ?? false)),
      };
    },
  };
}
