import {onSchedule} from 'firebase-functions/scheduler';

import {clearExpiredNotifications} from './clearNotifications.js';

export function createNotificationFunctions({firestore}) {
  return {
    clearExpiredNotifications: onSchedule(
      {schedule: 'every day 02:00', timeoutSeconds: 1800},
      () => clearExpiredNotifications({firestore, now: Date.now()}),
    ),
  };
}
