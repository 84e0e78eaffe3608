/** An event's documents decide only whether there is work; content and recipients come from current state. */
import {isDocumentId} from '../domain/ids.js';
import {isSharedRequest} from '../domain/prayerRequests.js';
import {clearNotificationsOfSource} from '../notifications/clearNotifications.js';
import {createNotification} from '../notifications/createNotification.js';
import {getCopyId} from '../sharing/copyId.js';
import {rebuildSharedPrayer} from './rebuildSharedPrayer.js';

const FEATURE = 'sharedPrayer';

/** Returns `{type, eventId}` of an answer or update that the write added and `prayer` still has, or null. */
function findNewEvent({before, after, prayer}) {
  if (prayer.answeredAt && after.answeredAt && !before.answeredAt) {
    return {type: 'answered', eventId: prayer.answeredAt};
  }
  const updateId = Object.keys(prayer.updates).find(
    (id) => after.updates?.[id] && !before.updates?.[id],
  );
  return updateId ? {type: 'updated', eventId: updateId} : null;
}

/** `before` and `after` are the request's data, or undefined where it does not exist. */
export async function handleRequestWrite({
  firestore,
  ownerId,
  requestId,
  before,
  after,
  now,
}) {
  if (!isSharedRequest(before) && !isSharedRequest(after)) {
    return;
  }
  const prayer = await rebuildSharedPrayer({
    firestore,
    ownerId,
    requestId,
    now,
  });
  const copyId = getCopyId(ownerId, requestId);
  if (!prayer) {
    await clearNotificationsOfSource({firestore, sourceId: copyId, now});
    return;
  }
  const event = before && after && findNewEvent({before, after, prayer});
  if (event) {
    // It quotes nothing, because an inbox item outlasts its recipient's access.
    await createNotification({
      firestore,
      recipientIds: prayer.prayingIds,
      actorId: ownerId,
      feature: FEATURE,
      type: event.type,
      sourceId: `${copyId}-${event.eventId}`,
      path: `shared-prayer/${ownerId}/${requestId}`,
      now,
    });
  }
}

/** `commit` is the data of a commit that `userId` wrote or deleted. */
export async function handleCommitWrite({firestore, userId, commit, now}) {
  const {requestOwnerId: ownerId, requestId} = commit;
  if (
    ownerId === userId ||
    !isDocumentId(ownerId) ||
    !isDocumentId(requestId)
  ) {
    return;
  }
  const prayer = await rebuildSharedPrayer({
    firestore,
    ownerId,
    requestId,
    now,
  });
  if (prayer?.prayingIds.includes(userId)) {
    await createNotification({
      firestore,
      recipientIds: [ownerId],
      actorId: userId,
      feature: FEATURE,
      type: 'praying',
      sourceId: getCopyId(ownerId, requestId),
      path: `prayer/${requestId}`,
      preview: prayer.title,
      now,
    });
  }
}
