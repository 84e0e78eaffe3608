import {getCopyId} from '../sharing/copyId.js';

export function getActivityCollection(firestore, ownerId) {
  return firestore.collection(`users/${ownerId}/activities`);
}

export function getFeedCollection(firestore, userId) {
  return firestore.collection(`users/${userId}/feedItems`);
}

/** The copy of an activity in the feed of `recipientId`, who can be its owner. */
export function getFeedItemReference(
  {firestore, ownerId, activityId},
  recipientId,
) {
  return getFeedCollection(firestore, recipientId).doc(
    getCopyId(ownerId, activityId),
  );
}
