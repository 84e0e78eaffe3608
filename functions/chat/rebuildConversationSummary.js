import {RECENT_MESSAGE_COUNT} from '../domain/chat.js';

const EXCERPT_LENGTH = 120;

function summarizeMessage(snapshot) {
  const {authorId, createdAt, text, attachment} = snapshot.data();
  return {
    id: snapshot.id,
    authorId,
    createdAt: createdAt.toMillis(),
    // Slicing by code point keeps surrogate pairs whole.
    text: [...text].slice(0, EXCERPT_LENGTH).join(''),
    attachment: attachment && {kind: attachment.kind},
  };
}

/**
 * Sets a conversation's `lastMessageAt` and `recentMessages` (oldest first) from
 * its current messages, so repeated and reordered calls give the same result.
 */
export function rebuildConversationSummary({firestore, conversationId}) {
  const reference = firestore.doc(`conversations/${conversationId}`);
  return firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      return;
    }
    // Read outside the transaction, whose lock on the query would delay senders.
    const {docs: messages} = await reference
      .collection('messages')
      .orderBy('createdAt')
      .limitToLast(RECENT_MESSAGE_COUNT)
      .get();
    transaction.update(reference, {
      lastMessageAt: messages.at(-1)?.get('createdAt').toMillis() ?? null,
      recentMessages: messages
        .filter((message) => !message.get('removedBy'))
        .map(summarizeMessage),
    });
  });
}
