import {listSchemas} from '@streamside/functions/domain/collections';
import {UNIQUE_FIELDS} from '@streamside/functions/domain/content';

import {
  ACTIVITY_REFERENCES,
  USER_REFERENCES,
} from '../../functions/accountDeletion/steps/references';

const NEWEST_FIRST = {createdAt: 'DESCENDING'};
const OLDEST_FIRST = {createdAt: 'ASCENDING'};

/**
 * `equal` lists the fields of `==` and `in` filters, and `contains` those of
 * `array-contains`. `order` maps each sorted, summed or range-filtered field
 * to its direction.
 */
function describeQuery(collection, {equal = [], contains = [], order = {}}) {
  return {collection, scope: 'COLLECTION', equal, contains, order};
}

function describeGroupQuery(collection, clauses) {
  return {...describeQuery(collection, clauses), scope: 'COLLECTION_GROUP'};
}

/** Every query that filters or sorts. A file that sorts only by document ID has an empty list. */
export const QUERIES_BY_FILE = {
  'data/activities.js': [
    describeQuery('feedItems', {order: NEWEST_FIRST}),
    describeQuery('feedItems', {equal: ['kind'], order: NEWEST_FIRST}),
    describeQuery('feedItems', {equal: ['ownerId'], order: NEWEST_FIRST}),
  ],
  'data/assistant/thread.js': [
    describeQuery('assistantMessages', {order: NEWEST_FIRST}),
  ],
  'data/chat/conversations.js': [
    describeQuery('conversations', {
      contains: ['participantIds'],
      order: {lastMessageAt: 'DESCENDING'},
    }),
  ],
  'data/chat/messageListener.js': [
    describeQuery('messages', {order: NEWEST_FIRST}),
  ],
  'data/editor/contentDocuments.js': [
    describeQuery('contentEdits', {equal: ['collection']}),
  ],
  'data/feed/comments.js': [describeQuery('comments', {order: NEWEST_FIRST})],
  'data/feed/posts.js': [
    describeQuery('posts', {
      equal: ['kind'],
      order: {pinned: 'DESCENDING', createdAt: 'DESCENDING'},
    }),
    describeQuery('memberships', {equal: ['role']}),
  ],
  'data/friends.js': [
    describeQuery('friendships', {contains: ['userIds'], equal: ['status']}),
    describeQuery('friendships', {
      contains: ['userIds'],
      equal: ['userA', 'userB', 'status'],
    }),
  ],
  'data/groupMembers.js': [describeQuery('hostHandoffs', {equal: ['status']})],
  'data/groups.js': [describeQuery('groups', {equal: ['parentId']})],
  'data/sync/remoteStore.js': listSchemas()
    .filter(({scope}) => scope !== 'device')
    .map(({name, remoteName = name}) =>
      describeQuery(remoteName, {order: {updatedAt: 'ASCENDING'}}),
    ),
  'functions/accountDeletion/continueDeletion.js': [
    describeQuery('accountDeletions', {order: {requestedAt: 'ASCENDING'}}),
  ],
  'functions/accountDeletion/steps/conversations.js': [
    describeQuery('conversations', {contains: ['userIds']}),
    describeQuery('media', {equal: ['scope.id']}),
    describeGroupQuery('messages', {equal: ['authorId']}),
  ],
  'functions/accountDeletion/steps/groups.js': [
    describeGroupQuery('hostHandoffs', {equal: ['fromId']}),
    describeQuery('groupClosures', {contains: ['userIds']}),
  ],
  'functions/accountDeletion/steps/ownRecords.js': [
    describeQuery('media', {equal: ['ownerId']}),
  ],
  'functions/accountDeletion/steps/people.js': [
    describeQuery('handles', {equal: ['userId']}),
    describeQuery('friendships', {contains: ['userIds']}),
    describeQuery('friendships', {contains: ['userIds'], equal: ['status']}),
  ],
  'functions/accountDeletion/steps/prayers.js': [
    describeQuery('prayerCommits', {order: {requestOwnerId: 'ASCENDING'}}),
    describeGroupQuery('prayerRequests', {contains: ['audienceIds']}),
  ],
  'functions/accountDeletion/steps/references.js': [
    describeGroupQuery('posts', {equal: ['authorId']}),
    ...[...USER_REFERENCES, ...ACTIVITY_REFERENCES].map(
      ({collection, field, action}) =>
        describeGroupQuery(
          collection,
          action === 'removeElement' ? {contains: [field]} : {equal: [field]},
        ),
    ),
  ],
  'functions/accountDeletion/steps/reports.js': [
    describeQuery('reports', {equal: ['reportedUserId']}),
    describeQuery('reports', {equal: ['reporterId']}),
  ],
  'functions/accountExport/exportSources.js': [
    describeQuery('groups', {equal: ['hostId']}),
    describeGroupQuery('posts', {equal: ['authorId']}),
    describeGroupQuery('comments', {equal: ['authorId']}),
    describeGroupQuery('reactions', {equal: ['userId']}),
    describeGroupQuery('reminders', {equal: ['authorId']}),
    describeGroupQuery('messages', {equal: ['authorId']}),
    describeQuery('friendships', {contains: ['userIds'], equal: ['status']}),
    describeQuery('feedItems', {contains: ['encouragerIds']}),
    describeQuery('mapPresence', {equal: ['userId']}),
    describeQuery('reports', {equal: ['reporterId']}),
    describeQuery('purchases', {equal: ['userId']}),
    describeQuery('organizationInquiries', {equal: ['userId']}),
    describeQuery('media', {equal: ['ownerId', 'status']}),
  ],
  'functions/accountExport/readExportPage.js': [],
  'functions/activity/readSharedHabit.js': [],
  'functions/activity/rebuildFeedItems.js': [
    describeQuery('activities', {contains: ['audienceIds']}),
    describeQuery('feedItems', {contains: ['encouragerIds']}),
    describeQuery('feedItems', {equal: ['ownerId']}),
  ],
  'functions/activity/withdrawDeletedHabit.js': [
    describeQuery('activities', {equal: ['kind']}),
  ],
  'functions/assistant/messages.js': [
    describeQuery('assistantMessages', {order: NEWEST_FIRST}),
  ],
  'functions/billing/recordPurchase.js': [
    describeQuery('users', {equal: ['billingAccountToken']}),
    describeQuery('purchases', {equal: ['userId']}),
  ],
  'functions/chat/rebuildConversationSummary.js': [
    describeQuery('messages', {order: NEWEST_FIRST}),
  ],
  'functions/content/contentHandlers.js': Object.entries(UNIQUE_FIELDS).map(
    ([collection, field]) => describeQuery(collection, {equal: [field]}),
  ),
  'functions/feed/handleCommentChange.js': [
    describeGroupQuery('notifications', {equal: ['sourceId']}),
  ],
  'functions/feed/postSummary.js': [
    describeQuery('comments', {equal: ['authorId']}),
    describeQuery('reactions', {equal: ['userId']}),
  ],
  'functions/friends/relationships.js': [
    describeQuery('friendships', {contains: ['userIds'], equal: ['status']}),
  ],
  'functions/groupReminders/groupReminders.js': [
    describeQuery('reminders', {order: {dueAt: 'ASCENDING'}}),
  ],
  'functions/groups/closeGroup.js': [
    describeQuery('media', {equal: ['scope.id']}),
    describeQuery('groupClosures', {equal: ['hostId']}),
  ],
  'functions/groups/groupReferences.js': [
    describeQuery('hostHandoffs', {equal: ['status']}),
    describeQuery('groups', {equal: ['hostId']}),
    describeQuery('groups', {equal: ['parentId']}),
    describeQuery('groups', {equal: ['inviteCode']}),
  ],
  'functions/media/deleteUnusedMedia.js': [
    describeQuery('media', {equal: ['status'], order: {signedAt: 'ASCENDING'}}),
  ],
  'functions/media/signMediaUpload.js': [
    describeQuery('media', {equal: ['ownerId'], order: {bytes: 'ASCENDING'}}),
  ],
  'functions/moderation/inquiries.js': [
    describeQuery('organizationInquiries', {order: OLDEST_FIRST}),
  ],
  'functions/moderation/operatorReports.js': [
    describeQuery('reports', {equal: ['queue', 'status']}),
    describeQuery('reports', {equal: ['queue', 'status'], order: OLDEST_FIRST}),
  ],
  'functions/moderation/suspensions.js': [
    describeQuery('suspensions', {order: NEWEST_FIRST}),
  ],
  'functions/nearby/listNearbyPeople.js': [
    describeQuery('mapPresence', {
      equal: ['precision', 'cellLat'],
      order: {cellLng: 'ASCENDING'},
    }),
  ],
  'functions/notifications/clearNotifications.js': [
    describeQuery('notifications', {equal: ['actorId']}),
    describeGroupQuery('notifications', {equal: ['actorId']}),
    describeGroupQuery('notifications', {equal: ['sourceId']}),
    describeGroupQuery('notifications', {order: OLDEST_FIRST}),
  ],
  'functions/profiles/readHiddenProfile.js': [
    describeQuery('groupMemberships', {equal: ['role']}),
  ],
  'functions/profiles/searchPeople.js': [
    describeQuery('profiles', {equal: ['handle']}),
    describeQuery('profiles', {equal: ['namePrefixes.word', 'isFindable']}),
    describeQuery('conversations', {
      contains: ['participantIds'],
      equal: ['kind'],
    }),
  ],
  'functions/reports/listGroupReports.js': [
    describeQuery('reports', {
      equal: ['groupId', 'queue', 'status'],
      order: OLDEST_FIRST,
    }),
  ],
  'functions/reports/reportRecords.js': [
    describeQuery('reports', {equal: ['groupId', 'queue', 'status']}),
  ],
  'functions/reports/reportRouting.js': [
    describeQuery('memberships', {equal: ['role']}),
  ],
  'functions/reports/reportedMedia.js': [
    describeQuery('media', {contains: ['openReportIds']}),
  ],
  'functions/retention/clearDeletedRecords.js': [
    describeQuery('habitLogs', {equal: ['habitId']}),
    describeQuery('journalRevisions', {equal: ['recordId']}),
    ...listSchemas()
      .filter(({scope, writer}) => scope === 'account' && writer === 'owner')
      .map(({name}) =>
        describeGroupQuery(name, {order: {deletedAt: 'ASCENDING'}}),
      ),
  ],
  'functions/sharedPrayer/readAudiences.js': [
    describeGroupQuery('prayerCommits', {
      equal: ['requestOwnerId', 'requestId'],
    }),
  ],
  'functions/sharedPrayer/rebuildAffectedPrayers.js': [
    describeQuery('prayerRequests', {contains: ['audienceIds']}),
    describeQuery('prayerCommits', {order: {requestOwnerId: 'ASCENDING'}}),
  ],
};
