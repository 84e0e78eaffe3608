import {onSchedule} from 'firebase-functions/scheduler';

import {clearDeletedRecords} from './clearDeletedRecords.js';

export function createRetentionFunctions({firestore}) {
  return {
    clearDeletedRecords: onSchedule(
      {schedule: 'every day 03:00', timeoutSeconds: 1800},
      () => clearDeletedRecords({firestore, now: Date.now()}),
    ),
  };
}
