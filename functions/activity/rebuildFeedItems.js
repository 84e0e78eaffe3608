import {FieldPath, FieldValue} from 'firebase-admin/firestore';

import {readSnapshots} from '../documents/readSnapshots.js';
import {isInActivityAudience} from '../domain/activities.js';
import {listFriendIds, readFriendship} from '../friends/relationships.js';
import {readFriendKinds} from '../sharing/readFriendKinds.js';
import {
  getActivityCollection,
  getFeedCollection,
  getFeedItemReference,
} from './activityReferences.js';

/** The owner comes from the path and the time from the server. Only the owner's copy lists the audience. */
function buildFeedItem({snapshot, ownerId, recipientId}) {
  const {kind, title, text, discipline, dayCount, habitId, audienceIds} =
    snapshot.data();
  return {
    ownerId,
    activityId: snapshot.id,
    kind,
    title,
    text,
    discipline,
    dayCount,
    createdAt: snapshot.createTime.toMillis(),
    ...(recipientId === ownerId && {habitId, audienceIds}),
  };
}

/** Writes or deletes the copy of each of `activityIds` for each of `recipientIds`, from current state. */
function rebuildFeedItems({firestore, ownerId, activityIds, recipientIds}) {
  return firestore.runTransaction(async (transaction) => {
    const [snapshots, friendKinds] = await Promise.all([
      readSnapshots(transaction, activityIds, (activityId) =>
        getActivityCollection(firestore, ownerId).doc(activityId),
      ),
      readFriendKinds({firestore, transaction, ownerId, userIds: recipientIds}),
    ]);

    function isRecipient(activity, userId) {
      return (
        userId === ownerId ||
        isInActivityAudience({
          activity,
          userId,
          friendKind: friendKinds.get(userId),
        })
      );
    }

    for (const [activityId, snapshot] of snapshots) {
      const activity = snapshot.data();
      for (const recipientId of recipientIds) {
        const reference = getFeedItemReference(
          {firestore, ownerId, activityId},
          recipientId,
        );
        if (activity && isRecipient(activity, recipientId)) {
          // Merging keeps the encouragements.
          transaction.set(
            reference,
            buildFeedItem({snapshot, ownerId, recipientId}),
            {merge: true},
          );
        } else {
          transaction.delete(reference);
        }
      }
    }
  });
}

export async function rebuildActivity({firestore, ownerId, activityId}) {
  const friendIds = await listFriendIds({firestore, userId: ownerId});
  await rebuildFeedItems({
    firestore,
    ownerId,
    activityIds: [activityId],
    recipientIds: [ownerId, ...friendIds],
  });
}

/** Removes `friendId` from the owner's habit audiences and encouragements, so that a new friendship restores neither. */
function removeFormerFriend({firestore, ownerId, friendId}) {
  return firestore.runTransaction(async (transaction) => {
    const [activities, feedItems] = await Promise.all([
      transaction.get(
        getActivityCollection(firestore, ownerId).where(
          'audienceIds',
          'array-contains',
          friendId,
        ),
      ),
      transaction.get(
        getFeedCollection(firestore, ownerId).where(
          'encouragerIds',
          'array-contains',
          friendId,
        ),
      ),
    ]);
    for (const {ref} of activities.docs) {
      transaction.update(ref, {audienceIds: FieldValue.arrayRemove(friendId)});
    }
    for (const {ref} of feedItems.docs) {
      transaction.update(
        ref,
        'encouragerIds',
        FieldValue.arrayRemove(friendId),
        new FieldPath('phrasesByUserId', friendId),
        FieldValue.delete(),
      );
    }
  });
}

async function rebuildFriendFeed({firestore, ownerId, friendId}) {
  const [activities, feedItems] = await Promise.all([
    getActivityCollection(firestore, ownerId).select().get(),
    getFeedCollection(firestore, friendId)
      .where('ownerId', '==', ownerId)
      .select('activityId')
      .get(),
  ]);
  const activityIds = new Set([
    ...activities.docs.map(({id}) => id),
    ...feedItems.docs.map((item) => item.get('activityId')),
  ]);
  if (activityIds.size === 0) {
    return;
  }
  await rebuildFeedItems({
    firestore,
    ownerId,
    activityIds: [...activityIds],
    recipientIds: [friendId],
  });
  const friendship = await readFriendship({
    firestore,
    userId: ownerId,
    otherId: friendId,
  });
  if (friendship?.status !== 'accepted') {
    await removeFormerFriend({firestore, ownerId, friendId});
  }
}

/** Rebuilds what each of the two `userIds` sees of the other's activity. */
export async function rebuildFeedsOfPair({
  firestore,
  userIds: [firstId, secondId],
}) {
  await rebuildFriendFeed({firestore, ownerId: firstId, friendId: secondId});
  await rebuildFriendFeed({firestore, ownerId: secondId, friendId: firstId});
}
