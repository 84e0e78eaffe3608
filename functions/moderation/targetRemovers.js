import {randomInt} from 'node:crypto';

import {FieldValue} from 'firebase-admin/firestore';

import {getActivityCollection} from '../activity/activityReferences.js';
import {rebuildActivity} from '../activity/rebuildFeedItems.js';
import {removeMessage} from '../chat/removeMessage.js';
import {addVersions} from '../documents/syncedFields.js';
import {removeComment, removePost} from '../feed/removeContent.js';
import {deleteMapPresence} from '../nearby/mapPresence.js';
import {
  getHandleReference,
  getProfileReference,
  writeProfile,
} from '../profiles/profileRecords.js';
import {rebuildSharedPrayer} from '../sharedPrayer/rebuildSharedPrayer.js';

/** The owner keeps the request as a private one. */
async function unsharePrayer({firestore, input: {ownerId, requestId}, now}) {
  const collection = 'prayerRequests';
  const reference = firestore.doc(
    `users/${ownerId}/${collection}/${requestId}`,
  );
  await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (record && !record.clearedAt) {
      const changes = {visibility: 'private', audienceIds: []};
      transaction.update(reference, {
        ...addVersions({collection, record, changes, now}),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
  await rebuildSharedPrayer({firestore, ownerId, requestId, now});
}

/** The conversation is gone after its group closed or a participant's account was deleted. */
async function removeExistingMessage(request) {
  const {conversationId, messageId} = request.input;
  const message = await request.firestore
    .doc(`conversations/${conversationId}/messages/${messageId}`)
    .get();
  if (message.exists) {
    await removeMessage(request);
  }
}

async function removeActivity({firestore, input: {ownerId, activityId}}) {
  await getActivityCollection(firestore, ownerId).doc(activityId).delete();
  await rebuildActivity({firestore, ownerId, activityId});
}

/** Replaces the name and handle, and removes the photo and the map presence. */
async function resetProfile({firestore, input: {memberId: userId}, now}) {
  await firestore.runTransaction(async (transaction) => {
    const [user, profile] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      getProfileReference(firestore, userId),
    );
    if (!profile.exists) {
      return;
    }
    const changes = {displayName: 'Member', avatarUrl: null, isFindable: false};
    transaction.delete(getHandleReference(firestore, profile.get('handle')));
    writeProfile(transaction, {
      firestore,
      userId,
      profile: {...changes, handle: `member_${randomInt(1e12)}`},
      userFields: addVersions({
        collection: 'users',
        record: user.data(),
        changes,
        now,
      }),
    });
  });
  await deleteMapPresence({firestore, userId});
}

/** By report kind. An assistant's reply has none, because only its reporter can read it. */
export const TARGET_REMOVERS = {
  activity: removeActivity,
  comment: removeComment,
  message: removeExistingMessage,
  person: resetProfile,
  post: removePost,
  prayer: unsharePrayer,
};
