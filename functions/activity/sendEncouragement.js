import {FieldPath, FieldValue} from 'firebase-admin/firestore';

import {createNotification} from '../notifications/createNotification.js';
import {getCopyId} from '../sharing/copyId.js';
import {getFeedItemReference} from './activityReferences.js';
import {
  createUnavailableActivityRefusal,
  requireVisibleActivity,
} from './requireVisibleActivity.js';

/** Records the caller's one encouragement of an activity, which only they and its owner see. */
export async function sendEncouragement({
  firestore,
  userId,
  input: {ownerId, activityId, phrase},
  now,
}) {
  const source = {firestore, ownerId, activityId};
  await firestore.runTransaction(async (transaction) => {
    await requireVisibleActivity({...source, transaction, userId});
    const feedItems = await transaction.getAll(
      getFeedItemReference(source, ownerId),
      getFeedItemReference(source, userId),
    );
    if (!feedItems.every(({exists}) => exists)) {
      throw createUnavailableActivityRefusal(source);
    }
    for (const {ref} of feedItems) {
      transaction.update(
        ref,
        'encouragerIds',
        FieldValue.arrayUnion(userId),
        new FieldPath('phrasesByUserId', userId),
        phrase,
      );
    }
  });
  await createNotification({
    firestore,
    recipientIds: [ownerId],
    actorId: userId,
    feature: 'activity',
    type: 'encouraged',
    sourceId: getCopyId(ownerId, activityId),
    path: 'activity?filter=own',
    now,
  });
}
