import {createHabitRecords} from '../../../dev/seed/habitRecords.mjs';
import {
  createActivitySchema,
  getMilestone,
} from '../../../logic/activity/activities';
import {summarizeSharedHabit} from '../../../logic/activity/sharedHabit';

test.each([
  [6, null],
  [7, 7],
  [29, 14],
  [364, 200],
  [365, 365],
  [800, 730],
])(
  'a streak of %i days has the milestone %p',
  (streakLength, expectedMilestone) => {
    expect(getMilestone(streakLength)).toBe(expectedMilestone);
  },
);

test.each([
  ['post', false],
  ['milestone', true],
])('blank text in a %s is valid: %p', (kind, expectedValidity) => {
  expect(createActivitySchema(kind).safeParse({text: '  '}).success).toBe(
    expectedValidity,
  );
});

describe('summarizeSharedHabit', () => {
  const today = '2027-01-22';
  const [habit] = createHabitRecords(today, [{pattern: 'DxD?'}]).habits;
  const sharedHabit = {
    habit,
    counts: {'2027-01-19': 1, '2027-01-21': 1},
    firstDate: '2026-12-26',
    today,
  };

  test('days before the start and an open today are not due', () => {
    expect(summarizeSharedHabit(sharedHabit, 0)).toMatchObject({
      doneCount: 2,
      dueCount: 3,
    });
  });

  test.each([
    [0, 6],
    [1, 5],
    [6, 0],
  ])(
    'with first weekday %i, the first Saturday is in column %i',
    (firstWeekday, expectedIndex) => {
      const {weeks} = summarizeSharedHabit(sharedHabit, firstWeekday);

      expect(weeks[0].findIndex(Boolean)).toBe(expectedIndex);
      expect(weeks.flat().filter(Boolean)).toHaveLength(28);
    },
  );
});
