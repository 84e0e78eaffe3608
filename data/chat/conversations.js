import {useQuery} from '@tanstack/react-query';
import {
  and,
  collection,
  doc,
  getDocsFromServer,
  limit,
  or,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import {useLiveQuery} from '../liveQuery';
import {useSession} from '../session/SessionContext';
import {
  CONVERSATION_PAGE_SIZE,
  readSyncRange,
  saveConversations,
} from './conversationCache';

function createRangeFilter({startTime, exactTimes}) {
  const startFilter = where('lastMessageAt', '>', startTime);
  return exactTimes.length > 0
    ? or(startFilter, where('lastMessageAt', 'in', exactTimes))
    : startFilter;
}

function queryConversations({
  firestore,
  userId,
  range,
  maxCount = CONVERSATION_PAGE_SIZE,
}) {
  return query(
    collection(firestore, 'conversations'),
    and(
      where('participantIds', 'array-contains', userId),
      createRangeFilter(range),
    ),
    orderBy('lastMessageAt', 'desc'),
    limit(maxCount),
  );
}

/** Returns the result of `readSyncRange` at launch, or undefined while it loads. */
export function useSyncRange() {
  const {store, userId} = useSession();
  return useQuery({
    queryKey: ['conversationSyncRange', userId],
    queryFn: () => readSyncRange({store, userId}),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  }).data;
}

/**
 * Listens to the conversations in `range`, once it is defined, most recent first.
 * The SDK serves equal queries from one listener.
 */
export function useConversations({range, maxCount, ...options}) {
  const {userId} = useSession();
  return useLiveQuery({
    key: ['conversations', userId, range, maxCount],
    createSource: (firestore) =>
      queryConversations({firestore, userId, range, maxCount}),
    enabled: Boolean(range),
    // The results of an earlier visit must not overwrite the device's copy.
    gcTime: 0,
    ...options,
  });
}

/** Listens to one conversation. It costs a read only when it is outside the sync range. */
export function useConversation(conversationId) {
  const list = useConversations({range: useSyncRange()});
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

export async function pullConversations({firestore, store, userId}) {
  const range = await readSyncRange({store, userId});
  const {docs} = await getDocsFromServer(
    queryConversations({firestore, userId, range}),
  );
  await saveConversations(store, {
    range,
    results: docs.map((snapshot) => ({...snapshot.data(), id: snapshot.id})),
  });
}
