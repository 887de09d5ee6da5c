import { Readable } from "node:stream";
import contentDisposition from "content-disposition";
import type { FastifyInstance, FastifyReply } from "fastify";
import { parseInput } from "@domain/errors";
import { API_PREFIX, type Route, type RouteName, ROUTES } from "@domain/routes";
import type { Context } from "../context";
import { ping } from "../db";
import { accountHandlers } from "./account";
import { alertHandlers } from "./alerts";
import { assistantHandlers } from "./assistant";
import { authHandlers } from "./auth";
import { consoleHandlers } from "./console";
import { familyHandlers } from "./family";
import { fileHandlers } from "./files";
import { admit } from "./guard";
import { type Download, type Handlers, UNCHANGED } from "./handler";
import { pinHandlers } from "./pin";
import { recordHandlers } from "./records";
import { sessionHandlers } from "./sessions";

function createHandlers(context: Context, alertContext: Context): Handlers {
  return {
    health: () => ping(context.pool).then(() => ({ status: "ok" })),
    ...authHandlers(context),
    ...sessionHandlers(context),
    ...pinHandlers(context),
    ...alertHandlers(alertContext),
    ...familyHandlers(context),
    ...recordHandlers(context, "members"),
    ...recordHandlers(context, "healthItems"),
    ...recordHandlers(context, "contacts"),
    ...recordHandlers(context, "documents"),
    ...recordHandlers(context, "passwords"),
    ...fileHandlers(context),
    ...accountHandlers(context),
    ...assistantHandlers(context),
    ...consoleHandlers(context),
  };
}

function sendDownload(reply: FastifyReply, { name, mime, sizeBytes, content }: Download) {
  if (content instanceof Readable)
    content.on("error", (err) => reply.log.error({ err }, "a download broke off"));
  // The plain name is kept to ASCII: Node would garble Latin-1 in this header.
  const disposition = contentDisposition(name, { fallback: name.replace(/[^ -~]/g, "_") });
  return reply
    .type(mime)
    .headers({ "content-length": sizeBytes, "content-disposition": disposition })
    .send(content);
}

/** Registers the whole route table: guard, then validation, then the route's handler. */
export function registerApi(app: FastifyInstance, context: Context): void {
  const alertContext = { ...context, pool: context.alertPool };
  const handlers = createHandlers(context, alertContext);

  for (const [name, route] of Object.entries(ROUTES) as [RouteName, Route][]) {
    const handle = handlers[name] as (incoming: object) => Promise<unknown>;
    const guardContext = name.startsWith("alerts.") ? alertContext : context;
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      exposeHeadRoute: route.access === "public",
      async handler(request, reply) {
        reply.header("cache-control", "no-store");
        // Not in `onRequest`: a client could then delay its JSON body until after its session is revoked.
        // An upload is still refused unread, because only its handler consumes the stream.
        const caller = await admit(guardContext, request, route);
        const answer = await handle({
          params: route.params && parseInput(route.params, request.params),
          query: route.query && parseInput(route.query, request.query),
          body: route.body && parseInput(route.body, request.body),
          caller,
          request,
          reply,
        });
        if (route.download) return sendDownload(reply, answer as Download);
        if (answer === UNCHANGED) return reply.code(304).send();
        return route.answer ? answer : reply.code(204).send();
      },
    });
  }
}
