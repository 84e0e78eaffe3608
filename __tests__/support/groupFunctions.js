import {
  createTestGroup,
  createTestId,
  writePlan,
} from '../../dev/seed/groups.mjs';
import {
  callHandler,
  firestore,
  getRefusalReason,
  NOW,
  readDocument,
} from './handlers';

/** Writes a group with three members. `ids` has their user IDs by role, and a `stranger`'s. */
export async function setUpGroup(options) {
  const ids = {
    host: createTestId(),
    cohost: createTestId(),
    member: createTestId(),
    stranger: createTestId(),
  };
  const group = await createTestGroup({
    firestore,
    hostId: ids.host,
    cohostIds: [ids.cohost],
    memberIds: [ids.member],
    now: NOW,
    ...options,
  });
  return {ids, group, groupId: group.id, inviteCode: group.inviteCode};
}

export function addSubgroup(parent, options) {
  return createTestGroup({
    firestore,
    hostId: parent.hostId,
    parentId: parent.id,
    ...options,
  });
}

export function setPlan(userId, fields) {
  return writePlan({firestore, userId, ...fields});
}

export async function readMemberRole(groupId, userId) {
  return (await readDocument(`groups/${groupId}/memberships/${userId}`))?.role;
}

/** Declares a test that `handler` refuses a stranger and each of `refusedRoles`. */
export function testRoleRefusals({handler, refusedRoles, input}) {
  test.each([
    ...refusedRoles.map((role) => [role, 'role-required']),
    ['stranger', 'not-a-member'],
  ])('refuses a %s with %s', async (role, expectedReason) => {
    const {ids, groupId} = await setUpGroup();

    const request = callHandler(handler, ids[role], {
      groupId,
      memberId: ids.member,
      ...input,
    });

    expect(await getRefusalReason(request)).toBe(expectedReason);
  });
}
