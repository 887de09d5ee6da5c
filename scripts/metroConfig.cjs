const { createHash } = require("node:crypto");
const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

/** Expo's defaults, with a cache that knows the app config: the web bundle has it compiled in. */
module.exports = function metroConfig(projectRoot) {
  const { exp } = getConfig(projectRoot, { isPublicConfig: true });
  const cacheVersion = createHash("sha256").update(JSON.stringify(exp)).digest("hex");
  return { ...getDefaultConfig(projectRoot), cacheVersion };
};
