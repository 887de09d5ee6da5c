import { isIP } from "node:net";
import { unescape } from "node:querystring";
import smpp, { type Pdu } from "smpp";
import { type Clock, SECOND_MS } from "@domain/clock";
import { SendFailure } from "./failure";

const SMPP_3_4 = 0x34;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

/** One connection to the gateway. Once anything goes wrong with it, it is closed for good. */
export interface SmppLink {
  isClosed(): boolean;
  /** Waits for the bind, then for the gateway's answer. */
  request(command: "submit_sm" | "enquire_link" | "unbind", fields?: object): Promise<Pdu>;
  close(): void;
}

export function smppError({ command_status }: Pdu): Error {
  return Object.assign(new Error("The gateway refused"), { code: `SMPP 0x${command_status.toString(16)}` });
}

/** A message from the gateway is acknowledged once `onMessage` has stored it. */
export function openSmppLink(url: URL, clock: Clock, onMessage: (pdu: Pdu) => Promise<void>): SmppLink {
  // A URL brackets an IPv6 address, and a socket takes it bare.
  const host = url.hostname.replace(/^\[|\]$/g, "");
  const session = smpp.connect({
    host,
    port: Number(url.port),
    tls: url.protocol === "ssmpp:",
    servername: isIP(host) ? undefined : host,
    rejectUnauthorized: true,
  });
  session.socket.setNoDelay();

  // The library has no timeouts, and forgets what it was waiting for when its socket closes.
  const waiting = new Set<(failure: SendFailure) => void>();
  let failure: SendFailure | undefined;

  function close(cause?: unknown) {
    failure ??= new SendFailure("The text service cannot be reached", { cause });
    session.destroy();
    for (const giveUp of waiting) giveUp(failure);
  }

  function exchange(command: string, fields?: object): Promise<Pdu> {
    const cancel = clock.after(RESPONSE_TIMEOUT_MS, close);
    let giveUp: (failure: SendFailure) => void;
    return new Promise<Pdu>((resolve, reject) => {
      waiting.add((giveUp = reject));
      if (!session.send(new smpp.PDU(command, fields), resolve)) close();
    }).finally(() => {
      cancel();
      waiting.delete(giveUp);
    });
  }

  session.on("error", close);
  session.on("close", close);
  session.on("enquire_link", (pdu: Pdu) => session.send(pdu.response()));
  session.on("unbind", (pdu: Pdu) => session.send(pdu.response(), () => close()));
  session.on("deliver_sm", (pdu: Pdu) =>
    onMessage(pdu).then(
      () => session.send(pdu.response()),
      () => session.send(pdu.response({ command_status: smpp.errors.ESME_RX_T_APPN })),
    ),
  );

  const bound = exchange("bind_transceiver", {
    // `decodeURIComponent` would throw on a bare "%".
    system_id: unescape(url.username),
    password: unescape(url.password),
    interface_version: SMPP_3_4,
  }).then((answer) => answer.command_status && close(smppError(answer)), close);

  return {
    isClosed: () => failure !== undefined,
    request: (command, fields) => bound.then(() => exchange(command, fields)),
    close,
  };
}
