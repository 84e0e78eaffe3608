import {DAY_MS} from '@streamside/functions/domain/durations';

import {
  createTestBlock,
  createTestFriendship,
} from '../../dev/seed/profiles.mjs';
import {updateFriendshipNotifications} from '../../functions/friends/updateFriendshipNotifications';
import {
  adminFirestore,
  createFeatureCapture,
  createMember,
  goOffline,
  test,
} from '../support';
import {fillCredentials, tapButton} from '../support/account';
import {createPerson} from '../support/friends';
import {openPath} from '../support/sharing';

const LONG_NAME = 'Maria Guadalupe Fernández de la Cruz';
const PEOPLE = [
  {
    name: 'Caleb Wright',
    handle: 'caleb_wright',
    kind: 'accountability',
    status: 'pending',
    isReceived: true,
  },
  {name: 'José Álvarez', handle: 'josealvarez'},
  {name: 'Ruth Okafor', handle: 'ruth_o', kind: 'mentor'},
  {name: LONG_NAME, handle: 'lupe', kind: 'accountability'},
  {name: 'Josephine Park', handle: 'jopark', status: 'pending'},
];

const captureWhenVisible = createFeatureCapture('friends');

async function createConnectedMember() {
  const member = await createMember({
    user: {displayName: 'Ana Ruiz', inboxReadAt: Date.now() - 1.5 * DAY_MS},
    profile: {handle: 'anaruiz'},
  });
  for (const [
    index,
    {name, handle, kind, status, isReceived},
  ] of PEOPLE.entries()) {
    const {uid} = await createPerson(name, {handle, isFindable: true});
    const userIds = isReceived ? [uid, member.uid] : [member.uid, uid];
    await createTestFriendship({
      userId: userIds[0],
      otherId: userIds[1],
      kind,
      status,
    });
    await updateFriendshipNotifications({
      firestore: adminFirestore,
      userIds,
      now: Date.now() - index * DAY_MS,
    });
  }
  return member;
}

test('a member with friends', async ({openDevice}) => {
  const member = await createConnectedMember();
  const page = await openPath(openDevice, member, '/more');
  await captureWhenVisible(page, '1 request', 'more');
  await page.getByTestId('more.inbox').tap();
  await captureWhenVisible(page, 'Ruth Okafor accepted', 'inbox');
  await page.getByText('Caleb Wright would like').tap();
  await captureWhenVisible(page, 'Decline', 'profile-request');

  await page.goto('/friends');
  await captureWhenVisible(page, 'Ruth Okafor', 'list');
  await page.getByText(LONG_NAME).tap();
  await captureWhenVisible(page, 'Remove from friends', 'profile-friend');
  await tapButton(page, 'Block this person');
  await captureWhenVisible(page, 'undo this in Settings', 'block');
  await tapButton(page, 'Block');
  await captureWhenVisible(page, 'is blocked.', 'profile-blocked');

  await createTestBlock({
    userId: member.uid,
    otherId: (await createPerson('Tom Reed')).uid,
  });
  await page.goto('/settings');
  await page
    .getByTestId('settings.publicProfile')
    .evaluate((element) => element.scrollIntoView());
  await captureWhenVisible(page, 'While Streamside is closed', 'settings');
  await page.getByTestId('settings.blockedPeople').tap();
  await captureWhenVisible(page, 'Tom Reed', 'blocked');

  await page.goto('/friends');
  await page.getByText('@anaruiz').tap();
  await captureWhenVisible(page, 'Edit profile', 'profile-own');
  await tapButton(page, 'Edit profile');
  await captureWhenVisible(page, 'Yours alone', 'editor');
});

test('a first visit', async ({openDevice}) => {
  await createPerson('Lydia Chen', {handle: 'lydiachen', isFindable: true});
  const page = await openPath(openDevice, await createMember(), '/inbox');
  await captureWhenVisible(page, 'All quiet for now', 'inbox-empty');
  await page.goto('/settings/blocked');
  await captureWhenVisible(page, 'No one is blocked', 'blocked-empty');
  await page.goto('/people/nobody_here');
  await captureWhenVisible(page, 'isn’t available', 'profile-unavailable');

  await page.goto('/friends');
  await page.getByLabel('Handle').fill('lydiachen');
  await tapButton(page, 'Continue');
  await captureWhenVisible(page, 'That handle is taken', 'introduction');
  await page.getByLabel('Handle').fill(`ruiz_${Date.now() % 100000}`);
  await tapButton(page, 'Continue');
  await captureWhenVisible(page, 'Better with company', 'list-empty');
  await page.getByTestId('friends.searchButton').tap();
  await captureWhenVisible(page, 'Who are you looking for?', 'search');
  await page.getByRole('searchbox').fill('zebedee');
  await captureWhenVisible(page, 'No one found', 'search-empty');
  await page.getByRole('searchbox').fill('chen');
  await captureWhenVisible(page, '@lydiachen', 'search-results');
  await page.getByText('@lydiachen').first().tap();
  await tapButton(page, 'Connect');
  await captureWhenVisible(page, 'Send request', 'connect');
  await goOffline(page);
  await tapButton(page, 'Send request');
  await captureWhenVisible(page, 'That did not go through', 'connect-offline');
});

test('the findable choice in onboarding', async ({page}) => {
  const member = await createMember({user: {onboardedAt: null}});
  await page.goto('/sign-in');
  await fillCredentials(page, member);
  await tapButton(page, 'Sign in');
  await captureWhenVisible(page, 'Let people find me by name', 'onboarding');
});
