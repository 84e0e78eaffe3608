import {createTestBlock} from '../dev/seed/profiles.mjs';
import {writeCommit, writeRequest} from '../dev/seed/sharing.mjs';
import {writeMembershipRemoval} from '../functions/groups/membershipWrites.js';
import {adminFirestore, expect, goOffline, goOnline, test} from './support';
import {tapButton} from './support/account';
import {openPrayTab, tapOption} from './support/prayer';
import {navigateInApp} from './support/routes';
import {
  createFriendPair,
  createGroupRequest,
  expectPrayingIds,
  openPath,
  openSharedTab,
  REQUEST_TITLE,
} from './support/sharing';

test('acceptance 8: after a friend taps I prayed and then Step back, the praying count returns to its previous value', async ({
  openDevice,
}) => {
  const {ana, miriam} = await createFriendPair();
  const [ownerPage, friendPage] = await Promise.all([
    openPrayTab(openDevice, miriam),
    openSharedTab(openDevice, ana),
  ]);
  const ownerDetail = ownerPage.getByTestId('prayerDetail.page');
  const friendDetail = friendPage.getByTestId('sharedPrayer.page');
  await ownerPage.getByTestId('pray.addButton').tap();
  await ownerPage.getByLabel('Title').fill(REQUEST_TITLE);
  await tapOption(ownerPage, 'Friends');
  await ownerPage.getByRole('checkbox', {name: 'Ana'}).tap();
  await tapButton(ownerPage, 'Add request');
  await ownerPage.getByText('Shared with 1 friend').tap();
  await friendPage.getByText(REQUEST_TITLE).tap();
  await expect(ownerDetail).toContainText('Names appear here as people pray');

  await friendPage.getByTestId('sharedPrayer.prayedButton').tap();
  await expect(ownerDetail).toContainText('1 praying');
  await expect(friendDetail).toContainText('1 praying');
  await tapButton(friendPage, 'Step back');

  await expect(ownerDetail).toContainText('Names appear here as people pray');
  await expect(friendDetail).toContainText('Names appear here as people pray');
});

test('an answer reaches the inbox of a member who is praying, and opens read-only', async ({
  openDevice,
}) => {
  const {joy, source} = await createGroupRequest();
  await writeCommit({...source, userId: joy.uid});
  await expectPrayingIds(source, [joy.uid]);
  const page = await openSharedTab(openDevice, joy);
  await page.getByText(REQUEST_TITLE).waitFor();
  await navigateInApp(page, '/inbox');

  await adminFirestore
    .doc(`users/${source.ownerId}/prayerRequests/${source.requestId}`)
    .update({
      status: 'answered',
      answeredAt: Date.now(),
      answerNote: 'She is home',
    });
  await page
    .getByText('Miriam marked a request you prayed for as answered')
    .tap();

  await expect(page.getByTestId('sharedPrayer.page')).toContainText(
    'She is home',
  );
  await expect(page.getByRole('button', {name: /Edit|Reopen/})).toHaveCount(0);
});

test('a shared request is prayed for in guided prayer after an offline restart', async ({
  openDevice,
}) => {
  const {joy, source} = await createGroupRequest();
  const page = await openSharedTab(openDevice, joy);
  await page.getByText('Added by Miriam').waitFor();
  await goOffline(page);
  await page.reload();

  await page.getByTestId('pray.guidedCard').tap();
  await tapButton(page, 'Begin');
  await expect(page.getByText('Added by Miriam')).toBeVisible();
  await page.getByTestId('guidedPrayer.prayedButton').tap();
  await goOnline(page);

  await expectPrayingIds(source, [joy.uid]);
});

test('the Host takes a request out of the group', async ({openDevice}) => {
  const {ana, group} = await createGroupRequest();
  const page = await openPath(openDevice, ana, `/groups/${group.id}/prayers`);

  await page.getByText(REQUEST_TITLE).tap();
  await tapButton(page, 'More actions');
  await tapButton(page, 'Take out of Tuesday Table');
  await tapButton(page, 'Take it out');

  await expect(page.getByText('Taken out of Tuesday Table')).toBeVisible();
  await expect(page.getByText('Pray for one another')).toBeVisible();
});

test('the requests of a group leave the device of a removed member', async ({
  openDevice,
}) => {
  const {joy, group} = await createGroupRequest();
  const page = await openSharedTab(openDevice, joy);
  await page.getByText(REQUEST_TITLE).waitFor();

  const batch = adminFirestore.batch();
  writeMembershipRemoval(batch, {
    firestore: adminFirestore,
    groupId: group.id,
    userId: joy.uid,
    now: Date.now(),
  });
  await batch.commit();

  await expect(page.getByTestId('prayer.empty.shared')).toBeVisible();
});

for (const blocker of ['viewer', 'other member']) {
  test(`a block by the ${blocker} hides requests and praying names in a shared group`, async ({
    openDevice,
  }) => {
    const {ana, miriam, joy, group} = await createGroupRequest();
    const source = await writeRequest({
      ownerId: ana.uid,
      title: 'Safe travel',
      visibility: 'groups',
      audienceIds: [group.id],
    });
    await writeCommit({...source, userId: miriam.uid});
    await expectPrayingIds(source, [miriam.uid]);
    const page = await openSharedTab(openDevice, joy);
    await page.getByText(REQUEST_TITLE).waitFor();
    await page.getByText('1 praying').waitFor();
    const [userId, otherId] =
      blocker === 'viewer' ? [joy.uid, miriam.uid] : [miriam.uid, joy.uid];

    await createTestBlock({userId, otherId});

    await expect(page.getByText(REQUEST_TITLE)).toBeHidden();
    await expect(page.getByText('1 praying')).toBeHidden();
    await expect(page.getByText('Safe travel')).toBeVisible();
  });
}
