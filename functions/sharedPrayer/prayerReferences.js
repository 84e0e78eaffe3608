import {getCopyId} from '../sharing/copyId.js';

export function getRequestReference({firestore, ownerId, requestId}) {
  return firestore.doc(`users/${ownerId}/prayerRequests/${requestId}`);
}

/** The owner's view of all audiences, and the server's list of the existing copies. */
export function getSummaryReference({firestore, ownerId, requestId}) {
  return firestore.doc(`users/${ownerId}/prayerSummaries/${requestId}`);
}

export function getGroupCopyReference(
  {firestore, ownerId, requestId},
  groupId,
) {
  return firestore.doc(
    `groups/${groupId}/prayers/${getCopyId(ownerId, requestId)}`,
  );
}

export function getFriendCopyReference(
  {firestore, ownerId, requestId},
  friendId,
) {
  return firestore.doc(
    `users/${friendId}/sharedPrayers/${getCopyId(ownerId, requestId)}`,
  );
}
