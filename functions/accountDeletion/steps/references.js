import {FieldValue} from 'firebase-admin/firestore';

import {clearAllNotificationsOfActor} from '../../notifications/clearNotifications.js';
import {
  deleteDocumentTree,
  deleteResults,
  updateResults,
} from '../bulkWrites.js';

/**
 * The fields that hold a member's ID and need no step of their own. `action` is
 * a key of `REMOVERS`. Each needs a collection-group index.
 */
export const USER_REFERENCES = [
  {collection: 'bans', field: 'userId', action: 'deleteDocument'},
  {collection: 'comments', field: 'authorId', action: 'deleteDocument'},
  {collection: 'hostHandoffs', field: 'toId', action: 'deleteDocument'},
  {
    collection: 'organizationInquiries',
    field: 'userId',
    action: 'deleteDocument',
  },
  {
    collection: 'prayerCommits',
    field: 'requestOwnerId',
    action: 'deleteDocument',
  },
  {collection: 'purchases', field: 'userId', action: 'deleteDocument'},
  {collection: 'reactions', field: 'userId', action: 'deleteDocument'},
  {collection: 'readMarkers', field: 'peerId', action: 'deleteDocument'},
  {collection: 'reminders', field: 'authorId', action: 'clearField'},
  {collection: 'reports', field: 'resolvedById', action: 'clearField'},
  {collection: 'posts', field: 'commenterIds', action: 'removeElement'},
  {collection: 'posts', field: 'reactorIds', action: 'removeElement'},
];

/** Like `USER_REFERENCES`, but removed as soon as the member's friendships end. */
export const ACTIVITY_REFERENCES = [
  {collection: 'feedItems', field: 'ownerId', action: 'deleteDocument'},
  {collection: 'activities', field: 'audienceIds', action: 'removeElement'},
  {collection: 'feedItems', field: 'audienceIds', action: 'removeElement'},
  {
    collection: 'feedItems',
    field: 'encouragerIds',
    action: 'removeElement',
    mapField: 'phrasesByUserId',
  },
];

const REMOVERS = {
  deleteDocument: (documents, {field, userId}) =>
    deleteResults(documents.where(field, '==', userId)),
  clearField: (documents, {field, userId}) =>
    updateResults(documents.where(field, '==', userId), {[field]: null}),
  /** `mapField` names a map whose keys are the elements of `field`. */
  removeElement: (documents, {field, mapField, userId}) =>
    updateResults(documents.where(field, 'array-contains', userId), {
      [field]: FieldValue.arrayRemove(userId),
      ...(mapField && {[`${mapField}.${userId}`]: FieldValue.delete()}),
    }),
};

async function removeReferences({firestore, userId}, references) {
  for (const {collection, action, ...fields} of references) {
    await REMOVERS[action](firestore.collectionGroup(collection), {
      ...fields,
      userId,
    });
  }
}

/** Removes the member from other members' activity feeds and inboxes. */
export async function withdrawActivity(deletion) {
  const {firestore, userId, now} = deletion;
  await removeReferences(deletion, ACTIVITY_REFERENCES);
  await clearAllNotificationsOfActor({firestore, actorId: userId, now});
}

export function removeUserReferences(deletion) {
  return removeReferences(deletion, USER_REFERENCES);
}

/** Deletes the member's posts and resources, with everyone's comments and reactions on them. */
export async function deletePosts({firestore, userId}) {
  const {docs} = await firestore
    .collectionGroup('posts')
    .where('authorId', '==', userId)
    .select()
    .get();
  for (const {ref} of docs) {
    await deleteDocumentTree(ref);
  }
}
