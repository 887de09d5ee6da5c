import { expect, test } from "vitest";
import { webLink } from "./webLink";

test.each([
  [" portal.example.org/login ", "https://portal.example.org/login"],
  ["example.org:8443/a", "https://example.org:8443/a"],
  ["Http://example.org", "http://example.org"],
  ["javascript:alert(1)", null],
  ["java\u200bscript:alert(1)", null],
  ["data:text/html,x", null],
  ["ask the school", null],
])("%j opens %s", (typed, link) => {
  expect(webLink(typed)).toBe(link);
});
