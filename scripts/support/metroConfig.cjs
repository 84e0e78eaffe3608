const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

/** Returns Metro's configuration for the entry point in `entryDirectory`. */
function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);

  // The app's source and node_modules can be outside `entryDirectory`.
  config.watchFolders = [path.resolve(__dirname, '../..')];

  // The books in assets/bible/ are assets, outside the JavaScript bundle.
  config.resolver.assetExts.push('bible');

  // A module is evaluated on its first use, not when the app starts.
  config.transformer.getTransformOptions = async () => ({
    transform: {experimentalImportSupport: true, inlineRequires: true},
  });

  return config;
}

module.exports = {createMetroConfig};
