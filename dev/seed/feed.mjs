import {MINUTE_MS} from '@streamside/functions/domain/durations';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {adminFirestore} from './admin.mjs';
import {createGroupReminderFields, createPostFields} from './feedRecords.mjs';
import {createTestId} from './groups.mjs';

const COMMENT_INTERVAL_MS = MINUTE_MS;

/**
 * Writes a post with its reactions and its `comments`, `{authorId, body}` items
 * that get the IDs `comment1`, `comment2` and so on. Resolves the post's reference.
 */
export async function createTestPost({
  firestore = adminFirestore,
  id = createTestId(),
  createdAt = Date.now(),
  comments = [],
  ...fields
}) {
  const post = createPostFields({
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    commenterIds: comments.map(({authorId}) => authorId),
  });
  const reference = firestore.doc(`groups/${post.groupId}/posts/${id}`);
  const batch = firestore.batch().set(reference, post);
  comments.forEach((comment, index) =>
    batch.set(reference.collection('comments').doc(`comment${index + 1}`), {
      isEdited: false,
      createdAt: Timestamp.fromMillis(createdAt + index * COMMENT_INTERVAL_MS),
      ...comment,
    }),
  );
  for (const userId of post.reactorIds) {
    batch.set(reference.collection('reactions').doc(userId), {userId});
  }
  await batch.commit();
  return reference;
}

export async function createTestGroupReminder({
  firestore = adminFirestore,
  groupId,
  id = createTestId(),
  ...fields
}) {
  await firestore.doc(`groups/${groupId}/reminders/${id}`).set(
    createGroupReminderFields({
      ...fields,
      updatedAt: FieldValue.serverTimestamp(),
    }),
  );
}
