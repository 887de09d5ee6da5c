import fc from "fast-check";
import { expect, test } from "vitest";
import { toInstant } from "./clock";
import { deleteWins, judgePut } from "./latestWins";

const NOW = 1000;

function replay(changes) {
  const history = { record: null, deletedAt: null };
  for (const { at, name } of changes) {
    const updatedAt = toInstant(at);
    if (name) {
      if (judgePut(history, { name, updatedAt }, NOW).applied) history.record = { name, updatedAt };
    } else if (deleteWins(history.record ? [history.record] : [], updatedAt)) {
      history.record = null;
      if (!(history.deletedAt > updatedAt)) history.deletedAt = updatedAt;
    }
  }
  return history.record?.name ?? null;
}

test("edits and deletes end at the latest one, in whatever order and however often they arrive", () => {
  const change = fc.record({ at: fc.nat(NOW), name: fc.constantFrom(null, "A", "B", "C") });
  const arrivals = fc
    .uniqueArray(change, { minLength: 1, selector: ({ at }) => at })
    .chain((changes) => fc.shuffledSubarray([...changes, ...changes], { minLength: 2 * changes.length }));
  fc.assert(
    fc.property(arrivals, (changes) => {
      expect(replay(changes)).toBe(changes.toSorted((a, b) => b.at - a.at)[0].name);
    }),
  );
});

test("a delete wins a tie, and a stamp from the future counts as now", () => {
  expect(
    replay([
      { at: 5, name: null },
      { at: 5, name: "A" },
    ]),
  ).toBeNull();
  expect(
    replay([
      { at: 5, name: "A" },
      { at: 5, name: null },
    ]),
  ).toBeNull();
  expect(judgePut({ record: null, deletedAt: null }, { updatedAt: toInstant(9e12) }, NOW).updatedAt).toBe(
    toInstant(NOW),
  );
});
