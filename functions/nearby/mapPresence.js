import {requireProfile} from '../profiles/profileRecords.js';
import {assertCleanText} from '../safety/assertCleanText.js';

export function getPresenceReference(firestore, userId) {
  return firestore.doc(`mapPresence/${userId}`);
}

export async function saveMapPresence({firestore, userId, input, now}) {
  assertCleanText({cityName: input.cityName, churchName: input.churchName});
  await requireProfile(firestore, userId);
  await getPresenceReference(firestore, userId).set({
    ...input,
    userId,
    updatedAt: now,
  });
}

export async function deleteMapPresence({firestore, userId}) {
  await getPresenceReference(firestore, userId).delete();
}
