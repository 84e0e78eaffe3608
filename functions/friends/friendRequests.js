import {createRefusal} from '../callable/refusal.js';
import {
  getProfileReference,
  requireProfile,
} from '../profiles/profileRecords.js';
import {enforceRateLimit} from '../safety/enforceRateLimit.js';
import {
  changeFriendship,
  createUnavailablePersonRefusal,
} from './changeFriendship.js';

export const MAX_REQUESTS_PER_HOUR = 100;

async function requireProfiles({firestore, userId, input: {otherId}}) {
  const [otherProfile] = await Promise.all([
    getProfileReference(firestore, otherId).get(),
    requireProfile(firestore, userId),
  ]);
  if (!otherProfile.exists) {
    throw createUnavailablePersonRefusal(otherId);
  }
}

export async function requestFriendship(request) {
  const {firestore, userId, input, now} = request;
  await enforceRateLimit({
    firestore,
    userId,
    now,
    action: 'requestFriendship',
    maxCount: MAX_REQUESTS_PER_HOUR,
  });
  await requireProfiles(request);
  await changeFriendship(request, (current) => {
    if (current?.status === 'blocked') {
      throw createUnavailablePersonRefusal(input.otherId);
    }
    if (current?.status === 'pending' && current.requestedById !== userId) {
      throw createRefusal({
        reason: 'request-received',
        message: `otherId ${input.otherId} has a pending request to the caller`,
      });
    }
    return (
      current ?? {
        status: 'pending',
        kind: input.kind,
        requestedById: userId,
        createdAt: now,
      }
    );
  });
}

export function acceptFriendship(request) {
  const {otherId} = request.input;
  return changeFriendship(request, (current) => {
    if (current?.requestedById !== otherId) {
      throw createRefusal({
        code: 'not-found',
        reason: 'request-not-found',
        message: `otherId ${otherId} has no request to the caller`,
      });
    }
    return {...current, status: 'accepted'};
  });
}

/** Declines or cancels a request, or removes a friend. It leaves a block in force. */
export function removeFriendship(request) {
  return changeFriendship(request, (current) =>
    current?.status === 'blocked' ? current : null,
  );
}
