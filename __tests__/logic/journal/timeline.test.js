import {
  buildTimelineRows,
  listAnniversaryEntries,
  sortNewestFirst,
} from '../../../logic/journal/timeline';

const ENTRIES = [
  {id: 'backdated', date: '2026-01-05', createdAt: 3},
  {id: 'morning', date: '2027-01-21', createdAt: 1},
  {id: 'evening', date: '2027-01-21', createdAt: 2},
];

test('rows are newest first under their month', () => {
  const rows = buildTimelineRows(sortNewestFirst(ENTRIES));

  expect(rows.map(({key}) => key)).toEqual([
    '2027-01',
    'evening',
    'morning',
    '2026-01',
    'backdated',
  ]);
});

test.each([
  ['2026-01-22', '2027-01-22', 1],
  ['2027-01-22', '2027-01-22', 0],
  ['2026-01-23', '2027-01-22', 0],
  ['2024-02-29', '2027-02-28', 1],
  ['2024-02-29', '2028-02-28', 0],
  ['2024-02-29', '2028-02-29', 1],
])(
  'an entry of %s has on %s an anniversary count of %i',
  (date, today, expectedCount) => {
    expect(listAnniversaryEntries([{date}], today)).toHaveLength(expectedCount);
  },
);
