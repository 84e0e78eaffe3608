const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are outside this entry's directory.
config.watchFolders = [path.resolve(__dirname, '..')];

// These variables are inlined, so a cached module can hold an earlier value.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// The books in assets/bible/ are assets, outside the JavaScript bundle.
config.resolver.assetExts.push('bible');

module.exports = config;
