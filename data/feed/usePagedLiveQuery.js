import {keepPreviousData} from '@tanstack/react-query';
import {limit, query} from 'firebase/firestore';
import {useState} from 'react';

import {useLiveQuery} from '../liveQuery';

/**
 * Extends `useLiveQuery` with `hasMore` and `loadMore`. A new limit reads every
 * document again; doubling it keeps the total linear.
 */
export function usePagedLiveQuery({key, createSource, select, initialLimit}) {
  const [maxCount, setMaxCount] = useState(initialLimit);
  const result = useLiveQuery({
    key: [...key, maxCount],
    createSource: (firestore) =>
      query(createSource(firestore), limit(maxCount)),
    select,
    placeholderData: keepPreviousData,
    // A longer result from an earlier visit would briefly replace the current one.
    ...(maxCount > initialLimit && {gcTime: 0}),
  });
  const hasMore = !result.error && result.data?.length === maxCount;

  function loadMore() {
    if (hasMore) {
      setMaxCount(maxCount * 2);
    }
  }

  return {...result, hasMore, loadMore};
}
