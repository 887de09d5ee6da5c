import { chromium } from "@playwright/test";
import { build } from "esbuild";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { chromiumOptions } from "../../scripts/chromium";

const { outputFiles } = await build({
  entryPoints: ["src/platform/media/media.web.ts"],
  globalName: "adapter",
  bundle: true,
  write: false,
});
const browser = await chromium.launch(chromiumOptions());
afterAll(() => browser.close());
const page = await browser.newPage();
await page.addScriptTag({ content: outputFiles[0].text });

const canvas = (width, height, background = "red") =>
  sharp({ create: { width, height, channels: 4, background } });

/** Opens the file dialog, lets `answer` deal with it, and gives the stored picture or the outcome. */
async function pick(answer) {
  const [, picked] = await Promise.all([
    page.waitForEvent("filechooser").then(answer),
    page.evaluate("adapter.media.pickFile().catch((error) => error.message)"),
  ]);
  return picked.bytes ? sharp(picked.bytes) : picked;
}

const pickBytes = (buffer) =>
  pick((dialog) => dialog.setFiles({ name: "card.jpg", mimeType: "image/jpeg", buffer }));

test("a large sideways photo is stored upright, 2000 px wide and without its tags", async () => {
  const photo = await canvas(600, 2400).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const stored = await (await pickBytes(photo)).metadata();
  expect(stored).toMatchObject({ format: "jpeg", width: 2000, height: 500 });
  expect(stored.exif).toBeUndefined();
});

test("a small transparent PNG is laid on white, and not enlarged", async () => {
  const stored = await pickBytes(await canvas(300, 200, "#00000000").png().toBuffer());
  expect(await stored.metadata()).toMatchObject({ format: "jpeg", width: 300 });
  expect((await stored.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test("a HEIC picture that the browser cannot decode is refused by name", async () => {
  expect(await pickBytes(Buffer.from("\0\0\0\x18ftypheic"))).toMatch(/HEIC.*JPEG or PNG/);
});

test("a cancelled dialog settles, and leaves nothing in the page", async () => {
  expect(await pick((dialog) => dialog.element().dispatchEvent("cancel"))).toBe("cancelled");
  expect(await page.locator("input").count()).toBe(0);
});
