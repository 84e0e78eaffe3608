import {createRefusal} from '../callable/refusal.js';
import {MODERATOR_ROLES} from '../domain/groups.js';
import {listStoragePaths} from '../domain/media.js';
import {requireRole} from '../groups/requireRole.js';
import {getMediaReference} from '../media/mediaRecords.js';
import {rebuildConversationSummary} from './rebuildConversationSummary.js';

/** A client wrote the paths, so only files that were uploaded to this conversation are marked. */
async function markFilesRemoved({
  firestore,
  transaction,
  conversationId,
  attachment,
}) {
  const files = await transaction.getAll(
    ...listStoragePaths(attachment).map((path) =>
      getMediaReference(firestore, path),
    ),
  );
  files
    .filter((file) => file.get('scope.id') === conversationId)
    .forEach(({ref}) => transaction.update(ref, {status: 'removed'}));
}

/** Replaces a message with a tombstone, for its author, a moderator of its group or the operator. */
export async function removeMessage({
  firestore,
  userId,
  isOperator = false,
  input: {conversationId, messageId},
}) {
  const reference = firestore.doc(
    `conversations/${conversationId}/messages/${messageId}`,
  );
  await firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(reference)).data();
    const isAuthor = message?.authorId === userId;
    if (!isAuthor && !isOperator) {
      await requireRole({
        firestore,
        transaction,
        groupId: conversationId,
        userId,
        roles: MODERATOR_ROLES,
      });
    }
    if (!message) {
      throw createRefusal({
        code: 'not-found',
        reason: 'message-not-found',
        message: `messageId ${messageId} is not in conversation ${conversationId}`,
      });
    }
    const {attachment, removedBy} = message;
    if (attachment) {
      await markFilesRemoved({
        firestore,
        transaction,
        conversationId,
        attachment,
      });
    }
    transaction.update(reference, {
      text: '',
      attachment: null,
      replyToId: null,
      removedBy: removedBy ?? (isAuthor ? 'author' : 'moderator'),
    });
  });
  await rebuildConversationSummary({firestore, conversationId});
}
