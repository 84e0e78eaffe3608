import {useMemo, useState} from 'react';

import {usePrayerRequests} from '../../../data/prayerRequests';
import {
  listRequestsByStatus,
  searchRequests,
} from '../../../logic/prayer/requestLists';

/** Holds the selected tab and the search. `requests` is undefined while it loads. */
export function usePrayerList() {
  const {data: allRequests} = usePrayerRequests();
  const [status, setStatus] = useState('open');
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const requests = useMemo(
    () =>
      allRequests &&
      searchRequests(listRequestsByStatus(allRequests, status), query),
    [allRequests, status, query],
  );
  const openCount = allRequests?.filter(
    (request) => request.status === 'open',
  ).length;

  function toggleSearch() {
    setIsSearching(!isSearching);
    setQuery('');
  }

  return {
    requests,
    openCount,
    status,
    setStatus,
    isSearching,
    toggleSearch,
    query,
    setQuery,
  };
}
