import {translate} from '../localization/translate';
import {getBook} from './books';
import {getChapterCount, getNextChapter, getVerseCount} from './chapters';
import {
  comparePositions,
  containsPosition,
  formatChapter,
  parseOsis,
  serializePosition,
} from './osis';

function describeMissingPosition({bookId, chapter, verse}, translation) {
  const chapterCount = getChapterCount(bookId);
  if (chapter > chapterCount) {
    return translate('scripture.missing.chapter', {
      book: getBook(bookId).name,
      count: chapterCount,
    });
  }
  const verseCount = getVerseCount({translation, bookId, chapter});
  if (verse > verseCount) {
    return translate('scripture.missing.verse', {
      chapter: formatChapter({bookId, chapter}),
      verseCount,
    });
  }
  return null;
}

function clampPosition(position, translation) {
  const {bookId} = position;
  const chapter = Math.min(position.chapter, getChapterCount(bookId));
  const verse = position.verse && getVerseCount({translation, bookId, chapter});
  const lastPosition = {bookId, chapter, verse};
  return comparePositions(position, lastPosition) > 0 ? lastPosition : position;
}

/**
 * Validates `osis` against `translation`. Returns `{ranges}` with each end
 * clamped, or no ranges and a `missingMessage` if a start does not exist.
 */
export function resolvePassage(osis, translation) {
  const ranges = parseOsis(osis);
  const missingMessage =
    ranges.length === 0
      ? translate('scripture.missing.reference')
      : ranges
          .map(({start}) => describeMissingPosition(start, translation))
          .find(Boolean);
  if (missingMessage) {
    return {ranges: [], missingMessage};
  }
  return {
    ranges: ranges.map(({start, end}) => ({
      start,
      end: clampPosition(end, translation),
    })),
  };
}

/** Returns `{bookId, chapter}` for each chapter that a range overlaps. */
function listChapters({start, end}) {
  const chapters = [];
  let position = {bookId: start.bookId, chapter: start.chapter};
  while (position && comparePositions(position, end) <= 0) {
    chapters.push(position);
    position = getNextChapter(position);
  }
  return chapters;
}

export function listBookIds(ranges) {
  return [...new Set(ranges.flatMap(listChapters).map(({bookId}) => bookId))];
}

/** Returns `{bookId, chapter, verse, text}` for each verse. An omitted verse has empty `text`. */
export function listVerses(ranges, chaptersByBookId) {
  return ranges.flatMap((range) =>
    listChapters(range).flatMap(({bookId, chapter}) =>
      chaptersByBookId[bookId][chapter - 1]
        .map(({text}, index) => ({bookId, chapter, verse: index + 1, text}))
        .filter((position) => containsPosition([range], position)),
    ),
  );
}

/** Explains the empty verse at `position`. Only the WEB has such verses. */
export function describeOmission(position) {
  return serializePosition(position) === 'Rom.16.25'
    ? translate('scripture.missing.doxology')
    : translate('scripture.missing.omitted');
}
