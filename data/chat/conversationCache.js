import {
  computeSyncRange,
  replaceRange,
} from '../../logic/chat/conversationRange';
import {
  readCachedConversations,
  readConversationSummaries,
} from './conversationSummaries';

export const CONVERSATION_PAGE_SIZE = 50;

/** Resolves the result of `computeSyncRange` for the device's copy. */
export async function readSyncRange({store, userId}) {
  return computeSyncRange({
    conversations: await readCachedConversations(store),
    summaries: await readConversationSummaries({
      store,
      userId,
      hiddenUserIds: new Set(),
    }),
  });
}

/** Saves the server's `results` for `range` to the device's copy, from which unread marks and inbox items are derived. */
export function saveConversations(store, {range, results}) {
  return store.updateRecord(
    'cachedConversations',
    'recent',
    ({conversations = []}) => ({
      conversations: replaceRange({conversations, range, results})
        .slice(0, CONVERSATION_PAGE_SIZE)
        .map(({id, lastMessageAt, recentMessages}) => ({
          id,
          lastMessageAt,
          recentMessages,
        })),
    }),
  );
}
