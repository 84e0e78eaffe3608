import {useMemo, useState} from 'react';

import {usePrayerRequests} from '../../../data/prayerRequests';
import {useSession} from '../../../data/session/SessionContext';
import {
  useGuidedCandidates,
  useSharedRequests,
} from '../../../data/sharedPrayers';
import {searchRequests} from '../../../logic/prayer/requestLists';
import {listTabRequests} from '../../../logic/prayer/sharedRequests';

/** Holds the selected tab and the search. `requests` is undefined while it loads. */
export function usePrayerList() {
  const {userId} = useSession();
  const {data: ownRequests} = usePrayerRequests();
  const sharedRequests = useSharedRequests();
  const [tab, setTab] = useState('open');
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const guidedCandidates = useGuidedCandidates();
  const requests = useMemo(
    () =>
      ownRequests &&
      sharedRequests &&
      searchRequests(
        listTabRequests({tab, ownRequests, sharedRequests, userId}),
        query,
      ),
    [tab, ownRequests, sharedRequests, userId, query],
  );

  function toggleSearch() {
    setIsSearching(!isSearching);
    setQuery('');
  }

  return {
    // The guided prayer card is above the rows, which must not move after they appear.
    requests: guidedCandidates && requests,
    openCount: guidedCandidates?.length,
    tab,
    setTab,
    isSearching,
    toggleSearch,
    query,
    setQuery,
  };
}
