import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';

import {adminFirestore} from '../../dev/seed/admin.mjs';
import {
  createHostedGroup,
  createNamedMember,
} from '../../dev/seed/groupMembers.mjs';
import {createTestGroup, createTestHandoff} from '../../dev/seed/groups.mjs';
import {createTestBlock} from '../../dev/seed/profiles.mjs';
import {createInviteLink} from '../../functions/domain/inviteCodes';
import {systemClock} from '../../services/systemClock';
import {fillField, pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

async function pressConfirmButton(testID) {
  await userEvent.press(await screen.findByTestId(`${testID}.confirmButton`));
}

async function openGroupsTab() {
  await userEvent.press(await screen.findByRole('tab', {name: /^Groups/}));
}

async function renderOffer(options) {
  const {miriam, group} = await createHostedGroup(options);
  await createTestHandoff({group, toId: miriam.uid});
  // The device and the server both check the offer's expiry.
  const services = createTestServices({clock: systemClock});
  await renderApp({member: miriam, path: `groups/${group.id}`, services});
}

test('a blank group name shows its error', async () => {
  await renderApp({member: await createNamedMember('Ana'), path: 'groups/new'});
  await fillField('Group name', '   ');

  await userEvent.press(screen.getByTestId('groupEditor.saveButton'));

  expect(await screen.findByText('Give your group a name.')).toBeOnTheScreen();
});

test('a renamed group shows in My groups', async () => {
  const {ana, group} = await createHostedGroup();
  await renderApp({member: ana, path: `groups/${group.id}/edit`});
  await fillField('Group name', 'Friday Table');

  await pressButton('Save');
  await openGroupsTab();

  expect(await screen.findByText('Friday Table')).toBeOnTheScreen();
});

test('the Host creates a subgroup', async () => {
  const {ana, group} = await createHostedGroup({hostPlan: 'host'});
  await renderApp({member: ana, path: `groups/${group.id}/subgroups`});
  await userEvent.press(await screen.findByTestId('subgroups.createButton'));
  await fillField('Group name', 'Drivers');

  await userEvent.press(screen.getByTestId('groupEditor.saveButton'));

  await screen.findByRole('heading', {name: 'Drivers'});
  const subgroups = adminFirestore
    .collection('groups')
    .where('parentId', '==', group.id);
  await waitFor(async () => expect((await subgroups.get()).size).toBe(1));
});

test('the share sheet receives the invite link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: Share.sharedAction});
  const {miriam, group} = await createHostedGroup();
  await renderApp({member: miriam, path: `groups/${group.id}`});
  await pressButton('Invite people');

  await pressButton('Share invitation');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(createInviteLink(group.inviteCode)),
  });
});

test('a member cannot open the settings by link', async () => {
  const {miriam, group} = await createHostedGroup();

  await renderApp({member: miriam, path: `groups/${group.id}/settings`});

  expect(
    await screen.findByText('This is for the group’s leaders'),
  ).toBeOnTheScreen();
});

test.each([
  ['leaveGroup', 'miriam', '', 'Leave group'],
  ['closeGroup', 'ana', '/settings', 'Close group'],
])(
  '%s exits the page and removes the group from My groups',
  async (functionName, memberName, pathSuffix, label) => {
    const {group, ...members} = await createHostedGroup();
    await renderApp({
      member: members[memberName],
      path: `groups/${group.id}${pathSuffix}`,
    });
    await pressButton(label);

    await pressConfirmButton(functionName);
    await openGroupsTab();

    expect(await screen.findByText('Grow together')).toBeOnTheScreen();
  },
);

test('a Host with nobody to hand off to can invite people', async () => {
  const ana = await createNamedMember('Ana');
  const group = await createTestGroup({hostId: ana.uid});
  await renderApp({member: ana, path: `groups/${group.id}/handoff`});

  await pressButton('Invite people');

  expect(await screen.findByText('Share invitation')).toBeOnTheScreen();
});

test('accepting a handoff makes the member the Host', async () => {
  await renderOffer();

  await pressButton('Accept');

  expect(
    await screen.findByText('Bible study · 2 members · You are the Host'),
  ).toBeOnTheScreen();
});

test('accepting a group that exceeds the plan shows the upgrade prompt', async () => {
  await renderOffer({memberCount: 31});

  await pressButton('Accept');

  expect(
    await screen.findByText(
      'This group has 31 members, and your plan allows 30.',
    ),
  ).toBeOnTheScreen();
});

describe('the member list', () => {
  test.each([
    ['miriam', 'daniel'],
    ['daniel', 'miriam'],
  ])(
    'hides Daniel from Miriam after %s blocks %s',
    async (blockerName, blockedName) => {
      const daniel = await createNamedMember('Daniel');
      const {miriam, group} = await createHostedGroup({
        cohostIds: [daniel.uid],
      });
      const members = {daniel, miriam};
      await createTestBlock({
        userId: members[blockerName].uid,
        otherId: members[blockedName].uid,
      });

      await renderApp({member: miriam, path: `groups/${group.id}/members`});

      await screen.findByTestId(`groupMembers.row.${miriam.uid}`);
      expect(screen.queryByTestId(`groupMembers.row.${daniel.uid}`)).toBeNull();
    },
  );

  test('lets the Host manage a member who blocked them', async () => {
    const {ana, miriam, group} = await createHostedGroup();
    await createTestBlock({userId: miriam.uid, otherId: ana.uid});

    await renderApp({member: ana, path: `groups/${group.id}/members`});

    expect(
      await screen.findByRole('button', {name: 'Manage Miriam'}),
    ).toBeOnTheScreen();
  });

  test('lists a promoted member under Co-hosts', async () => {
    const {ana, group} = await createHostedGroup();
    await renderApp({member: ana, path: `groups/${group.id}/members`});
    await pressButton('Manage Miriam');
    await pressButton('Make Co-host');

    await pressConfirmButton('promoteMember');

    await screen.findByText('Miriam is now a Co-host.');
    expect(await screen.findByText('Co-hosts')).toBeOnTheScreen();
  });
});
