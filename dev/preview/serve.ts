import httpProxy from "@fastify/http-proxy";
import staticFiles from "@fastify/static";
import { build } from "esbuild";
import { fastify } from "fastify";
import { fileURLToPath } from "node:url";
import { INBOX_PATH, type Origin, ORIGIN_PATH, PREVIEW_PATH, WEB_ACCOUNT_PATH } from "./contract";

export interface DevAppOptions extends Origin {
  /** The folder that `exportDevWeb` made, or Expo's running dev server. */
  bundle: { folder: string } | { metroUrl: string };
  /** Any free one by default. */
  port?: number;
  webAccountUrl?: string;
  inboxUrl?: string;
}

export interface DevApp {
  url: string;
  close(): Promise<void>;
}

/** Bundled at each visit, so that an edit shows after a reload. */
async function renderPreviewPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL("page/index.tsx", import.meta.url))],
    bundle: true,
    minify: true,
    jsx: "automatic",
    tsconfigRaw: {},
    alias: {
      "@": fileURLToPath(new URL("../../src", import.meta.url)),
      "@domain": fileURLToPath(new URL("../../domain", import.meta.url)),
    },
    loader: { ".ttf": "dataurl", ".png": "dataurl" },
    outdir: "page",
    write: false,
  });
  const output = (ending: string) => outputFiles.find(({ path }) => path.endsWith(ending))?.text;
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Kinflare phone preview</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${output(".css")}</style><div id="root"></div><script>${output(".js")}</script></html>`;
}

/** Serves the dev entry as one device, on an origin of its own and so with storage of its own. */
export async function serveDevApp(options: DevAppOptions): Promise<DevApp> {
  const { device, apiUrl, bundle, port = 0, webAccountUrl = apiUrl, inboxUrl = apiUrl } = options;
  const server = fastify({ forceCloseConnections: true });

  server.get(ORIGIN_PATH, (): Origin => ({ device, apiUrl }));
  if (device === "phone") {
    server.get(PREVIEW_PATH, async (_, reply) => reply.type("text/html").send(await renderPreviewPage()));
    server.get(WEB_ACCOUNT_PATH, (_, reply) => reply.redirect(webAccountUrl));
    server.get(INBOX_PATH, (_, reply) => reply.redirect(inboxUrl));
  }

  if ("metroUrl" in bundle) {
    await server.register(httpProxy, { upstream: bundle.metroUrl, websocket: true });
  } else {
    await server.register(staticFiles, { root: bundle.folder });
    server.setNotFoundHandler((_, reply) => reply.sendFile("index.html"));
  }

  return { url: await server.listen({ host: "127.0.0.1", port }), close: () => server.close() };
}
