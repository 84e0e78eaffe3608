import {createRefusal} from '../callable/refusal.js';
import {handleFriendshipChange} from './handleFriendshipChange.js';
import {updateFriendship} from './updateFriendship.js';

/** A block and a missing account get the same refusal, which therefore reveals neither. */
export function createUnavailablePersonRefusal(otherId) {
  return createRefusal({
    code: 'not-found',
    reason: 'person-unavailable',
    message: `otherId ${otherId} is not available to the caller`,
  });
}

/** Applies `getFriendship` (see `updateFriendship`) for a callable's request, then rebuilds what depends on it. */
export async function changeFriendship(
  {firestore, userId, input: {otherId}, now},
  getFriendship,
) {
  if (otherId === userId) {
    throw createUnavailablePersonRefusal(otherId);
  }
  await updateFriendship({firestore, userId, otherId}, getFriendship);
  await handleFriendshipChange({firestore, userIds: [userId, otherId], now});
}
