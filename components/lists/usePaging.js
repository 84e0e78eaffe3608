import {useMemo, useState} from 'react';

const FIRST_PAGE_SIZE = 50;

/**
 * Returns the first of `items`, which may be undefined, and the `VirtualList` props
 * that double their count near the end. The list lays out every item that it is given.
 */
export function usePaging(items) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const pagedItems = useMemo(() => items?.slice(0, limit), [items, limit]);

  function handleEndReached() {
    if (limit < items.length) {
      setLimit(2 * limit);
    }
  }

  return {
    pagedItems,
    pagingProps: {onEndReached: handleEndReached, onEndReachedThreshold: 2},
  };
}
