import {randomInt} from 'node:crypto';
import {updateFriendship} from '../../functions/friends/updateFriendship.js';
import {writeProfile} from '../../functions/profiles/profileRecords.js';
import {adminFirestore} from './admin.mjs';

/** Returns a unique handle, from digits that spell no profanity in leetspeak. */
export function createTestHandle() {
  const digits = Array.from({length: 18}, () => '2789'[randomInt(4)]);
  return `m_${digits.join('')}`;
}

/** Writes a public profile without validation, and resolves it. `userId` needs no account. */
export async function createTestProfile({
  firestore = adminFirestore,
  userId,
  ...fields
}) {
  const profile = {
    displayName: 'Ana',
    handle: createTestHandle(),
    avatarUrl: null,
    isFindable: false,
    ...fields,
  };
  const {displayName, avatarUrl, isFindable} = profile;
  const batch = firestore.batch();
  writeProfile(batch, {
    firestore,
    userId,
    profile,
    userFields: {displayName, avatarUrl, isFindable},
  });
  await batch.commit();
  return profile;
}

/** Writes a friendship that `userId` requested, and its conversation, but no notification. */
export function createTestFriendship({
  firestore = adminFirestore,
  userId,
  otherId,
  kind = 'friend',
  status = 'accepted',
}) {
  return updateFriendship({firestore, userId, otherId}, () => ({
    status,
    kind,
    requestedById: userId,
    createdAt: Date.now(),
  }));
}

/** Writes a block of `otherId` by `userId` without rebuilding shared copies. Both need a user document. */
export function createTestBlock({firestore = adminFirestore, userId, otherId}) {
  return updateFriendship({firestore, userId, otherId}, () => ({
    status: 'blocked',
    blockedByIds: [userId],
  }));
}
