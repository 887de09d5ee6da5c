import multipart from "@fastify/multipart";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import { HOUR_MS, MINUTE_MS } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { MAX_JSON_BODY_BYTES } from "@domain/limits";
import type { Context } from "./context";
import { logRequest } from "./lib/logging";
import { sendRefusal } from "./lib/refusals";
import { registerSecurityHeaders } from "./lib/securityHeaders";
import { registerApi } from "./routes";
import { isPageRequest, registerWebApp } from "./routes/webApp";

/** The API, and the built web app if `webDir` holds one. */
export async function buildApp(context: Context, webDir?: string): Promise<FastifyInstance> {
  const { TRUST_PROXY } = context.config;
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    // `true` trusts the nearest proxy only. Beyond it, the header says whatever the caller likes.
    trustProxy: TRUST_PROXY === true ? (_address, hop) => hop === 0 : TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: 2 * MINUTE_MS,
    requestTimeout: HOUR_MS,
    // An alert that arrives during a shutdown is still committed, for the next server to send.
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  });

  // Clients often name a type for a request that has no body, which Fastify would refuse.
  app.addHook("onRequest", ({ raw: { headers } }, _reply, done) => {
    if (!Number(headers["content-length"]) && !headers["transfer-encoding"]) delete headers["content-type"];
    done();
  });
  // A shutdown would otherwise wait on the connections of the requests that it let finish.
  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header("connection", "close");
    done();
  });
  app.addHook("onResponse", logRequest);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => {
    if (webDir && isPageRequest(request)) return reply.sendFile("index.html");
    throw new ApiError("NOT_FOUND");
  });

  registerSecurityHeaders(app, context.config);
  await app.register(multipart);
  if (webDir) await registerWebApp(app, webDir);
  registerApi(app, context);
  return app;
}
