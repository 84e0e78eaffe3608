import {keepPreviousData} from '@tanstack/react-query';
import {collection, limit, orderBy, query} from 'firebase/firestore';
import {useMemo, useState} from 'react';

import {listExchanges} from '../../logic/assistant/exchanges';
import {useLiveQuery} from '../liveQuery';
import {useSession} from '../session/SessionContext';

const PAGE_EXCHANGE_COUNT = 10;

/** Listens to the newest exchanges, oldest first. Returns the fields of `useLiveQuery`, `hasOlder` and `loadOlder`. */
export function useAssistantThread() {
  const {userId} = useSession();
  const [exchangeCount, setExchangeCount] = useState(PAGE_EXCHANGE_COUNT);
  // One more message than the exchanges hold shows whether older ones exist.
  const messageCount = exchangeCount * 2 + 1;
  const {data: messages, ...liveQuery} = useLiveQuery({
    key: ['assistantMessages', userId, messageCount],
    createSource: (firestore) =>
      query(
        collection(firestore, `users/${userId}/assistantMessages`),
        orderBy('createdAt', 'desc'),
        limit(messageCount),
      ),
    placeholderData: keepPreviousData,
    // A cached page would show messages that have since been cleared.
    gcTime: 0,
  });
  const exchanges = useMemo(
    () => messages && listExchanges(messages),
    [messages],
  );

  return {
    ...liveQuery,
    data: exchanges,
    hasOlder: liveQuery.isPlaceholderData || messages?.length === messageCount,
    loadOlder: () => setExchangeCount(exchangeCount * 2),
  };
}
