import {
  closeGroup,
  finishGroupClosures,
} from '../../../functions/groups/closeGroup';
import {createGroupFunctions} from '../../../functions/groups/createGroupFunctions';
import {updateGroup} from '../../../functions/groups/updateGroup';
import {
  addSubgroup,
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

const callables = Object.entries(createGroupFunctions({firestore})).filter(
  ([name]) => name !== 'finishGroupClosures',
);

describe.each(callables)('the callable %s', (_name, callable) => {
  test('refuses a signed-out caller', async () => {
    expect(await getRefusalReason(callable.run({data: {}}))).toBe(
      'unauthenticated',
    );
  });

  test('refuses invalid input', async () => {
    const request = callable.run({
      auth: {uid: 'ana'},
      data: {groupId: 'group1/memberships/ana'},
    });

    expect(await getRefusalReason(request)).toBe('invalid-input');
  });
});

describe('updateGroup', () => {
  testRoleRefusals({handler: updateGroup, refusedRoles: ['member']});

  test('changes the given fields in the group and its copies', async () => {
    const {ids, groupId} = await setUpGroup();

    await callHandler(updateGroup, ids.cohost, {groupId, name: 'Friday Table'});

    const expectedFields = {name: 'Friday Table', type: 'study'};
    expect(await readDocument(`groups/${groupId}`)).toMatchObject(
      expectedFields,
    );
    expect(
      await readDocument(`users/${ids.member}/groupMemberships/${groupId}`),
    ).toMatchObject(expectedFields);
  });

  test('accepts a request without changes', async () => {
    const {ids, groupId} = await setUpGroup();

    expect(
      await getRefusalReason(callHandler(updateGroup, ids.host, {groupId})),
    ).toBeNull();
  });
});

describe('closeGroup', () => {
  testRoleRefusals({handler: closeGroup, refusedRoles: ['cohost', 'member']});

  test('deletes the subgroups and clears the copies of their memberships', async () => {
    const {ids, group, groupId} = await setUpGroup();
    const subgroup = await addSubgroup(group, {memberIds: [ids.member]});

    await callHandler(closeGroup, ids.host, {groupId});

    expect(await readDocument(`groups/${subgroup.id}`)).toBeUndefined();
    expect(
      await readDocument(`users/${ids.member}/groupMemberships/${subgroup.id}`),
    ).toMatchObject({clearedAt: NOW});
  });

  test.each([
    ['groups', 'posts'],
    ['conversations', 'messages'],
  ])('deletes %s/{groupId}/%s', async (parentCollection, collection) => {
    const {ids, groupId} = await setUpGroup();
    const path = `${parentCollection}/${groupId}/${collection}/item1`;
    await firestore.doc(path).set({authorId: ids.member});

    await callHandler(closeGroup, ids.host, {groupId});

    expect(await readDocument(path)).toBeUndefined();
  });

  test('marks the media of the group as removed', async () => {
    const {ids, groupId} = await setUpGroup();
    const {path} = await firestore
      .collection('media')
      .add({scope: {type: 'group', id: groupId}});

    await callHandler(closeGroup, ids.host, {groupId});

    expect(await readDocument(path)).toMatchObject({status: 'removed'});
  });

  test('notifies each member once when repeated', async () => {
    const {ids, groupId} = await setUpGroup();

    await callHandler(closeGroup, ids.host, {groupId});
    await callHandler(closeGroup, ids.host, {groupId}, NOW + 1);

    expect(await listNotificationTypes(ids.member)).toEqual(['closed']);
  });

  test('finishGroupClosures completes an interrupted deletion', async () => {
    const {ids, groupId} = await setUpGroup();
    const {path} = await firestore
      .collection(`groups/${groupId}/posts`)
      .add({authorId: ids.member});
    jest
      .spyOn(firestore, 'recursiveDelete')
      .mockRejectedValueOnce(new Error('timeout'));
    await expect(callHandler(closeGroup, ids.host, {groupId})).rejects.toThrow(
      'timeout',
    );

    await finishGroupClosures({firestore, now: NOW});

    expect(await readDocument(path)).toBeUndefined();
  });
});
