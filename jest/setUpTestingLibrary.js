import {cleanupAsync, configure} from '@testing-library/react-native/pure';

// findBy* and waitFor include round trips to the emulators and, with an empty
// cache, the compilation of each page that is opened for the first time.
configure({asyncUtilTimeout: 90_000});

// The automatic cleanup yields to due timers first, which would update the tree
// outside act.
afterEach(() => cleanupAsync());

// The stack navigator uses InteractionManager only if it exists, and reading
// React Native's getter logs a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: undefined,
});
