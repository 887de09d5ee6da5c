import { randomInt } from "node:crypto";
import pLimit from "p-limit";
import smpp, { type Pdu } from "smpp";
import { type Clock, SECOND_MS } from "@domain/clock";
import type { Config } from "../config";
import type { Log } from "../lib/logging";
import { pause, startRoutine, waitAtMost } from "../lib/timing";
import type { Receipt } from "../queries/outbox";
import { SendFailure } from "./failure";
import { openSmppLink, smppError, type SmppLink } from "./smppLink";
import { splitSms } from "./smsParts";
import { readReceipt, receiptId } from "./smsReceipts";

const KEEP_ALIVE_MS = 30 * SECOND_MS;
const THROTTLE_PAUSE_MS = SECOND_MS;
const MAX_THROTTLED_TRIES = 10;
/** Gateways allow 10 unanswered texts. The tenth place is for codes and notices. */
export const ALERT_TEXTS_AT_ONCE = 9;

const { errors } = smpp;
const THROTTLED = [errors.ESME_RTHROTTLED, errors.ESME_RMSGQFUL];
const TEMPORARY = [
  ...THROTTLED,
  errors.ESME_RSYSERR,
  errors.ESME_RINVBNDSTS,
  errors.ESME_RX_T_APPN,
  errors.ESME_RUNKNOWNERR,
];

export interface Texter {
  /** Gives the id that the carrier's receipt will carry. At most `ALERT_TEXTS_AT_ONCE` at a time. */
  sendAlert(to: string, text: string): Promise<string>;
  sendNotice(to: string, text: string): Promise<unknown>;
  close(): Promise<void>;
}

function sourceOf(from: string) {
  if (from.startsWith("+")) return { source_addr: from.slice(1), source_addr_ton: 1, source_addr_npi: 1 };
  return { source_addr: from, source_addr_ton: /^\d+$/.test(from) ? 0 : 5, source_addr_npi: 0 };
}

function refusalOf(answer: Pdu): SendFailure {
  const cause = smppError(answer);
  if (TEMPORARY.includes(answer.command_status))
    return new SendFailure("The text service is busy", { cause });
  const isBadNumber = answer.command_status === errors.ESME_RINVDSTADR;
  const reason = isBadNumber ? "This number cannot receive texts" : "The text service refused the message";
  return new SendFailure(reason, { permanent: true, cause });
}

export function createTexter(
  { config, clock, log }: { config: Config; clock: Clock; log: Log },
  onReceipt: (receipt: Receipt) => Promise<void>,
): Texter {
  if (!config.SMPP_URL) {
    const refuse = () =>
      Promise.reject(new SendFailure("Texts are not set up on this server", { permanent: true }));
    return { sendAlert: refuse, sendNotice: refuse, close: async () => {} };
  }

  const url = new URL(config.SMPP_URL);
  const noticeTurn = pLimit(1);
  let link: SmppLink | undefined;
  let closing = false;
  let reference = randomInt(256);

  function openLink(): SmppLink {
    if (link && (closing || !link.isClosed())) return link;
    return (link = openSmppLink(url, clock, async (pdu) => {
      const receipt = readReceipt(pdu);
      if (receipt) await onReceipt(receipt);
    }));
  }

  /** A throttled part waits and goes again alone, so that the parts before it are not sent twice. */
  async function submit(fields: object): Promise<string> {
    for (let tries = 1; ; tries++) {
      const answer = await openLink().request("submit_sm", fields);
      if (answer.command_status === 0) return answer.message_id ?? "";
      if (answer.command_status === errors.ESME_RINVBNDSTS) link?.close();
      if (!THROTTLED.includes(answer.command_status) || tries === MAX_THROTTLED_TRIES)
        throw refusalOf(answer);
      await pause(clock, THROTTLE_PAUSE_MS);
    }
  }

  async function send(to: string, text: string, wantsReceipt: boolean): Promise<string> {
    const route = {
      ...sourceOf(config.SMS_FROM),
      destination_addr: to.slice(1),
      dest_addr_ton: 1,
      dest_addr_npi: 1,
    };
    const parts = splitSms(text, reference++ % 256);
    let messageId = "";
    for (const part of parts) {
      const registered_delivery = Number(wantsReceipt && part === parts.at(-1));
      messageId = await submit({ ...route, ...part, registered_delivery });
    }
    return receiptId(messageId, config.SMPP_RECEIPT_IDS);
  }

  const keepAlive = startRoutine(
    clock,
    KEEP_ALIVE_MS,
    () => openLink().request("enquire_link"),
    (err) => closing || log.warn({ err }, "the text gateway cannot be reached"),
  );

  return {
    sendAlert: (to, text) => send(to, text, true),
    sendNotice: (to, text) => noticeTurn(send, to, text, false),
    async close() {
      closing = true;
      const stopped = keepAlive.stop();
      if (link) await waitAtMost(clock, SECOND_MS, Promise.allSettled([link.request("unbind")]));
      link?.close();
      await stopped;
    },
  };
}
