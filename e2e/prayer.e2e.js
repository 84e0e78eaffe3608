import {createHabitRecords} from '../dev/seed/habitRecords.mjs';
import {adminFirestore, expect, goOffline, goOnline, test} from './support';
import {tapButton} from './support/account';
import {NOW, TODAY} from './support/habits';
import {openPrayerList, openPrayTab, tapOption} from './support/prayer';

async function addRequest(page, {title, forWhom = ''}) {
  await page.getByTestId('pray.addButton').tap();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('For whom').fill(forWhom);
  await tapButton(page, 'Add request');
}

async function addUpdate(page, text) {
  await tapButton(page, 'Add an update');
  await page.getByRole('textbox', {name: 'Update'}).fill(text);
  await tapButton(page, 'Save');
}

async function readServerUpdates(member) {
  const path = `users/${member.uid}/prayerRequests/request1`;
  return (await adminFirestore.doc(path).get()).get('updates');
}

function getDetail(page) {
  return page.getByTestId('prayerDetail.page');
}

test('acceptance 7: a request for Aunt R. shows Added by me and Requested by Aunt R.', async ({
  openDevice,
}) => {
  const {page} = await openPrayerList(openDevice, []);

  await addRequest(page, {title: 'Surgery on Monday', forWhom: 'Aunt R.'});
  await page.getByText('Surgery on Monday').tap();

  await expect(getDetail(page).getByText('Added by me')).toBeVisible();
  await expect(getDetail(page).getByText('Requested by Aunt R.')).toBeVisible();
});

test('a request added and prayed for offline survives a restart and reaches a second device', async ({
  openDevice,
}) => {
  const {member, page} = await openPrayerList(openDevice, []);
  await page.getByText('What is on your heart?').waitFor();
  await goOffline(page);
  await addRequest(page, {title: 'Safe travel'});
  await tapButton(page, 'I prayed, Safe travel');
  await expect(page.getByText('Last prayed today')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await goOnline(page);

  const secondPage = await openPrayTab(openDevice, member);
  await expect(
    secondPage.getByLabel('Prayed today, Safe travel'),
  ).toBeVisible();
});

test('a list of several pages scrolls to its oldest request', async ({
  openDevice,
}) => {
  const {page} = await openPrayerList(openDevice, Array(110).fill({}));
  await page.getByTestId('pray.request.request1').waitFor();

  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Request 110')).toBeVisible({timeout: 500});
  }).toPass();
});

test('updates added on two devices, one of them offline, are both kept', async ({
  openDevice,
}) => {
  const {member, page} = await openPrayerList(openDevice, [{}]);
  const secondPage = await openPrayTab(openDevice, member);
  await page.getByText('Request 1').tap();
  await secondPage.getByText('Request 1').tap();

  await goOffline(page);
  await addUpdate(page, 'Written offline');
  await addUpdate(secondPage, 'Written online');
  await expect.poll(() => readServerUpdates(member)).toBeDefined();
  await goOnline(page);

  await expect(getDetail(page).getByText(/^Written o/)).toHaveCount(2);
  await expect(getDetail(secondPage).getByText(/^Written o/)).toHaveCount(2);
});

test('an answered request moves to the timeline with its note', async ({
  openDevice,
}) => {
  const {page} = await openPrayerList(openDevice, [{}]);
  await page.getByText('Request 1').tap();

  await tapButton(page, 'Mark answered');
  await page.getByLabel('How was it answered?').fill('She is home.');
  await page.getByTestId('prayerAnswerEditor.saveButton').tap();
  await tapButton(page, 'Back');
  await tapOption(page, 'Answered');

  await expect(page.getByRole('heading', {name: 'January 2027'})).toBeVisible();
  await expect(page.getByTestId('pray.request.request1')).toContainText(
    'She is home.',
  );
});

test('a second guided prayer continues with the request that the first did not reach', async ({
  openDevice,
}) => {
  const {page} = await openPrayerList(openDevice, [
    {title: 'Prayed before', lastPrayedAt: NOW - 1000},
    {title: 'Never prayed'},
  ]);
  await page.getByText('Last prayed today').waitFor();
  await page.getByText('Pray through today’s two').tap();
  await tapButton(page, 'Decrease How many');
  await expect(page.getByTestId('guidedPrayer.count.value')).toHaveText('1');
  await tapButton(page, 'Begin');
  await tapButton(page, 'I prayed, Never prayed');
  await tapButton(page, 'Done');

  await page.getByText('Take a moment to pray').tap();
  await tapButton(page, 'Begin');

  await expect(page.getByTestId('guidedPrayer.title')).toHaveText(
    'Prayed before',
  );
});

test('guided prayer offline outlasts its timer and checks off the prayer habit', async ({
  openDevice,
}) => {
  const {page} = await openPrayerList(
    openDevice,
    [{}],
    createHabitRecords(TODAY, [{}]),
  );
  const checkbox = page.getByRole('checkbox', {name: 'Morning prayer'});
  await page.getByTestId('today.habit.habit1').waitFor({state: 'attached'});
  await page.getByTestId('pray.guidedCard').tap();
  await goOffline(page);
  await tapOption(page, '3');
  await expect(page.getByTestId('guidedPrayer.timerOptions.3')).toBeChecked();
  await tapButton(page, 'Begin');
  await expect(page.getByRole('timer')).toHaveText(/[23]:\d\d left/);

  await page.clock.fastForward('03:00');
  await expect(page.getByRole('timer')).toHaveText('Stay as long as you like');
  await tapButton(page, 'I prayed, Request 1');
  await checkbox.tap();
  await tapButton(page, 'Done');
  await page.getByRole('tab', {name: 'Today'}).tap();

  await expect(checkbox).toBeChecked();
});
