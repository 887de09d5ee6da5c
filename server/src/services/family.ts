import { hash } from "node:crypto";
import type { Family } from "@domain/family";
import type { Db } from "../db";
import type { AccountRow } from "../queries/accounts";
import { selectFamily } from "../queries/records";
import { heldUntil, showAccount, showMembership } from "./accountState";
import type { Vault } from "./recordKinds";
import { summariseRows } from "./records";

/** Made from all that the answer depends on, none of which needs a record to be read. */
export function familyTag(account: AccountRow, now: number): string {
  const facts = [
    account.revision,
    showAccount(account),
    showMembership(account, now),
    heldUntil(account, now),
  ];
  return `"${hash("sha256", JSON.stringify(facts), "base64url")}"`;
}

export async function readFamily(db: Db, vault: Vault): Promise<Family> {
  const rows = await selectFamily(db, vault.account.id);
  return {
    account: showAccount(vault.account),
    membership: showMembership(vault.account, vault.now),
    ...rows,
    documents: summariseRows(vault, "documents", rows.documents),
  };
}
