import {createPlanRecord} from './readingPlanRecords.mjs';

const SAMPLES = [
  {
    id: 'psalms',
    name: 'A psalm a day',
    bookId: 'Ps',
    chapterCount: 150,
    ageDays: 22,
    readCount: 22,
  },
  {id: 'mark', ageDays: 9, readCount: 6},
  {
    id: 'ruth',
    name: 'Ruth',
    bookId: 'Ruth',
    chapterCount: 4,
    ageDays: 40,
    readCount: 4,
  },
];

/** Returns a plan that is on schedule, one that is behind and one that is finished. */
export function createSampleRecords({today}) {
  return {
    readingPlans: SAMPLES.map((sample) => createPlanRecord(today, sample)),
  };
}
