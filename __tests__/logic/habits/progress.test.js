import fc from 'fast-check';

import {addDays} from '../../../logic/calendar/dates';
import {summarizeProgress} from '../../../logic/habits/progress';
import {createHabitFixture, TODAY} from '../../support/habits';

function summarizeHabit(definition, extraCounts) {
  const {habit, counts} = createHabitFixture(definition);
  return summarizeProgress({
    habit,
    counts: {...counts, ...extraCounts},
    today: TODAY,
  });
}

test('unscheduled days neither count nor break a streak', () => {
  const {streak} = summarizeHabit({days: [1, 3], pattern: 'D'.repeat(14)});

  expect(streak).toMatchObject({length: 4, graceDates: []});
});

test('a count below the target is a miss', () => {
  const {streak} = summarizeHabit({targetPerDay: 3, pattern: 'D2D'});

  expect(streak.graceDates).toEqual(['2027-01-21']);
});

test.each([
  ['DxDDDDDD', '2027-01-16'],
  ['DxDDDDDDD', null],
])('the recent grace date of %s is %s', (pattern, expectedDate) => {
  expect(summarizeHabit({pattern}).streak.recentGraceDate).toBe(expectedDate);
});

test.each([
  ['DDDDDDxx?', true],
  ['DDDDDDx?', false],
  ['?', false],
])('hasLapsed of %s is %s', (pattern, expected) => {
  expect(summarizeHabit({pattern}).streak.hasLapsed).toBe(expected);
});

test.each([
  ['?', null],
  ['DDx?', 67],
  [`xxx${'D'.repeat(30)}`, 100],
])('the 30-day rate of %s is %s', (pattern, expectedRate) => {
  expect(summarizeHabit({pattern}).recentRate).toBe(expectedRate);
});

test('a log dated after today does not count yet', () => {
  expect(summarizeHabit({pattern: 'DD'}, {'2027-01-23': 1}).streak.length).toBe(
    2,
  );
});

describe('days before startDate', () => {
  test('extend the streak that they adjoin', () => {
    const {streak} = summarizeHabit(
      {pattern: 'D'},
      {'2027-01-20': 1, '2027-01-21': 1},
    );

    expect(streak.length).toBe(3);
  });

  test('are not misses when an earlier day is filled in', () => {
    const progress = summarizeHabit(
      {pattern: 'D'},
      {'2027-01-19': 1, '2027-01-20': 1},
    );

    expect(progress).toMatchObject({
      streak: {length: 1, graceDates: []},
      longestLength: 2,
      recentRate: 100,
    });
  });
});

test('filling in any date never lowers the streak, on any schedule', () => {
  const property = fc.property(
    fc.record({
      pattern: fc.string({unit: fc.constantFrom(...'DDDx'), minLength: 1}),
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    }),
    fc.array(fc.nat(20)),
    (definition, ages) => {
      const filledCounts = {};
      for (const age of ages) {
        const {length} = summarizeHabit(definition, filledCounts).streak;
        filledCounts[addDays(TODAY, -age)] = 1;

        expect(
          summarizeHabit(definition, filledCounts).streak.length,
        ).toBeGreaterThanOrEqual(length);
      }
    },
  );

  fc.assert(property, {seed: 20270122, numRuns: 300});
});
