/* global __filename */
const tsx = require("tsx/cjs/api");

module.exports = tsx.require("../app.config.ts", __filename).default;
