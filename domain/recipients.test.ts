import fc from "fast-check";
import { expect, test } from "vitest";
import { countDefaultRecipients, groupPeople, planDeliveries, planRepeatDeliveries } from "./recipients";

const channels = ["sms", "email"];
const listed = (...entries) =>
  entries.map((entry, index) => ({ id: `${index}`, phone: null, email: null, alertDefault: true, ...entry }));
const addresses = (planned) => planned.map(({ address }) => address);

test("a grandmother listed three times is one person, and a couple with one mailbox is two", () => {
  expect(groupPeople(listed({ phone: "+1" }, { phone: "+1", email: "g@x" }, { email: "g@x" }))).toHaveLength(
    1,
  );
  const couple = listed({ phone: "+1", email: "us@x" }, { phone: "+2", email: "us@x" });
  expect(groupPeople(couple)).toHaveLength(2);
  expect(addresses(planDeliveries(couple, { channels }))).toEqual(["+1", "us@x", "+2"]);
});

test("the ten places go to flagged people whom the channels reach", () => {
  const eleven = Array.from({ length: 11 }, (_, index) => ({ phone: `+${index}` }));
  const contacts = listed({ phone: "+99", alertDefault: false }, { email: "only@x" }, ...eleven);
  expect(countDefaultRecipients(contacts)).toBe(10);
  expect(addresses(planDeliveries(contacts, { channels: ["sms"] }))).toEqual(
    eleven.slice(0, 10).map(({ phone }) => phone),
  );
});

test("however chosen contacts overlap, each of their addresses gets exactly one message and nobody else any", () => {
  const entry = fc
    .record({
      phone: fc.constantFrom(null, "+1", "+2", "+3"),
      email: fc.constantFrom(null, "a@x", "b@x", "c@x"),
      chosen: fc.boolean(),
    })
    .filter(({ phone, email }) => Boolean(phone || email));
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 10 }), (entries) => {
      const contacts = listed(...entries);
      const chosen = contacts.filter((contact) => contact.chosen);
      const plan = () => planDeliveries(contacts, { channels, contactIds: chosen.map(({ id }) => id) });
      if (chosen.length === 0) return void expect(plan).toThrow("Nobody can be reached");
      const wanted = new Set(chosen.flatMap(({ phone, email }) => [phone, email]).filter(Boolean));
      expect(addresses(plan()).sort()).toEqual([...wanted].sort());
    }),
  );
});

test("repeats add at most 40 addresses to an alert, however often a number changes", () => {
  const deliveries = planDeliveries(listed({ phone: "+0" }), { channels });
  for (let index = 1; index < 100; index++) {
    deliveries.push(...planRepeatDeliveries(listed({ phone: `+${index}` }), channels, deliveries));
  }
  expect(deliveries).toHaveLength(40);
});
