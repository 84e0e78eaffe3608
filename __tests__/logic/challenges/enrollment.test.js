import {createEnrollmentRecord} from '../../../dev/seed/enrollmentRecords.mjs';
import {createCatalog} from '../../../logic/challenges/catalog';
import {
  getCompletionChanges,
  getProgress,
} from '../../../logic/challenges/enrollment';
import {CHALLENGE, TODAY} from '../../support/content';

function createAttempt(daysOfMonth, fields) {
  const dates = daysOfMonth.map((day) => `2027-01-${day}`);
  return {...createEnrollmentRecord(CHALLENGE, dates), ...fields};
}

describe('getProgress', () => {
  test.each([
    [
      'starts at the first day',
      createAttempt([], {startDate: TODAY}),
      {dayIndex: 0, hasTaskToday: true, hasMissedYesterday: false},
    ],
    [
      'stays on the day completed today',
      createAttempt([22]),
      {dayIndex: 0, isDoneToday: true},
    ],
    [
      'advances on the next date',
      createAttempt([21]),
      {dayIndex: 1, isDoneToday: false, hasMissedYesterday: false},
    ],
    [
      'does not advance over missed dates',
      createAttempt([10]),
      {dayIndex: 1, hasMissedYesterday: true},
    ],
    [
      'keeps the last task for the date of its completion',
      createAttempt([20, 21, 22]),
      {status: 'completed', dayIndex: 2, hasTaskToday: true},
    ],
    [
      'has no task after the date of the last completion',
      createAttempt([19, 20, 21]),
      {status: 'completed', hasTaskToday: false},
    ],
    [
      'has no task after leaving',
      createAttempt([22], {status: 'left'}),
      {status: 'left', hasTaskToday: false},
    ],
    [
      'is completed when a leave merged with the last completion',
      createAttempt([19, 20, 21], {status: 'left'}),
      {status: 'completed'},
    ],
    [
      'is active when an undo merged with the completed status',
      createAttempt([19, 20], {status: 'completed'}),
      {status: 'active', dayIndex: 2},
    ],
  ])('%s', (_description, enrollment, expectedProgress) => {
    expect(getProgress(enrollment, TODAY)).toMatchObject(expectedProgress);
  });
});

describe('getCompletionChanges', () => {
  test('completes the enrollment with its last day', () => {
    expect(
      getCompletionChanges(createAttempt([20, 21]), {dayIndex: 2, date: TODAY}),
    ).toEqual({completionDates: {2: TODAY}, status: 'completed'});
  });

  test('reactivates the enrollment when its last day is undone', () => {
    expect(
      getCompletionChanges(createAttempt([20, 21, 22]), {
        dayIndex: 2,
        date: null,
      }),
    ).toEqual({completionDates: {2: null}, status: 'active'});
  });
});

describe('createCatalog', () => {
  const member = {enrollments: [createAttempt([21])], today: TODAY};

  test('keeps the enrolled tasks after an edit', () => {
    const [entry] = createCatalog({
      challenges: [{...CHALLENGE, tasks: ['Edited']}],
      ...member,
    });

    expect(entry.tasks).toEqual(CHALLENGE.tasks);
  });

  test('keeps an enrolled challenge after it is unpublished', () => {
    expect(createCatalog({challenges: [], ...member})).toMatchObject([
      {title: CHALLENGE.title},
    ]);
  });

  test('sorts active challenges first, then by length', () => {
    const challenges = [
      {id: 'long', tasks: ['A', 'B']},
      {id: 'short', tasks: ['A']},
      CHALLENGE,
    ];

    expect(createCatalog({challenges, ...member}).map(({id}) => id)).toEqual([
      CHALLENGE.id,
      'short',
      'long',
    ]);
  });
});
