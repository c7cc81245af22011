const appConfig = require('../../apps/mobile/metro.config.js');

// A debug build requests `index` from Metro's project root, so this directory's entry point is the one that it runs.
module.exports = { ...appConfig, projectRoot: __dirname };
