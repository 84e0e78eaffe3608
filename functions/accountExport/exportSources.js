import {FieldPath} from 'firebase-admin/firestore';

import {USER_COLLECTION_SECTIONS} from '../domain/accountExport.js';

function createCollectionQuery(collection, userField) {
  return ({firestore, userId}) =>
    firestore.collection(collection).where(userField, '==', userId);
}

function createCollectionGroupQuery(collection, userField) {
  return ({firestore, userId}) =>
    firestore.collectionGroup(collection).where(userField, '==', userId);
}

function createParentIdSelector(field) {
  return (snapshot) => ({
    ...snapshot.data(),
    [field]: snapshot.ref.parent.parent.id,
  });
}

/**
 * For each section, `getQuery(request)` returns the caller's documents, and the
 * optional `selectFields(snapshot, request)` returns what is exported of one.
 */
export const EXPORT_SOURCES = {
  account: {
    getQuery: createCollectionQuery('users', FieldPath.documentId()),
    selectFields: (snapshot, {claims}) => ({
      ...snapshot.data(),
      email: claims.email,
    }),
  },
  ...Object.fromEntries(
    USER_COLLECTION_SECTIONS.map((name) => [
      name,
      {
        getQuery: ({firestore, userId}) =>
          firestore.collection(`users/${userId}/${name}`),
      },
    ]),
  ),
  hostedGroups: {getQuery: createCollectionQuery('groups', 'hostId')},
  posts: {getQuery: createCollectionGroupQuery('posts', 'authorId')},
  comments: {
    getQuery: createCollectionGroupQuery('comments', 'authorId'),
    selectFields: createParentIdSelector('postId'),
  },
  reactions: {
    getQuery: createCollectionGroupQuery('reactions', 'userId'),
    selectFields: createParentIdSelector('postId'),
  },
  groupReminders: {
    // A member's own reminders share the collection ID, but have no authorId.
    getQuery: createCollectionGroupQuery('reminders', 'authorId'),
    selectFields: createParentIdSelector('groupId'),
  },
  messages: {
    getQuery: createCollectionGroupQuery('messages', 'authorId'),
    selectFields: createParentIdSelector('conversationId'),
  },
  friendships: {
    getQuery: ({firestore, userId}) =>
      firestore
        .collection('friendships')
        .where('userIds', 'array-contains', userId)
        .where('status', 'in', ['pending', 'accepted']),
  },
  encouragements: {
    getQuery: ({firestore, userId}) =>
      firestore
        .collection(`users/${userId}/feedItems`)
        .where('encouragerIds', 'array-contains', userId),
    selectFields(snapshot, {userId}) {
      const {ownerId, activityId, phrasesByUserId} = snapshot.data();
      return {ownerId, activityId, phrase: phrasesByUserId[userId]};
    },
  },
  mapPresence: {getQuery: createCollectionQuery('mapPresence', 'userId')},
  reports: {
    getQuery: createCollectionQuery('reports', 'reporterId'),
    // The reported content belongs to another member.
    selectFields(snapshot) {
      const {target, reason, note, createdAt} = snapshot.data();
      return {target, reason, note, createdAt};
    },
  },
  purchases: {getQuery: createCollectionQuery('purchases', 'userId')},
  organizationInquiries: {
    getQuery: createCollectionQuery('organizationInquiries', 'userId'),
  },
  media: {
    getQuery: ({firestore, userId}) =>
      firestore
        .collection('media')
        .where('ownerId', '==', userId)
        .where('status', '==', 'stored'),
    // openReportIds would reveal that the file was reported.
    selectFields(snapshot) {
      const {storagePath, kind, contentType, bytes, scope} = snapshot.data();
      return {storagePath, kind, contentType, bytes, scope};
    },
  },
};
