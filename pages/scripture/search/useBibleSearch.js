import {useMemo, useState} from 'react';

import {useSearchableBooks} from '../../../data/bible';
import {findMatches} from '../../../logic/scripture/closestVerses';
import {parseUnvalidatedReferences} from '../../../logic/scripture/references';
import {SEARCH_PAGE_SIZE} from '../../../logic/scripture/search';

/** Returns the `references` and the `matches` of `query`. A book's name, such as "Job", has both. */
export function useBibleSearch({query, testament}) {
  const [page, setPage] = useState({query, limit: SEARCH_PAGE_SIZE});
  const limit = page.query === query ? page.limit : SEARCH_PAGE_SIZE;
  const references = useMemo(
    () => [...new Set(parseUnvalidatedReferences(query))],
    [query],
  );
  const isWordSearch = references.length === 0 || !/\d/.test(query);
  const {
    data: books,
    isError,
    refetch,
  } = useSearchableBooks({enabled: isWordSearch});
  const matches = useMemo(
    () =>
      isWordSearch && books
        ? findMatches(books, {query, testament, limit})
        : null,
    [isWordSearch, books, query, testament, limit],
  );

  function loadNextPage() {
    if (matches?.hasMore) {
      setPage({query, limit: limit + SEARCH_PAGE_SIZE});
    }
  }

  return {
    references,
    isWordSearch,
    matches,
    isError,
    retry: refetch,
    loadNextPage,
  };
}
