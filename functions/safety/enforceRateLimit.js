import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {HOUR_MS, MINUTE_MS} from '../domain/durations.js';

export const RATE_LIMIT_WINDOW_MS = HOUR_MS;

function getCounterReference({firestore, userId, action}) {
  return firestore.doc(`users/${userId}/rateLimits/${action}`);
}

/**
 * Counts one `action` of `userId`, and refuses beyond `maxCount` within an hour
 * of the first. `details.count` is the number of minutes until the limit resets.
 */
export function enforceRateLimit({firestore, userId, action, maxCount, now}) {
  const reference = getCounterReference({firestore, userId, action});
  return firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data();
    const {count, resetsAt} =
      counter?.resetsAt > now
        ? counter
        : {count: 0, resetsAt: now + RATE_LIMIT_WINDOW_MS};
    if (count >= maxCount) {
      throw createRefusal({
        code: 'resource-exhausted',
        reason: 'rate-limited',
        message: `action ${action} exceeds maxCount ${maxCount} per hour`,
        count: Math.ceil((resetsAt - now) / MINUTE_MS),
      });
    }
    transaction.set(reference, {count: count + 1, resetsAt});
  });
}

/** Reverts one `enforceRateLimit`, for an action of which only failures count. */
export async function refundRateLimit({firestore, userId, action}) {
  await getCounterReference({firestore, userId, action}).update({
    count: FieldValue.increment(-1),
  });
}
