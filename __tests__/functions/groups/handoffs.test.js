import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {DAY_MS} from '../../../functions/domain/durations';
import {acceptHandoff} from '../../../functions/groups/acceptHandoff';
import {
  cancelHandoff,
  declineHandoff,
  offerHandoff,
} from '../../../functions/groups/handoffs';
import {leaveGroup} from '../../../functions/groups/memberRemoval';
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

const EXPIRY = NOW + 7 * DAY_MS;

/** Writes a group whose Host has offered it to `ids.member`. */
async function setUpOffer(options) {
  const {ids, group, groupId} = await setUpGroup(options);
  const {handoffId} = await callHandler(offerHandoff, ids.host, {
    groupId,
    memberId: ids.member,
  });
  return {ids, group, groupId, input: {groupId, handoffId}};
}

async function readStatus({groupId, handoffId}) {
  return (await readDocument(`groups/${groupId}/hostHandoffs/${handoffId}`))
    .status;
}

describe('offerHandoff', () => {
  testRoleRefusals({handler: offerHandoff, refusedRoles: ['cohost', 'member']});

  test('notifies the recipient once when repeated', async () => {
    const {ids, groupId} = await setUpOffer();

    await callHandler(offerHandoff, ids.host, {groupId, memberId: ids.member});

    expect(await listNotificationTypes(ids.member)).toEqual(['handoffOffered']);
  });

  test.each([
    ['host', 'target-is-host'],
    ['stranger', 'target-not-a-member'],
    ['cohost', 'handoff-pending'],
  ])(
    'refuses a second offer to a %s with %s',
    async (target, expectedReason) => {
      const {ids, groupId} = await setUpOffer();

      const request = callHandler(offerHandoff, ids.host, {
        groupId,
        memberId: ids[target],
      });

      expect(await getRefusalReason(request)).toBe(expectedReason);
    },
  );

  test('replaces an expired offer', async () => {
    const {ids, groupId, input} = await setUpOffer();

    await callHandler(
      offerHandoff,
      ids.host,
      {groupId, memberId: ids.cohost},
      EXPIRY,
    );

    expect(await readStatus(input)).toBe('cancelled');
  });

  test('refuses a subgroup', async () => {
    const {ids, group} = await setUpGroup();
    const subgroup = await addSubgroup(group, {memberIds: [ids.member]});

    const request = callHandler(offerHandoff, ids.host, {
      groupId: subgroup.id,
      memberId: ids.member,
    });

    expect(await getRefusalReason(request)).toBe('subgroup-handoff');
  });

  test('the offer is cancelled when its recipient leaves', async () => {
    const {ids, groupId, input} = await setUpOffer();

    await callHandler(leaveGroup, ids.member, {groupId});

    expect(await readStatus(input)).toBe('cancelled');
  });
});

describe.each([
  {
    name: 'acceptHandoff',
    handler: acceptHandoff,
    party: 'member',
    otherParty: 'host',
    status: 'accepted',
  },
  {
    name: 'declineHandoff',
    handler: declineHandoff,
    party: 'member',
    otherParty: 'host',
    status: 'declined',
  },
  {
    name: 'cancelHandoff',
    handler: cancelHandoff,
    party: 'host',
    otherParty: 'member',
    status: 'cancelled',
  },
])('$name', ({handler, party, otherParty, status}) => {
  test(`sets the status ${status} until the expiry, and can be repeated`, async () => {
    const {ids, input} = await setUpOffer();

    await callHandler(handler, ids[party], input, EXPIRY - 1);
    await callHandler(handler, ids[party], input, EXPIRY - 1);

    expect(await readStatus(input)).toBe(status);
  });

  test.each([
    [otherParty, 'not-handoff-party', NOW],
    ['stranger', 'not-a-member', NOW],
    [party, 'handoff-expired', EXPIRY],
  ])('refuses the %s with %s', async (caller, expectedReason, now) => {
    const {ids, input} = await setUpOffer();

    expect(
      await getRefusalReason(callHandler(handler, ids[caller], input, now)),
    ).toBe(expectedReason);
  });

  test('refuses an offer that the other party ended', async () => {
    const {ids, input} = await setUpOffer();
    const endOffer = otherParty === 'host' ? cancelHandoff : declineHandoff;
    await callHandler(endOffer, ids[otherParty], input);

    expect(
      await getRefusalReason(callHandler(handler, ids[party], input)),
    ).toBe('handoff-closed');
  });
});

test.each([
  ['handoffAccepted', acceptHandoff],
  ['handoffDeclined', declineHandoff],
])('the offering Host is notified of %s', async (expectedType, handler) => {
  const {ids, input} = await setUpOffer();

  await callHandler(handler, ids.member, input);

  expect(await listNotificationTypes(ids.host)).toEqual([expectedType]);
});

describe('acceptHandoff', () => {
  test('makes the recipient the Host and the old Host a Co-host', async () => {
    const {ids, groupId, input} = await setUpOffer({memberCount: 30});

    await callHandler(acceptHandoff, ids.member, input);

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({
      hostId: ids.member,
    });
    expect(await readMemberRole(groupId, ids.member)).toBe('host');
    expect(await readMemberRole(groupId, ids.host)).toBe('cohost');
  });

  test('makes the recipient the Host of a subgroup that they were not in', async () => {
    const {ids, group, input} = await setUpOffer();
    const subgroup = await addSubgroup(group);
    await setPlan(ids.member, {plan: 'host'});

    await callHandler(acceptHandoff, ids.member, input);

    expect(await readDocument(`groups/${subgroup.id}`)).toMatchObject({
      hostId: ids.member,
      memberCount: 2,
    });
    expect(await readMemberRole(subgroup.id, ids.member)).toBe('host');
  });

  test('refuses a group larger than the plan of the recipient allows', async () => {
    const {ids, input} = await setUpOffer({memberCount: 31});

    expect(
      await getRefusalReason(callHandler(acceptHandoff, ids.member, input)),
    ).toBe('handoff-member-limit');
  });

  test('counts the subgroups toward the group limit', async () => {
    const {ids, group, input} = await setUpOffer();
    await addSubgroup(group);

    expect(
      await getRefusalReason(callHandler(acceptHandoff, ids.member, input)),
    ).toBe('handoff-group-limit');
  });

  test('counts the groups that the recipient already hosts', async () => {
    const {ids, input} = await setUpOffer();
    await createTestGroup({firestore, hostId: ids.member});

    expect(
      await getRefusalReason(callHandler(acceptHandoff, ids.member, input)),
    ).toBe('handoff-group-limit');
  });
});
