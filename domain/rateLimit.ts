import { SECOND_MS } from "./clock";
import { ApiError } from "./errors";

interface Rate {
  limit: number;
  periodMs: number;
  message?: string;
}

/** Refuses one more if `limit` of the earlier ones fall in the last period, and says when there is room. */
export function requireWithinRate(
  earlier: { createdAt: string }[],
  { limit, periodMs, message }: Rate,
  now: number,
): void {
  const waits = earlier.map(({ createdAt }) => Date.parse(createdAt) + periodMs - now).sort((a, b) => b - a);
  const waitMs = waits[limit - 1] ?? 0;
  if (waitMs > 0) throw new ApiError("RATE_LIMITED", { message, retryAfterS: Math.ceil(waitMs / SECOND_MS) });
}
