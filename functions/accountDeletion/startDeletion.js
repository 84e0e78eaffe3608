import {FieldValue} from 'firebase-admin/firestore';

import {getSuspensionCollection} from '../moderation/suspensionRecords.js';
import {disableSignIn} from './authUsers.js';
import {getDeletionReference} from './deletionRecords.js';
import {deletePublicProfile} from './steps/people.js';

/**
 * Records the request, removes the public profile and disables sign-in. The steps
 * that grow with the account run in the record's trigger and in `continueDeletion`.
 */
export async function startDeletion({
  firestore,
  auth,
  userId,
  isSuspended,
  now,
}) {
  const batch = firestore.batch();
  batch.set(getDeletionReference(firestore, userId), {requestedAt: now});
  if (isSuspended) {
    // The rules need the document while an ID token is valid. Without
    // `createdAt`, it is absent from the results of `listSuspensions`.
    batch.set(getSuspensionCollection(firestore).doc(userId), {});
  }
  // Each of the member's devices erases its copy when it pulls this field.
  batch.set(
    firestore.doc(`users/${userId}`),
    {isDeleted: true, updatedAt: FieldValue.serverTimestamp()},
    {merge: true},
  );
  await batch.commit();
  await deletePublicProfile({firestore, userId});
  await disableSignIn({auth, userId});
}
