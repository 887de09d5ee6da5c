import { z } from "zod";
import {
  accountFields,
  accountSchema,
  backupFields,
  challengeSchema,
  CLIENTS,
  codeAnswerFields,
  sessionSchema,
  signedInDeviceSchema,
  signedInSchema,
  signInFields,
  signUpFields,
} from "./account";
import { alertFields, alertSchema } from "./alert";
import {
  assistantActionSchema,
  assistantCodeSchema,
  callFields,
  callSchema,
  consoleDocumentSchema,
  sendFields,
} from "./assistant";
import { familySchema } from "./family";
import { id, line, listOf, stamp } from "./fields";
import { membershipSchema } from "./membership";
import { newPin, pin } from "./pin";
import { FILE_MIMES, type RecordKind, RECORDS } from "./records";

export const API_PREFIX = "/v1";

/**
 * - `signedIn`: any session, a holder's or staff's
 * - `holder`: a holder's session, even locked
 * - `unlocked`: a holder's session that has presented the PIN
 */
export type Access = "public" | "signedIn" | "holder" | "unlocked" | "staff";

interface RouteShape {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON answer. With neither this nor `download`, the answer is an empty 204. */
  answer?: z.ZodType;
  /** The body is multipart, with one field named `file`. */
  upload?: true;
  /** The answer is a file. */
  download?: true;
  /** Refused with MEMBERSHIP_EXPIRED once the membership has ended. */
  needsMembership?: boolean;
}

export interface Route extends RouteShape {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  access: Access;
  summary: string;
}

function route<Level extends Access, Shape extends RouteShape>(
  address: `${Route["method"]} /${string}`,
  access: Level,
  summary: string,
  shape: Shape,
): Omit<Route, keyof RouteShape> & { access: Level } & Shape {
  const [method, path] = address.split(" ") as [Route["method"], string];
  return { method, path, access, summary, ...shape };
}

const byId = z.object({ id });
const byKey = z.object({ key: id });
const pinVersion = z.object({ pinVersion: z.int() });

function recordRoutes<
  Kind extends RecordKind,
  Edit extends z.ZodType,
  Summary extends z.ZodType,
  Full extends z.ZodType,
>(
  kind: Kind,
  { path, edit, summary, full }: { path: `/${string}`; edit: Edit; summary: Summary; full: Full },
) {
  const verbs = {
    list: route(`GET ${path}`, "unlocked", "List the records, without their secrets", {
      answer: listOf(summary),
    }),
    get: route(`GET ${path}/:id`, "unlocked", "Read one record in full", { params: byId, answer: full }),
    put: route(`PUT ${path}/:id`, "unlocked", "Save a record, unless a later change stands", {
      params: byId,
      body: edit,
      answer: z.object({ applied: z.boolean(), overwrote: z.boolean(), record: z.nullable(full) }),
      needsMembership: true,
    }),
    delete: route(`DELETE ${path}/:id`, "unlocked", "Delete a record, unless a later change stands", {
      params: byId,
      query: z.object({ updatedAt: stamp.optional() }),
      answer: z.object({ applied: z.boolean() }),
      // Nobody should have to pay to stop their location going to someone.
      needsMembership: kind !== "contacts",
    }),
  };
  return Object.fromEntries(Object.entries(verbs).map(([verb, entry]) => [`${kind}.${verb}`, entry])) as {
    [Verb in keyof typeof verbs as `${Kind}.${Verb}`]: (typeof verbs)[Verb];
  };
}

/** The whole API. It drives the server's validation and guards, the app's client and the OpenAPI file. */
export const ROUTES = {
  health: route("GET /health", "public", "Check that the database answers", {
    answer: z.object({ status: z.literal("ok") }),
  }),

  "auth.signUp": route("POST /auth/signup", "public", "Email a code that creates an account", {
    body: signUpFields,
    answer: challengeSchema,
  }),
  "auth.signIn": route("POST /auth/signin", "public", "Send a sign-in code", {
    body: signInFields,
    answer: challengeSchema,
  }),
  "auth.verify": route("POST /auth/verify", "public", "Exchange a code for a locked session", {
    body: codeAnswerFields.extend({ client: z.enum(CLIENTS), deviceName: line(120) }),
    answer: signedInSchema,
  }),
  "auth.signOut": route("POST /auth/signout", "signedIn", "End this session", {}),

  "session.get": route("GET /session", "holder", "Read what a locked session may know", {
    answer: sessionSchema,
  }),
  "sessions.list": route("GET /sessions", "unlocked", "List the signed-in devices", {
    answer: listOf(signedInDeviceSchema),
  }),
  "sessions.delete": route("DELETE /sessions/:id", "unlocked", "Sign a device out", { params: byId }),

  "pin.set": route("PUT /pin", "holder", "Set the first PIN, or change it", {
    body: z.object({ pin: newPin, currentPin: pin.nullish() }),
    answer: pinVersion,
  }),
  "pin.unlock": route("POST /pin/unlock", "holder", "Present the PIN", {
    body: z.object({ pin, pinVersion: z.int32().nullish(), offlineFailures: z.int32().min(0).nullish() }),
    answer: pinVersion,
  }),
  "pin.reset": route("POST /pin/reset", "holder", "Replace a forgotten PIN, just after signing in by email", {
    body: z.object({ pin: newPin }),
    answer: pinVersion,
  }),
  "pin.undoReset": route("POST /pin/undo-reset", "holder", "Restore the PIN from before a reset", {
    body: z.object({ pin }),
    answer: pinVersion,
  }),
  "pin.lock": route("POST /pin/lock", "holder", "Lock this session", {}),

  "alerts.send": route("POST /alerts", "holder", "Send an alert; a repeat sends only what is missing", {
    body: alertFields,
    answer: alertSchema,
  }),
  "alerts.get": route("GET /alerts/:id", "holder", "Read an alert; while locked, only this session's", {
    params: byId,
    answer: alertSchema,
  }),
  "alerts.list": route("GET /alerts", "unlocked", "List recent alerts, newest first", {
    answer: listOf(alertSchema),
  }),

  "family.get": route("GET /family", "unlocked", "Read the whole family; 304 for a current ETag", {
    answer: familySchema,
  }),
  ...recordRoutes("members", RECORDS.members),
  ...recordRoutes("healthItems", RECORDS.healthItems),
  ...recordRoutes("contacts", RECORDS.contacts),
  ...recordRoutes("documents", RECORDS.documents),
  ...recordRoutes("passwords", RECORDS.passwords),

  "files.upload": route("POST /files", "unlocked", "Store a JPEG, PNG or PDF of at most 15 MB", {
    upload: true,
    answer: z.object({ fileKey: id, mime: z.enum(FILE_MIMES), sizeBytes: z.int() }),
    needsMembership: true,
  }),
  "files.get": route("GET /files/:key", "unlocked", "Read a file as it was uploaded", {
    params: byKey,
    download: true,
  }),
  "files.preview": route("GET /files/:key/preview", "unlocked", "Read a small JPEG of a picture", {
    params: byKey,
    download: true,
  }),
  "export.get": route("GET /export", "unlocked", "Download everything as a ZIP", {
    query: z.object({ includeSecrets: z.stringbool().optional() }),
    download: true,
  }),

  "membership.get": route("GET /membership", "unlocked", "Read the membership", { answer: membershipSchema }),
  "account.put": route("PUT /account", "unlocked", "Change the holder's details", {
    body: accountFields,
    answer: accountSchema,
  }),
  "backup.request": route("POST /account/backup", "unlocked", "Send a code to a new backup address", {
    body: backupFields,
    answer: challengeSchema,
  }),
  "backup.verify": route("POST /account/backup/verify", "unlocked", "Confirm the backup address", {
    body: codeAnswerFields,
    answer: accountSchema,
  }),
  "backup.delete": route("DELETE /account/backup", "unlocked", "Remove the backup address", {
    answer: accountSchema,
  }),
  "deletion.request": route("POST /account/deletion", "unlocked", "Erase the account in 7 days", {
    body: z.object({ pin }),
    answer: accountSchema,
  }),
  "deletion.cancel": route("DELETE /account/deletion", "unlocked", "Keep the account", {
    answer: accountSchema,
  }),

  "assistant.code": route("POST /assistant/code", "unlocked", "Make a verbal code, voiding the last one", {
    answer: assistantCodeSchema,
    needsMembership: true,
  }),
  "assistant.actions": route("GET /assistant/actions", "unlocked", "List what assistants did, newest first", {
    answer: listOf(assistantActionSchema).extend({ hasUsableCode: z.boolean() }),
  }),

  "console.session": route("GET /console/session", "staff", "Read who is signed in, and their open call", {
    answer: z.object({
      email: z.string(),
      call: callSchema.nullable(),
      sends: z.array(assistantActionSchema),
    }),
  }),
  "console.openCall": route("POST /console/calls", "staff", "Open a caller's locker for 30 minutes", {
    body: callFields,
    answer: callSchema,
  }),
  "console.documents": route("GET /console/calls/:id/documents", "staff", "List the caller's documents", {
    params: byId,
    answer: listOf(consoleDocumentSchema),
  }),
  "console.file": route("GET /console/calls/:id/files/:key", "staff", "View one of the caller's files", {
    params: byId.extend(byKey.shape),
    download: true,
  }),
  "console.send": route(
    "POST /console/calls/:id/sends",
    "staff",
    "Email or fax documents; a repeat sends nothing",
    {
      params: byId,
      body: sendFields,
      answer: assistantActionSchema,
    },
  ),
  "console.endCall": route("DELETE /console/calls/:id", "staff", "End access to the locker", {
    params: byId,
  }),
} satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

type Routes = typeof ROUTES;
type RequestPart<Name extends RouteName> = keyof Routes[Name] & ("params" | "query" | "body");

/** What a client passes to a route. */
export type RouteInput<Name extends RouteName> = { [Part in RequestPart<Name>]: z.input<Routes[Name][Part]> };
/** The same, as a handler gets it after validation. */
export type ParsedInput<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<Routes[Name][Part]>;
};
export type RouteAnswer<Name extends RouteName> = Routes[Name] extends { answer: infer Schema }
  ? z.output<Schema>
  : undefined;

export function routeUrl(name: RouteName, params: Record<string, string> = {}): string {
  return (
    API_PREFIX +
    ROUTES[name].path.replace(/:(\w+)/g, (_match, key: string) => encodeURIComponent(params[key] ?? ""))
  );
}
