/** Writes the owner-written records of sharing, as a device does. Triggers then make their copies. */
import {getCommitId} from '@streamside/functions/domain/prayerCommits';
import {adminFirestore} from './admin.mjs';
import {createSyncedDocument} from './documents.mjs';
import {createPrayerRecords} from './prayerRecords.mjs';

/** Resolves `{ownerId, requestId}`. `fields` override those of a private, open request. */
export async function writeRequest({
  firestore = adminFirestore,
  ownerId,
  requestId = 'request1',
  now = Date.now(),
  ...fields
}) {
  const [request] = createPrayerRecords({userId: ownerId, now}, [
    fields,
  ]).prayerRequests;
  delete request.id;
  await firestore
    .doc(`users/${ownerId}/prayerRequests/${requestId}`)
    .set(createSyncedDocument('prayerRequests', request));
  return {ownerId, requestId};
}

/** Resolves the fields of the commit of `userId`. */
export async function writeCommit({
  firestore = adminFirestore,
  userId,
  ownerId,
  requestId,
  ...fields
}) {
  const commit = {
    requestOwnerId: ownerId,
    requestId,
    userId,
    lastPrayedAt: Date.now(),
    steppedBack: false,
    ...fields,
  };
  await firestore
    .doc(
      `users/${userId}/prayerCommits/${getCommitId({addedById: ownerId, id: requestId})}`,
    )
    .set(createSyncedDocument('prayerCommits', commit));
  return commit;
}

/** Resolves `{ownerId, activityId}`. `fields` override those of an empty post. */
export async function writeActivity({
  firestore = adminFirestore,
  ownerId,
  activityId = 'activity1',
  ...fields
}) {
  await firestore.doc(`users/${ownerId}/activities/${activityId}`).set({
    kind: 'post',
    title: '',
    text: '',
    discipline: null,
    dayCount: null,
    habitId: null,
    audienceIds: [],
    ...fields,
  });
  return {ownerId, activityId};
}

/** Returns the `writeActivity` fields that show the default habit of `createHabitRecords` to `audienceIds`. */
export function createHabitActivityFields(audienceIds) {
  return {
    activityId: 'habit-habit1',
    kind: 'habit',
    title: 'Morning prayer',
    discipline: 'prayer',
    habitId: 'habit1',
    audienceIds,
  };
}
