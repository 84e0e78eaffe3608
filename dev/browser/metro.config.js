const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are outside this entry's directory.
config.watchFolders = [path.resolve(__dirname, '../..')];

// The books in assets/bible/ are assets, outside the JavaScript bundle.
config.resolver.assetExts.push('bible');

module.exports = config;
