import {FieldValue} from 'firebase-admin/firestore';

import {listHiddenUserIds} from '../friends/relationships.js';
import {getMembershipReference} from '../groups/groupReferences.js';
import {clearNotificationsOfSource} from '../notifications/clearNotifications.js';
import {createNotification} from '../notifications/createNotification.js';
import {getCommentReference} from './feedReferences.js';
import {updatePostSummary} from './postSummary.js';

/** Resolves the author and commenters of `post` who can still open it. */
async function listParticipantIds(
  firestore,
  {groupId, authorId, commenterIds},
) {
  const hiddenIds = await listHiddenUserIds({firestore, userId: authorId});
  const memberships = await firestore.getAll(
    ...[...new Set([authorId, ...commenterIds])]
      .filter((userId) => !hiddenIds.includes(userId))
      .map((userId) => getMembershipReference(firestore, groupId, userId)),
  );
  return memberships.filter(({exists}) => exists).map(({id}) => id);
}

async function notifyParticipants({firestore, post, postId, comment, now}) {
  const participantIds = await listParticipantIds(firestore, post);
  const notification = {
    firestore,
    actorId: comment.get('authorId'),
    feature: 'feed',
    sourceId: comment.ref.path,
    path: `groups/${post.groupId}/posts/${postId}`,
    preview: comment.get('body'),
    now,
  };
  await createNotification({
    ...notification,
    type: 'comment',
    recipientIds: participantIds.filter((id) => id === post.authorId),
  });
  await createNotification({
    ...notification,
    type: 'reply',
    recipientIds: participantIds.filter((id) => id !== post.authorId),
  });
}

async function updateNotificationPreviews(firestore, comment) {
  const {docs} = await firestore
    .collectionGroup('notifications')
    .where('sourceId', '==', comment.ref.path)
    .get();
  const changes = {
    preview: comment.get('body'),
    updatedAt: FieldValue.serverTimestamp(),
  };
  await Promise.all(
    docs.map(({ref, updateTime}) =>
      ref.update(changes, {lastUpdateTime: updateTime}),
    ),
  );
}

/** Makes the post's summary and the inboxes match the current state of one comment. */
export async function handleCommentChange({
  firestore,
  groupId,
  postId,
  commentId,
  authorId,
  now,
}) {
  const post = await updatePostSummary({
    firestore,
    groupId,
    postId,
    userId: authorId,
    field: 'commenterIds',
  });
  const comment = await getCommentReference(firestore, {
    groupId,
    postId,
    commentId,
  }).get();
  if (!post || !comment.exists) {
    await clearNotificationsOfSource({
      firestore,
      sourceId: comment.ref.path,
      now,
    });
  } else if (comment.get('isEdited')) {
    await updateNotificationPreviews(firestore, comment);
  } else {
    await notifyParticipants({firestore, post, postId, comment, now});
  }
}
