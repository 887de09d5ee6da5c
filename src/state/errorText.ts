import { ApiError } from "@domain/errors";

/** Only an `ApiError`'s message is written for a parent. */
export function errorText(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : "That did not work on this device. Check that it has free space, then try again.";
}
