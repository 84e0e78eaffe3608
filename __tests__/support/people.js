import {createTestId} from '../../dev/seed/groups.mjs';
import {createTestProfile} from '../../dev/seed/profiles.mjs';
import {isLiveRecord} from '../../functions/domain/records';
import {createIsolatedFirestore} from './isolatedFirestore';

export const NOW = Date.parse('2027-01-22T13:12:00Z');
export const firestore = createIsolatedFirestore();

/** Resolves the ID of a new member with a public profile and no account. */
export async function createPerson(profile) {
  const userId = createTestId();
  await createTestProfile({firestore, userId, ...profile});
  return userId;
}

export function callAs(userId, handler, input) {
  return handler({firestore, userId, input, now: NOW});
}

export async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

export async function listNotifications(userId) {
  const {docs} = await firestore
    .collection(`users/${userId}/notifications`)
    .get();
  return docs.map((snapshot) => snapshot.data()).filter(isLiveRecord);
}

export function expectRefusal(result, reason, details) {
  return expect(result).rejects.toMatchObject({details: {reason, ...details}});
}

/** Records `count` uses of `action` in a window that is still open at `NOW`. */
export async function fillRateLimit(userId, action, count) {
  await firestore
    .doc(`users/${userId}/rateLimits/${action}`)
    .set({count, resetsAt: NOW + 1});
}
