import {joinGroup} from '../../../functions/groups/joinGroup';
import {
  leaveGroup,
  removeMember,
  unbanMember,
} from '../../../functions/groups/memberRemoval';
import {setMemberRole} from '../../../functions/groups/setMemberRole';
import {
  addSubgroup,
  readMemberRole,
  setUpGroup,
  testRoleRefusals,
} from '../../support/groupFunctions';
import {
  callHandler,
  getRefusalReason,
  listNotificationTypes,
  NOW,
  readDocument,
} from '../../support/handlers';

describe('setMemberRole', () => {
  testRoleRefusals({
    handler: setMemberRole,
    refusedRoles: ['cohost', 'member'],
    input: {role: 'cohost'},
  });

  test.each([
    ['member', 'cohost', ['promoted']],
    ['cohost', 'member', ['demoted']],
    ['cohost', 'cohost', []],
  ])(
    'makes a %s a %s and notifies %j',
    async (previousRole, role, expectedTypes) => {
      const {ids, groupId} = await setUpGroup();
      const memberId = ids[previousRole];

      await callHandler(setMemberRole, ids.host, {groupId, memberId, role});

      expect(await readMemberRole(groupId, memberId)).toBe(role);
      expect(await listNotificationTypes(memberId)).toEqual(expectedTypes);
    },
  );

  test.each([
    ['host', 'target-is-host'],
    ['stranger', 'target-not-a-member'],
  ])('refuses to change a %s with %s', async (target, expectedReason) => {
    const {ids, groupId} = await setUpGroup();

    const request = callHandler(setMemberRole, ids.host, {
      groupId,
      memberId: ids[target],
      role: 'cohost',
    });

    expect(await getRefusalReason(request)).toBe(expectedReason);
  });
});

describe('leaveGroup', () => {
  test('removes the membership, its copy and the participant', async () => {
    const {ids, groupId} = await setUpGroup();

    await callHandler(leaveGroup, ids.cohost, {groupId});

    expect(await readMemberRole(groupId, ids.cohost)).toBeUndefined();
    expect(
      await readDocument(`users/${ids.cohost}/groupMemberships/${groupId}`),
    ).toEqual({clearedAt: NOW, updatedAt: expect.anything()});
    expect(await readDocument(`conversations/${groupId}`)).toMatchObject({
      participantIds: [ids.host, ids.member],
    });
  });

  test('decrements memberCount once when repeated', async () => {
    const {ids, groupId} = await setUpGroup();

    await callHandler(leaveGroup, ids.member, {groupId});
    await callHandler(leaveGroup, ids.member, {groupId});

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({
      memberCount: 2,
    });
  });

  test('leaving a parent leaves its subgroups', async () => {
    const {ids, group, groupId} = await setUpGroup();
    const subgroup = await addSubgroup(group, {memberIds: [ids.member]});

    await callHandler(leaveGroup, ids.member, {groupId});

    expect(await readMemberRole(subgroup.id, ids.member)).toBeUndefined();
  });

  test('leaving a subgroup keeps the membership of its parent', async () => {
    const {ids, group} = await setUpGroup();
    const subgroup = await addSubgroup(group, {memberIds: [ids.member]});

    await callHandler(leaveGroup, ids.member, {groupId: subgroup.id});

    expect(await readMemberRole(group.id, ids.member)).toBe('member');
  });

  test('refuses the Host', async () => {
    const {ids, groupId} = await setUpGroup();

    const request = callHandler(leaveGroup, ids.host, {groupId});

    expect(await getRefusalReason(request)).toBe('host-cannot-leave');
  });
});

describe('removeMember', () => {
  testRoleRefusals({handler: removeMember, refusedRoles: ['member']});

  test.each([
    ['host', 'cohost'],
    ['cohost', 'member'],
  ])('a %s removes a %s', async (actor, target) => {
    const {ids, groupId} = await setUpGroup();

    await callHandler(removeMember, ids[actor], {
      groupId,
      memberId: ids[target],
    });

    expect(await readMemberRole(groupId, ids[target])).toBeUndefined();
  });

  test.each(['host1', 'cohost2'])(
    'refuses a Co-host who removes %s',
    async (memberId) => {
      const {groupId} = await setUpGroup({
        hostId: 'host1',
        cohostIds: ['cohost1', 'cohost2'],
      });

      const request = callHandler(removeMember, 'cohost1', {groupId, memberId});

      expect(await getRefusalReason(request)).toBe('role-required');
    },
  );

  test('without a ban allows the user to rejoin', async () => {
    const {ids, groupId, inviteCode} = await setUpGroup();
    await callHandler(removeMember, ids.host, {groupId, memberId: ids.cohost});

    await callHandler(joinGroup, ids.cohost, {inviteCode});

    expect(await readMemberRole(groupId, ids.cohost)).toBe('member');
  });
});

describe('unbanMember', () => {
  testRoleRefusals({handler: unbanMember, refusedRoles: ['member']});

  test('allows the user to rejoin', async () => {
    const {ids, groupId, inviteCode} = await setUpGroup();
    const input = {groupId, memberId: ids.member};
    await callHandler(removeMember, ids.host, {...input, isBanned: true});

    await callHandler(unbanMember, ids.cohost, input);

    expect(await callHandler(joinGroup, ids.member, {inviteCode})).toEqual({
      groupId,
    });
  });
});
