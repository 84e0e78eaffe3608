import {randomUUID} from 'node:crypto';

import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';

import {createBackend} from '../../data/backend/createBackend';
import {
  connectEmulators,
  EMULATOR_FIREBASE_CONFIG,
} from '../../dev/connectEmulators';
import {adminFirestore} from '../../dev/seed/admin.mjs';
import {FIRESTORE_SETTINGS} from './firestoreSettings';

const backends = [];

afterAll(async () => {
  await Promise.all(backends.map(({app}) => deleteApp(app)));
  await adminFirestore.terminate();
});

/** Returns signed-out Firebase clients for the emulators. */
export function createTestBackend() {
  const backend = createBackend({
    firebaseConfig: EMULATOR_FIREBASE_CONFIG,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    firestoreSettings: FIRESTORE_SETTINGS,
  });
  backends.push(backend);
  return connectEmulators(backend);
}

/** Returns Firebase clients signed in as `member`, a result of `createMember`. */
export async function createSignedInBackend({email, password}) {
  const backend = createTestBackend();
  await signInWithEmailAndPassword(backend.auth, email, password);
  return backend;
}
