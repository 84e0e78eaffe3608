import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';

import {usePaging} from '../../../components/lists/usePaging';
import {
  useEntries,
  useRecentlyDeletedEntries,
} from '../../../data/journalEntries';
import {useSearchDocuments} from '../../../data/journalSearch';
import {searchEntries} from '../../../logic/journal/search';
import {buildTimelineRows} from '../../../logic/journal/timeline';

/** Holds the timeline's filters. `rows` is undefined until the entries are read. */
export function useTimeline() {
  const [isSearching, setIsSearching] = useState(false);
  const [showsBookmarks, setShowsBookmarks] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  // The timeline does no work below an editor that saves as the member types.
  const subscribed = useIsFocused();
  const {data: entries} = useEntries({subscribed});
  const {data: deletedEntries = []} = useRecentlyDeletedEntries({subscribed});
  const {data: documents} = useSearchDocuments({
    subscribed,
    enabled: isSearching,
  });

  const matches = useMemo(() => {
    const candidates = deferredQuery
      ? searchEntries(documents ?? [], deferredQuery)
      : entries;
    return showsBookmarks
      ? candidates?.filter((entry) => entry.bookmarked)
      : candidates;
  }, [entries, documents, deferredQuery, showsBookmarks]);
  const {pagedItems, pagingProps} = usePaging(matches);
  const rows = useMemo(
    () => pagedItems && buildTimelineRows(pagedItems),
    [pagedItems],
  );
  const isFiltered = isSearching || showsBookmarks;

  return {
    entries,
    rows,
    pagingProps,
    matchCount: matches?.length,
    query,
    setQuery,
    hasQuery: Boolean(deferredQuery),
    isIndexing: Boolean(deferredQuery) && !documents,
    isSearching,
    isFiltered,
    filterKey: `${showsBookmarks}/${deferredQuery}`,
    showsBookmarks,
    showsDeletedLink: !isFiltered && deletedEntries.length > 0,
    toggleBookmarks: () => setShowsBookmarks(!showsBookmarks),
    toggleSearch() {
      setIsSearching(!isSearching);
      setQuery('');
    },
  };
}
