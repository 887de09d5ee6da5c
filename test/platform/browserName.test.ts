import { expect, test } from "vitest";
import { describeBrowser } from "@/platform/browserName";

test.each([
  ["Chrome on Windows", "(Windows NT 10.0; Win64; x64) AppleWebKit/537.36 Chrome/140.0.0.0 Safari/537.36"],
  ["Edge on Windows", "(Windows NT 10.0; Win64; x64) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0"],
  ["Safari on Mac", "(Macintosh; Intel Mac OS X 10_15_7) Version/18.0 Safari/605.1.15"],
  ["Chrome on iPhone", "(iPhone; CPU iPhone OS 18_0 like Mac OS X) CriOS/140.0 Mobile/15E148 Safari/604.1"],
  ["Chrome on Android", "(Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36"],
  ["Firefox on Linux", "(X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0"],
  ["A browser", ""],
])("the list of devices shows %s", (name, userAgent) => {
  expect(describeBrowser(`Mozilla/5.0 ${userAgent}`)).toBe(name);
});
