import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {createSampleRecords} from '../../dev/seed/habits.sample.mjs';
import {captureScreen, createMember, signIn, test} from '../support';
import {tapButton} from '../support/account';
import {
  LONGEST_NAME,
  NOW,
  openToday,
  TODAY,
  UNBROKEN_NAME,
} from '../support/habits';
import {failPull} from '../support/failPull';

async function openSampleAccount(openDevice) {
  const records = createSampleRecords({now: NOW, today: TODAY});
  const {page} = await openToday(openDevice, {records});
  await page.getByText('18-day streak').waitFor();
  return page;
}

async function captureLink(page, {path, testID, name}) {
  await page.goto(path);
  await page.getByTestId(testID).waitFor();
  await captureScreen(page, `habits/${name}`);
}

function captureDetail(page, habitId, name) {
  return captureLink(page, {
    path: `/habits/${habitId}`,
    testID: 'habitDetail.rate',
    name,
  });
}

test('habit list and details', async ({openDevice}) => {
  const page = await openSampleAccount(openDevice);
  await captureLink(page, {
    path: '/habits',
    testID: 'habits.group.deleted',
    name: 'list',
  });
  await captureLink(page, {
    path: '/habits/habit7',
    testID: 'habits.unavailable',
    name: 'unavailable',
  });
  await captureDetail(page, 'habit4', 'detail-lapsed');
  await captureDetail(page, 'habit5', 'detail-paused');
  await captureDetail(page, 'habit6', 'detail-archived');

  await captureDetail(page, 'habit3', 'detail-counter');
  await page.getByTestId('habitDetail.day.2027-01-15').tap();
  await captureScreen(page, 'habits/detail-day-sheet');

  await captureDetail(page, 'habit2', 'detail');
  await tapButton(page, 'More options');
  await captureScreen(page, 'habits/detail-menu');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'habits/detail-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Edit habit');
  await captureScreen(page, 'habits/editor-edit');
});

test('first habit', async ({openDevice}) => {
  const {page} = await openToday(openDevice);
  await captureLink(page, {
    path: '/habits',
    testID: 'habits.noHabits',
    name: 'list-empty',
  });
  await tapButton(page, 'Add a habit');
  await captureScreen(page, 'habits/editor-new');

  await page.getByRole('radio', {name: 'Another area'}).tap();
  await page.getByRole('radio', {name: 'Choose days'}).tap();
  await tapButton(page, 'Add habit');
  await captureScreen(page, 'habits/editor-errors');

  await tapButton(page, 'Close');
  await captureScreen(page, 'habits/editor-discard');
});

test('habit detail with streaks hidden', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    user: {hidesStreaks: true},
    records: createHabitRecords(TODAY, [{pattern: 'DDDxDD'}]),
  });
  await captureDetail(page, 'habit1', 'detail-streaks-hidden');
});

test('habits with a long name', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [
      {
        name: LONGEST_NAME,
        lifeArea: 'Neighbors, colleagues and former friends',
        days: [0, 1, 2, 3, 4, 5],
        targetPerDay: 10,
        pattern: 'D'.repeat(140),
      },
      {
        name: UNBROKEN_NAME,
        lifeArea: UNBROKEN_NAME.slice(0, 40),
        reminderTime: '07:00',
      },
    ]),
  });
  await captureLink(page, {
    path: '/habits',
    testID: 'habits.habit.habit1',
    name: 'long-name-list',
  });
  await captureDetail(page, 'habit1', 'long-name-detail');
  await tapButton(page, 'Edit habit');
  await page.getByTestId('habitEditor.target').scrollIntoViewIfNeeded();
  await captureScreen(page, 'habits/long-name-editor');
  await captureDetail(page, 'habit2', 'unbroken-name-detail');
  await tapButton(page, 'More options');
  await captureScreen(page, 'habits/unbroken-name-menu');
});

test('habit detail before the first pull of logs', async ({openDevice}) => {
  const records = createHabitRecords(TODAY, [{pattern: 'DDxxxx?'}]);
  const page = await openDevice({now: NOW});
  await failPull(page, 'habitLogs');
  await signIn(page, await createMember({records}));
  await page.getByTestId('today.habit.habit1').tap();
  await page.getByText('Your earlier days').waitFor();
  await captureScreen(page, 'habits/first-pull-detail');
});
