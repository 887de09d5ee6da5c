import { relative } from "node:path";
import serveFiles from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { API_PREFIX } from "@domain/routes";

/** Every path in these folders holds a hash of its content or a version. */
const NEVER_CHANGES = /^(_expo|assets|pdfjs)[/\\]/;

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
