import {
  findSelectionError,
  selectEntries,
} from '../../../logic/journalExport/selection';

const ENTRIES = [
  {id: 'd', date: '2027-02-01', bookmarked: true},
  {id: 'c', date: '2027-01-31'},
  {id: 'b', date: '2027-01-01'},
  {id: 'a', date: '2026-12-31'},
];

test.each([
  [{scope: 'all'}, ['d', 'c', 'b', 'a']],
  [{scope: 'bookmarks'}, ['d']],
  [
    {scope: 'range', startDate: '2027-01-01', endDate: '2027-01-31'},
    ['c', 'b'],
  ],
  [{scope: 'chosen', chosenIds: ['a', 'deleted']}, ['a']],
])('selectEntries with %j returns %j', (options, expectedIds) => {
  expect(selectEntries(ENTRIES, options).map(({id}) => id)).toEqual(
    expectedIds,
  );
});

test('findSelectionError names a reversed range', () => {
  const options = {
    scope: 'range',
    startDate: '2027-01-02',
    endDate: '2027-01-01',
  };

  expect(findSelectionError([], options)).toBe(
    'journalExport.errors.reversedRange',
  );
});
