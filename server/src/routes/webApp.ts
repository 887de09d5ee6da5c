import { relative } from "node:path";
import type { FastifyHelmetOptions } from "@fastify/helmet";
import serveFiles from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { API_PREFIX } from "@domain/routes";
import type { Config } from "../config";

/** Every path in these folders holds a hash of its content or a version. */
const NEVER_CHANGES = /^(_expo|assets|pdfjs)[/\\]/;

export function securityHeaders({ GOOGLE_MAPS_WEB_KEY, SENTRY_DSN }: Config): FastifyHelmetOptions {
  return {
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
  };
}

export async function registerWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
    setHeaders(reply, path) {
      const isLasting = NEVER_CHANGES.test(relative(root, path));
      reply.header("cache-control", isLasting ? "public, max-age=31536000, immutable" : "no-store");
    },
  });
}

/** An address that the web app's own router answers: not the API's, and not a missing file's. */
export function isPageRequest({ method, url }: FastifyRequest): boolean {
  const [path = ""] = url.split("?");
  return ["GET", "HEAD"].includes(method) && !`${path}/`.startsWith(`${API_PREFIX}/`) && !path.includes(".");
}
