import {MODERATOR_ROLES} from '../domain/groups.js';
import {getGroupReference} from './groupReferences.js';
import {updateMembershipCopy} from './membershipWrites.js';
import {readMemberIds} from './readGroups.js';
import {requireRole} from './requireRole.js';

export function updateGroup({firestore, userId, input: {groupId, ...changes}}) {
  return firestore.runTransaction(async (transaction) => {
    const context = {firestore, transaction, groupId};
    await requireRole({...context, userId, roles: MODERATOR_ROLES});
    if (Object.keys(changes).length === 0) {
      return;
    }
    for (const memberId of await readMemberIds(context)) {
      updateMembershipCopy(transaction, {
        firestore,
        groupId,
        userId: memberId,
        changes,
      });
    }
    transaction.update(getGroupReference(firestore, groupId), changes);
  });
}
