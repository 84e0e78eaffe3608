import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {createSampleRecords} from '../../dev/seed/reminders.sample.mjs';
import {
  createFeatureCapture,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {tapButton} from '../support/account';
import {NOW, openToday, TODAY} from '../support/habits';
import {
  addPrayerRequest,
  configurePush,
  REQUEST_TITLE,
} from '../support/reminders';

function scrollToCenter(page, testID) {
  return page
    .getByTestId(testID)
    .evaluate((element) => element.scrollIntoView({block: 'center'}));
}

const captureWhenVisible = createFeatureCapture('reminders');

test('reminders', async ({openDevice}) => {
  const member = await createMember({
    user: {createdAt: 1},
    records: {
      ...createSampleRecords({today: TODAY}),
      ...createHabitRecords(TODAY, [{reminderTime: '06:30'}]),
    },
  });
  await addPrayerRequest(member);
  const page = await openDevice({now: NOW});
  await signIn(page, member);
  await scrollToCenter(page, 'today.reminders');
  await captureWhenVisible(page, 'Due today', 'today');
  await page.getByTestId('today.remindersHeader.action').tap();
  await captureWhenVisible(page, 'Earlier', 'list');
  await page.getByTestId('reminders.row.reminder1').tap();
  await captureWhenVisible(page, REQUEST_TITLE, 'actions');
  await tapButton(page, 'Edit');
  await page.getByRole('radio', {name: 'Weekly'}).tap();
  await captureWhenVisible(page, 'On these days', 'editor');
  await page.getByTestId('linkedRequest').tap();
  await captureWhenVisible(page, 'Link a prayer request', 'request-picker');

  await page.goto('/habits/edit?habitId=habit1');
  await scrollToCenter(page, 'habitEditor.reminderTime');
  await captureWhenVisible(page, 'Reminder time', 'habit-time');
  await page.goto('/prayer/request1');
  await scrollToCenter(page, 'prayerDetail.reminders');
  await captureWhenVisible(page, 'Add another reminder', 'prayer-detail');
});

test('first reminder without permission', async ({openDevice}) => {
  const {page} = await openToday(openDevice);
  await configurePush(page, {
    initialPermission: 'undetermined',
    promptResult: 'denied',
  });
  await page.goto('/settings');
  await scrollToCenter(page, 'settings.notifiesMorning');
  await captureWhenVisible(page, 'Allow notifications', 'settings');

  await page.goto('/reminders');
  await captureWhenVisible(page, 'No reminders yet', 'empty');
  await tapButton(page, 'Add a reminder');
  await tapButton(page, 'Add reminder');
  await captureWhenVisible(page, 'Give your reminder a title.', 'editor-error');
  await goOffline(page);
  await page
    .getByLabel('Title', {exact: true})
    .fill(
      'Ask the Okonkwo family whether they would like meals during the week after the move',
    );
  await page.getByRole('radio', {name: 'Weekly'}).tap();
  await tapButton(page, 'Add reminder');
  await captureWhenVisible(page, 'Notifications are off.', 'denied-offline');
});
