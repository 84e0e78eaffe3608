import fc from 'fast-check';

import {readHabitDay, readStreak, stepHabitCount} from '../../data/habitLogs';
import {summarizeProgress} from '../../logic/habits/progress';
import {TODAY} from '../support/habits';
import {openHabitStore} from '../support/habitStore';

test.each([
  ['?', 1, 1],
  ['?', -1, 0],
  ['3', 1, 3],
  ['5', -1, 2],
])(
  'with a target of 3, count %s and step %i give %i',
  async (pattern, step, expectedCount) => {
    const {store, habit} = await openHabitStore({targetPerDay: 3, pattern});

    const log = await stepHabitCount(store, {habit, date: TODAY, step});

    expect(log.count).toBe(expectedCount);
  },
);

test('two simultaneous steps both count', async () => {
  const {store, habit} = await openHabitStore({targetPerDay: 3});
  const change = {habit, date: TODAY, step: 1};

  await Promise.all([
    stepHabitCount(store, change),
    stepHabitCount(store, change),
  ]);

  expect(await readHabitDay(store, {habit, today: TODAY})).toMatchObject({
    count: 2,
  });
});

test('readStreak reads no year before the start of the streak', async () => {
  const pattern = `${'D'.repeat(900)}xx${'D'.repeat(40)}`;
  const {store, storage, habit} = await openHabitStore({pattern});
  const getMany = jest.spyOn(storage, 'getMany');

  await readStreak(store, {habit, today: TODAY});

  expect(getMany.mock.calls.flat(2)).toEqual([
    'records/habitLogs/habit1_2027',
    'records/habitLogs/habit1_2026',
  ]);
});

test('readStreak equals the streak of the whole history around a new year', async () => {
  const property = fc.asyncProperty(
    fc.record({
      pattern: fc.string({
        unit: fc.constantFrom(...'DDDDDDxDDDDDD'),
        minLength: 20,
        maxLength: 40,
      }),
      startDate: fc.constantFrom(
        '2025-06-01',
        '2026-12-28',
        '2027-01-01',
        '2027-01-10',
      ),
    }),
    async (definition) => {
      const {store, habit, counts} = await openHabitStore(definition);

      expect(await readStreak(store, {habit, today: TODAY})).toEqual(
        summarizeProgress({habit, counts, today: TODAY}).streak,
      );
    },
  );

  await fc.assert(property, {seed: 20270122, numRuns: 150});
});
