import type { Pdu } from "smpp";
import type { Config } from "../config";
import type { Receipt } from "../queries/outbox";

const IS_RECEIPT = 0x04;
// The final states, as the text and as the `message_state` field give them. Any other is still on its way.
const REACHED = /^(DELIV|2$)/i;
const LOST = /^(EXPIRED|DELETED|UNDELIV|REJECT|FAILED|[3458]$)/i;

const plainId = (id: string) => id.toLowerCase().replace(/^0+(?=.)/, "");

/** The id of a submitted text, as its receipt will give it. */
export function receiptId(messageId: string, form: Config["SMPP_RECEIPT_IDS"]): string {
  const isHex = form === "decimal" && /^[\da-f]+$/i.test(messageId);
  return isHex ? BigInt(`0x${messageId}`).toString() : plainId(messageId);
}

/** Null for a reply from a handset, and for a receipt that is not final. */
export function readReceipt(pdu: Pdu): Receipt | null {
  if (!((pdu.esm_class ?? 0) & IS_RECEIPT)) return null;
  const text = String(pdu.short_message?.message ?? "");
  const id = pdu.receipted_message_id || /\bid:\s*([!-~]+)/i.exec(text)?.[1];
  const state = String(pdu.message_state ?? /\bstat:\s*(\w+)/i.exec(text)?.[1]);
  if (!id || !(REACHED.test(state) || LOST.test(state))) return null;
  return { providerId: plainId(id), reachedHandset: REACHED.test(state) };
}
