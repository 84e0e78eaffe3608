import {createTestId} from '../../../dev/seed/groups.mjs';
import {createGroup} from '../../../functions/groups/createGroup';
import {
  addSubgroup,
  readMemberRole,
  setPlan,
  setUpGroup,
} from '../../support/groupFunctions';
import {
  callHandler,
  getRefusalReason,
  NOW,
  readDocument,
} from '../../support/handlers';

function requestGroup(userId, input) {
  return callHandler(createGroup, userId, {
    name: 'Dawn Prayer',
    type: 'church',
    description: '',
    requestId: createTestId(),
    ...input,
  });
}

test('makes the caller the Host and only member', async () => {
  const userId = createTestId();

  const {groupId} = await requestGroup(userId);

  expect(await readDocument(`groups/${groupId}`)).toMatchObject({
    name: 'Dawn Prayer',
    hostId: userId,
    parentId: null,
    memberCount: 1,
  });
  expect(await readMemberRole(groupId, userId)).toBe('host');
});

test('a repeated requestId resolves the same group', async () => {
  const userId = createTestId();
  const firstResult = await requestGroup(userId, {requestId: 'request1'});

  expect(await requestGroup(userId, {requestId: 'request1'})).toEqual(
    firstResult,
  );
});

test('refuses a second group on the Personal plan', async () => {
  const {ids} = await setUpGroup();

  expect(await getRefusalReason(requestGroup(ids.host))).toBe('group-limit');
});

test('does not count a co-hosted group', async () => {
  const {ids} = await setUpGroup();

  expect(await getRefusalReason(requestGroup(ids.cohost))).toBeNull();
});

test('counts a subgroup toward the limit', async () => {
  const {ids, group} = await setUpGroup();
  await setPlan(ids.host, {plan: 'organization', limits: {groupCount: 2}});
  await addSubgroup(group);

  expect(await getRefusalReason(requestGroup(ids.host))).toBe('group-limit');
});

test('refuses a second group after the Host plan expires', async () => {
  const {ids} = await setUpGroup();
  await setPlan(ids.host, {plan: 'host', planExpiresAt: NOW});

  expect(await getRefusalReason(requestGroup(ids.host))).toBe('group-limit');
});

test('creates a subgroup with the Host of its parent', async () => {
  const {ids, groupId: parentId} = await setUpGroup({hostPlan: 'host'});

  const {groupId} = await requestGroup(ids.host, {parentId});

  expect(await readDocument(`groups/${groupId}`)).toMatchObject({
    parentId,
    hostId: ids.host,
  });
});

test.each([
  ['cohost', 'role-required'],
  ['stranger', 'not-a-member'],
])('refuses a subgroup from a %s with %s', async (role, expectedReason) => {
  const {ids, groupId: parentId} = await setUpGroup();

  expect(await getRefusalReason(requestGroup(ids[role], {parentId}))).toBe(
    expectedReason,
  );
});

test('refuses a subgroup of a subgroup', async () => {
  const {ids, group} = await setUpGroup({hostPlan: 'host'});
  const {id: parentId} = await addSubgroup(group);

  expect(await getRefusalReason(requestGroup(ids.host, {parentId}))).toBe(
    'nested-subgroup',
  );
});
