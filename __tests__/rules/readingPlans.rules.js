import {OWNER_ID, testSyncedDocument} from '../support/rules';

const DAY = {date: '2027-01-22', reading: 'Ruth:1001-5001'};

testSyncedDocument({
  path: `users/${OWNER_ID}/readingPlans/plan1`,
  fields: {
    name: 'Ruth',
    kind: 'custom',
    bookIds: ['Ruth'],
    weekdays: [5],
    days: [DAY],
    readDates: {[DAY.reading]: DAY.date},
    hidesCompleted: true,
    createdAt: 1,
  },
  invalidChanges: [
    {name: ''},
    {name: 'x'.repeat(61)},
    {kind: 'unknown'},
    {bookIds: []},
    {bookIds: 'Ruth'},
    {weekdays: []},
    {weekdays: [7]},
    {days: []},
    {days: 'Ruth'},
    {days: Array(2201).fill(DAY)},
    {readDates: []},
    {hidesCompleted: 'yes'},
    {createdAt: 'text'},
  ],
});
