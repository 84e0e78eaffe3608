const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The books in assets/bible/ are assets, outside the JavaScript bundle.
config.resolver.assetExts.push('bible');

module.exports = config;
