import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';

import {createBackend} from '../../data/backend/createBackend';
import {EMULATOR_FIREBASE_CONFIG} from '../../dev/connectEmulators';
import {emulators} from '../../firebase.dev.json';

test('createBackend silences the warnings of Firestore', async () => {
  const warn = jest.spyOn(console, 'warn');
  const {app, firestore} = createBackend({
    firebaseConfig: EMULATOR_FIREBASE_CONFIG,
    persistence: inMemoryPersistence,
  });

  // Changing the host makes the SDK log a warning, without any request.
  connectFirestoreEmulator(firestore, '127.0.0.1', emulators.firestore.port);
  connectFirestoreEmulator(firestore, 'localhost', emulators.firestore.port);
  await deleteApp(app);

  expect(warn).not.toHaveBeenCalled();
});
