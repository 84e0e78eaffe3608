import {indexedDBLocalPersistence} from 'firebase/auth';

import {createBackend} from './createBackend';

export function createBrowserBackend(firebaseConfig) {
  return createBackend({
    firebaseConfig,
    persistence: indexedDBLocalPersistence,
  });
}
