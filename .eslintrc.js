const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-google-signin/google-signin',
  '@rnmapbox/maps',
  'expo-file-system',
  'expo-splash-screen',
  'react-native-background-fetch',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-nitro-sound',
  'react-native-webview',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-vision-camera',
];

// Groups use .gitignore syntax: a leading slash matches a package name only.
const DEV_IMPORTS = {
  group: ['./dev', '../**/dev'],
  message: 'The release must build with dev/ deleted.',
};
const FIREBASE_IMPORTS = {
  group: ['/firebase', '/@firebase'],
  message: 'Only data/ imports the Firebase client SDK.',
};
const PHONE_ONLY_IMPORTS = {
  group: [...PHONE_ONLY_PACKAGES, '../**/modules'],
  message: 'Only services/native/ imports a phone-only library.',
};
const SERVICE_IMPLEMENTATION_IMPORTS = {
  group: ['../**/services/native', '../**/services/browser'],
  message: 'Only an entry point imports a service implementation.',
};
const SERVER_IMPORTS = {
  group: ['/firebase-admin', '/firebase-functions', '../**/functions'],
  message:
    'The app imports only @streamside/functions/domain/<name> from the server.',
};
const IMPURE_IMPORTS = {
  group: [
    '/react',
    '/react-native',
    '/@react-*',
    '/@tanstack',
    '/expo*',
    '/firebase-*',
    'node:*',
  ],
  message: 'Pure logic has no React and no I/O.',
};
const APP_RESTRICTIONS = [
  DEV_IMPORTS,
  FIREBASE_IMPORTS,
  PHONE_ONLY_IMPORTS,
  SERVICE_IMPLEMENTATION_IMPORTS,
  SERVER_IMPORTS,
];
const VIEW_LAYERS = ['navigation', 'pages', 'components', 'styles'];
const APP_LAYERS = [...VIEW_LAYERS, 'data', 'services', 'logic'];

// Node and Chromium have these, so no test would fail on them.
const HERMES_MESSAGE = 'Hermes may lack this API on iOS or Android.';
const HERMES_RESTRICTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'navigator',
  'WebAssembly',
  'window',
];
const HERMES_RESTRICTED_SELECTORS = [
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange|throwIfAborted)$/]',
  'MemberExpression[object.name=/^(Array|Map|Object|Promise|RegExp)$/][property.name=/^(fromAsync|groupBy|try|escape)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  // Set methods.
  'CallExpression[callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  // Iterator helpers, as in `map.values().toArray()`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  // Expo's TextDecoder decodes UTF-8 only.
  'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
];

function omitRestriction(omitted) {
  return APP_RESTRICTIONS.filter((restriction) => restriction !== omitted);
}

/** Returns an override under which `files` import nothing from `layers` or `restrictions`. */
function restrictImports({
  files,
  layers = [],
  restrictions = APP_RESTRICTIONS,
}) {
  const layerRestrictions = layers.map((layer) => ({
    group: [`../**/${layer}`],
    message:
      'Imports go one way: navigation > pages > components, data > logic > functions/domain.',
  }));
  const patterns = [...restrictions, ...layerRestrictions];
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: [
    'dist/',
    '/android/',
    '/assets/bible/',
    '/ios/',
    '/coverage/',
    '/test-results/',
  ],
  reportUnusedDisableDirectives: true,
  overrides: [
    {files: ['*.cjs', '*.mjs'], parser: '@babel/eslint-parser'},
    {
      files: [
        '*.mjs',
        '{__tests__,bench,e2e,functions,jest}/**',
        'dev/functions/**',
      ],
      env: {node: true},
    },
    {files: ['jest/**'], env: {jest: true}},
    {
      files: [
        './index.js',
        './registerApp.js',
        './App.js',
        `{${APP_LAYERS},modules,functions/domain,dev/native}/**`,
      ],
      excludedFiles: ['services/browser/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...HERMES_RESTRICTED_GLOBALS.map((name) => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          ...HERMES_RESTRICTED_SELECTORS.map((selector) => ({
            selector,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    restrictImports({
      files: ['./index.js', './registerApp.js', './App.js', 'navigation/**'],
    }),
    restrictImports({
      files: ['web/**'],
      restrictions: omitRestriction(SERVICE_IMPLEMENTATION_IMPORTS),
    }),
    restrictImports({files: ['pages/**'], layers: ['navigation']}),
    restrictImports({
      files: ['{components,services,styles}/**'],
      layers: ['navigation', 'pages', 'data'],
    }),
    restrictImports({
      files: ['services/native/**', 'modules/**'],
      layers: ['navigation', 'pages', 'data'],
      restrictions: omitRestriction(PHONE_ONLY_IMPORTS),
    }),
    restrictImports({
      files: ['data/**'],
      layers: VIEW_LAYERS,
      restrictions: omitRestriction(FIREBASE_IMPORTS),
    }),
    restrictImports({
      files: ['logic/**'],
      layers: [...VIEW_LAYERS, 'data', 'services'],
      restrictions: [...APP_RESTRICTIONS, IMPURE_IMPORTS],
    }),
    restrictImports({
      files: ['functions/**'],
      layers: APP_LAYERS,
      restrictions: [DEV_IMPORTS, FIREBASE_IMPORTS],
    }),
    restrictImports({
      files: ['functions/domain/**'],
      layers: APP_LAYERS,
      restrictions: [DEV_IMPORTS, FIREBASE_IMPORTS, IMPURE_IMPORTS],
    }),
  ],
};
