import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator, setLogLevel} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import {emulators} from '../firebase.dev.json';
import {PROJECT_ID} from './emulatorSettings.mjs';

export const EMULATOR_FIREBASE_CONFIG = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
};

/** Directs `backend` to the emulators on `host`, turns Firestore's warnings on, and returns `backend`. */
export function connectEmulators(backend, host = emulators.auth.host) {
  connectAuthEmulator(backend.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(backend.functions, host, emulators.functions.port);
  setLogLevel('warn');
  return backend;
}
