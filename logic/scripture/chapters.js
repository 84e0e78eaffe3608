import CHAPTER_INDEX from '../../assets/bible/chapterIndex.json';
import {BOOKS, getBookIndex} from './books';

/** The chapter count is the same in every translation. */
export function getChapterCount(bookId) {
  return CHAPTER_INDEX.web[bookId].verseCounts.length;
}

export function getVerseCount({translation, bookId, chapter}) {
  return CHAPTER_INDEX[translation][bookId].verseCounts[chapter - 1];
}

/** Returns the text length, in characters, of each chapter of a book. */
export function listTextLengths({translation, bookId}) {
  return CHAPTER_INDEX[translation][bookId].textLengths;
}

/** Returns `{bookId, chapter}`, or null after the last chapter of Revelation. */
export function getNextChapter({bookId, chapter}) {
  if (chapter < getChapterCount(bookId)) {
    return {bookId, chapter: chapter + 1};
  }
  const book = BOOKS[getBookIndex(bookId) + 1];
  return book ? {bookId: book.id, chapter: 1} : null;
}

/** Returns `{bookId, chapter}`, or null before Genesis 1. */
export function getPreviousChapter({bookId, chapter}) {
  if (chapter > 1) {
    return {bookId, chapter: chapter - 1};
  }
  const book = BOOKS[getBookIndex(bookId) - 1];
  return book ? {bookId: book.id, chapter: getChapterCount(book.id)} : null;
}
