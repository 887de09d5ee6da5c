import type { Readable } from "node:stream";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { ParsedInput, RouteAnswer, RouteName, ROUTES } from "@domain/routes";
import type { Assistant, Holder } from "../queries/sessions";

/** Who the guard has let through, for each level of access. */
export interface Callers {
  public: null;
  signedIn: Holder | Assistant;
  holder: Holder;
  unlocked: Holder;
  staff: Assistant;
}

export interface Download {
  name: string;
  mime: string;
  sizeBytes: number;
  content: Readable | Buffer;
}

/** A handler's answer when the caller's ETag is current. */
export const UNCHANGED = Symbol("unchanged");

/** Only `family.get` may return JSON text. Its handler sets the content type. */
type SerializedJson<Name extends RouteName> = Name extends "family.get" ? string : never;

type Routes = typeof ROUTES;

export type Incoming<Name extends RouteName> = ParsedInput<Name> & {
  caller: Callers[Routes[Name]["access"]];
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<Name extends RouteName> = Routes[Name] extends { download: true }
  ? Promise<Download>
  : Routes[Name] extends { answer: unknown }
    ? Promise<RouteAnswer<Name> | SerializedJson<Name> | typeof UNCHANGED>
    : Promise<void>;

/** The handlers of every route whose name starts with `Prefix`. */
export type Handlers<Prefix extends string = ""> = {
  [Name in Extract<RouteName, `${Prefix}${string}`>]: (incoming: Incoming<Name>) => Answer<Name>;
};
