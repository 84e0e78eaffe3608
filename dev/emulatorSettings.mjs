import firebaseConfig from '../firebase.dev.json' with {type: 'json'};
import {BUCKET_PORT} from './bucket/settings.mjs';

const {auth, firestore, functions} = firebaseConfig.emulators;

export const PROJECT_ID = 'demo-streamside';

export const EMULATOR_PORTS = {
  'the Auth emulator': auth.port,
  'the Firestore emulator': firestore.port,
  'the Functions emulator': functions.port,
  'the fake bucket': BUCKET_PORT,
};

/** The environment variables that direct Firebase's server SDKs to the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${auth.host}:${auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${firestore.host}:${firestore.port}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
