/* global __dirname */
module.exports = require("./scripts/metroConfig.cjs")(__dirname);
