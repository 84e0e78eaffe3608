import {onSchedule} from 'firebase-functions/scheduler';

import {clearExpiredNotifications} from './clearNotifications.js';

export function createNotificationFunctions({firestore}) {
  return {
    clearExpiredNotifications: onSchedule(
      {schedule: 'every 60 minutes', timeoutSeconds: 1800},
      () => clearExpiredNotifications({firestore, now: Date.now()}),
    ),
  };
}
