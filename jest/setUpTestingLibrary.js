import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

// findBy* and waitFor include round trips to the emulators.
configure({asyncUtilTimeout: 10_000});

// react-query notifies components from a timer, outside any test's act scope.
notifyManager.setNotifyFunction((notify) => {
  act(notify);
});

// The stack navigator uses InteractionManager only if it exists, and reading
// React Native's getter logs a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: undefined,
});
