import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescript } from "typescript-eslint";

const product = ["./index.tsx", "./src", "./server/src", "./domain"];
const tests = ["**/*.test.{ts,tsx}", "test/**", "server/test/**", "e2e/**"];
const layers = (...names) => names.map((name) => `./src/${name}`);

const zones = [
  { target: product, from: ["./dev", "./test", "./server/test", "./e2e", "./bench"] },
  { target: "./domain", from: ["./src", "./server"] },
  { target: "./server/src", from: "./src" },
  { target: "./src", from: "./server" },
  { target: "./src/app", from: layers("platform") },
  { target: "./src/components", from: layers("app", "platform") },
  { target: "./src/state", from: layers("app", "components", "platform", "ui") },
  { target: "./src/services", from: layers("app", "components", "state", "platform", "ui", "theme") },
  { target: "./src/platform", from: layers("app", "components", "state") },
  { target: "./src/ui", from: ["./domain", ...layers("app", "components", "state", "services", "platform")] },
];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "screens", "test-results"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      ...typescript.strict.at(-1).rules,
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    languageOptions: { parserOptions: { project: "./tsconfig.source.json" } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["domain/**", "src/services/**"],
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@expo|@react-native|node:)" }] },
      ],
    },
  },
);
