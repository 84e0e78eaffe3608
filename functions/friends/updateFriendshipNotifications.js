import {getPairId} from '../domain/friends.js';
import {
  clearNotificationsOfActor,
  clearNotificationsOfSource,
} from '../notifications/clearNotifications.js';
import {createNotification} from '../notifications/createNotification.js';
import {readFriendship} from './relationships.js';

const NOTIFIED_STATUSES = ['pending', 'accepted'];

function getSourceId(status, userIds) {
  return `${status}_${getPairId(...userIds)}`;
}

function describeStatus({status, kind, requestedById, userIds}) {
  const requestedId = userIds.find((id) => id !== requestedById);
  const isPending = status === 'pending';
  const actorId = isPending ? requestedById : requestedId;
  return {
    actorId,
    recipientIds: [isPending ? requestedId : requestedById],
    feature: 'friends',
    type: isPending ? `${kind}Request` : 'accepted',
    sourceId: getSourceId(status, userIds),
    path: `profiles/${actorId}`,
  };
}

/** Makes both inboxes match the pair's current friendship. */
export async function updateFriendshipNotifications({firestore, userIds, now}) {
  const [userId, otherId] = userIds;
  const friendship = await readFriendship({firestore, userId, otherId});
  for (const status of NOTIFIED_STATUSES) {
    if (status === friendship?.status) {
      await createNotification({firestore, now, ...describeStatus(friendship)});
    } else {
      await clearNotificationsOfSource({
        firestore,
        now,
        sourceId: getSourceId(status, userIds),
      });
    }
  }
  if (friendship?.status === 'blocked') {
    await clearNotificationsOfActor({
      firestore,
      now,
      recipientId: userId,
      actorId: otherId,
    });
    await clearNotificationsOfActor({
      firestore,
      now,
      recipientId: otherId,
      actorId: userId,
    });
  }
}
