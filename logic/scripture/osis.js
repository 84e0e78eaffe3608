/**
 * A position is `{bookId, chapter, verse}`; without `verse` it is a whole
 * chapter. A range is `{start, end}`, inclusive.
 */
import formatOsisAsText from 'bible-reference-formatter';

import {getBook, getBookIndex} from './books';

const POSITION_PATTERN = /^(\w+)\.([1-9]\d{0,2})(?:\.([1-9]\d{0,2}))?$/;

function parsePosition(osis) {
  const [, bookId, chapter, verse] = POSITION_PATTERN.exec(osis) ?? [];
  return getBook(bookId)
    ? {bookId, chapter: Number(chapter), verse: verse && Number(verse)}
    : null;
}

/** Orders two positions. A whole chapter compares equal to each of its verses. */
export function comparePositions(first, second) {
  return (
    getBookIndex(first.bookId) - getBookIndex(second.bookId) ||
    first.chapter - second.chapter ||
    (first.verse && second.verse ? first.verse - second.verse : 0)
  );
}

function parseRange(osis) {
  const [start, end = start] = osis.split('-').map(parsePosition);
  return start && end && comparePositions(start, end) <= 0
    ? {start, end}
    : null;
}

/** Returns the ranges of a comma-separated `osis`, or `[]` if it is malformed. */
export function parseOsis(osis) {
  const ranges = String(osis).split(',').map(parseRange);
  return ranges.includes(null) ? [] : ranges;
}

export function serializePosition({bookId, chapter, verse}) {
  return verse ? `${bookId}.${chapter}.${verse}` : `${bookId}.${chapter}`;
}

export function serializeRanges(ranges) {
  return ranges
    .map(({start, end}) => {
      const [first, last] = [start, end].map(serializePosition);
      return first === last ? first : `${first}-${last}`;
    })
    .join(',');
}

export function containsPosition(ranges, position) {
  return ranges.some(
    ({start, end}) =>
      comparePositions(start, position) <= 0 &&
      comparePositions(position, end) <= 0,
  );
}

/** Returns `osis` as display text, such as "John 3:16–18", or '' if it is malformed. */
export function formatReference(osis, {isAbbreviated = false} = {}) {
  const style = isAbbreviated ? 'esv-short' : 'esv-long';
  const ranges = parseOsis(osis);
  return ranges.length > 0
    ? formatOsisAsText(style, serializeRanges(ranges)).replaceAll('—', '–')
    : '';
}

export function formatChapter({bookId, chapter}, options) {
  return formatReference(serializePosition({bookId, chapter}), options);
}
