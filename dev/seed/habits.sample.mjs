import {createHabitRecords, subtractDays} from './habitRecords.mjs';

export function createSampleRecords({now, today}) {
  return createHabitRecords(today, [
    {name: 'Read a chapter', discipline: 'bible', pattern: 'D'.repeat(12)},
    {
      name: 'Morning prayer',
      pattern: `${'D'.repeat(31)}xxx${'D'.repeat(15)}xDD?`,
    },
    {
      name: 'Give thanks',
      discipline: 'worship',
      lifeArea: 'Family',
      targetPerDay: 3,
      pattern: 'DD12xDDDDD2',
    },
    {
      name: 'Skip lunch to pray',
      discipline: 'fasting',
      lifeArea: 'Health',
      days: [3],
      pattern: 'D'.repeat(21) + 'x'.repeat(15),
    },
    {
      name: 'Evening examen',
      discipline: 'journaling',
      pattern: 'DDDDDDxxxx?',
      pauseHistory: {[subtractDays(today, 4)]: true},
    },
    {
      name: 'Call a neighbor',
      discipline: 'serving',
      lifeArea: 'Community',
      pattern: 'DDDDxxxxxxxx?',
      archived: true,
      pauseHistory: {[subtractDays(today, 8)]: true},
    },
    {name: 'Walk in silence', discipline: 'custom', deletedAt: now},
  ]);
}
