import * as challenges from './challenges.sample.mjs';
import * as habits from './habits.sample.mjs';
import * as journal from './journal.sample.mjs';
import * as prayer from './prayer.sample.mjs';
import * as readingPlans from './readingPlans.sample.mjs';
import * as reminders from './reminders.sample.mjs';
import * as scripture from './scripture.sample.mjs';
import * as snapshot from './snapshot.sample.mjs';

const FEATURES = [
  challenges,
  habits,
  journal,
  prayer,
  readingPlans,
  reminders,
  scripture,
  snapshot,
];

/**
 * Merges the records of `FEATURES`. Each exports
 * `createSampleRecords({userId, now, today, timeZone})`, which returns
 * `{<collection>: [{id, ...fields}]}`.
 */
export function loadSampleRecords(context) {
  const records = {};
  for (const {createSampleRecords} of FEATURES) {
    for (const [collection, items] of Object.entries(
      createSampleRecords(context),
    )) {
      records[collection] = [...(records[collection] ?? []), ...items];
    }
  }
  return records;
}
