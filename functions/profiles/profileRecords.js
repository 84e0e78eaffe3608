import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {listNameWords} from '../domain/profiles.js';

export function getProfileReference(firestore, userId) {
  return firestore.doc(`profiles/${userId}`);
}

/** The document that reserves `handle` for its `userId`. */
export function getHandleReference(firestore, handle) {
  return firestore.doc(`handles/${handle}`);
}

function listPrefixes(word) {
  const characters = Array.from(word);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/**
 * Writes `profile`, `{displayName, handle, avatarUrl, isFindable}`, its handle's
 * reservation, and its copy in the user document along with `userFields`.
 * `writer` is a transaction or a batch.
 */
export function writeProfile(
  writer,
  {firestore, userId, profile, refusedName = null, userFields},
) {
  const prefixes = listNameWords(profile.displayName).flatMap(listPrefixes);
  writer.set(getProfileReference(firestore, userId), {
    ...profile,
    // A map, because a query can require several keys but only one array element.
    namePrefixes: Object.fromEntries(prefixes.map((prefix) => [prefix, true])),
  });
  writer.set(getHandleReference(firestore, profile.handle), {userId});
  writer.set(
    firestore.doc(`users/${userId}`),
    {
      ...userFields,
      profile: {...profile, refusedName},
      updatedAt: FieldValue.serverTimestamp(),
    },
    {merge: true},
  );
}

/** Resolves `{displayName, handle}`, or null without a `userId` or a public profile. */
export async function readPublicName(firestore, userId) {
  const profile =
    userId && (await getProfileReference(firestore, userId).get()).data();
  return profile
    ? {displayName: profile.displayName, handle: profile.handle}
    : null;
}

/** Refuses unless `userId` has a public profile. */
export async function requireProfile(firestore, userId) {
  if (!(await getProfileReference(firestore, userId).get()).exists) {
    throw createRefusal({
      reason: 'profile-required',
      message: `userId ${userId} has no public profile`,
    });
  }
}
