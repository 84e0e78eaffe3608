import {createTestId} from '../dev/seed/groups.mjs';
import {createTestFriendship, createTestHandle} from '../dev/seed/profiles.mjs';
import {createMember, expect, goOffline, test} from './support';
import {tapButton} from './support/account';
import {createPerson} from './support/friends';
import {openPath} from './support/sharing';

async function createPair(status) {
  const [ana, jose] = await Promise.all([
    createPerson('Ana'),
    createPerson('José'),
  ]);
  await createTestFriendship({userId: ana.uid, otherId: jose.uid, status});
  return {ana, jose};
}

test('a member chooses a handle, finds José by name and gains him as a mentor', async ({
  openDevice,
}) => {
  const surname = createTestId().slice(0, 10);
  const jose = await createPerson(`José ${surname}`, {isFindable: true});
  const josePage = await openPath(openDevice, jose, '/more');
  const anaPage = await openPath(openDevice, await createMember(), '/more');

  await anaPage.getByTestId('more.friends').tap();
  await anaPage
    .getByLabel('Handle')
    .fill(` @${createTestHandle().toUpperCase()} `);
  await tapButton(anaPage, 'Continue');
  await anaPage.getByTestId('friends.empty.action').tap();
  await anaPage.getByRole('searchbox').fill(`jose ${surname}`);
  await anaPage.getByText(`@${jose.handle}`).tap();
  await tapButton(anaPage, 'Connect');
  await anaPage.getByTestId('connect.mentor').tap();
  await tapButton(anaPage, 'Send request');

  await expect(josePage.getByTestId('more.friends')).toContainText('1 request');
  await expect(josePage.getByTestId('tabBar.MoreTab.badge')).toHaveText('1');
  await josePage.getByTestId('more.inbox').tap();
  await josePage.getByText('Ana would like you as their mentor').tap();
  await tapButton(josePage, 'Accept');

  await expect(anaPage.getByTestId('profile.status')).toHaveText('Your mentor');
  await expect(josePage.getByTestId('profile.status')).toHaveText(
    'You are their mentor',
  );
});

test('a member without a handle follows a link, sends a request and cancels it', async ({
  openDevice,
}) => {
  const jose = await createPerson('José');
  const page = await openPath(
    openDevice,
    await createMember(),
    `/people/${jose.handle}`,
  );

  await tapButton(page, 'Connect');
  await page.getByLabel('Handle').fill(createTestHandle());
  await tapButton(page, 'Continue');
  await tapButton(page, 'Send request');
  await tapButton(page, 'Cancel request');

  await expect(page.getByTestId('profile.connectButton')).toBeVisible();
});

test('a declined request leaves the list', async ({openDevice}) => {
  const {jose} = await createPair('pending');
  const page = await openPath(openDevice, jose, '/friends');

  await tapButton(page, 'Decline');

  await expect(page.getByTestId('friends.empty')).toBeVisible();
});

test('a removed friend leaves the list', async ({openDevice}) => {
  const {ana} = await createPair('accepted');
  const page = await openPath(openDevice, ana, '/friends');

  await page.getByText('José').tap();
  await tapButton(page, 'Remove from friends');
  await tapButton(page, 'Remove');
  await page.getByTestId('profile.page.backButton').tap();

  await expect(page.getByTestId('friends.empty')).toBeVisible();
});

test('a block hides the blocker’s profile until it is undone in Settings', async ({
  openDevice,
}) => {
  const {ana, jose} = await createPair('accepted');
  const anaPage = await openPath(openDevice, ana, `/profiles/${jose.uid}`);
  const josePage = await openPath(openDevice, jose, `/profiles/${ana.uid}`);
  await expect(josePage.getByTestId('profile.status')).toHaveText('Friend');

  await tapButton(anaPage, 'Block this person');
  await tapButton(anaPage, 'Block');
  await expect(anaPage.getByText('José is blocked.')).toBeVisible();
  await expect(
    josePage.getByText('This profile isn’t available'),
  ).toBeVisible();

  await anaPage.goto('/settings');
  await anaPage.getByTestId('settings.blockedPeople').tap();
  await tapButton(anaPage, 'Unblock José');
  await tapButton(anaPage, 'Unblock');

  await expect(anaPage.getByText('No one is blocked')).toBeVisible();
  await expect(josePage.getByTestId('profile.connectButton')).toBeVisible();
});

test('a profile that was seen once opens after an offline restart', async ({
  openDevice,
}) => {
  const {ana, jose} = await createPair('accepted');
  const page = await openPath(openDevice, ana, `/profiles/${jose.uid}`);
  await page.getByText(`@${jose.handle}`).waitFor();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('heading', {name: 'José'})).toBeVisible();
});
