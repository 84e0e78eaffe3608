import {BOOKS} from '../../../logic/scripture/books';
import {
  findClosestVerses,
  findMatches,
} from '../../../logic/scripture/closestVerses';
import {serializePosition} from '../../../logic/scripture/osis';
import {prepareBook} from '../../../logic/scripture/search';
import {readBookFile} from '../../support/bibleText';

const WEB_BOOKS = BOOKS.map((book) =>
  prepareBook(book, readBookFile({translation: 'web', bookId: book.id})),
);

function findClosest(query, testament) {
  return findClosestVerses(WEB_BOOKS, {query, testament}).map(
    serializePosition,
  );
}

test.each([
  ['The Lord is my shepherd; I shall not want', 'Ps.23.1'],
  ['all things through him who gives me strength', 'Phil.4.13'],
  ['they will soar on wings like eagles', 'Isa.40.31'],
])('%j, from another translation, ranks %s first', (query, expected) => {
  expect(findClosest(query)[0]).toBe(expected);
});

test.each(['still telephone', 'telephone and the'])(
  '%j has too few matching words for a result',
  (query) => {
    expect(findClosest(query)).toEqual([]);
  },
);

test('a query of only common words has no closest verse', () => {
  expect(findClosest('they them have were when said from')).toEqual([]);
});

test.each([
  ['wings like eagles', undefined],
  ['they will soar on wings like eagles', true],
])('findMatches gives %j isApproximate %s', (query, expected) => {
  expect(findMatches(WEB_BOOKS, {query, limit: 10}).isApproximate).toBe(
    expected,
  );
});

test('a verse outside the testament is excluded', () => {
  expect(
    findClosest('they will soar on wings like eagles', 'new'),
  ).not.toContain('Isa.40.31');
});
