import {createHabitRecords} from '../dev/seed/habitRecords.mjs';
import {DEFAULT_TIME_ZONE} from '../dev/seed/members.mjs';
import {writeRequest} from '../dev/seed/sharing.mjs';
import {getLocalDate} from '../logic/calendar/timeZones';
import {expect, goOffline, goOnline, test, writeRecords} from './support';
import {tapButton} from './support/account';
import {createFriendPair, openPath, readFeed} from './support/sharing';

/** The records end on the server's date, by which it selects the recent weeks. */
function writeHabit(member, pattern) {
  const today = getLocalDate(Date.now(), DEFAULT_TIME_ZONE);
  return writeRecords(member.uid, createHabitRecords(today, [{pattern}]));
}

test('a post reaches a friend, who encourages it, until it is withdrawn', async ({
  openDevice,
}) => {
  const {ana, miriam} = await createFriendPair();
  const [ownerPage, friendPage] = await Promise.all(
    [miriam, ana].map((member) => openPath(openDevice, member, '/activity')),
  );
  await tapButton(ownerPage, 'Write a post');
  await ownerPage.getByLabel('Your post').fill('Thankful today');
  await tapButton(ownerPage, 'Share with friends');
  await expect(friendPage.getByText('Thankful today')).toBeVisible();

  await tapButton(friendPage, 'Encourage');
  await tapButton(friendPage, 'Cheering you on');
  await tapButton(ownerPage, '1 encouragement');
  await expect(
    ownerPage.getByRole('button', {name: 'Ana Cheering you on'}),
  ).toBeVisible();

  await tapButton(ownerPage, 'More actions');
  await tapButton(ownerPage, 'Withdraw');
  await ownerPage.getByTestId('activity.withdrawalSheet.confirmButton').tap();
  await expect(friendPage.getByTestId('activity.empty')).toBeVisible();
});

test('a streak milestone is shared from its habit', async ({openDevice}) => {
  const {ana, miriam} = await createFriendPair();
  await writeHabit(miriam, 'DDDDDDDD');
  const page = await openPath(openDevice, miriam, '/habits/habit1');

  await page.getByText('Share your 7-day milestone').tap();
  await tapButton(page, 'Share with friends');

  await expect
    .poll(() => readFeed(ana))
    .toMatchObject([{kind: 'milestone', title: 'Morning prayer', dayCount: 7}]);
});

test('an answer that fails to post offline keeps its words and posts after reconnecting', async ({
  openDevice,
}) => {
  const {ana, miriam} = await createFriendPair();
  await writeRequest({
    ownerId: miriam.uid,
    title: 'A home',
    answeredAt: Date.now(),
  });
  const page = await openPath(openDevice, miriam, '/prayer/request1');
  await page.getByText('Tell your friends it was answered').tap();
  await page.getByLabel('A few words').fill('We got the keys');

  await goOffline(page);
  await tapButton(page, 'Share with friends');
  await expect(page.getByText('That did not go through')).toBeVisible();
  await goOnline(page);
  await tapButton(page, 'Share with friends');

  await expect
    .poll(() => readFeed(ana))
    .toMatchObject([
      {kind: 'answer', title: 'A home', text: 'We got the keys'},
    ]);
});

test('a mentor sees the recent weeks of a habit that is shown to them', async ({
  openDevice,
}) => {
  const {ana, miriam} = await createFriendPair('mentor');
  await writeHabit(miriam, 'DDxDD');
  const [ownerPage, mentorPage] = await Promise.all([
    openPath(openDevice, miriam, '/habits/habit1'),
    openPath(openDevice, ana, '/activity?filter=habits'),
  ]);

  await ownerPage.getByText('Show to a mentor or partner').tap();
  await ownerPage.getByRole('checkbox', {name: 'Ana'}).tap();
  await tapButton(ownerPage, 'Save');
  await mentorPage.getByText('Last four weeks').tap();

  await expect(mentorPage.getByText('4 of 5 days')).toBeVisible();
});
