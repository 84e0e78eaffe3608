import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {initializeFirestore, setLogLevel} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

/** Returns the Firebase clients of one project. `persistence` stores the Auth session. */
export function createBackend({
  firebaseConfig,
  persistence,
  appName,
  firestoreSettings,
}) {
  // Firestore logs the body of a failed request, which holds members' text.
  setLogLevel('silent');
  const app = initializeApp(firebaseConfig, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    firestore: initializeFirestore(app, {
      ignoreUndefinedProperties: true,
      ...firestoreSettings,
    }),
    functions: getFunctions(app),
  };
}
