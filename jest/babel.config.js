// As in the phone's bundle, syntax that Hermes supports is not rewritten.
const PRESET_OPTIONS = {unstable_transformProfile: 'hermes-stable'};

module.exports = {
  presets: [['babel-preset-expo', PRESET_OPTIONS]],
  overrides: [
    {
      // A test compiles and loads only the modules of a library that it uses.
      test: /node_modules/,
      presets: [
        ['babel-preset-expo', {...PRESET_OPTIONS, lazyImports: () => true}],
      ],
    },
  ],
};
