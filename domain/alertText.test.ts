import fc from "fast-check";
import { expect, test } from "vitest";
import { ALERT_KINDS, alertStatus } from "./alert";
import { alertText, mapUrl, messageRoom } from "./alertText";
import { shorten } from "./shorten";
import { singleLine } from "./text";

const ADA = { name: "Ada Okafor", phone: null };
const HELP = { message: "I need help, my location:", lat: 47.71234, lng: 9.01234 };
const LINK = "https://www.google.com/maps/search/?api=1&query=47.71234,9.01234";
const between = (min, max) => fc.double({ min, max, noNaN: true });
const degrees = (limit) =>
  fc.oneof(
    between(-limit, limit),
    fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((n) => n / 1e7),
  );

test.each([
  [{ fixAgeS: 120, waitedS: 59 }, `Ada Okafor: I need help, my location: ${LINK}`],
  [{ fixAgeS: 4 * 86_400 }, `Ada Okafor: I need help, my location: (approximate, 4 days old) ${LINK}`],
  [
    { approximate: true, waitedS: 1500 },
    `Ada Okafor: I need help, my location: (approximate; raised 25 min ago) ${LINK}`,
  ],
  [
    { lat: null, lng: null, message: " \n" },
    "Ada Okafor: I need help, my location: (location not available)",
  ],
  [{ kind: "practice", message: "Help!" }, `PRACTICE, not an emergency. Ada Okafor: Help! ${LINK}`],
])("%j is worded in plain ASCII", (content, text) => {
  expect(alertText(ADA, { ...HELP, ...content })).toBe(text);
});

test("every place on earth has a link with decimal points and no exponent, true to 10 cm", () => {
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const [, shownLat, shownLng] = /query=(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/.exec(mapUrl({ lat, lng }));
      expect(Math.max(Math.abs(shownLat - lat), Math.abs(shownLng - lng))).toBeLessThan(1e-6);
    }),
    {
      examples: [
        [0, 0],
        [1e-7, -1e-6],
      ],
    },
  );
});

test("any text is at most 320 characters, and only its message is ever shortened", () => {
  const name = fc
    .array(fc.constantFrom(..."a李😀"), { minLength: 1, maxLength: 60, size: "max" })
    .map((letters) => letters.join(""));
  const content = fc.record({
    kind: fc.constantFrom(...ALERT_KINDS),
    message: fc.string({ unit: "grapheme", maxLength: 300, size: "max" }),
    lat: degrees(90),
    lng: degrees(180),
    fixAgeS: fc.nat(),
    waitedS: fc.nat(),
  });
  fc.assert(
    fc.property(name, content, (name, content) => {
      const sender = { name, phone: "+123456789012345" };
      const text = alertText(sender, content);
      const message = singleLine(content.message);
      expect(text.length).toBeLessThanOrEqual(320);
      expect(
        text.isWellFormed() &&
          text.includes(`${name} (call ${sender.phone})`) &&
          text.endsWith(mapUrl(content)),
      ).toBe(true);
      if (message.length <= messageRoom(sender, content)) expect(text).toContain(message);
    }),
  );
});

test("a message is cut between whole characters", () => {
  expect(shorten("Hi 👨‍👩‍👧‍👦👨‍👩‍👧‍👦", 24)).toBe("Hi 👨‍👩‍👧‍👦...");
  expect(shorten("🇩🇪🇫🇷🇬🇧", 9)).toBe("🇩🇪...");
});

test.each([
  ["delivered delivered", "sent"],
  ["delivered failed", "partial"],
  ["failed failed", "failed"],
  ["failed pending", "sending"],
])("deliveries that are %s make an alert %s", (statuses, expected) => {
  expect(alertStatus(statuses.split(" ").map((status) => ({ status })))).toBe(expected);
});
