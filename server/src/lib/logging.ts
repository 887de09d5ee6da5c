import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from "fastify";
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

export function createLog(stream?: LogStream): Log {
  return pino({ serializers: { err: describeError } }, stream);
}

/** Names a request by its route's pattern. Fastify's own lines would give its address and its caller. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const route = `${request.method} ${request.routeOptions.url ?? "unknown"}`;
  request.log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, "request");
  done();
}
