import {createEntryRecord} from '../../../dev/seed/journalRecords.mjs';
import {
  createSearchDocument,
  searchEntries,
} from '../../../logic/journal/search';

const documents = [
  createSearchDocument(
    createEntryRecord({
      title: 'An early walk',
      promptText: 'Where was kindness?',
      bodyHtml: `<blockquote><p>God’s <b>mer</b>cy at the café 祷告</p></blockquote><p>${'and then '.repeat(40)}a heron rose</p>`,
    }),
  ),
];

test.each([
  'WALK',
  'kindness',
  'mercy',
  'cafe',
  "god's",
  '祷告',
  ' heron  early ',
  '“heron rose”',
])('the query %j matches', (query) => {
  expect(searchEntries(documents, query)).toHaveLength(1);
});

test.each(['blockquote', 'heron eagle', '.*'])(
  'the query %j does not match',
  (query) => {
    expect(searchEntries(documents, query)).toEqual([]);
  },
);

test('the excerpt of a result starts a few words before the match', () => {
  const [{excerpt}] = searchEntries(documents, 'heron');

  expect(excerpt).toBe('…and then and then and then a heron rose');
});
