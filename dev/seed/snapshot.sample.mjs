import {DAY_MS} from '@streamside/functions/domain/durations';

// Each group of digits holds one discipline's four answers.
const SAMPLES = [
  {
    ageDays: 186,
    answerDigits: '2221 3232 2111 3333 2212 4333',
    scores: {
      prayer: 19,
      bible: 38,
      journaling: 6,
      serving: 50,
      fasting: 19,
      worship: 56,
    },
    themeId: 'journaling',
  },
  {
    ageDays: 94,
    answerDigits: '2231 4333 3322 4433 3222 4443',
    scores: {
      prayer: 25,
      bible: 56,
      journaling: 38,
      serving: 63,
      fasting: 31,
      worship: 69,
    },
    themeId: 'prayer',
  },
  {
    ageDays: 3,
    answerDigits: '2332 5444 4433 4444 3333 5544',
    scores: {
      prayer: 38,
      bible: 81,
      journaling: 63,
      serving: 75,
      fasting: 50,
      worship: 88,
    },
    themeId: 'prayer',
  },
];

/** Returns three results over the six months before `now`, oldest first. */
export function createSampleRecords({now}) {
  return {
    snapshotResults: SAMPLES.map(
      ({ageDays, answerDigits, ...fields}, index) => ({
        id: `sampleResult${index}`,
        answers: answerDigits.match(/\d/g).map(Number),
        takenAt: now - ageDays * DAY_MS,
        ...fields,
      }),
    ),
  };
}
