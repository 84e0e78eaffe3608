/**
 * Every write that keeps a membership, the member's copy, `memberCount` and the
 * conversation's participants consistent. `writer` is a transaction or a batch.
 */
import {FieldValue} from 'firebase-admin/firestore';

import {createTombstone} from '../documents/syncedFields.js';
import {
  getConversationReference,
  getGroupReference,
  getMembershipCopyReference,
  getMembershipReference,
} from './groupReferences.js';

export function writeNewMembership(
  writer,
  {firestore, group, userId, role, now},
) {
  const {id: groupId, name, type, description, parentId} = group;
  writer.set(getMembershipReference(firestore, groupId, userId), {
    groupId,
    userId,
    role,
    joinedAt: now,
  });
  writer.set(getMembershipCopyReference(firestore, groupId, userId), {
    name,
    type,
    description,
    parentId,
    role,
    joinedAt: now,
    updatedAt: FieldValue.serverTimestamp(),
  });
  writer.update(getGroupReference(firestore, groupId), {
    memberCount: FieldValue.increment(1),
  });
  writer.update(getConversationReference(firestore, groupId), {
    participantIds: FieldValue.arrayUnion(userId),
  });
}

/** Writes `group`, its conversation and its Host's membership. */
export function writeNewGroup(writer, {firestore, group, now}) {
  const {id: groupId, ...fields} = group;
  writer.create(getGroupReference(firestore, groupId), {
    ...fields,
    memberCount: 0,
    createdAt: now,
  });
  writer.create(getConversationReference(firestore, groupId), {
    kind: 'group',
    externalId: groupId,
    participantIds: [],
    lastMessageAt: null,
  });
  writeNewMembership(writer, {
    firestore,
    group,
    userId: group.hostId,
    role: 'host',
    now,
  });
}

export function updateMembershipCopy(
  writer,
  {firestore, groupId, userId, changes},
) {
  writer.update(getMembershipCopyReference(firestore, groupId, userId), {
    ...changes,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export function writeRole(writer, {firestore, groupId, userId, role}) {
  writer.update(getMembershipReference(firestore, groupId, userId), {role});
  updateMembershipCopy(writer, {firestore, groupId, userId, changes: {role}});
}

function deleteMembership(writer, {firestore, groupId, userId, now}) {
  writer.delete(getMembershipReference(firestore, groupId, userId));
  writer.set(
    getMembershipCopyReference(firestore, groupId, userId),
    createTombstone(now),
  );
}

export function writeMembershipRemoval(
  writer,
  {firestore, groupId, userId, now},
) {
  deleteMembership(writer, {firestore, groupId, userId, now});
  writer.update(getGroupReference(firestore, groupId), {
    memberCount: FieldValue.increment(-1),
  });
  writer.update(getConversationReference(firestore, groupId), {
    participantIds: FieldValue.arrayRemove(userId),
  });
}

/** Deletes the group, its conversation and the memberships of `userIds`, but no content. */
export function writeGroupRemoval(writer, {firestore, groupId, userIds, now}) {
  for (const userId of userIds) {
    deleteMembership(writer, {firestore, groupId, userId, now});
  }
  writer.delete(getGroupReference(firestore, groupId));
  writer.delete(getConversationReference(firestore, groupId));
}
