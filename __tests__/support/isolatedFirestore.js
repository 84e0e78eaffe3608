import {randomUUID} from 'node:crypto';

import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

/** Returns an Admin client for an empty project in which no trigger runs. Call it at module level. */
export function createIsolatedFirestore() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({projectId}, projectId));
  afterAll(() => firestore.terminate());
  return firestore;
}
