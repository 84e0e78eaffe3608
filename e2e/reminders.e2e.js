import {createReminders} from '../dev/seed/reminderRecords.mjs';
import {
  createMember,
  expect,
  goOffline,
  goOnline,
  signIn,
  signInAt,
  test,
} from './support';
import {tapButton} from './support/account';
import {NOW, openToday} from './support/habits';
import {
  addPrayerRequest,
  configurePush,
  getNextNotification,
  listPending,
  REQUEST_TITLE,
} from './support/reminders';
import {navigateInApp} from './support/routes';

/** An undefined `expectedTime` means that no notification of `kind` is pending. */
function expectNextTime(page, kind, expectedTime) {
  return expect
    .poll(async () => (await getNextNotification(page, kind))?.fireAt)
    .toBe(expectedTime && Date.parse(expectedTime));
}

/** Opens Today with "Call Grandma" due at 09:30. */
async function openDueReminder(openDevice) {
  const {page} = await openToday(openDevice, {
    records: {reminders: createReminders([{}])},
  });
  await expectNextTime(page, 'reminder', '2027-01-22T09:30-06:00');
  return page;
}

test('a daily reminder added offline survives a restart and fires at the same hour on a device in Paris', async ({
  openDevice,
}) => {
  const {member, page} = await openToday(openDevice);
  await page.getByRole('tab', {name: 'More'}).tap();
  await page.getByTestId('more.reminders').tap();
  await tapButton(page, 'Add a reminder');

  await goOffline(page);
  await page.getByLabel('Title', {exact: true}).fill('Read a psalm');
  await page.getByTestId('reminderEditor.time').fill('07:00');
  await page.getByRole('radio', {name: 'Daily'}).tap();
  await tapButton(page, 'Add reminder');
  await expect(
    page.getByTestId('reminders.page').getByText('Saved on this phone'),
  ).toBeVisible();
  await page.reload();
  await expectNextTime(page, 'reminder', '2027-01-23T07:00-06:00');
  await goOnline(page);

  const parisPage = await openDevice({now: NOW, timeZone: 'Europe/Paris'});
  await signIn(parisPage, member);
  await expectNextTime(parisPage, 'reminder', '2027-01-23T07:00+01:00');
});

test('checking off a reminder on Today cancels its notification', async ({
  openDevice,
}) => {
  const page = await openDueReminder(openDevice);
  const checkbox = page.getByRole('checkbox', {name: 'Call Grandma'});

  await checkbox.tap();

  await expect(checkbox).toBeChecked();
  await expectNextTime(page, 'reminder', undefined);
});

test('a tap from a cold start opens the reminder, which can be snoozed', async ({
  openDevice,
}) => {
  const page = await openDueReminder(openDevice);
  await configurePush(page, {
    launchNotification: await getNextNotification(page, 'reminder'),
  });

  await page.reload();
  await tapButton(page, '1 hour');

  await expect(page.getByTestId('reminders.row.reminder1')).toContainText(
    '10:30 AM · Snoozed',
  );
  await expectNextTime(page, 'reminder', '2027-01-22T10:30-06:00');
});

test('editing a reminder moves its notification', async ({openDevice}) => {
  const page = await openDueReminder(openDevice);
  await page.getByText('Call Grandma').tap();
  await tapButton(page, 'Edit');

  await page.getByTestId('reminderEditor.date').fill('2027-01-31');
  await tapButton(page, 'Save');

  await expectNextTime(page, 'reminder', '2027-01-31T09:30-06:00');
  await expect(page.getByText('Due today')).toBeHidden();
});

test('Undo restores a deleted reminder and its notification', async ({
  openDevice,
}) => {
  const page = await openDueReminder(openDevice);
  await page.getByText('Call Grandma').tap();
  await tapButton(page, 'Delete');
  await expectNextTime(page, 'reminder', undefined);

  await tapButton(page, 'Undo');

  await expectNextTime(page, 'reminder', '2027-01-22T09:30-06:00');
});

test('a reminder set from a prayer request hides its text until the member shows it', async ({
  openDevice,
}) => {
  const member = await createMember();
  await addPrayerRequest(member);
  const page = await openDevice({now: NOW});
  const getTitle = async () =>
    (await getNextNotification(page, 'reminder'))?.title;
  await signInAt(page, member, '/prayer/request1');
  await page.getByText('Remind me').tap();
  await tapButton(page, 'Add reminder');
  await expect.poll(getTitle).toBe('A moment to pray');

  await navigateInApp(page, '/settings');
  await page.getByText('Show prayer text').tap();

  await expect.poll(getTitle).toBe(REQUEST_TITLE);
});

test('a habit with a time schedules a notification whose tap opens the habit', async ({
  openDevice,
}) => {
  const {page} = await openToday(openDevice);
  await tapButton(page, 'Add your first habit');
  await page.getByLabel('Name', {exact: true}).fill('Evening prayer');
  await page.getByText('Remind me').tap();
  await page.getByTestId('habitEditor.reminderTime').fill('21:00');
  await tapButton(page, 'Add habit');
  await expectNextTime(page, 'habit', '2027-01-22T21:00-06:00');

  await page.evaluate(
    (notification) => window.fakePush.pressNotification(notification),
    await getNextNotification(page, 'habit'),
  );

  await expect(
    page.getByRole('heading', {name: 'Evening prayer'}),
  ).toBeVisible();
});

test('a tap on the morning notification opens the devotional', async ({
  openDevice,
}) => {
  const {page} = await openToday(openDevice);
  await expectNextTime(page, 'morning', '2027-01-23T07:00-06:00');
  await configurePush(page, {
    launchNotification: await getNextNotification(page, 'morning'),
  });

  await page.reload();

  await expect(page.getByTestId('devotional.page')).toBeVisible();
});

test('signing out cancels every notification', async ({openDevice}) => {
  const page = await openDueReminder(openDevice);
  await navigateInApp(page, '/settings');
  await expect.poll(() => listPending(page)).toHaveLength(2);

  await tapButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Sign out/})
    .tap();

  await expect.poll(() => listPending(page)).toEqual([]);
});
