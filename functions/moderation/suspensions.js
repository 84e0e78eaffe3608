import {FieldValue} from 'firebase-admin/firestore';

import {isDeletionPending} from '../accountDeletion/deletionRecords.js';
import {deleteMapPresence} from '../nearby/mapPresence.js';
import {readPublicName} from '../profiles/profileRecords.js';
import {getSuspensionCollection, isSuspended} from './suspensionRecords.js';

/** The member's devices pull `isSuspended` to choose their screens. */
function writeUserStatus({firestore, batch, userId, status}) {
  batch.set(
    firestore.doc(`users/${userId}`),
    {...status, updatedAt: FieldValue.serverTimestamp()},
    {merge: true},
  );
}

/** An account that is being deleted is already refused, and must leave no document behind. */
export async function suspendAccount({firestore, userId, reason, now}) {
  if (await isDeletionPending(firestore, userId)) {
    return;
  }
  const batch = firestore.batch();
  batch.set(getSuspensionCollection(firestore).doc(userId), {
    reason,
    createdAt: now,
  });
  writeUserStatus({firestore, batch, userId, status: {isSuspended: true}});
  await batch.commit();
  await deleteMapPresence({firestore, userId});
}

export async function liftSuspension({firestore, input: {memberId}}) {
  if (await isSuspended(firestore, memberId)) {
    const batch = firestore.batch();
    batch.delete(getSuspensionCollection(firestore).doc(memberId));
    writeUserStatus({
      firestore,
      batch,
      userId: memberId,
      status: {isSuspended: false},
    });
    await batch.commit();
  }
}

/** Resolves the suspended accounts, newest first. */
export async function listSuspensions({firestore}) {
  const {docs} = await getSuspensionCollection(firestore)
    .orderBy('createdAt', 'desc')
    .get();
  return Promise.all(
    docs.map(async (snapshot) => ({
      ...snapshot.data(),
      id: snapshot.id,
      person: await readPublicName(firestore, snapshot.id),
    })),
  );
}
