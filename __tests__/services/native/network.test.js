import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from '../../../services/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

test('createNetwork disables the reachability probe', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  {isConnected: true, expected: true},
  {isConnected: null, expected: true},
  {isConnected: false, expected: false},
])(
  'getIsOnline returns $expected when isConnected is $isConnected',
  ({isConnected, expected}) => {
    const network = createNetwork();

    // Without the probe, isInternetReachable is always false on iOS.
    emitNetworkState({isConnected, isInternetReachable: false});

    expect(network.getIsOnline()).toBe(expected);
  },
);

test('a listener is called only when isOnline changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  emitNetworkState({type: 'none', isConnected: false});
  emitNetworkState({type: 'cellular', isConnected: true});
  emitNetworkState({type: 'wifi', isConnected: true});

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a listener is not called after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);

  unsubscribe();
  emitNetworkState({isConnected: false});

  expect(listener).not.toHaveBeenCalled();
});
