import {createPlanRecord} from '../../../dev/seed/readingPlanRecords.mjs';
import {buildEarlierReadDates} from '../../../logic/readingPlans/markEarlier';
import {listPlanDays} from '../../../logic/readingPlans/planDays';
import {listTodayDays} from '../../../logic/readingPlans/progress';
import {TODAY} from '../../support/readingPlans';

const FIRST_READ_TODAY = {'Mark:1001-2001': TODAY};

test.each([
  ['on schedule', {ageDays: 2, readCount: 2}, [3]],
  ['read today', {ageDays: 2, readCount: 3}, [3]],
  ['behind', {ageDays: 9, readCount: 2}, [3]],
  ['behind and read today', {ageDays: 9, readDates: FIRST_READ_TODAY}, [1]],
  ['caught up today', {ageDays: 1, readDates: FIRST_READ_TODAY}, [1, 2]],
  ['not started', {ageDays: -1}, []],
  ['finished', {ageDays: 20, readCount: 16}, []],
])(
  'listTodayDays for a plan that is %s',
  (_state, definition, expectedNumbers) => {
    const days = listPlanDays(createPlanRecord(TODAY, definition));

    expect(listTodayDays(days, TODAY).map(({number}) => number)).toEqual(
      expectedNumbers,
    );
  },
);

test('buildEarlierReadDates dates each unread day no later than today', () => {
  const days = listPlanDays(
    createPlanRecord(TODAY, {ageDays: 2, readCount: 1}),
  );

  expect(buildEarlierReadDates({days, dayNumber: 4, today: TODAY})).toEqual({
    'Mark:2001-3001': '2027-01-21',
    'Mark:3001-4001': TODAY,
    'Mark:4001-5001': TODAY,
  });
});
