import NetInfo from '@react-native-community/netinfo';

/** Returns the network service. It reports online until NetInfo reports otherwise. */
export function createNetwork() {
  const listeners = new Set();
  let isOnline = true;

  // NetInfo's default reachability probe polls a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    // isConnected is null while the connection state is unknown.
    const nextIsOnline = isConnected !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    }
  });

  return {
    getIsOnline: () => isOnline,

    /** Calls `listener(isOnline)` on each change. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
