import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { type DestinationStream, pino } from "pino";

export type Log = FastifyBaseLogger;
export type LogStream = DestinationStream;

// An error's message may quote a row, an address or a request. Its kind, code and place do not.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as Error & Record<string, unknown>;
  const afterMessage = error.stack?.split("\n").slice(error.message.split("\n").length);
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    at: afterMessage?.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** JSON lines that name a request by its route's pattern, never by its address, caller or body. */
export function createLog(stream?: LogStream): Log {
  const serializers = {
    err: describeError,
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
  };
  return pino({ serializers }, stream);
}
