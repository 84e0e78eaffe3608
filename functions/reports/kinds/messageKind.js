import {removeMessage} from '../../chat/removeMessage.js';
import {compoundIdSchema} from '../../domain/ids.js';
import {getConversationReference} from '../../groups/groupReferences.js';

export const messageKind = {
  targetFields: {conversationId: compoundIdSchema, messageId: compoundIdSchema},

  async readTarget({firestore, userId, target: {conversationId, messageId}}) {
    const reference = getConversationReference(firestore, conversationId);
    const snapshots = await firestore.getAll(
      reference,
      reference.collection('messages').doc(messageId),
    );
    const [conversation, message] = snapshots.map((snapshot) =>
      snapshot.data(),
    );
    if (
      !conversation?.participantIds.includes(userId) ||
      !message ||
      message.removedBy
    ) {
      return null;
    }
    return {
      reportedUserId: message.authorId,
      groupId: conversation.kind === 'group' ? conversationId : null,
      content: {
        text: message.text,
        attachments: message.attachment ? [message.attachment] : [],
      },
    };
  },

  removeTarget: removeMessage,
};
