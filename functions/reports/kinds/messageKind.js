import {z} from 'zod';

import {removeMessage} from '../../chat/removeMessage.js';
import {getConversationReference} from '../../groups/groupReferences.js';

const idSchema = z.string().regex(/^[\w-]{1,257}$/);

export const messageKind = {
  targetFields: {conversationId: idSchema, messageId: idSchema},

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
