import {getBook} from '../scripture/books';
import {getChapterCount, getVerseCount} from '../scripture/chapters';
import {serializeRanges} from '../scripture/osis';
import {decodePosition, decodeReading, encodePosition} from './ranges';

/** Returns the inclusive `{start, end}` of scripture/osis.js. A range of whole chapters has no verses. */
function convertToPassage({bookId, start, end}, translation) {
  const first = decodePosition(start);
  const next = decodePosition(end);
  const isChapterEnd = next.verse === 1;
  const chapter = isChapterEnd ? next.chapter - 1 : next.chapter;
  if (first.verse === 1 && isChapterEnd) {
    return {start: {bookId, chapter: first.chapter}, end: {bookId, chapter}};
  }
  const verse = isChapterEnd
    ? getVerseCount({translation, bookId, chapter})
    : next.verse - 1;
  return {start: {bookId, ...first}, end: {bookId, chapter, verse}};
}

function splitByChapter(range) {
  const chapterEnd = encodePosition(decodePosition(range.start).chapter + 1, 1);
  return range.end <= chapterEnd
    ? [range]
    : [
        {...range, end: chapterEnd},
        ...splitByChapter({...range, start: chapterEnd}),
      ];
}

/** Returns one OSIS string for each chapter, or part of one, in `reading`. */
export function listChapterPassages(reading, translation) {
  return decodeReading(reading)
    .flatMap(splitByChapter)
    .map((range) => serializeRanges([convertToPassage(range, translation)]));
}

function formatSpan(first, last) {
  return first === last ? `${first}` : `${first}–${last}`;
}

/** Returns the text of `formatReference` for a passage within one book, without its cost of parsing OSIS. */
function formatPassage({start, end}) {
  const {bookId} = start;
  const isOneChapter = start.chapter === end.chapter;
  const name = bookId === 'Ps' && isOneChapter ? 'Psalm' : getBook(bookId).name;
  if (getChapterCount(bookId) === 1) {
    return start.verse ? `${name} ${formatSpan(start.verse, end.verse)}` : name;
  }
  if (!start.verse) {
    return `${name} ${formatSpan(start.chapter, end.chapter)}`;
  }
  return isOneChapter
    ? `${name} ${start.chapter}:${formatSpan(start.verse, end.verse)}`
    : `${name} ${start.chapter}:${start.verse}–${end.chapter}:${end.verse}`;
}

/** Returns `reading` as display text, such as "Genesis 1–3; Matthew 1:1–17". */
export function formatReading(reading, translation) {
  return decodeReading(reading)
    .map((range) => formatPassage(convertToPassage(range, translation)))
    .join('; ');
}
