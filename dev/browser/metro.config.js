const {createMetroConfig} = require('../../scripts/support/metroConfig.cjs');

module.exports = createMetroConfig(__dirname);
