import {act} from '@testing-library/react-native';
import {disableNetwork, enableNetwork} from 'firebase/firestore';

/** Disconnects `services` before a launch. The fake network alone does not stop Firestore's listeners. */
export async function disconnectPhone({network, backend}) {
  network.setIsOnline(false);
  await disableNetwork(backend.firestore);
}

export async function reconnectPhone({network, backend}) {
  act(() => network.setIsOnline(true));
  await act(() => enableNetwork(backend.firestore));
}
