import {createTestId} from '../../dev/seed/groups.mjs';
import {createTestProfile} from '../../dev/seed/profiles.mjs';
import {firestore, NOW} from './handlers';

/** Resolves the ID of a new member with a public profile and no account. */
export async function createPerson(profile) {
  const userId = createTestId();
  await createTestProfile({firestore, userId, ...profile});
  return userId;
}

/** Records `count` uses of `action` in a window that is still open at `NOW`. */
export async function fillRateLimit(userId, action, count) {
  await firestore
    .doc(`users/${userId}/rateLimits/${action}`)
    .set({count, resetsAt: NOW + 1});
}
