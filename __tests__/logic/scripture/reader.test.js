import {
  getNextChapter,
  getPreviousChapter,
} from '../../../logic/scripture/chapters';
import {groupHighlights} from '../../../logic/scripture/highlights';
import {parseOsis, serializePosition} from '../../../logic/scripture/osis';
import {getEmphasis, getInitialPosition} from '../../../logic/scripture/reader';

test.each([
  [{osis: 'John.3.16', savedOsis: 'Ps.23.4'}, 'John.3.16'],
  [{savedOsis: 'Ps.23.4'}, 'Ps.23.4'],
  [{osis: 'John.22.1'}, 'John.21'],
  [{osis: 'malformed'}, 'Gen.1'],
])('getInitialPosition(%j) is %s', (options, expected) => {
  expect(serializePosition(getInitialPosition(options))).toBe(expected);
});

test('the chapter before Matthew 1 is Malachi 4', () => {
  expect(getPreviousChapter({bookId: 'Matt', chapter: 1})).toEqual({
    bookId: 'Mal',
    chapter: 4,
  });
});

test('no chapter follows Revelation 22', () => {
  expect(getNextChapter({bookId: 'Rev', chapter: 22})).toBeNull();
});

test.each([
  ['Ps.2.2-Ps.2.3', {tintedVerses: [2, 3], dimmedVerses: []}],
  ['Ps.2.1-Ps.2.10', {tintedVerses: [], dimmedVerses: [11, 12]}],
  ['Ps.1-Ps.3', {tintedVerses: [], dimmedVerses: []}],
  ['Ps.5.1', {tintedVerses: [], dimmedVerses: []}],
])('getEmphasis of %s in Psalm 2 is %j', (osis, expected) => {
  expect(
    getEmphasis(parseOsis(osis), {bookId: 'Ps', chapter: 2, verseCount: 12}),
  ).toEqual(expected);
});

test('groupHighlights merges consecutive verses of one color, newest first', () => {
  const groups = groupHighlights([
    {id: 'John.3.10', color: 'blue', highlightedAt: 1},
    {id: 'John.3.9', color: 'blue', highlightedAt: 2},
    {id: 'John.3.11', color: 'rose', highlightedAt: 3},
  ]);

  expect(groups.map(({osis}) => osis)).toEqual([
    'John.3.11',
    'John.3.9-John.3.10',
  ]);
});
