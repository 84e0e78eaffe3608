import {MODERATOR_ROLES} from '../domain/groups.js';
import {readFriendship} from '../friends/relationships.js';
import {readRole} from '../groups/requireRole.js';
import {readPublicName} from './profileRecords.js';

async function isBlockerOf({firestore, userId, otherId}) {
  const friendship = await readFriendship({firestore, userId, otherId});
  return Boolean(friendship?.blockedByIds?.includes(userId));
}

async function isModeratorOf({firestore, userId, otherId}) {
  const {docs} = await firestore
    .collection(`users/${userId}/groupMemberships`)
    .where('role', 'in', MODERATOR_ROLES)
    .get();
  const roles = await Promise.all(
    docs.map(({id: groupId}) =>
      readRole({firestore, groupId, userId: otherId}),
    ),
  );
  return roles.some(Boolean);
}

/**
 * Rules deny a profile across a block. This resolves its name and handle for the
 * blocker's own list and for a moderator of the member's group, and otherwise null.
 */
export async function readHiddenProfile({firestore, userId, input: {otherId}}) {
  const pair = {firestore, userId, otherId};
  if (!(await isBlockerOf(pair)) && !(await isModeratorOf(pair))) {
    return null;
  }
  const name = await readPublicName(firestore, otherId);
  return name && {...name, avatarUrl: null};
}
