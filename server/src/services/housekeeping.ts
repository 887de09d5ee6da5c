import { HOUR_MS, MINUTE_MS } from "@domain/clock";
import { DELETION_GRACE_MS, UNUSED_FILE_LIFE_MS } from "@domain/limits";
import type { Basics } from "../context";
import { type Routine, startRoutine } from "../lib/timing";
import { eraseAccounts } from "../queries/accounts";
import { failSendsBefore } from "../queries/assistantActions";
import { deleteExpiredCalls } from "../queries/calls";
import { deleteChallengesBefore } from "../queries/challenges";
import { deleteUnusedFiles } from "../queries/files";
import { deleteReceiptsBefore } from "../queries/outbox";
import { deleteExpiredSessions } from "../queries/sessions";
import { removeStrayFiles } from "./sealedFiles";

/** Longer than every timeout on a send's way, so its server must have died. */
const ABANDONED_SEND_MS = 10 * MINUTE_MS;

/** Removes what has had its time. Every step is safe for several servers to run at once. */
export function startHousekeeping(context: Basics): Routine {
  const { pool, clock, log } = context;

  async function sweep() {
    const now = clock.now();
    await eraseAccounts(pool, now - DELETION_GRACE_MS);
    await deleteUnusedFiles(pool, now - UNUSED_FILE_LIFE_MS);
    await removeStrayFiles(context);
    await deleteExpiredSessions(pool, now);
    await deleteExpiredCalls(pool, now);
    await deleteChallengesBefore(pool, now - HOUR_MS);
    await deleteReceiptsBefore(pool, now - HOUR_MS);
    await failSendsBefore(
      pool,
      now - ABANDONED_SEND_MS,
      "The send was interrupted, and may not have arrived.",
    );
  }

  return startRoutine(clock, MINUTE_MS, sweep, (err) => log.warn({ err }, "housekeeping failed"));
}
