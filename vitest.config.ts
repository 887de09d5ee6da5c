import { configDefaults, defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ["**/*.test.ts"],
    exclude: [...configDefaults.exclude, "e2e/**"],
    setupFiles: ["test/seedProperties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
