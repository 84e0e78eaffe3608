import {createRefusal} from '../callable/refusal.js';
import {MODERATOR_ROLES} from '../domain/groups.js';
import {requireRole} from '../groups/requireRole.js';
import {markAttachmentsRemoved} from '../media/markAttachmentsRemoved.js';
import {rebuildConversationSummary} from './rebuildConversationSummary.js';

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
      await markAttachmentsRemoved({
        firestore,
        transaction,
        attachments: [attachment],
        ownerId: message.authorId,
        scopeId: conversationId,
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
