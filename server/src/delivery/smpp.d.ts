// The parts of `smpp` that we use. It ships no types.
declare module "smpp" {
  import type { EventEmitter } from "node:events";
  import type { Server, Socket } from "node:net";

  export interface Pdu {
    command: string;
    command_status: number;
    message_id?: string;
    system_id?: string;
    password?: string;
    source_addr?: string;
    destination_addr?: string;
    esm_class?: number;
    registered_delivery?: number;
    receipted_message_id?: string;
    message_state?: number;
    short_message?: { message: string | Buffer; udh?: Buffer[] };
    response(fields?: object): Pdu;
  }

  export interface Session extends EventEmitter {
    socket: Socket;
    /** False if the socket is closed. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    destroy(): void;
  }

  interface Encoding {
    match(text: string): boolean;
    encode(text: string): Buffer;
  }

  const smpp: {
    PDU: new (command: string, fields?: object) => Pdu;
    connect(options: { host: string; port?: number; tls: boolean; [option: string]: unknown }): Session;
    createServer(onSession: (session: Session) => void): Server & { sessions: Session[] };
    encodings: { ASCII: Encoding; UCS2: Encoding };
    errors: Record<`ESME_R${"THROTTLED" | "MSGQFUL" | "INVDSTADR" | "INVPASWD"}`, number> &
      Record<`ESME_R${"SYSERR" | "INVBNDSTS" | "X_T_APPN" | "UNKNOWNERR"}`, number>;
  };
  export default smpp;
}
