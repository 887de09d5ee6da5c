import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE_MS } from "./clock";
import { countWrongTries, newPin, NO_WRONG_TRIES, pin, tryRefusal, wrongPinRefusal } from "./pin";

test("0482 is a PIN, in any keyboard's digits, and 482 is not", () => {
  expect(["0482", "٠٤٨٢", " 0482"].map((typed) => newPin.parse(typed))).toEqual(["0482", "0482", "0482"]);
  expect(["482", 482, "0482911", "04a2"].filter((typed) => pin.safeParse(typed).success)).toEqual([]);
});

test.each(["0000", "777777", "1234", "456789", "4321", "3210", "7890"])(
  "%s is too easy to be a new PIN",
  (typed) => {
    expect(newPin.safeParse(typed).error.issues[0].message).toContain("too easy");
  },
);

test("four wrong entries, a restart and one more are a five-minute lockout", () => {
  const stored = JSON.stringify(countWrongTries(NO_WRONG_TRIES, 0, 4));
  expect(wrongPinRefusal(JSON.parse(stored), 0).message).toBe("That PIN is wrong. 1 try left.");
  const tries = countWrongTries(JSON.parse(stored), 0);
  expect(tryRefusal(tries, 5 * MINUTE_MS - 1)).toMatchObject({ code: "PIN_LOCKOUT", retryAfterS: 1 });
  expect(tryRefusal(tries, 5 * MINUTE_MS)).toBeNull();
});

test("however the clock is moved, there are never more than ten tries", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 40, maxLength: 40 }), (times) => {
      let tries = NO_WRONG_TRIES;
      const allowed = times.filter((now) => !tryRefusal(tries, now) && (tries = countWrongTries(tries, now)));
      expect(allowed.length).toBeGreaterThanOrEqual(5);
      expect(allowed.length).toBeLessThanOrEqual(10);
    }),
  );
});
