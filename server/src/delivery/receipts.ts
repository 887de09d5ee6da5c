import type { Db } from "../db";
import { applyReceipts, insertReceipt, type Receipt } from "../queries/outbox";

/** Run after a receipt is stored and after a text is: whichever came second finds the other. */
export function matchReceipts(db: Db): Promise<void> {
  return applyReceipts(db, "The carrier could not deliver the text");
}

export async function acceptReceipt(db: Db, receipt: Receipt, now: number): Promise<void> {
  await insertReceipt(db, receipt, now);
  await matchReceipts(db);
}
