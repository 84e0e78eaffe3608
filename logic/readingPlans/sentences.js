import SENTENCE_INDEX from '../../assets/bible/sentenceIndex.json';
import {getTextLength} from '../scripture/chapters';
import {areOverlapping, encodePosition, joinRanges} from './ranges';

/** By the markers of scripts/bible/encodeSentences.mjs. A higher rank is a better end for a day. */
const BREAK_RANKS = {s: 1, p: 2, c: 3};
const BOOK_END_RANK = 4;

function listBookSentences(bookId) {
  const sentences = [];
  let start = encodePosition(1, 1);
  let length = 0;
  SENTENCE_INDEX[bookId].forEach((encodedChapter, chapterIndex) => {
    const chapter = chapterIndex + 1;
    encodedChapter.match(/\d+\D/g).forEach((encodedVerse, verseIndex) => {
      const verse = verseIndex + 1;
      const breakRank = BREAK_RANKS[encodedVerse.slice(-1)];
      length += parseInt(encodedVerse, 10);
      if (breakRank) {
        const end =
          breakRank === BREAK_RANKS.c
            ? encodePosition(chapter + 1, 1)
            : encodePosition(chapter, verse + 1);
        sentences.push({bookId, start, end, length, breakRank});
        start = end;
        length = 0;
      }
    });
  });
  sentences[sentences.length - 1].breakRank = BOOK_END_RANK;
  return sentences;
}

/** Returns a range with `length` and `breakRank` for each run of verses that ends a sentence. */
export function listSentences(bookIds) {
  return bookIds.flatMap(listBookSentences);
}

export function listSentencesInRanges(bookIds, ranges) {
  return bookIds.flatMap((bookId) => {
    const bookRanges = joinRanges(
      ranges.filter((range) => range.bookId === bookId),
    );
    return listBookSentences(bookId).filter((sentence) =>
      bookRanges.some((range) => areOverlapping(range, sentence)),
    );
  });
}

export function sumLengths(sentences) {
  return sentences.reduce((sum, {length}) => sum + length, 0);
}

export function getBooksLength(bookIds) {
  return bookIds
    .flatMap((bookId) =>
      SENTENCE_INDEX[bookId].map((_, index) =>
        getTextLength({translation: 'web', bookId, chapter: index + 1}),
      ),
    )
    .reduce((sum, length) => sum + length, 0);
}
