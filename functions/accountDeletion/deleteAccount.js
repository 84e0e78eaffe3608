import {createRefusal} from '../callable/refusal.js';
import {MINUTE_MS} from '../domain/durations.js';
import {startDeletion} from './startDeletion.js';

export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Starts the caller's deletion, if their sign-in is recent. */
export async function deleteAccount({
  firestore,
  auth,
  userId,
  claims,
  isSuspended,
  now,
}) {
  if (now - claims.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal({
      code: 'unauthenticated',
      reason: 'unauthenticated',
      message: `auth_time ${claims.auth_time} is over ${MAX_SIGN_IN_AGE_MS} ms old`,
    });
  }
  await startDeletion({firestore, auth, userId, isSuspended, now});
}
