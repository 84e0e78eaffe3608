import {
  createHostedGroup,
  createNamedMember,
} from '../dev/seed/groupMembers.mjs';
import {createTestHandle} from '../dev/seed/profiles.mjs';
import {
  adminFirestore,
  createMember,
  expect,
  goOffline,
  signInAt,
  test,
} from './support';
import {tapButton} from './support/account';
import {getBubble, sendText} from './support/chat';
import {
  enterInviteCode,
  offerHandoff,
  openGroupHome,
  openGroupsTab,
} from './support/groups';

async function readGroup({id}) {
  return (await adminFirestore.doc(`groups/${id}`).get()).data();
}

test('acceptance 4: a Personal user who hosts one group gets the upgrade prompt from Create group', async ({
  page,
}) => {
  await openGroupsTab(page, await createMember());
  await tapButton(page, 'Start a group');
  await page.getByTestId('profileEditor.handle').fill(createTestHandle());
  await tapButton(page, 'Continue');
  await page.getByLabel('Group name').fill('Dawn Prayer');
  await page.getByTestId('groupEditor.saveButton').tap();
  await expect(page.getByTestId('groupHome.caption')).toHaveText(
    'Bible study · 1 member · You are the Host',
  );
  await page.getByTestId('groupHome.page.backButton').tap();

  await tapButton(page, 'Create group');

  const prompt = page.getByTestId('upgradePrompt');
  await expect(prompt).toContainText('1 group of up to 30 members');
  await expect(prompt).toContainText('10 groups of 150 members');
});

test('acceptance 5: the 31st member of a Personal group is refused with a limit message', async ({
  page,
  openDevice,
}) => {
  const {ana, group} = await createHostedGroup({memberCount: 30});
  await signInAt(
    page,
    await createNamedMember('Noah'),
    `/join/${group.inviteCode}`,
  );

  await tapButton(page, 'Join group');

  await expect(page.getByText('This group is full.')).toBeVisible();
  expect(await readGroup(group)).toMatchObject({memberCount: 30});
  const hostPage = await openDevice();
  await openGroupHome(hostPage, ana, group);
  await tapButton(hostPage, 'Compare plans');
  await expect(hostPage.getByTestId('upgradePrompt')).toContainText(
    'Your plan allows 30 members',
  );
});

test('acceptance 6: a declined handoff leaves the Host unchanged and has the status declined', async ({
  page,
  openDevice,
}) => {
  const {ana, miriam, group} = await createHostedGroup();
  const recipientPage = await openDevice();
  await Promise.all([
    openGroupHome(page, ana, group),
    openGroupHome(recipientPage, miriam, group),
  ]);
  await offerHandoff(page, 'Miriam');
  await expect(recipientPage.getByTestId('receivedOffer')).toContainText('Ana');

  await tapButton(recipientPage, 'Decline');

  await expect(
    recipientPage.getByText('You declined. Ana stays the Host.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Hand off hosting'}),
  ).toBeVisible();
  const handoffs = await adminFirestore
    .collection(`groups/${group.id}/hostHandoffs`)
    .get();
  expect(handoffs.docs.map((handoff) => handoff.get('status'))).toEqual([
    'declined',
  ]);
  expect(await readGroup(group)).toMatchObject({hostId: ana.uid});
});

test('a person joins with a typed code, and the group leaves their screen when they are banned', async ({
  page,
  openDevice,
}) => {
  const {ana, group} = await createHostedGroup();
  const hostPage = await openDevice();
  await Promise.all([
    openGroupHome(hostPage, ana, group),
    openGroupsTab(page, await createNamedMember('Noah')),
  ]);
  await tapButton(hostPage, 'Invite people');
  const inviteCode = await hostPage.getByTestId('invite.code').textContent();
  await hostPage.getByTestId('invite.closeButton').tap();
  await tapButton(page, 'Join with a code');
  await enterInviteCode(page, ` ${inviteCode.toLowerCase()} `);
  await tapButton(page, 'Join group');
  await expect(page.getByTestId('groupHome.caption')).toContainText(
    '3 members',
  );
  await page.getByTestId('groupHome.tile.GroupMembers').tap();

  await hostPage.getByTestId('groupHome.tile.GroupMembers').tap();
  await tapButton(hostPage, 'Manage Noah');
  await hostPage.getByText('Remove and ban').tap();
  await hostPage.getByTestId('banMember.confirmButton').tap();

  await expect(
    page.getByText('You are no longer in Tuesday Table.'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Start a group'})).toBeVisible();
});

test('a group opens after an offline restart', async ({page}) => {
  const {miriam, group} = await createHostedGroup();
  await openGroupsTab(page, miriam);
  const row = page.getByTestId(`groups.row.${group.id}`);
  await row.waitFor();

  await goOffline(page);
  await page.reload();
  await row.tap();

  await expect(
    page.getByRole('heading', {name: 'Tuesday Table'}),
  ).toBeVisible();
});

test('two members chat and pray live', async ({page, openDevice}) => {
  const {ana, miriam, group} = await createHostedGroup();
  const miriamPage = await openDevice();
  await Promise.all([
    openGroupHome(page, ana, group),
    openGroupsTab(miriamPage, miriam),
  ]);

  await page.getByTestId('groupHome.tile.Chat').tap();
  await sendText(page, 'How is your mother?');
  const groupRow = miriamPage.getByTestId(`groups.row.${group.id}`);
  await expect(groupRow.getByRole('img', {name: /^1 /})).toBeVisible();
  await groupRow.tap();
  await miriamPage.getByTestId('groupHome.tile.Chat').tap();
  await expect(getBubble(miriamPage, 'How is your mother?')).toBeVisible();
  await sendText(miriamPage, 'Her surgery is on Monday');
  await expect(getBubble(page, 'Her surgery is on Monday')).toBeVisible();

  for (const memberPage of [page, miriamPage]) {
    await tapButton(memberPage, 'Back');
    await memberPage.getByTestId('groupHome.tile.GroupPrayers').tap();
  }
  await miriamPage
    .getByTestId('groupPrayers.page')
    .getByRole('button', {name: 'Ask for prayer'})
    .tap();
  await miriamPage.getByLabel('Title').fill('Mom’s surgery');
  await miriamPage.getByTestId('prayerEditor.saveButton').tap();
  await page.getByText('Mom’s surgery').tap();
  await page.getByTestId('sharedPrayer.prayedButton').tap();
  await expect(miriamPage.getByTestId('groupPrayers.page')).toContainText(
    '1 praying',
  );
});
