import {GROUP_ROLES, MODERATOR_ROLES} from '../domain/groups.js';
import {parsePostAttachments} from '../domain/posts.js';
import {requireRole} from '../groups/requireRole.js';
import {markAttachmentsRemoved} from '../media/markAttachmentsRemoved.js';
import {getCommentReference, getPostReference} from './feedReferences.js';

/** Refuses everyone but the author, moderators and the operator. Any member passes for an absent document, so a retry succeeds. */
async function readRemovableContent({reference, isOperator, ...request}) {
  const snapshot = await request.transaction.get(reference);
  if (isOperator) {
    return snapshot;
  }
  const isModeration =
    snapshot.exists && snapshot.get('authorId') !== request.userId;
  await requireRole({
    ...request,
    roles: isModeration ? MODERATOR_ROLES : GROUP_ROLES,
  });
  return snapshot;
}

/** Deletes a post or resource with its comments and reactions, and marks its files for deletion. */
export async function removePost({firestore, userId, isOperator, input}) {
  const {groupId} = input;
  const reference = getPostReference(firestore, input);
  // The post goes first, because rules accept no comment or reaction without it.
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await readRemovableContent({
      firestore,
      transaction,
      groupId,
      userId,
      isOperator,
      reference,
    });
    if (snapshot.exists) {
      await markAttachmentsRemoved({
        firestore,
        transaction,
        attachments: parsePostAttachments(snapshot.data()),
        ownerId: snapshot.get('authorId'),
        scopeId: groupId,
      });
      transaction.delete(reference);
    }
  });
  await firestore.recursiveDelete(reference);
}

export async function removeComment({firestore, userId, isOperator, input}) {
  const {groupId} = input;
  const reference = getCommentReference(firestore, input);
  await firestore.runTransaction(async (transaction) => {
    await readRemovableContent({
      firestore,
      transaction,
      groupId,
      userId,
      isOperator,
      reference,
    });
    transaction.delete(reference);
  });
}
