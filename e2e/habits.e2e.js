import {createHabitRecords} from '../dev/seed/habitRecords.mjs';
import {
  adminFirestore,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support';
import {tapButton} from './support/account';
import {NOW, openToday, TODAY} from './support/habits';

function getCheckbox(page) {
  return page.getByRole('checkbox', {name: 'Morning prayer'});
}

function getCounter(page) {
  return page.getByTestId('today.habit.habit1.counter');
}

async function readServerCounts(member) {
  const {docs} = await adminFirestore
    .collection(`users/${member.uid}/habitLogs`)
    .get();
  return Object.fromEntries(
    docs.map((log) => [log.get('date'), log.get('count')]),
  );
}

test('acceptance 3: six days done, one missed and one done show a streak of 8 with the grace notice', async ({
  openDevice,
}) => {
  const {page} = await openToday(openDevice, {now: '2027-01-11T15:00:00Z'});
  await tapButton(page, 'Add your first habit');
  await page.getByLabel('Name', {exact: true}).fill('Morning prayer');
  await tapButton(page, 'Add habit');
  await expect(getCheckbox(page)).toBeVisible();

  for (const dayOfMonth of [11, 12, 13, 14, 15, 16, 18]) {
    await page.clock.setSystemTime(`2027-01-${dayOfMonth}T16:00:00Z`);
    await page.clock.fastForward('01:00');
    await expect(getCheckbox(page)).not.toBeChecked();
    await getCheckbox(page).tap();
    await expect(getCheckbox(page)).toBeChecked();
  }
  await page.getByText('8-day streak · grace day used').tap();

  await expect(page.getByTestId('habitDetail.streak')).toHaveText('8');
  await expect(page.getByText('Sunday was a grace day')).toBeVisible();
});

test('acceptance 11: a check-off in airplane mode shows as done and reaches a second device', async ({
  openDevice,
}) => {
  const {member, page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [{}]),
  });
  const secondPage = await openDevice({now: NOW});
  await signIn(secondPage, member);
  await expect(getCheckbox(page)).toBeVisible();

  await goOffline(page);
  await getCheckbox(page).tap();
  await expect(getCheckbox(page)).toBeChecked();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await expect(getCheckbox(secondPage)).not.toBeChecked();
  await goOnline(page);

  await expect(getCheckbox(secondPage)).toBeChecked();
  await expect(page.getByText('Saved on this phone')).toBeHidden();
});

test('Today moves to the new date at midnight, and a tap logs that date', async ({
  openDevice,
}) => {
  const {member, page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [{pattern: 'D'}]),
  });
  await expect(getCheckbox(page)).toBeChecked();
  await page.clock.setSystemTime('2027-01-22T23:59:00-06:00');

  await page.clock.fastForward('02:00');
  await expect(page.getByText('Saturday, January 23')).toBeVisible();
  await expect(getCheckbox(page)).not.toBeChecked();
  await getCheckbox(page).tap();

  await expect
    .poll(() => readServerCounts(member))
    .toEqual({'2027-01-22': 1, '2027-01-23': 1});
});

test('a kill right after a check-off loses nothing', async ({openDevice}) => {
  const {member, page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [{targetPerDay: 3}]),
  });
  await expect(getCounter(page)).toHaveText('0/3');
  await goOffline(page);
  await getCounter(page).tap();
  await expect(getCounter(page)).toHaveText('1/3');

  await page.reload();

  await expect(getCounter(page)).toHaveText('1/3');
  await goOnline(page);
  await expect.poll(() => readServerCounts(member)).toEqual({[TODAY]: 1});
});

test('a kill between a push and its acknowledgement doubles nothing', async ({
  openDevice,
}) => {
  const {member, page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [{targetPerDay: 3}]),
  });
  await expect(getCounter(page)).toHaveText('0/3');
  // The commit reaches the server, but neither its response nor a listener reports it.
  await page.route(/documents:commit/, (route) => route.fetch());
  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await page.reload();
  await getCounter(page).tap();
  await expect.poll(() => readServerCounts(member)).toEqual({[TODAY]: 1});

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect(getCounter(page)).toHaveText('1/3');
  await getCounter(page).tap();
  await expect.poll(() => readServerCounts(member)).toEqual({[TODAY]: 2});
});
