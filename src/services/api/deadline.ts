import { type Clock, SECOND_MS } from "@domain/clock";
import { ApiError } from "@domain/errors";

export const CALL_TIMEOUT_MS = 15 * SECOND_MS;

/** Gives up after 15 s without a sign of life. A transfer that keeps calling `progressed` may take any time. */
export async function withDeadline<Result>(
  clock: Clock,
  run: (signal: AbortSignal, progressed: () => void) => Promise<Result>,
  controller = new AbortController(),
): Promise<Result> {
  const startTimer = () => clock.after(CALL_TIMEOUT_MS, () => controller.abort());
  let cancelTimer = startTimer();
  try {
    return await run(controller.signal, () => {
      cancelTimer();
      cancelTimer = startTimer();
    });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("UNAVAILABLE");
  } finally {
    cancelTimer();
  }
}

/** Resolves when the work ends or the time is up, whichever comes first. The work goes on either way. */
export function waitAtMost(clock: Clock, limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.after(limitMs, resolve);
    const finish = () => {
      cancelTimer();
      resolve();
    };
    work.then(finish, finish);
  });
}
