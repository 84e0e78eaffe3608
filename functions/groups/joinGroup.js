import {createRefusal} from '../callable/refusal.js';
import {retryOnConflict} from '../callable/retryOnConflict.js';
import {DAY_MS} from '../domain/durations.js';
import {canAdmitMember, getPlanLimits} from '../domain/plans.js';
import {
  convertGroupSnapshot,
  getMembershipReference,
  queryHostedGroups,
} from './groupReferences.js';
import {handleMembershipChange} from './handleMembershipChange.js';
import {findInvitedGroup, requireEligibility} from './invites.js';
import {writeNewMembership} from './membershipWrites.js';
import {notifyMembers} from './notifyMembers.js';

async function readHostUsage({firestore, hostId, now}) {
  const [host, hostedGroups] = await Promise.all([
    firestore.doc(`users/${hostId}`).get(),
    queryHostedGroups(firestore, hostId).count().get(),
  ]);
  return {
    hostId,
    limits: getPlanLimits(host.data(), now),
    hostedGroupCount: hostedGroups.data().count,
  };
}

/**
 * Rejects with a conflict code if the group changed after `groupSnapshot`, or
 * the user left its parent. A transaction would time out on the group's lock
 * when many users join at once.
 */
function commitMembership({firestore, groupSnapshot, userId, now}) {
  const group = convertGroupSnapshot(groupSnapshot);
  const batch = firestore.batch();
  // These two updates change no value; they carry the preconditions.
  batch.update(
    groupSnapshot.ref,
    {hostId: group.hostId},
    {lastUpdateTime: groupSnapshot.updateTime},
  );
  if (group.parentId) {
    batch.update(getMembershipReference(firestore, group.parentId, userId), {
      userId,
    });
  }
  writeNewMembership(batch, {firestore, group, userId, role: 'member', now});
  return batch.commit();
}

/** Resolves whether `userId` is a member afterwards; false means that the group is full. */
async function admitMember({firestore, userId, group, now}) {
  let usage = await readHostUsage({firestore, hostId: group.hostId, now});

  async function attemptAdmission() {
    const {groupSnapshot, isMember} = await requireEligibility({
      firestore,
      userId,
      group,
    });
    if (isMember) {
      return true;
    }
    const {hostId, memberCount} = groupSnapshot.data();
    if (hostId !== usage.hostId) {
      usage = await readHostUsage({firestore, hostId, now});
    }
    if (!canAdmitMember({...usage, memberCount})) {
      return false;
    }
    await commitMembership({firestore, groupSnapshot, userId, now});
    return true;
  }

  return retryOnConflict(attemptAdmission);
}

export async function joinGroup({firestore, userId, input: {inviteCode}, now}) {
  const group = await findInvitedGroup({firestore, userId, inviteCode, now});
  if (!(await admitMember({firestore, userId, group, now}))) {
    // At most one notification per group and day.
    const eventId = Math.floor(now / DAY_MS);
    await notifyMembers({
      firestore,
      group,
      recipientIds: [group.hostId],
      type: 'full',
      eventId,
      now,
    });
    throw createRefusal({
      reason: 'member-limit',
      message: `the plan of hostId ${group.hostId} admits no member to group ${group.id}`,
    });
  }
  await handleMembershipChange({
    firestore,
    groupId: group.id,
    userIds: [userId],
    now,
  });
  return {groupId: group.id};
}
