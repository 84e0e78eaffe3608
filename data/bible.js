import {useQueries, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import {BOOKS} from '../logic/scripture/books';
import {formatReference, serializeRanges} from '../logic/scripture/osis';
import {
  describeOmission,
  listBookIds,
  listVerses,
  resolvePassage,
} from '../logic/scripture/passages';
import {prepareBook} from '../logic/scripture/search';
import {useServices} from '../services/ServicesContext';
import {useUserField} from './users';

const BIBLE_QUERY_OPTIONS = {
  staleTime: Infinity,
  retry: false,
  structuralSharing: false,
  refetchOnReconnect: true,
};

function createBookQuery(bibleText, {translation, bookId}) {
  return {
    queryKey: ['bibleBook', translation, bookId],
    queryFn: () => bibleText.readBook({translation, bookId}),
    ...BIBLE_QUERY_OPTIONS,
  };
}

/** Returns the member's translation: `web` or `kjv`. */
export function useBibleTranslation() {
  return useUserField('bibleTranslation');
}

/** Queries the chapters of one book in the member's translation. */
export function useBook(bookId) {
  const {bibleText} = useServices();
  const translation = useBibleTranslation();
  return useQuery(createBookQuery(bibleText, {translation, bookId}));
}

/** Queries every book of the member's translation, prepared for `searchVerses`. */
export function useSearchableBooks({enabled}) {
  const {bibleText} = useServices();
  const translation = useBibleTranslation();
  return useQuery({
    queryKey: ['searchableBooks', translation],
    queryFn: () =>
      Promise.all(
        BOOKS.map(async (book) =>
          prepareBook(
            book,
            await bibleText.readBook({translation, bookId: book.id}),
          ),
        ),
      ),
    enabled,
    ...BIBLE_QUERY_OPTIONS,
  });
}

/** `books` are the chapters of each of `listBookIds(ranges)`. */
function listBookVerses(ranges, books) {
  const chaptersByBookId = Object.fromEntries(
    listBookIds(ranges).map((bookId, index) => [bookId, books[index]]),
  );
  return listVerses(ranges, chaptersByBookId);
}

/** Returns `readVerses(osis)`, which resolves the verses that the member's translation has. */
export function useReadVerses() {
  const {bibleText} = useServices();
  const queryClient = useQueryClient();
  const translation = useBibleTranslation();

  return async (osis) => {
    const {ranges} = resolvePassage(osis, translation);
    const books = await Promise.all(
      listBookIds(ranges).map((bookId) =>
        queryClient.fetchQuery(
          createBookQuery(bibleText, {translation, bookId}),
        ),
      ),
    );
    return listBookVerses(ranges, books).filter(({text}) => text);
  };
}

function combineBookQueries({ranges, missingMessage}, queries) {
  if (missingMessage) {
    return {status: 'missing', missingMessage};
  }
  if (queries.some(({isError}) => isError)) {
    const refetchBooks = () => queries.forEach(({refetch}) => refetch());
    return {status: 'failed', retry: refetchBooks};
  }
  if (queries.some(({isPending}) => isPending)) {
    return {status: 'loading'};
  }
  const allVerses = listBookVerses(
    ranges,
    queries.map(({data}) => data),
  );
  const verses = allVerses.filter(({text}) => text);
  return verses.length > 0
    ? {status: 'ready', verses, text: verses.map(({text}) => text).join(' ')}
    : {status: 'missing', missingMessage: describeOmission(allVerses[0])};
}

/**
 * Returns `{status, label, translation, verses, text}` for `osis`. `status` is
 * `loading`, `ready`, `missing` (with `missingMessage`) or `failed` (with `retry`).
 */
export function usePassage(osis) {
  const {bibleText} = useServices();
  const translation = useBibleTranslation();
  const passage = useMemo(
    () => resolvePassage(osis, translation),
    [osis, translation],
  );

  return useQueries({
    queries: listBookIds(passage.ranges).map((bookId) =>
      createBookQuery(bibleText, {translation, bookId}),
    ),
    combine: useCallback(
      (queries) => ({
        label: formatReference(serializeRanges(passage.ranges) || osis),
        translation,
        verses: [],
        text: '',
        ...combineBookQueries(passage, queries),
      }),
      [osis, passage, translation],
    ),
  });
}
