import {FieldValue} from 'firebase-admin/firestore';

import {getSuspensionCollection} from '../moderation/suspensionRecords.js';
import {hideAccount} from './continueDeletion.js';
import {getDeletionReference} from './deletionRecords.js';

/** Records the request and hides `userId` from other members. `continueDeletion` does the rest. */
export async function startDeletion({firestore, auth, userId, now}) {
  const batch = firestore.batch();
  batch.set(getDeletionReference(firestore, userId), {requestedAt: now});
  batch.delete(getSuspensionCollection(firestore).doc(userId));
  // Each of the member's devices erases its copy when it pulls this field.
  batch.set(
    firestore.doc(`users/${userId}`),
    {isDeleted: true, updatedAt: FieldValue.serverTimestamp()},
    {merge: true},
  );
  await batch.commit();
  await hideAccount({firestore, auth, userId, requestedAt: now, now});
}
