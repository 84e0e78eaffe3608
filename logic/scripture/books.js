import BOOKS from './books.json';

/** `{id, name, usfm, testament}` in canonical order. `id` is the OSIS name. */
export {BOOKS};

export const TRANSLATIONS = ['web', 'kjv'];

const BOOKS_BY_ID = new Map(BOOKS.map((book) => [book.id, book]));

export function getBook(bookId) {
  return BOOKS_BY_ID.get(bookId);
}

export function getBookIndex(bookId) {
  return BOOKS.indexOf(getBook(bookId));
}

function normalizeName(name) {
  return name.toLowerCase().replace(/[\s.]/g, '');
}

/** Returns the books whose name or abbreviation contains `query`. */
export function filterBooks(query) {
  const normalizedQuery = normalizeName(query);
  return BOOKS.filter(({id, name}) =>
    [id, name].some((text) => normalizeName(text).includes(normalizedQuery)),
  );
}
