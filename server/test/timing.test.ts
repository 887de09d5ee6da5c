import { expect, onTestFinished, test, vi } from "vitest";
import { SECOND_MS } from "@domain/clock";
import { createManualClock } from "../../test/manualClock";
import { startRoutine } from "../src/lib/timing";

test("a routine whose work throws synchronously reports each error and stays scheduled", async () => {
  const clock = createManualClock();
  const onError = vi.fn();
  const throwError = () => {
    throw new Error("synchronous failure");
  };
  onTestFinished(startRoutine(clock, SECOND_MS, throwError, onError).stop);

  await clock.advance(SECOND_MS);

  expect(onError).toHaveBeenCalledTimes(2);
});
