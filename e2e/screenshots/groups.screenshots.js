import {createNamedMember} from '../../dev/seed/groupMembers.mjs';
import {
  createTestGroup,
  createTestHandoff,
  createTestId,
} from '../../dev/seed/groups.mjs';
import {DEFAULT_TIME_ZONE} from '../../dev/seed/members.mjs';
import {createTestProfile} from '../../dev/seed/profiles.mjs';
import {seedSampleFeed} from '../../dev/seed/sampleFeed.mjs';
import {SAMPLE_PEOPLE} from '../../dev/seed/sampleGroups.mjs';
import {
  adminFirestore,
  createFeatureCapture,
  goOffline,
  signIn,
  test,
} from '../support';
import {tapButton} from '../support/account';
import {enterInviteCode, openGroupHome, openGroupsTab} from '../support/groups';

const captureWhenVisible = createFeatureCapture('groups');

/** Writes profiles without accounts, and without reserving their handles. */
function createProfiles() {
  return Promise.all(
    SAMPLE_PEOPLE.map(async ({displayName, handle}) => {
      const userId = createTestId();
      await createTestProfile({userId, displayName});
      await adminFirestore.doc(`profiles/${userId}`).update({handle});
      return userId;
    }),
  );
}

async function createGroups({extraMemberIds = [], ...options} = {}) {
  const ana = await createNamedMember('Ana Ruiz');
  const [danielId, ...memberIds] = await createProfiles();
  const group = await createTestGroup({
    description: 'Supper and the Gospel of John, every Tuesday.',
    hostId: ana.uid,
    cohostIds: [danielId],
    memberIds: [...memberIds, ...extraMemberIds],
    ...options,
  });
  const ministry = {type: 'ministry', hostId: danielId};
  const pantry = await createTestGroup({
    ...ministry,
    name: 'Riverbend Food Pantry',
    memberIds: [ana.uid],
    memberCount: 9,
  });
  await createTestGroup({
    ...ministry,
    parentId: pantry.id,
    name: 'Saturday drivers',
    memberIds: [ana.uid],
    memberCount: 5,
  });
  await createTestGroup({
    ...ministry,
    parentId: pantry.id,
    name: 'Friday sorters',
    memberCount: 4,
  });
  return {ana, danielId, memberIds, group, pantry};
}

test('joining and creating', async ({page}) => {
  const {group} = await createGroups({memberCount: 30});
  await openGroupsTab(page, await createNamedMember('Noah'));
  await captureWhenVisible(page, 'Grow together', 'empty');
  await tapButton(page, 'Join with a code');
  await enterInviteCode(page, 'WXYZ-1000');
  await captureWhenVisible(page, 'No group has this code', 'join');
  await enterInviteCode(page, group.inviteCode);
  await tapButton(page, 'Join group');
  await captureWhenVisible(page, 'This group is full', 'preview-full');
  await page.getByTestId('groupPreview.page.backButton').tap();
  await tapButton(page, 'Start a group');
  await page
    .getByLabel('Group name')
    .fill('Northside Young Adults Thursday Morning Prayer');
  await captureWhenVisible(page, 'New group', 'editor');
  await page.getByTestId('groupEditor.saveButton').tap();
  await captureWhenVisible(page, 'just you so far', 'home-new');
  await page.goto('/join/WXYZ-1000');
  await captureWhenVisible(page, 'did not open', 'link-refused');
});

test('hosting', async ({page}) => {
  const {ana, danielId, memberIds, group} = await createGroups();
  await seedSampleFeed({
    groupId: group.id,
    hostId: ana.uid,
    cohostId: danielId,
    memberIds,
    now: Date.now(),
    timeZone: DEFAULT_TIME_ZONE,
  });
  await openGroupsTab(page, ana);
  await captureWhenVisible(page, 'Saturday drivers', 'list');
  await tapButton(page, 'Create group');
  await captureWhenVisible(page, 'Your plan', 'upgrade');
  await tapButton(page, 'Not now');
  await page.getByTestId(`groups.row.${group.id}`).tap();
  await captureWhenVisible(page, '14 members', 'home');
  await tapButton(page, 'Invite people');
  await captureWhenVisible(page, 'Copy code', 'invite');
  await page.getByTestId('invite.closeButton').tap();
  await tapButton(page, 'Group settings');
  await page.getByText('Hand off hosting').tap();
  await page.getByTestId('groupHandoff.page').getByText('Daniel Okafor').tap();
  await captureWhenVisible(page, 'Send offer', 'handoff');
  await tapButton(page, 'Send offer');
  await page.getByTestId('groupHandoff.page').waitFor({state: 'detached'});
  await captureWhenVisible(page, 'Cancel offer', 'settings');
  await page.getByText('Members and roles').tap();
  await captureWhenVisible(page, 'Caleb Foster', 'members');
  await tapButton(page, 'Manage Caleb Foster');
  await captureWhenVisible(page, 'Make Co-host', 'member-menu');
  await page.getByText('Remove and ban').tap();
  await page.getByTestId('banMember.confirmButton').tap();
  await page.getByTestId('groupMembers.page.backButton').tap();
  await page.getByText('Banned people').tap();
  await captureWhenVisible(page, 'Lift ban', 'bans');
});

test('subgroups and offline', async ({page}) => {
  const {ana, pantry} = await createGroups();
  await openGroupHome(page, ana, pantry);
  await page.getByTestId('groupHome.tile.Subgroups').tap();
  await captureWhenVisible(page, 'Friday sorters', 'subgroups');
  await page.getByTestId('subgroups.page.backButton').tap();
  await goOffline(page);
  await page.getByTestId('groupHome.tile.GroupMembers').tap();
  await captureWhenVisible(page, 'needs a connection', 'members-offline');
});

test('empty and unavailable pages', async ({page}) => {
  const ana = await createNamedMember('Ana Ruiz');
  const {id} = await createTestGroup({hostId: ana.uid});
  await signIn(page, ana);

  for (const [path, text, name] of [
    [`${id}/subgroups`, 'No subgroups yet', 'subgroups-empty'],
    [`${id}/bans`, 'Nobody is banned', 'bans-empty'],
    [`${id}/handoff`, 'Nobody to hand off to', 'handoff-empty'],
    [`${id}/posts/removed`, 'no longer here', 'post-unavailable'],
    ['closed', 'You are not in this group', 'unavailable'],
  ]) {
    await page.goto(`/groups/${path}`);
    await captureWhenVisible(page, text, name);
  }
});

test('a full group with an offer', async ({openDevice}) => {
  const noah = await createNamedMember('Noah');
  const {ana, group} = await createGroups({
    extraMemberIds: [noah.uid],
    memberCount: 30,
  });
  await createTestHandoff({group, toId: noah.uid});
  const hostPage = await openDevice();
  await openGroupHome(hostPage, ana, group);
  await captureWhenVisible(hostPage, 'You asked Noah', 'home-full');
  const recipientPage = await openDevice();
  await openGroupHome(recipientPage, noah, group);
  await captureWhenVisible(recipientPage, 'Ana Ruiz asked you', 'offer');
});
