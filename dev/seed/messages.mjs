import {Timestamp} from 'firebase-admin/firestore';
import {rebuildConversationSummary} from '../../functions/chat/rebuildConversationSummary.js';
import {adminFirestore} from './admin.mjs';

/**
 * Writes `messages` (`{authorId, ...fields}`, oldest first) and the conversation's
 * summary. By default their IDs are `message<index>`, and they follow `now`, 1 ms apart.
 */
export async function writeMessages({
  firestore = adminFirestore,
  conversationId,
  messages,
  now = Date.now(),
}) {
  const batch = firestore.batch();
  messages.forEach(({id, createdAt, ...fields}, index) => {
    batch.set(
      firestore.doc(
        `conversations/${conversationId}/messages/${id ?? `message${index}`}`,
      ),
      {
        text: '',
        attachment: null,
        replyToId: null,
        createdAt: Timestamp.fromMillis(createdAt ?? now + index),
        ...fields,
      },
    );
  });
  await batch.commit();
  await rebuildConversationSummary({firestore, conversationId});
}

export function createNumberedMessages({authorIds, messageCount}) {
  return Array.from({length: messageCount}, (_, index) => ({
    authorId: authorIds[index % authorIds.length],
    text: `Message ${index + 1}`,
  }));
}

export async function readMessages(conversationId) {
  const {docs} = await adminFirestore
    .collection(`conversations/${conversationId}/messages`)
    .orderBy('createdAt')
    .get();
  return docs.map((snapshot) => snapshot.data());
}
