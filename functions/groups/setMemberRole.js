import {writeRole} from './membershipWrites.js';
import {notifyMembers} from './notifyMembers.js';
import {readGroup} from './readGroups.js';
import {requireRole, requireTargetRole} from './requireRole.js';

export async function setMemberRole({
  firestore,
  userId,
  input: {groupId, memberId, role},
  now,
}) {
  const {group, previousRole} = await firestore.runTransaction(
    async (transaction) => {
      const context = {firestore, transaction, groupId};
      await requireRole({...context, userId, roles: ['host']});
      const result = {
        previousRole: await requireTargetRole({...context, userId: memberId}),
        group: await readGroup(context),
      };
      writeRole(transaction, {firestore, groupId, userId: memberId, role});
      return result;
    },
  );
  if (role !== previousRole) {
    const type = role === 'cohost' ? 'promoted' : 'demoted';
    await notifyMembers({
      firestore,
      group,
      recipientIds: [memberId],
      type,
      eventId: now,
      now,
    });
  }
}
