import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "../support/fixtures";

const HEIGHTS = { 320: 568, 390: 844, 768: 1024, 1440: 900 };
const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function settle(page) {
  await page.waitForFunction(
    () => document.fonts.status === "loaded" && [...document.images].every((image) => image.complete),
  );
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Text that reaches past either side of the window. */
function findClippedText() {
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);
}

async function check(page, name) {
  await settle(page);
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).setLegacyMode().analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(findClippedText), name).toEqual([]);
}

export const test = base.extend({
  pictureWidths: [[], { option: true }],

  /** Checks what a user sees now. Under `npm run screens` it does so at every width, and saves pictures. */
  stop: ({ pictureWidths }, provide) =>
    provide(async ({ page }, name) => {
      if (pictureWidths.length === 0) return check(page, name);
      const ownSize = page.viewportSize();
      for (const width of pictureWidths) {
        await page.setViewportSize({ width, height: HEIGHTS[width] });
        await check(page, `${name} at ${width} px`);
        await page.screenshot({ path: `screens/${width}/${name}.png` });
      }
      await page.setViewportSize(ownSize);
      await settle(page);
    }),
});
