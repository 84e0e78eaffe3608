import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {hideAccount} from './continueDeletion.js';
import {getDeletionReference} from './deletionRecords.js';

export const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

/** Records the request and hides the caller from other members. `continueDeletion` does the rest. */
export async function deleteAccount({firestore, auth, userId, claims, now}) {
  if (now - claims.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal({
      code: 'unauthenticated',
      reason: 'unauthenticated',
      message: `auth_time ${claims.auth_time} is over ${MAX_SIGN_IN_AGE_MS} ms old`,
    });
  }
  const batch = firestore.batch();
  batch.set(getDeletionReference(firestore, userId), {requestedAt: now});
  // Each of the member's devices erases its copy when it pulls this field.
  batch.set(
    firestore.doc(`users/${userId}`),
    {isDeleted: true, updatedAt: FieldValue.serverTimestamp()},
    {merge: true},
  );
  await batch.commit();
  await hideAccount({firestore, auth, userId, requestedAt: now, now});
}
