export interface Attachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface Message {
  /** Its place in `messages`. */
  index: number;
  kind: "email" | "sms" | "fax";
  /** An email address, or a number in E.164. */
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string | null;
  attachments: Attachment[];
  /** How many SMS it came in. */
  parts: number;
  receivedAt: number;
}

export interface MessageFilter {
  kind?: Message["kind"];
  to?: string;
  /** Looked for in the subject and the text. */
  text?: string | RegExp;
  /** Only messages from this index on: `inbox.messages.length` before the action. */
  since?: number;
}

/** All that the local mail and text servers have received. */
export interface Inbox {
  messages: Message[];
  add(message: Omit<Message, "index" | "receivedAt">): void;
  find(filter: MessageFilter): Message[];
  /** The `count`th such message, as soon as there is one. */
  waitFor(filter: MessageFilter, count?: number): Promise<Message>;
  subscribe(listener: (message: Message) => void): () => void;
}

function matches(message: Message, { kind, to, text = "" }: MessageFilter): boolean {
  if ((kind && message.kind !== kind) || (to && message.to !== to)) return false;
  const words = `${message.subject}\n${message.text}`;
  return typeof text === "string" ? words.includes(text) : text.test(words);
}

export function createInbox(): Inbox {
  const messages: Message[] = [];
  const listeners = new Set<(message: Message) => void>();

  const inbox: Inbox = {
    messages,
    add(received) {
      const message = { ...received, index: messages.length, receivedAt: Date.now() };
      messages.push(message);
      for (const listener of listeners) listener(message);
    },
    find: (filter) => messages.slice(filter.since).filter((message) => matches(message, filter)),
    waitFor: (filter, count = 1) =>
      new Promise((resolve) => {
        const unsubscribe = inbox.subscribe(check);
        function check() {
          const found = inbox.find(filter)[count - 1];
          if (!found) return;
          unsubscribe();
          resolve(found);
        }
        check();
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return inbox;
}

const CODE = /code is (\d{8})/;

/** The sign-in or backup code that reaches an address, counting from message `since`. */
export async function waitForCode(inbox: Inbox, to: string, since: number): Promise<string> {
  const { text } = await inbox.waitFor({ to, since, text: CODE });
  return CODE.exec(text)?.[1] ?? "";
}
