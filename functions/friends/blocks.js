import {
  changeFriendship,
  createUnavailablePersonRefusal,
} from './changeFriendship.js';

function listOtherBlockerIds(friendship, userId) {
  return (friendship?.blockedByIds ?? []).filter((id) => id !== userId);
}

export async function blockUser(request) {
  const {firestore, userId, input} = request;
  if (!(await firestore.doc(`users/${input.otherId}`).get()).exists) {
    throw createUnavailablePersonRefusal(input.otherId);
  }
  await changeFriendship(request, (current) => ({
    status: 'blocked',
    blockedByIds: [...listOtherBlockerIds(current, userId), userId],
  }));
}

/** Removes the caller's own block. It restores no friendship. */
export function unblockUser(request) {
  return changeFriendship(request, (current) => {
    if (!current?.blockedByIds?.includes(request.userId)) {
      return current;
    }
    const blockedByIds = listOtherBlockerIds(current, request.userId);
    return blockedByIds.length > 0 ? {status: 'blocked', blockedByIds} : null;
  });
}
