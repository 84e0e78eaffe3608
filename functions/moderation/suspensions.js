import {isDeletionPending} from '../accountDeletion/deletionRecords.js';
import {deleteMapPresence} from '../nearby/mapPresence.js';
import {readPublicName} from './readPublicName.js';
import {getSuspensionCollection, isSuspended} from './suspensionRecords.js';

/** An account that is being deleted is already refused, and must leave no document behind. */
export async function suspendAccount({firestore, auth, userId, reason, now}) {
  if (await isDeletionPending(firestore, userId)) {
    return;
  }
  await auth.updateUser(userId, {disabled: true});
  await auth.revokeRefreshTokens(userId);
  await getSuspensionCollection(firestore)
    .doc(userId)
    .set({reason, createdAt: now});
  await deleteMapPresence({firestore, userId});
}

export async function liftSuspension({firestore, auth, input: {memberId}}) {
  if (await isSuspended(firestore, memberId)) {
    await auth.updateUser(memberId, {disabled: false});
    await getSuspensionCollection(firestore).doc(memberId).delete();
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
