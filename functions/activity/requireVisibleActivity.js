import {createRefusal} from '../callable/refusal.js';
import {isInActivityAudience} from '../domain/activities.js';
import {readFriendKinds} from '../sharing/readFriendKinds.js';
import {getActivityCollection} from './activityReferences.js';

/** A withdrawal, an ended friendship and a block get the same refusal. */
export function createUnavailableActivityRefusal({ownerId, activityId}) {
  return createRefusal({
    code: 'not-found',
    reason: 'activity-unavailable',
    message: `activityId ${activityId} of ownerId ${ownerId} is not shared with the caller`,
  });
}

/** Resolves the activity, and refuses unless `userId` is in its audience now. */
export async function requireVisibleActivity({
  firestore,
  transaction,
  userId,
  ownerId,
  activityId,
}) {
  const [snapshot, friendKinds] = await Promise.all([
    transaction.get(getActivityCollection(firestore, ownerId).doc(activityId)),
    readFriendKinds({firestore, transaction, ownerId, userIds: [userId]}),
  ]);
  const activity = snapshot.data();
  if (
    !activity ||
    !isInActivityAudience({
      activity,
      userId,
      friendKind: friendKinds.get(userId),
    })
  ) {
    throw createUnavailableActivityRefusal({ownerId, activityId});
  }
  return activity;
}
