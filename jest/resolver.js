const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// uuid is a dependency of firebase-admin.
const NODE_PACKAGE_PATTERN =
  /^(@firebase|firebase(-admin|-functions)?|uuid)(\/|$)/;

function getConditions(request, defaultConditions) {
  // Firestore's Node build uses gRPC, whose stream the emulator corrupts when a
  // client has several listeners (firebase/firebase-tools#8654).
  if (request === '@firebase/firestore') {
    return ['react-native'];
  }
  return NODE_PACKAGE_PATTERN.test(request)
    ? ['node', 'require', 'default']
    : defaultConditions;
}

/** Resolves Firestore to the phone's build, and the rest of Firebase to Node's. */
module.exports = function resolveModule(request, options) {
  const conditions = getConditions(request, options.conditions);
  return resolveReactNativeModule(request, {...options, conditions});
};
