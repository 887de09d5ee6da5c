import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DatabaseError } from "pg";
import { ApiError } from "@domain/errors";
import { DatabaseUnavailable } from "../db";
import { BrokenSeal } from "./sealing";

const FOREIGN_KEY_VIOLATION = "23503";

function toRefusal(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailable || "syscall" in error) {
    return new ApiError("UNAVAILABLE", { message: "Kinflare is having trouble. Try again in a moment." });
  }
  if (error instanceof BrokenSeal) {
    return new ApiError("UNAVAILABLE", { message: "The stored copy is damaged, and cannot be opened." });
  }
  if (error instanceof DatabaseError) {
    if (error.constraint?.startsWith("member_limit")) return new ApiError("LIMIT_REACHED");
    // The session or the account went while this request was on its way.
    if (error.code === FOREIGN_KEY_VIOLATION) return new ApiError("UNAVAILABLE");
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError("TOO_LARGE", { message: "That is too much to save at once." });
  if (status === 415) return new ApiError("UNSUPPORTED_TYPE", { message: "Send the request as JSON." });
  if (status < 500) return new ApiError("INVALID_REQUEST", { message: "The request could not be read." });
  return new ApiError("INTERNAL_ERROR");
}

/** Answers any error in the API's one shape. */
export function sendRefusal(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, "request failed");
  if (refusal.retryAfterS) reply.header("retry-after", refusal.retryAfterS);
  // A client that is still uploading reads no answer until the rest of its body has been taken.
  request.raw.unpipe().resume();
  reply
    .code(refusal.status)
    .removeHeader("content-disposition")
    .removeHeader("etag")
    .header("cache-control", "no-store")
    .type("application/json")
    .send(refusal.toBody());
}
