import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import {useLiveQuery} from '../liveQuery';
import {useSession} from '../session/SessionContext';

export const CONVERSATION_PAGE_SIZE = 50;

function queryConversations({
  firestore,
  userId,
  maxCount = CONVERSATION_PAGE_SIZE,
}) {
  return query(
    collection(firestore, 'conversations'),
    where('participantIds', 'array-contains', userId),
    where('lastMessageAt', '>', 0),
    orderBy('lastMessageAt', 'desc'),
    limit(maxCount),
  );
}

/**
 * Listens to the conversations that have a message, most recent first. The SDK
 * serves equal queries from one listener.
 */
export function useConversations({
  maxCount = CONVERSATION_PAGE_SIZE,
  ...options
} = {}) {
  const {userId} = useSession();
  return useLiveQuery({
    key: ['conversations', userId, maxCount],
    createSource: (firestore) =>
      queryConversations({firestore, userId, maxCount}),
    ...options,
  });
}

/** Listens to one conversation. It costs a read only when `useConversations` lacks it. */
export function useConversation(conversationId) {
  const list = useConversations();
  const listedConversation = list.data?.find(({id}) => id === conversationId);
  const isUnlisted = Boolean(list.data) && !listedConversation;
  const unlisted = useLiveQuery({
    key: ['conversation', conversationId],
    createSource: (firestore) =>
      doc(firestore, 'conversations', conversationId),
    enabled: isUnlisted,
  });
  return isUnlisted ? unlisted : {...list, data: listedConversation};
}

/** Replaces the device's copy, from which unread marks and inbox items are derived. */
export function saveConversations(store, conversations) {
  return store.saveRecord('cachedConversations', 'recent', {
    conversations: conversations.map(({id, recentMessages}) => ({
      id,
      recentMessages,
    })),
  });
}

export async function pullConversations({firestore, store, userId}) {
  const {docs} = await getDocsFromServer(
    queryConversations({firestore, userId}),
  );
  await saveConversations(
    store,
    docs.map((snapshot) => ({...snapshot.data(), id: snapshot.id})),
  );
}
