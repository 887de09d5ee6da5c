import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_MS } from "./clock";
import { daysOfAccessLeft, MEMBERSHIP_STATUSES, membershipAt, startTrial, withStatus } from "./membership";

test("a trial lasts 30 days", () => {
  const at = (now) => [membershipAt(startTrial(0), now).status, daysOfAccessLeft(startTrial(0), now)];
  expect([0, 30 * DAY_MS - 1, 30 * DAY_MS].map(at)).toEqual([
    ["trial", 30],
    ["trial", 1],
    ["expired", 0],
  ]);
});

test.each([
  ["active", ["active", "past_due", "past_due", "expired"]],
  ["past_due", ["past_due", "past_due", "past_due", "expired"]],
  ["canceled", ["canceled", "expired", "expired", "expired"]],
])("around its period's end and seven days on, %s is %j", (status, statuses) => {
  const until = 100 * DAY_MS;
  const membership = withStatus(startTrial(0), { status, until }, 0);
  expect(
    [-1, 0, 7 * DAY_MS - 1, 7 * DAY_MS].map((ms) => membershipAt(membership, until + ms).status),
  ).toEqual(statuses);
});

test("a status set without a date is true at once, whatever came before", () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...MEMBERSHIP_STATUSES), fc.nat(500))), (steps) => {
      let membership = startTrial(0);
      for (const [status, day] of steps) {
        membership = withStatus(membership, { status }, day * DAY_MS);
        expect(membershipAt(membership, day * DAY_MS).status).toBe(status);
      }
    }),
  );
});

test("a new trial has 30 days left on a client whose clock lags by 200 ms", () => {
  expect(daysOfAccessLeft(startTrial(0), -200)).toBe(30);
});
