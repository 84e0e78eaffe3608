module.exports = {
  dependencies: {
    // react-native-nitro-sound depends on it, and nothing imports it.
    '@react-native-community/slider': {platforms: {android: null, ios: null}},
  },
};
