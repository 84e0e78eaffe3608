// Keeps Node's fetch. Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Name prefixes of the packages that are published as ES modules or with JSX.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase/firestore/',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'bible-passage-reference-parser',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'htmlparser2',
  'is-port-reachable',
  'react-native',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
];

/** Returns a `transform` that replaces the one in jest-expo's presets. */
function createTransform(platform) {
  const babelTransformer = [
    'babel-jest',
    {
      configFile: require.resolve('./jest/babel.config.js'),
      caller: {name: 'metro', bundler: 'jest', platform},
    },
  ];
  return {'\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer};
}

const NODE_PROJECT = {
  testEnvironment: 'node',
  sandboxInjectedGlobals: ['Math'],
  transform: createTransform(),
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/jest/setUpEmulators.js'],
};

const PHONE_PROJECT = {
  // Otherwise jest-expo's resolver reports the node project's snapshots as obsolete.
  testPathIgnorePatterns: ['<rootDir>/__tests__/functions/'],
  resolver: '<rootDir>/jest/resolver.js',
  transformIgnorePatterns,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/jest/setUpEmulators.js',
    '<rootDir>/jest/setUpNativeLibraries.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/setUpTestingLibrary.js'],
};

module.exports = {
  testTimeout: 180_000,
  testSequencer: '<rootDir>/jest/sequencer.js',
  // A closed Firestore connection leaves a 45 s timer that would delay the exit.
  forceExit: true,
  projects: [
    {
      ...NODE_PROJECT,
      displayName: 'node',
      resolver: '<rootDir>/jest/resolver.js',
      testMatch: [
        '<rootDir>/__tests__/{logic,functions,content,scripts}/**/*.test.js',
        '<rootDir>/__tests__/data/*/**/*.test.js',
      ],
    },
    {
      ...NODE_PROJECT,
      displayName: 'rules',
      testMatch: ['<rootDir>/__tests__/rules/**/*.test.js'],
    },
    {
      ...PHONE_PROJECT,
      displayName: 'phone',
      preset: 'jest-expo/ios',
      transform: createTransform('ios'),
      testMatch: [
        '<rootDir>/__tests__/{components,pages,navigation,platforms,services}/**/*.test.js',
        // An entity module's hooks import React Native.
        '<rootDir>/__tests__/data/*.test.js',
      ],
    },
    {
      ...PHONE_PROJECT,
      displayName: 'android',
      preset: 'jest-expo/android',
      transform: createTransform('android'),
      testMatch: ['<rootDir>/__tests__/platforms/*.test.js'],
    },
  ],
};
