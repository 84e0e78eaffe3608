import {getChapterCount} from './chapters';
import {containsPosition, parseOsis} from './osis';

const FIRST_CHAPTER = {bookId: 'Gen', chapter: 1};
const MAX_TINTED_VERSE_COUNT = 8;

/** Returns where the reader opens: at `osis`, else at `savedOsis`, else at Genesis 1. */
export function getInitialPosition({osis, savedOsis}) {
  const [range] = [...parseOsis(osis), ...parseOsis(savedOsis)];
  const position = range?.start ?? FIRST_CHAPTER;
  const chapterCount = getChapterCount(position.bookId);
  return position.chapter > chapterCount
    ? {bookId: position.bookId, chapter: chapterCount}
    : position;
}

/**
 * Returns the verse numbers to tint or to dim so that `ranges` stand out in a
 * chapter: a short passage is tinted, and around a long one the rest is dimmed.
 */
export function getEmphasis(ranges, {bookId, chapter, verseCount}) {
  const verses = Array.from({length: verseCount}, (_, index) => index + 1);
  const insideVerses = verses.filter((verse) =>
    containsPosition(ranges, {bookId, chapter, verse}),
  );
  const outsideVerses = verses.filter((verse) => !insideVerses.includes(verse));
  if (
    outsideVerses.length > 0 &&
    insideVerses.length <= MAX_TINTED_VERSE_COUNT
  ) {
    return {tintedVerses: insideVerses, dimmedVerses: []};
  }
  return {tintedVerses: [], dimmedVerses: outsideVerses};
}
