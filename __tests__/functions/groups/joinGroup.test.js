import {createTestId} from '../../../dev/seed/groups.mjs';
import {
  MAX_UNKNOWN_CODES_PER_HOUR,
  previewGroup,
  replaceInviteCode,
} from '../../../functions/groups/invites';
import {joinGroup} from '../../../functions/groups/joinGroup';
import {removeMember} from '../../../functions/groups/memberRemoval';
import {
  addSubgroup,
  readMemberRole,
  setPlan,
  setUpGroup,
  testRoleRefusals,
} from '../../support/groupFunctions';
import {
  callHandler,
  firestore,
  getRefusalReason,
  listNotificationTypes,
  NOW,
  readDocument,
} from '../../support/handlers';

const UNKNOWN_CODE = '00000000';

function getJoinRefusal(inviteCode, userId = createTestId()) {
  return getRefusalReason(callHandler(joinGroup, userId, {inviteCode}));
}

describe.each([
  ['previewGroup', previewGroup],
  ['joinGroup', joinGroup],
])('%s', (_name, handler) => {
  const getRefusal = (userId, inviteCode) =>
    getRefusalReason(callHandler(handler, userId, {inviteCode}));

  test('refuses an unknown code', async () => {
    expect(await getRefusal(createTestId(), UNKNOWN_CODE)).toBe('unknown-code');
  });

  test('counts only unknown codes toward the rate limit', async () => {
    const {ids, inviteCode} = await setUpGroup();

    await getRefusal(ids.stranger, UNKNOWN_CODE);
    await getRefusal(ids.stranger, inviteCode);

    expect(
      await readDocument(`users/${ids.stranger}/rateLimits/inviteCode`),
    ).toMatchObject({count: 1});
  });

  test('refuses even a valid code at the rate limit', async () => {
    const {ids, inviteCode} = await setUpGroup();
    await firestore
      .doc(`users/${ids.stranger}/rateLimits/inviteCode`)
      .set({count: MAX_UNKNOWN_CODES_PER_HOUR, resetsAt: NOW + 1});

    expect(await getRefusal(ids.stranger, inviteCode)).toBe('rate-limited');
  });

  test('refuses a banned user', async () => {
    const {ids, groupId, inviteCode} = await setUpGroup();
    await callHandler(removeMember, ids.cohost, {
      groupId,
      memberId: ids.member,
      isBanned: true,
    });

    expect(await getRefusal(ids.member, inviteCode)).toBe('banned');
  });

  test('refuses a subgroup to a non-member of its parent', async () => {
    const {ids, group} = await setUpGroup({hostPlan: 'host'});
    const {inviteCode} = await addSubgroup(group);

    expect(await getRefusal(ids.stranger, inviteCode)).toBe('parent-required');
  });
});

test('previewGroup resolves only the public fields', async () => {
  const {ids, groupId, inviteCode} = await setUpGroup();

  expect(await callHandler(previewGroup, ids.stranger, {inviteCode})).toEqual({
    id: groupId,
    name: 'Tuesday Table',
    type: 'study',
    description: '',
    hostId: ids.host,
    memberCount: 3,
  });
});

describe('joinGroup', () => {
  test('writes the membership, its copy and the participant', async () => {
    const {ids, groupId, inviteCode} = await setUpGroup();

    await callHandler(joinGroup, ids.stranger, {inviteCode});

    expect(await readMemberRole(groupId, ids.stranger)).toBe('member');
    expect(
      await readDocument(`users/${ids.stranger}/groupMemberships/${groupId}`),
    ).toMatchObject({name: 'Tuesday Table', role: 'member'});
    expect(
      (await readDocument(`conversations/${groupId}`)).participantIds,
    ).toContain(ids.stranger);
  });

  test('succeeds without a change for a member of a full group', async () => {
    const {ids, groupId, inviteCode} = await setUpGroup({memberCount: 30});

    await callHandler(joinGroup, ids.cohost, {inviteCode});

    expect(await readMemberRole(groupId, ids.cohost)).toBe('cohost');
  });

  test('admits a member of the parent to a subgroup', async () => {
    const {ids, group} = await setUpGroup({hostPlan: 'host'});
    const {id, inviteCode} = await addSubgroup(group);

    await callHandler(joinGroup, ids.member, {inviteCode});

    expect(await readMemberRole(id, ids.member)).toBe('member');
  });

  test('simultaneous joins stop at the member limit', async () => {
    const {groupId, inviteCode} = await setUpGroup({memberCount: 27});

    const reasons = await Promise.all(
      Array.from({length: 5}, () => getJoinRefusal(inviteCode)),
    );

    expect(reasons.filter(Boolean)).toEqual(['member-limit', 'member-limit']);
    expect(await readDocument(`groups/${groupId}`)).toMatchObject({
      memberCount: 30,
    });
  });

  test('notifies the Host of a full group once per day', async () => {
    const {ids, inviteCode} = await setUpGroup({memberCount: 30});

    await getJoinRefusal(inviteCode);
    await getJoinRefusal(inviteCode);

    expect(await listNotificationTypes(ids.host)).toEqual(['full']);
  });

  test('admits a 31st member on the Host plan', async () => {
    const {inviteCode} = await setUpGroup({hostPlan: 'host', memberCount: 30});

    expect(await getJoinRefusal(inviteCode)).toBeNull();
  });

  test('refuses while a Host with an expired plan has two groups', async () => {
    const {ids, group, inviteCode} = await setUpGroup();
    await addSubgroup(group);
    await setPlan(ids.host, {plan: 'host', planExpiresAt: NOW});

    expect(await getJoinRefusal(inviteCode)).toBe('member-limit');
  });

  test('admits while a Host with an expired plan is within the Personal limits', async () => {
    const {ids, inviteCode} = await setUpGroup();
    await setPlan(ids.host, {plan: 'host', planExpiresAt: NOW});

    expect(await getJoinRefusal(inviteCode)).toBeNull();
  });
});

describe('replaceInviteCode', () => {
  testRoleRefusals({
    handler: replaceInviteCode,
    refusedRoles: ['cohost', 'member'],
  });

  test('makes only the new code valid', async () => {
    const {ids, groupId, inviteCode: oldCode} = await setUpGroup();

    await callHandler(replaceInviteCode, ids.host, {groupId});

    const {inviteCode: newCode} = await readDocument(`groups/${groupId}`);
    expect(await getJoinRefusal(oldCode)).toBe('unknown-code');
    expect(await getJoinRefusal(newCode)).toBeNull();
  });
});
