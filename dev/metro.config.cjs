/* global __dirname */
const { resolve } = require("node:path");

const config = require("../scripts/metroConfig.cjs")(__dirname);

// The app lies outside this project, where Metro would otherwise neither find it nor see an edit.
config.watchFolders.push(...["src", "domain", "assets"].map((folder) => resolve(__dirname, "..", folder)));

module.exports = config;
