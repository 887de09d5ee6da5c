import { ApiError, type ErrorCode } from "@domain/errors";
import { API_PREFIX, type RouteName, ROUTES } from "@domain/routes";
import { AxiosError, CanceledError, create, type InternalAxiosRequestConfig } from "axios";
import { type ApiRequest, type MemoryBackend, refusal, type Reply } from "./memoryBackend";

const PAGE_STATUS = { "captive portal": 200, "proxy 401": 401, "proxy 403": 403, "proxy 503": 503 };

/** A late request or answer is held until `release`. An error code is the API's own refusal. */
export type Fault =
  | "unreachable"
  | "hang"
  | "lost answer"
  | "late request"
  | "late answer"
  | keyof typeof PAGE_STATUS
  | ErrorCode;

/** More than any test sends. A hot loop fails here, instead of starving the test's own timeout. */
const STORM = 20_000;

const PATTERNS = Object.entries(ROUTES).map(([name, { method, path }]) => ({
  name: name as RouteName,
  pattern: new RegExp(`^${method} ${API_PREFIX}${path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`, "i"),
}));

function readRequest({ method, url, headers, params, data }: InternalAxiosRequestConfig): ApiRequest {
  const address = `${method} ${url}`;
  const route = PATTERNS.find(({ pattern }) => pattern.test(address));
  if (!route) throw new Error(`No route for ${address}`);
  return {
    name: route.name,
    params: { ...route.pattern.exec(address)?.groups },
    query: params ?? {},
    body: typeof data === "string" ? JSON.parse(data) : data?.get("file").content,
    token: headers.get("Authorization")?.toString().replace("Bearer ", ""),
    etag: headers.get("If-None-Match")?.toString(),
  };
}

/** One device's line to the in-memory backend: an axios adapter that can be told to fail. */
export function createNetwork(backend: MemoryBackend) {
  const requests: ApiRequest[] = [];
  const held: (() => void)[] = [];
  let faultFor: (name: RouteName) => Fault | null = () => null;

  const hold = () => new Promise<void>((resolve) => held.push(resolve));

  async function carry(request: ApiRequest): Promise<Reply> {
    const fault = faultFor(request.name);
    if (requests.push(request) === STORM) void Promise.reject(new Error(`A storm of ${request.name}`));
    if (fault === "hang" || requests.length >= STORM) return new Promise(() => undefined);
    switch (fault) {
      case null:
        return backend.answer(request);
      case "late request":
        return hold().then(() => backend.answer(request));
      case "late answer":
        return Promise.resolve(backend.answer(request)).finally(hold);
      case "lost answer":
      case "unreachable":
        if (fault === "lost answer") backend.answer(request);
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      default:
        return fault in PAGE_STATUS
          ? { status: PAGE_STATUS[fault], headers: { "content-type": "text/html" }, data: "<h1>Wi-Fi</h1>" }
          : refusal(new ApiError(fault as ErrorCode));
    }
  }

  /** An app that has been killed sends nothing more. */
  const connect = (isRunning = () => true) =>
    create({
      baseURL: "https://kinflare.test",
      async adapter(config) {
        const { data = "", ...reply } = await new Promise<Reply>((resolve, reject) => {
          config.signal?.addEventListener?.("abort", () => reject(new CanceledError()));
          if (isRunning()) carry(readRequest(config)).then((reply) => isRunning() && resolve(reply), reject);
        });
        const asBytes = config.responseType === "arraybuffer" && typeof data === "string";
        const body = asBytes ? new TextEncoder().encode(data).buffer : data;
        return { headers: {}, ...reply, data: body, statusText: "", config };
      },
    });

  return {
    connect,
    /** Everything that the device has tried to send. */
    requests,
    sent: (name: RouteName) => requests.filter((request) => request.name === name),
    /** From now on, for these routes or else for all. */
    fail(fault: Fault | null, ...routes: RouteName[]) {
      faultFor = (name) => (routes.length === 0 || routes.includes(name) ? fault : null);
    },
    mend() {
      faultFor = () => null;
    },
    release: () => held.splice(0).forEach((letGo) => letGo()),
  };
}
