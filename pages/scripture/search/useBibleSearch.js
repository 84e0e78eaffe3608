import {useMemo, useState} from 'react';

import {useSearchableBooks} from '../../../data/bible';
import {findClosestVerses} from '../../../logic/scripture/closestVerses';
import {parseUnvalidatedReferences} from '../../../logic/scripture/references';
import {searchVerses, SEARCH_PAGE_SIZE} from '../../../logic/scripture/search';

/** Returns the result of `searchVerses`, or if it is empty the closest verses with `isApproximate`. */
function findMatches(books, options) {
  const matches = searchVerses(books, options);
  return matches.verses.length > 0
    ? matches
    : {
        verses: findClosestVerses(books, options),
        hasMore: false,
        isApproximate: true,
      };
}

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
