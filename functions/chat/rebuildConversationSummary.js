import {isDeepStrictEqual} from 'node:util';

import {retryOnConflict} from '../callable/retryOnConflict.js';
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

async function readSummary(conversationReference) {
  const {docs: messages} = await conversationReference
    .collection('messages')
    .orderBy('createdAt')
    .limitToLast(RECENT_MESSAGE_COUNT)
    .get();
  return {
    lastMessageAt: messages.at(-1)?.get('createdAt').toMillis() ?? null,
    recentMessages: messages
      .filter((message) => !message.get('removedBy'))
      .map(summarizeMessage),
  };
}

/**
 * Sets a conversation's `lastMessageAt` and `recentMessages` (oldest first) from
 * its current messages, so repeated and reordered calls give the same result.
 */
export function rebuildConversationSummary({firestore, conversationId}) {
  const reference = firestore.doc(`conversations/${conversationId}`);
  // Not a transaction: the calls for a burst of messages would time out on its lock.
  return retryOnConflict(async () => {
    const conversation = await reference.get();
    if (!conversation.exists) {
      return;
    }
    const summary = await readSummary(reference);
    const {lastMessageAt, recentMessages} = conversation.data();
    if (!isDeepStrictEqual(summary, {lastMessageAt, recentMessages})) {
      await reference.update(summary, {
        lastUpdateTime: conversation.updateTime,
      });
    }
  });
}
