import {createRefusal} from '../callable/refusal.js';
import {enforceRateLimit, refundRateLimit} from '../safety/enforceRateLimit.js';
import {generateInviteCode} from './generateInviteCode.js';
import {
  convertGroupSnapshot,
  getBanReference,
  getGroupReference,
  getMembershipReference,
  queryGroupByInviteCode,
} from './groupReferences.js';
import {requireRole} from './requireRole.js';

export const MAX_UNKNOWN_CODES_PER_HOUR = 20;

function createUnknownCodeRefusal() {
  return createRefusal({
    code: 'not-found',
    reason: 'unknown-code',
    message: 'no group has this inviteCode',
  });
}

/** Resolves the group of `inviteCode`. Only unknown codes count toward the rate limit. */
export async function findInvitedGroup({firestore, userId, inviteCode, now}) {
  const counter = {firestore, userId, action: 'inviteCode'};
  await enforceRateLimit({
    ...counter,
    maxCount: MAX_UNKNOWN_CODES_PER_HOUR,
    now,
  });
  const groups = await queryGroupByInviteCode(firestore, inviteCode).get();
  if (groups.empty) {
    throw createUnknownCodeRefusal();
  }
  await refundRateLimit(counter);
  return convertGroupSnapshot(groups.docs[0]);
}

/** Resolves the current `groupSnapshot` and `isMember`, and refuses a user who may not join `group`. */
export async function requireEligibility({firestore, userId, group}) {
  const [groupSnapshot, membership, ban, parentMembership] =
    await firestore.getAll(
      getGroupReference(firestore, group.id),
      getMembershipReference(firestore, group.id, userId),
      getBanReference(firestore, group.id, userId),
      ...(group.parentId
        ? [getMembershipReference(firestore, group.parentId, userId)]
        : []),
    );
  if (groupSnapshot.get('inviteCode') !== group.inviteCode) {
    throw createUnknownCodeRefusal();
  }
  if (ban.exists) {
    throw createRefusal({
      code: 'permission-denied',
      reason: 'banned',
      message: `user ${userId} is banned from group ${group.id}`,
    });
  }
  if (group.parentId && !parentMembership.exists) {
    throw createRefusal({
      reason: 'parent-required',
      message: `user ${userId} is not a member of parentId ${group.parentId}`,
    });
  }
  return {groupSnapshot, isMember: membership.exists};
}

export async function previewGroup({
  firestore,
  userId,
  input: {inviteCode},
  now,
}) {
  const group = await findInvitedGroup({firestore, userId, inviteCode, now});
  await requireEligibility({firestore, userId, group});
  const {id, name, type, description, hostId, memberCount} = group;
  return {id, name, type, description, hostId, memberCount};
}

export async function replaceInviteCode({firestore, userId, input: {groupId}}) {
  await requireRole({firestore, groupId, userId, roles: ['host']});
  await getGroupReference(firestore, groupId).update({
    inviteCode: await generateInviteCode(firestore),
  });
}
