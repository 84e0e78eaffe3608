import {filterBooks, getBook} from './books';
import {parseUnvalidatedReferences} from './references';

/** Returns the books whose name contains `query`, or else the one that it refers to, as "jn 3" does. */
export function findBooks(query) {
  const books = filterBooks(query);
  if (books.length > 0) {
    return books;
  }
  const [osis] = parseUnvalidatedReferences(query);
  return osis ? [getBook(osis.split('.')[0])] : [];
}
