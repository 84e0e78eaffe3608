import {readFileSync} from 'node:fs';

export function readBookFile({translation, bookId}) {
  const path = `assets/bible/${translation}_${bookId}.bible`;
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Returns a `bibleText` service that reads the generated assets from disk. */
export function createTestBibleText() {
  return {readBook: jest.fn(async (book) => readBookFile(book))};
}
