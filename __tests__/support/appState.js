import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

const listeners = new Set();

/** Makes React Native's mock of `AppState` keep its listeners for `setAppState`. */
export function trackAppStateListeners() {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
}

export function setAppState(state) {
  return act(async () => [...listeners].forEach((listener) => listener(state)));
}
