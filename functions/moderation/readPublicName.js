import {getProfileReference} from '../profiles/profileRecords.js';

/** Resolves `{displayName, handle}`, or null without a `userId` or a public profile. */
export async function readPublicName(firestore, userId) {
  const profile =
    userId && (await getProfileReference(firestore, userId).get()).data();
  return profile
    ? {displayName: profile.displayName, handle: profile.handle}
    : null;
}
