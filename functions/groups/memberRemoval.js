import {createRefusal} from '../callable/refusal.js';
import {canRemoveMember, MODERATOR_ROLES} from '../domain/groups.js';
import {getBanReference} from './groupReferences.js';
import {handleMembershipChange} from './handleMembershipChange.js';
import {writeMembershipRemoval} from './membershipWrites.js';
import {readSubgroups} from './readGroups.js';
import {readRole, requireRole} from './requireRole.js';

/**
 * Removes `userId` from the group and its subgroups, unless
 * `checkPermission({transaction, role})` throws. `role` is null for a non-member.
 */
async function endMemberships({
  firestore,
  groupId,
  userId,
  isBanned = false,
  checkPermission,
  now,
}) {
  const affectedGroupIds = await firestore.runTransaction(
    async (transaction) => {
      const subgroups = await readSubgroups({firestore, transaction, groupId});
      const groupIds = [groupId, ...subgroups.map(({id}) => id)];
      const roles = await Promise.all(
        groupIds.map((id) =>
          readRole({firestore, transaction, groupId: id, userId}),
        ),
      );
      await checkPermission({transaction, role: roles[0]});
      for (const id of groupIds.filter((_, index) => roles[index])) {
        writeMembershipRemoval(transaction, {
          firestore,
          groupId: id,
          userId,
          now,
        });
      }
      if (isBanned) {
        transaction.set(getBanReference(firestore, groupId, userId), {
          userId,
          bannedAt: now,
        });
      }
      return groupIds;
    },
  );
  for (const id of affectedGroupIds) {
    await handleMembershipChange({
      firestore,
      groupId: id,
      userIds: [userId],
      now,
    });
  }
}

export function leaveGroup({firestore, userId, input: {groupId}, now}) {
  function checkPermission({role}) {
    if (role === 'host') {
      throw createRefusal({
        reason: 'host-cannot-leave',
        message: `user ${userId} is the host of group ${groupId}`,
      });
    }
  }
  return endMemberships({firestore, groupId, userId, checkPermission, now});
}

export function removeMember({
  firestore,
  userId,
  input: {groupId, memberId, isBanned},
  now,
}) {
  async function checkPermission({transaction, role}) {
    const actorRole = await requireRole({
      firestore,
      transaction,
      groupId,
      userId,
      roles: MODERATOR_ROLES,
    });
    if (role && !canRemoveMember(actorRole, role)) {
      throw createRefusal({
        code: 'permission-denied',
        reason: 'role-required',
        message: `role ${actorRole} cannot remove role ${role}`,
      });
    }
  }
  return endMemberships({
    firestore,
    groupId,
    userId: memberId,
    isBanned,
    checkPermission,
    now,
  });
}

export async function unbanMember({
  firestore,
  userId,
  input: {groupId, memberId},
}) {
  await requireRole({firestore, groupId, userId, roles: MODERATOR_ROLES});
  await getBanReference(firestore, groupId, memberId).delete();
}
