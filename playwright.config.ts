import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium";

export default defineConfig<{ pictureWidths: number[] }>({
  testDir: "e2e",
  globalSetup: "./e2e/support/exportBundles.ts",
  fullyParallel: true,
  workers: "100%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    locale: "en-US",
    screenshot: "only-on-failure",
  },
  projects: [
    // Includes the tour of every screen, which checks each with axe at the device's own width.
    { name: "journeys" },
    {
      name: "screens",
      testDir: "e2e/screens",
      timeout: 600_000,
      use: { pictureWidths: [320, 390, 768, 1440] },
    },
  ],
});
