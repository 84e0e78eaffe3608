import {readPages} from '../documents/readPages.js';
import {createTombstone} from '../documents/syncedFields.js';
import {DAY_MS} from '../domain/durations.js';

export const NOTIFICATION_RETENTION_MS = 60 * DAY_MS;

const EXPIRY_PAGE_SIZE = 500;

async function writeTombstones({firestore, snapshots, now, ...fields}) {
  const writer = firestore.bulkWriter();
  const writes = snapshots.map(({ref}) =>
    writer.set(ref, {...fields, ...createTombstone(now)}),
  );
  await Promise.all([...writes, writer.close()]);
}

/** Withdraws the items about `sourceId` from every inbox; only those of `actorId`, if given. */
export async function clearNotificationsOfSource({
  firestore,
  sourceId,
  actorId,
  now,
}) {
  const {docs} = await firestore
    .collectionGroup('notifications')
    .where('sourceId', '==', sourceId)
    .get();
  const snapshots = docs.filter(
    (snapshot) => !actorId || snapshot.get('actorId') === actorId,
  );
  await writeTombstones({firestore, snapshots, now});
}

export async function clearNotificationsOfActor({
  firestore,
  recipientId,
  actorId,
  now,
}) {
  const {docs} = await firestore
    .collection(`users/${recipientId}/notifications`)
    .where('actorId', '==', actorId)
    .get();
  await writeTombstones({firestore, snapshots: docs, now});
}

export async function clearAllNotificationsOfActor({firestore, actorId, now}) {
  const {docs} = await firestore
    .collectionGroup('notifications')
    .where('actorId', '==', actorId)
    .select()
    .get();
  await writeTombstones({firestore, snapshots: docs, now});
}

export async function clearExpiredNotifications({firestore, now}) {
  const query = firestore
    .collectionGroup('notifications')
    .where('createdAt', '<=', now - NOTIFICATION_RETENTION_MS)
    .select('createdAt');
  for await (const snapshots of readPages(query, EXPIRY_PAGE_SIZE)) {
    await writeTombstones({firestore, snapshots, now, isExpired: true});
  }
}
