import {listFriendIds, listHiddenUserIds} from '../friends/relationships.js';

/** Resolves those of `presences` that belong to other members and that `userId` may see. */
export async function filterVisiblePresences({firestore, userId, presences}) {
  const needsFriendIds = presences.some(
    (presence) =>
      presence.visibility === 'friends' && presence.userId !== userId,
  );
  const [hiddenUserIds, friendIds] = await Promise.all([
    listHiddenUserIds({firestore, userId}),
    needsFriendIds ? listFriendIds({firestore, userId}) : [],
  ]);
  return presences.filter(
    ({userId: ownerId, visibility}) =>
      ownerId !== userId &&
      !hiddenUserIds.includes(ownerId) &&
      (visibility === 'everyone' || friendIds.includes(ownerId)),
  );
}
