import {createRefusal} from '../callable/refusal.js';
import {addVersions} from '../documents/syncedFields.js';
import {assertCleanText} from '../safety/assertCleanText.js';
import {enforceRateLimit} from '../safety/enforceRateLimit.js';
import {getHandleReference, writeProfile} from './profileRecords.js';

export const MAX_PROFILE_SAVES_PER_HOUR = 60;

/** Handles that could be mistaken for the operator's. */
const RESERVED_HANDLE_PATTERN = /streamside|^(admin|help|moderator|support)$/;

/** Creates or changes the caller's public profile, and the same fields of their own record. */
export async function saveProfile({firestore, userId, input, now}) {
  const {displayName, handle, isFindable} = input;
  assertCleanText({displayName, handle});
  await enforceRateLimit({
    firestore,
    userId,
    now,
    action: 'saveProfile',
    maxCount: MAX_PROFILE_SAVES_PER_HOUR,
  });
  await firestore.runTransaction(async (transaction) => {
    const [userSnapshot, reservation] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      getHandleReference(firestore, handle),
    );
    if (
      RESERVED_HANDLE_PATTERN.test(handle) ||
      (reservation.exists && reservation.get('userId') !== userId)
    ) {
      throw createRefusal({
        code: 'already-exists',
        reason: 'handle-taken',
        message: `handle ${handle} is reserved`,
        field: 'handle',
      });
    }
    const user = userSnapshot.data() ?? {};
    if (user.profile && user.profile.handle !== handle) {
      transaction.delete(getHandleReference(firestore, user.profile.handle));
    }

    writeProfile(transaction, {
      firestore,
      userId,
      profile: {...input, avatarUrl: user.avatarUrl ?? null},
      userFields: addVersions({
        collection: 'users',
        record: user,
        changes: {displayName, isFindable},
        now,
      }),
    });
  });
}
