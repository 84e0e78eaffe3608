import {BOOKS} from '../../../logic/scripture/books';
import {serializePosition} from '../../../logic/scripture/osis';
import {prepareBook, searchVerses} from '../../../logic/scripture/search';
import {findMatchSpans} from '../../../logic/scripture/searchTerms';
import {readBookFile} from '../../support/bibleText';

const WEB_BOOKS = BOOKS.map((book) =>
  prepareBook(book, readBookFile({translation: 'web', bookId: book.id})),
);

function searchWeb(query, options) {
  return searchVerses(WEB_BOOKS, {query, limit: 100, ...options}).verses.map(
    serializePosition,
  );
}

test.each([
  ['the Lord is my shepherd', 'Ps.23.1'],
  ['  JESUS,   wept! ', 'John.11.35'],
  ['“be still and know”', 'Ps.46.10'],
  ['melchiz', 'Gen.14.18'],
])('%j ranks %s first', (query, expected) => {
  expect(searchWeb(query)[0]).toBe(expected);
});

test.each(["don't be afraid", 'don’t be afraid', 'dont be afraid'])(
  '%j matches a curly apostrophe',
  (query) => {
    expect(searchWeb(query)).toContain('Gen.15.1');
  },
);

test.each(['', '.*', '(', 'telephone'])('%j matches nothing', (query) => {
  expect(searchWeb(query)).toEqual([]);
});

test('ranks the phrase, then whole words, then prefixes, and no infix', () => {
  const texts = [
    'instill water',
    'still waters',
    'water is still',
    'still, water',
  ];
  const book = prepareBook(BOOKS[0], [texts.map((text) => ({text}))]);

  const {verses} = searchVerses([book], {query: 'still water', limit: 10});

  expect(verses.map(({text}) => text)).toEqual([
    'still, water',
    'water is still',
    'still waters',
  ]);
});

test.each(['love', 'god love', 'lord said'])(
  'a larger limit extends the results of %j',
  (query) => {
    expect(searchWeb(query, {limit: 500}).slice(0, 20)).toEqual(
      searchWeb(query, {limit: 20}),
    );
  },
);

test('testament restricts the books', () => {
  expect(searchWeb('Melchizedek', {testament: 'old'})).toEqual([
    'Gen.14.18',
    'Ps.110.4',
  ]);
});

test.each([
  ['the lord is my', ['Yahweh is my']],
  ['nothing shep', ['shepherd', 'nothing']],
])('findMatchSpans marks %j', (query, expected) => {
  const text = 'Yahweh is my shepherd: I shall lack nothing.';

  const spans = findMatchSpans(text, query);

  expect(
    spans.map(({startIndex, endIndex}) => text.slice(startIndex, endIndex)),
  ).toEqual(expected);
});

test.each(['bethlehem', 'Beth-lehem', 'beth lehem'])(
  '%j matches a hyphenated name',
  (query) => {
    const book = prepareBook(BOOKS[0], [[{text: 'in Beth-lehem'}]]);

    const {verses} = searchVerses([book], {query, limit: 1});

    expect(verses.map(({text}) => findMatchSpans(text, query))).toEqual([
      [{startIndex: 3, endIndex: 13}],
    ]);
  },
);
