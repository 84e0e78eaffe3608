import {randomUUID} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import {generateInviteCode} from '../../functions/groups/generateInviteCode.js';
import {
  writeNewGroup,
  writeNewMembership,
} from '../../functions/groups/membershipWrites.js';
import {adminFirestore} from './admin.mjs';

export function createTestId() {
  return randomUUID().replaceAll('-', '');
}

/** Sets `plan`, `planExpiresAt` or `limits` of `userId`, as the server does. */
export async function writePlan({
  firestore = adminFirestore,
  userId,
  ...fields
}) {
  await firestore
    .doc(`users/${userId}`)
    .set({...fields, updatedAt: FieldValue.serverTimestamp()}, {merge: true});
}

/**
 * Writes a group without checking limits, and resolves its fields and `id`.
 * Members without accounts fill it to `memberCount`. `fields` override the
 * group's, such as `id`, `name`, `parentId` or `inviteCode`.
 */
export async function createTestGroup({
  firestore = adminFirestore,
  hostId = createTestId(),
  hostPlan,
  cohostIds = [],
  memberIds = [],
  memberCount = 0,
  now = Date.now(),
  ...fields
} = {}) {
  const group = {
    id: createTestId(),
    name: 'Tuesday Table',
    type: 'study',
    description: '',
    parentId: null,
    hostId,
    inviteCode: await generateInviteCode(firestore),
    ...fields,
  };
  const generatedIds = Array.from(
    {length: memberCount - 1 - cohostIds.length - memberIds.length},
    createTestId,
  );
  const batch = firestore.batch();
  writeNewGroup(batch, {firestore, group, now});
  for (const userId of [...cohostIds, ...memberIds, ...generatedIds]) {
    const role = cohostIds.includes(userId) ? 'cohost' : 'member';
    writeNewMembership(batch, {firestore, group, userId, role, now});
  }
  await batch.commit();
  if (hostPlan) {
    await writePlan({firestore, userId: hostId, plan: hostPlan});
  }
  return group;
}

/** Writes an open offer of `group` to `toId`, but no notification. */
export function createTestHandoff({group, toId}) {
  return adminFirestore.collection(`groups/${group.id}/hostHandoffs`).add({
    groupId: group.id,
    fromId: group.hostId,
    toId,
    status: 'pending',
    createdAt: Date.now(),
  });
}
