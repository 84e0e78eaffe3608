import {getVerseCount} from '../scripture/chapters';
import {formatReference, serializeRanges} from '../scripture/osis';
import {decodePosition, decodeReading, encodePosition} from './ranges';

/** A range of whole chapters is serialized without verse numbers. */
function convertToOsis({bookId, start, end}, translation) {
  const first = decodePosition(start);
  const next = decodePosition(end);
  const isChapterEnd = next.verse === 1;
  const chapter = isChapterEnd ? next.chapter - 1 : next.chapter;
  if (first.verse === 1 && isChapterEnd) {
    return serializeRanges([
      {start: {bookId, chapter: first.chapter}, end: {bookId, chapter}},
    ]);
  }
  const verse = isChapterEnd
    ? getVerseCount({translation, bookId, chapter})
    : next.verse - 1;
  return serializeRanges([
    {start: {bookId, ...first}, end: {bookId, chapter, verse}},
  ]);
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
    .map((range) => convertToOsis(range, translation));
}

/** Returns `reading` as display text, such as "Genesis 1–3; Matthew 1:1–17". */
export function formatReading(reading, translation) {
  return decodeReading(reading)
    .map((range) => formatReference(convertToOsis(range, translation)))
    .join('; ');
}
