import {createRefusal} from '../callable/refusal.js';
import {canHostAnotherGroup} from '../domain/plans.js';
import {generateInviteCode} from './generateInviteCode.js';
import {writeNewGroup} from './membershipWrites.js';
import {readHosting} from './readGroups.js';
import {requireRole} from './requireRole.js';

/** A repeated `requestId` resolves the group that its first request created. */
export async function createGroup({firestore, userId, input, now}) {
  const {requestId, parentId = null} = input;
  const inviteCode = await generateInviteCode(firestore);

  return firestore.runTransaction(async (transaction) => {
    const context = {firestore, transaction, userId, now};
    const {limits, hostedGroups} = await readHosting(context);
    const createdGroup = hostedGroups.find(
      (group) => group.requestId === requestId,
    );
    if (createdGroup) {
      return {groupId: createdGroup.id};
    }
    if (parentId) {
      await requireRole({...context, groupId: parentId, roles: ['host']});
      if (hostedGroups.find(({id}) => id === parentId).parentId) {
        throw createRefusal({
          reason: 'nested-subgroup',
          message: `parentId ${parentId} is a subgroup`,
        });
      }
    }
    if (!canHostAnotherGroup({limits, hostedGroupCount: hostedGroups.length})) {
      throw createRefusal({
        reason: 'group-limit',
        message: `user hosts ${hostedGroups.length} groups, limits.groupCount is ${limits.groupCount}`,
      });
    }
    const {id} = firestore.collection('groups').doc();
    const group = {...input, id, parentId, hostId: userId, inviteCode};
    writeNewGroup(transaction, {firestore, group, now});
    return {groupId: id};
  });
}
