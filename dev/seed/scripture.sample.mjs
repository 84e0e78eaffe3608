import {DAY_MS} from '@streamside/functions/domain/durations';

const SAMPLES = [
  ['Ps.1.2', 'yellow'],
  ['Matt.11.28', 'blue'],
  ['Matt.11.29', 'blue'],
  ['Lam.3.22', 'green'],
  ['Lam.3.23', 'green'],
  ['Phil.4.6', 'rose'],
];

/** Returns one highlighted verse for each of the six days up to `now`. */
export function createSampleRecords({now}) {
  return {
    highlights: SAMPLES.map(([id, color], index) => ({
      id,
      color,
      highlightedAt: now - index * DAY_MS,
    })),
  };
}
