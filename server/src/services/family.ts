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

/** Returns a `Family` as JSON text. */
export async function readFamilyJson(db: Db, vault: Vault): Promise<string> {
  const row = await selectFamily(db, vault.account.id);
  const properties = [
    `"account":${JSON.stringify(showAccount(vault.account))}`,
    `"membership":${JSON.stringify(showMembership(vault.account, vault.now))}`,
    `"members":${row.membersJson}`,
    `"healthItems":${row.healthItemsJson}`,
    `"contacts":${row.contactsJson}`,
    `"documents":${JSON.stringify(summariseRows(vault, "documents", row.documents))}`,
    `"passwordCount":${row.passwordCount}`,
  ];
  return `{${properties.join(",")}}`;
}

export async function readFamily(db: Db, vault: Vault): Promise<Family> {
  return JSON.parse(await readFamilyJson(db, vault));
}
