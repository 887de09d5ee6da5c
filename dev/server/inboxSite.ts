import contentDisposition from "content-disposition";
import Fastify from "fastify";
import type { Inbox, Message } from "./inbox";
import { INBOX_PAGE, messageCard } from "./inboxPage";

const HTML = "text/html; charset=utf-8";

/** Serves the inbox page, on an origin of its own. */
export async function startInboxSite(
  inbox: Inbox,
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const site = Fastify({ forceCloseConnections: true });
  // A page that was left open across a restart resumes from the start of the new inbox.
  const run = String(Date.now());

  site.get("/", (_request, reply) => reply.type(HTML).send(INBOX_PAGE));

  site.get("/events", (request, reply) => {
    const [lastRun, lastIndex] = String(request.headers["last-event-id"]).split(" ");
    const stream = reply.hijack().raw.writeHead(200, { "content-type": "text/event-stream" });
    const show = (message: Message) =>
      stream.write(`id: ${run} ${message.index}\ndata: ${JSON.stringify(messageCard(message))}\n\n`);
    stream.flushHeaders();
    inbox.find({ since: lastRun === run ? Number(lastIndex) + 1 : 0 }).forEach(show);
    stream.on("close", inbox.subscribe(show));
  });

  site.get("/messages", () =>
    inbox.messages.map((message) => ({
      ...message,
      attachments: message.attachments.map((file) => file.filename),
    })),
  );

  site.get<{ Params: { index: number } }>("/messages/:index/html", ({ params }, reply) => {
    const page = inbox.messages[params.index]?.html;
    return page ? reply.type(HTML).send(page) : reply.callNotFound();
  });

  site.get<{ Params: { index: number; place: number } }>(
    "/messages/:index/files/:place",
    ({ params }, reply) => {
      const file = inbox.messages[params.index]?.attachments[params.place];
      if (!file) return reply.callNotFound();
      const disposition = contentDisposition(file.filename, { type: "inline", fallback: false });
      return reply.type(file.contentType).header("content-disposition", disposition).send(file.content);
    },
  );

  return { url: await site.listen({ host: "127.0.0.1", port }), close: () => site.close() };
}
