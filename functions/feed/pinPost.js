import {createRefusal} from '../callable/refusal.js';
import {MODERATOR_ROLES} from '../domain/groups.js';
import {requireRole} from '../groups/requireRole.js';
import {getPostReference} from './feedReferences.js';

export async function pinPost({
  firestore,
  userId,
  input: {groupId, postId, pinned},
}) {
  await firestore.runTransaction(async (transaction) => {
    await requireRole({
      firestore,
      transaction,
      groupId,
      userId,
      roles: MODERATOR_ROLES,
    });
    const post = await transaction.get(
      getPostReference(firestore, {groupId, postId}),
    );
    if (!post.exists) {
      throw createRefusal({
        code: 'not-found',
        reason: 'content-not-found',
        message: `postId ${postId} is not in group ${groupId}`,
      });
    }
    transaction.update(post.ref, {pinned});
  });
}
