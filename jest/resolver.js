const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// uuid is a dependency of firebase-admin.
const NODE_PACKAGE_PATTERN =
  /^(@firebase|firebase(-admin|-functions)?|uuid)(\/|$)/;
const NODE_CONDITIONS = ['node', 'require', 'default'];

/** Resolves Firebase to its Node build, which can reach the emulators from Jest. */
module.exports = function resolveModule(request, options) {
  const conditions = NODE_PACKAGE_PATTERN.test(request)
    ? NODE_CONDITIONS
    : options.conditions;
  return resolveReactNativeModule(request, {...options, conditions});
};
