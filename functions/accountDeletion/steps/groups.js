import {getHandoffExpiry, HANDOFF_DURATION_DAYS} from '../../domain/groups.js';
import {closeGroup, finishGroupClosures} from '../../groups/closeGroup.js';
import {
  convertGroupSnapshot,
  getMembershipCollection,
  queryHostedGroups,
} from '../../groups/groupReferences.js';
import {leaveGroup} from '../../groups/memberRemoval.js';
import {notifyMembers} from '../../groups/notifyMembers.js';
import {deleteResults} from '../bulkWrites.js';

async function listMemberships({firestore, userId}) {
  const {docs} = await firestore
    .collection(`users/${userId}/groupMemberships`)
    .get();
  return docs.filter((membership) => !membership.get('clearedAt'));
}

async function announceClosure({firestore, userId, requestedAt, now}, group) {
  const {docs} = await getMembershipCollection(firestore, group.id).get();
  await notifyMembers({
    firestore,
    group,
    recipientIds: docs.map(({id}) => id).filter((id) => id !== userId),
    type: 'hostDeleted',
    eventId: requestedAt,
    values: {groupName: group.name, dayCount: HANDOFF_DURATION_DAYS},
    now,
  });
}

/** A group with other members stays open for as long as a handoff can, and then closes. */
export async function settleHostedGroups(deletion) {
  const {firestore, userId, requestedAt, now} = deletion;
  const {docs} = await queryHostedGroups(firestore, userId).get();
  const isExpired = now >= getHandoffExpiry({createdAt: requestedAt});
  for (const group of docs
    .map(convertGroupSnapshot)
    .filter(({parentId}) => !parentId)) {
    if (isExpired || group.memberCount === 1) {
      await closeGroup({firestore, userId, input: {groupId: group.id}, now});
    } else {
      await announceClosure(deletion, group);
    }
  }
}

export async function leaveGroups({firestore, userId, now}) {
  for (const membership of await listMemberships({firestore, userId})) {
    if (membership.get('role') !== 'host') {
      await leaveGroup({
        firestore,
        userId,
        input: {groupId: membership.id},
        now,
      });
    }
  }
}

/** After `leaveGroups`, a membership remains only where a group awaited its new Host. */
export async function hasMembership(deletion) {
  return (await listMemberships(deletion)).length > 0;
}

/** Deletes the member's handoff offers, and finishes any interrupted closure that lists them. */
export async function deleteHostingRecords({firestore, userId, now}) {
  await deleteResults(
    firestore.collectionGroup('hostHandoffs').where('fromId', '==', userId),
  );
  const {docs} = await firestore
    .collection('groupClosures')
    .where('userIds', 'array-contains', userId)
    .get();
  for (const closure of docs) {
    await finishGroupClosures({firestore, hostId: closure.get('hostId'), now});
  }
}
