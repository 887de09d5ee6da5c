import { ApiError, errorBodySchema } from "@domain/errors";
import type { Family } from "@domain/family";
import { FILE_MIMES } from "@domain/records";
import {
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
  ROUTES,
  routeUrl,
} from "@domain/routes";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { Adapters } from "../adapters";
import type { FileData } from "../device";
import { withDeadline } from "./deadline";

type Input<Name extends RouteName> = keyof RouteInput<Name> extends never ? [] : [RouteInput<Name>];
type FileRoute = "files.get" | "files.preview" | "console.file";

export interface FamilyVersion {
  family: Family;
  etag: string | null;
}

/** The API as the app calls it. Every failure is an `ApiError`; no answer, or a proxy's, is UNAVAILABLE. */
export interface Backend {
  call<Name extends RouteName>(name: Name, ...input: Input<Name>): Promise<RouteAnswer<Name>>;
  /** Null when `etag` is still current. */
  readFamily(etag: string | null): Promise<FamilyVersion | null>;
  upload(file: FileData, onProgress: (fraction: number) => void): Promise<RouteAnswer<"files.upload">>;
  download<Name extends FileRoute>(name: Name, input: RouteInput<Name>): Promise<FileData>;
}

/** Runs one request with whatever token it should carry, and may run it again. */
export type Authorize = <Result>(request: (token: string | null) => Promise<Result>) => Promise<Result>;

export function bearer(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

interface Request {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  onUpload?: (fraction: number) => void;
}

type Reader<Result> = (response: AxiosResponse) => Result;

/** Only the API's own error shape counts as a refusal. A proxy's 401 page must not sign anyone out. */
function refusalIn({ data, status, headers }: AxiosResponse): ApiError {
  const { error } = errorBodySchema.parse(
    data.byteLength ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  const refusal = new ApiError(error.code, {
    ...error,
    retryAfterS: Number(headers["retry-after"]) || undefined,
  });
  return refusal.status === status ? refusal : new ApiError("UNAVAILABLE");
}

/** Checked against the route's schema, since a hotel's Wi-Fi answers 200 to anything. */
function answerIn<Name extends RouteName>(name: Name, response: AxiosResponse): RouteAnswer<Name> {
  const { answer }: Route = ROUTES[name];
  if (!answer && response.status !== 204) throw new ApiError("UNAVAILABLE");
  return answer?.parse(response.data) as RouteAnswer<Name>;
}

function fileIn({ data, headers }: AxiosResponse): FileData {
  const mime = FILE_MIMES.find((known) => known === headers["content-type"]);
  if (!mime) throw new ApiError("UNAVAILABLE");
  return { mime, bytes: new Uint8Array(data) };
}

export function createBackend(
  { http, clock, device }: Adapters,
  authorize: Authorize = (request) => request(null),
): Backend {
  const exchange = <Result>(token: string | null, name: RouteName, request: Request, read: Reader<Result>) =>
    withDeadline(clock, async (signal, progressed) => {
      const route: Route = ROUTES[name];
      const config: AxiosRequestConfig = {
        method: route.method,
        url: routeUrl(name, request.params),
        params: request.query,
        // Android refuses a POST that has no body and so no content type.
        data: request.body ?? (route.method === "POST" ? {} : undefined),
        headers: { ...request.headers, ...bearer(token) },
        signal,
        validateStatus: null,
      };
      if (route.download)
        Object.assign(config, { responseType: "arraybuffer", onDownloadProgress: progressed });
      if (route.upload) {
        config.onUploadProgress = ({ progress = 0 }) => {
          progressed();
          request.onUpload?.(progress);
        };
      }
      const response = await http.request(config);
      if (response.status >= 400) throw refusalIn(response);
      return read(response);
    });

  const send = <Result>(name: RouteName, request: Request, read: Reader<Result>) =>
    authorize((token) => exchange(token, name, request, read));

  return {
    call: (name, ...[input]) => send(name, (input ?? {}) as Request, (response) => answerIn(name, response)),

    readFamily: (etag) =>
      send("family.get", { headers: etag ? { "If-None-Match": etag } : {} }, (response) =>
        response.status === 304
          ? null
          : { family: answerIn("family.get", response), etag: response.headers.etag ?? null },
      ),

    // The plain copy is made only once the request may go, and so never under the lock.
    upload: (file, onUpload) =>
      authorize(async (token) => {
        const copy = await device.plainCopies.create(file);
        const body = new FormData();
        body.append("file", copy.formPart);
        const read = (response: AxiosResponse) => answerIn("files.upload", response);
        return exchange(token, "files.upload", { body, onUpload }, read).finally(() => copy.release());
      }),

    download: (name, input) => send(name, input as Request, fileIn),
  };
}
