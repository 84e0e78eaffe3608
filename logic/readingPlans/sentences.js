import SENTENCE_INDEX from '../../assets/bible/sentenceIndex.json';
import {listTextLengths} from '../scripture/chapters';
import {areOverlapping, encodePosition, joinRanges} from './ranges';

/** By the markers of scripts/bible/encodeSentences.mjs. A higher rank is a better end for a day. */
const BREAK_RANKS = {s: 1, p: 2, c: 3};
const BOOK_END_RANK = 4;

/** Returns a range with `length`, `breakRank` and `chapter` for each chapter. */
export function listChapters(bookIds) {
  return bookIds.flatMap((bookId) => {
    const lengths = listTextLengths({translation: 'web', bookId});
    return lengths.map((length, index) => {
      const chapter = index + 1;
      return {
        bookId,
        chapter,
        start: encodePosition(chapter, 1),
        end: encodePosition(chapter + 1, 1),
        length,
        breakRank: chapter === lengths.length ? BOOK_END_RANK : BREAK_RANKS.c,
      };
    });
  });
}

/** Returns a range with `length` and `breakRank` for each run of verses that ends a sentence. */
export function listChapterSentences(chapterRange) {
  const {bookId, chapter} = chapterRange;
  const sentences = [];
  let {start} = chapterRange;
  let length = 0;
  const encodedVerses = SENTENCE_INDEX[bookId][chapter - 1].match(/\d+\D/g);
  encodedVerses.forEach((encodedVerse, verseIndex) => {
    const breakRank = BREAK_RANKS[encodedVerse.slice(-1)];
    length += parseInt(encodedVerse, 10);
    if (breakRank) {
      const end = encodePosition(chapter, verseIndex + 2);
      sentences.push({bookId, start, end, length, breakRank});
      start = end;
      length = 0;
    }
  });
  const lastSentence = sentences[sentences.length - 1];
  lastSentence.end = chapterRange.end;
  lastSentence.breakRank = chapterRange.breakRank;
  return sentences;
}

export function listSentences(bookIds) {
  return listChapters(bookIds).flatMap(listChapterSentences);
}

export function listSentencesInRanges(bookIds, ranges) {
  return bookIds.flatMap((bookId) => {
    const bookRanges = joinRanges(
      ranges.filter((range) => range.bookId === bookId),
    );
    return listSentences([bookId]).filter((sentence) =>
      bookRanges.some((range) => areOverlapping(range, sentence)),
    );
  });
}

export function sumLengths(sentences) {
  return sentences.reduce((sum, {length}) => sum + length, 0);
}

export function getBooksLength(bookIds) {
  return sumLengths(listChapters(bookIds));
}
