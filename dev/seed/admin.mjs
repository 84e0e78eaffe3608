import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {EMULATOR_ENVIRONMENT, PROJECT_ID} from '../emulatorSettings.mjs';

// The Admin SDK reads the emulators' addresses from the environment only.
Object.assign(process.env, EMULATOR_ENVIRONMENT);

const adminApp = initializeApp({projectId: PROJECT_ID}, 'seed');

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);
