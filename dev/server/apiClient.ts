import { randomUUID } from "node:crypto";
import type { z } from "zod";
import type { Client } from "@domain/account";
import { type Clock, toInstant } from "@domain/clock";
import { ApiError, errorBodySchema } from "@domain/errors";
import type { RecordKind, RecordOf, RECORDS } from "@domain/records";
import { type RouteAnswer, type RouteInput, type RouteName, ROUTES, routeUrl } from "@domain/routes";
import { type Inbox, waitForCode } from "./inbox";

/** A running server, with the inbox that its mail reaches. A `Stack` is one. */
export interface Site {
  url: string;
  inbox: Inbox;
  clock: Pick<Clock, "now">;
}

export interface RawInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

type Fields<Kind extends RecordKind> = Omit<z.input<(typeof RECORDS)[Kind]["edit"]>, "updatedAt">;

export interface ApiClient {
  token?: string;
  /** The response as it came, whatever its status. */
  fetch(name: RouteName, input?: RawInput): Promise<Response>;
  call<Name extends RouteName>(name: Name, input?: RouteInput<Name>): Promise<RouteAnswer<Name>>;
  download<Name extends RouteName>(name: Name, input?: RouteInput<Name>): Promise<Buffer>;
  /** Gives the file's key. */
  upload(content: Uint8Array, filename?: string): Promise<string>;
  /** Saves a record, stamped now. It is a new one unless it has an id. */
  save<Kind extends RecordKind>(kind: Kind, fields: Fields<Kind> & { id?: string }): Promise<RecordOf<Kind>>;
}

export function uploadForm(content: Uint8Array, filename = "upload"): FormData {
  const form = new FormData();
  form.append("file", new Blob([content as Uint8Array<ArrayBuffer>]), filename);
  return form;
}

/** A response's JSON, or its file, or nothing. A refusal is thrown as an `ApiError`. */
export async function readAnswer<Answer>(response: Response): Promise<Answer> {
  if (response.status === 204) return undefined as Answer;
  if (response.headers.has("content-disposition")) return Buffer.from(await response.arrayBuffer()) as Answer;
  if (response.ok) return response.json();
  const { code, ...details } = errorBodySchema.parse(await response.json()).error;
  throw new ApiError(code, {
    ...details,
    retryAfterS: Number(response.headers.get("retry-after")) || undefined,
  });
}

export function createApiClient({ url, clock }: Omit<Site, "inbox">, token?: string): ApiClient {
  function send(name: RouteName, { params, query = {}, body, headers }: RawInput = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    return fetch(`${url}${routeUrl(name, params)}?${search}`, {
      method: ROUTES[name].method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  const call = <Answer>(name: RouteName, input?: object) => send(name, input).then(readAnswer<Answer>);

  return {
    token,
    fetch: send,
    call,
    download: call,
    upload: async (content, filename) =>
      (await call<RouteAnswer<"files.upload">>("files.upload", { body: uploadForm(content, filename) }))
        .fileKey,
    async save(kind, { id = randomUUID(), ...fields }) {
      const body = { ...fields, updatedAt: toInstant(clock.now()) };
      return (await call<{ record: RecordOf<typeof kind> }>(`${kind}.put`, { params: { id }, body })).record;
    },
  };
}

interface Device {
  client?: Client;
  deviceName?: string;
}

/** Asks for a code, reads it from the inbox as a person would, and answers with it. */
async function enter(
  site: Site,
  { to, client = "phone", deviceName = "iPhone" }: Device & { to: string },
  askForCode: (visitor: ApiClient) => Promise<{ challengeId: string }>,
): Promise<ApiClient> {
  const visitor = createApiClient(site);
  const since = site.inbox.messages.length;
  const { challengeId } = await askForCode(visitor);
  const code = await waitForCode(site.inbox, to, since);
  const { token } = await visitor.call("auth.verify", { body: { challengeId, code, client, deviceName } });
  return createApiClient(site, token);
}

/** A new account. With a `pin` it is set, and the session is unlocked. */
export async function signUp(
  site: Site,
  options: Device & Partial<RouteInput<"auth.signUp">["body"]> & { email: string; pin?: string },
): Promise<ApiClient> {
  const { email, pin, name = "Ada Okafor", country = "US", phone } = options;
  const api = await enter(site, { ...options, to: email }, (visitor) =>
    visitor.call("auth.signUp", { body: { email, name, country, phone } }),
  );
  if (pin) await api.call("pin.set", { body: { pin } });
  return api;
}

/** Another session, unlocked if a `pin` is given. With `backupAddress`, the code goes there. */
export async function signIn(
  site: Site,
  options: Device & { email: string; pin?: string; backupAddress?: string },
): Promise<ApiClient> {
  const { email, pin, backupAddress } = options;
  const api = await enter(site, { ...options, to: backupAddress ?? email }, (visitor) =>
    visitor.call("auth.signIn", { body: { email, via: backupAddress ? "backup" : null } }),
  );
  if (pin) await api.call("pin.unlock", { body: { pin } });
  return api;
}
