const {createMetroConfig} = require('../scripts/support/metroConfig.cjs');

const config = createMetroConfig(__dirname);

// These variables are inlined, so a cached module can hold an earlier value.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
