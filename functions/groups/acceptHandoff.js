import {createRefusal} from '../callable/refusal.js';
import {rerouteGroupReports} from '../reports/reportRouting.js';
import {
  getBanReference,
  getGroupReference,
  querySubgroups,
} from './groupReferences.js';
import {handleMembershipChange} from './handleMembershipChange.js';
import {notifyOfAnswer, settleHandoff} from './handoffs.js';
import {writeNewMembership, writeRole} from './membershipWrites.js';
import {readHosting, readSubgroups} from './readGroups.js';
import {readRole} from './requireRole.js';

/** A subgroup is never larger than its parent, so only the parent's size is compared. */
function requirePlanCoverage({limits, hostedGroups, group, subgroups}) {
  const groupCount = hostedGroups.length + 1 + subgroups.length;
  if (group.memberCount > limits.memberCount) {
    throw createRefusal({
      reason: 'handoff-member-limit',
      message: `memberCount ${group.memberCount} exceeds limits.memberCount ${limits.memberCount}`,
      required: group.memberCount,
      limit: limits.memberCount,
    });
  }
  if (groupCount > limits.groupCount) {
    throw createRefusal({
      reason: 'handoff-group-limit',
      message: `groupCount ${groupCount} exceeds limits.groupCount ${limits.groupCount}`,
      required: groupCount,
      limit: limits.groupCount,
    });
  }
}

/** Makes `userId` the Host, and the current Host a Co-host, of `group` and its subgroups. */
async function transferHosting({firestore, transaction, group, userId, now}) {
  const context = {firestore, transaction, userId, now};
  const subgroups = await readSubgroups({...context, groupId: group.id});
  requirePlanCoverage({...(await readHosting(context)), group, subgroups});
  const groups = [group, ...subgroups];
  const roles = await Promise.all(
    groups.map(({id}) => readRole({...context, groupId: id})),
  );

  groups.forEach((transferredGroup, index) => {
    const {id: groupId, hostId} = transferredGroup;
    transaction.update(getGroupReference(firestore, groupId), {hostId: userId});
    writeRole(transaction, {
      firestore,
      groupId,
      userId: hostId,
      role: 'cohost',
    });
    if (roles[index]) {
      writeRole(transaction, {firestore, groupId, userId, role: 'host'});
    } else {
      transaction.delete(getBanReference(firestore, groupId, userId));
      writeNewMembership(transaction, {
        firestore,
        group: transferredGroup,
        userId,
        role: 'host',
        now,
      });
    }
  });
}

export async function acceptHandoff(request) {
  const {firestore, userId, input, now} = request;
  const result = await settleHandoff(request, {
    partyField: 'toId',
    status: 'accepted',
    applyChanges: (transaction, group) =>
      transferHosting({firestore, transaction, group, userId, now}),
  });
  await rerouteGroupReports({firestore, groupId: input.groupId, now});
  const subgroups = await querySubgroups(firestore, input.groupId).get();
  for (const {id} of subgroups.docs) {
    await handleMembershipChange({
      firestore,
      groupId: id,
      userIds: [userId],
      now,
    });
  }
  await notifyOfAnswer(request, {...result, type: 'handoffAccepted'});
}
