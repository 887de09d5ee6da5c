import type { EditOf, RecordKind } from "@domain/records";
import type { Context } from "../context";
import { listRows } from "../queries/records";
import { openVault } from "../services/recordKinds";
import { deleteRecord, readRecord, saveRecord, summariseRows } from "../services/records";
import type { Incoming } from "./handler";

type ById = Incoming<"members.get">;

function createVerbs<Kind extends RecordKind>(context: Context, kind: Kind) {
  const { pool } = context;
  const addressOf = ({ caller, params }: ById) => ({ accountId: caller.account.id, kind, id: params.id });
  return {
    list: async ({ caller: { account } }: Incoming<"members.list">) => ({
      items: summariseRows(openVault(context, account), kind, await listRows(pool, account.id, kind)),
    }),
    get: ({ caller, params }: ById) => readRecord(pool, openVault(context, caller.account), kind, params.id),
    put: (incoming: ById & { body: EditOf<Kind> }) => saveRecord(context, addressOf(incoming), incoming.body),
    delete: (incoming: Incoming<"members.delete">) =>
      deleteRecord(context, addressOf(incoming), incoming.query.updatedAt),
  };
}

type Verbs<Kind extends RecordKind> = ReturnType<typeof createVerbs<Kind>>;
type RecordHandlers<Kind extends RecordKind> = {
  [Verb in keyof Verbs<Kind> as `${Kind}.${Verb}`]: Verbs<Kind>[Verb];
};

export function recordHandlers<Kind extends RecordKind>(context: Context, kind: Kind): RecordHandlers<Kind> {
  const named = Object.entries(createVerbs(context, kind)).map(([verb, handler]) => [
    `${kind}.${verb}`,
    handler,
  ]);
  return Object.fromEntries(named);
}
