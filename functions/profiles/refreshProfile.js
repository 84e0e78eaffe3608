import {isProfileStale} from '../domain/profiles.js';
import {isCleanText} from '../safety/assertCleanText.js';
import {writeProfile} from './profileRecords.js';

/**
 * Copies the name, photo and findable choice from the caller's own record to
 * their public profile. A refused name does not hold back the other two.
 */
export async function refreshProfile({firestore, userId}) {
  await firestore.runTransaction(async (transaction) => {
    const user = (
      await transaction.get(firestore.doc(`users/${userId}`))
    ).data();
    if (!user || !isProfileStale(user)) {
      return;
    }
    const {
      profile,
      displayName = '',
      avatarUrl = null,
      isFindable = false,
    } = user;
    const isNameAccepted =
      displayName.trim() !== '' && isCleanText(displayName);
    writeProfile(transaction, {
      firestore,
      userId,
      profile: {
        displayName: isNameAccepted ? displayName : profile.displayName,
        handle: profile.handle,
        avatarUrl,
        isFindable,
      },
      refusedName: isNameAccepted ? null : displayName,
    });
  });
}
