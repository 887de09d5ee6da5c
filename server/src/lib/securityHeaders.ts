import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import type { Config } from "../config";

// @fastify/helmet rebuilds this middleware, and re-parses the policy, on every request.
export function registerSecurityHeaders(
  app: FastifyInstance,
  { GOOGLE_MAPS_WEB_KEY, SENTRY_DSN }: Config,
): void {
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // pdf.js decodes some pictures in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", ...(SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [])],
        frameSrc: [GOOGLE_MAPS_WEB_KEY ? "https://www.google.com" : "'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: "deny" },
    // Google checks a map key against the origin that embeds it.
    referrerPolicy: { policy: GOOGLE_MAPS_WEB_KEY ? "strict-origin" : "no-referrer" },
  });

  app.addHook("onRequest", (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
}
