import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {createSampleRecords} from '../../dev/seed/habits.sample.mjs';
import {createSampleRecords as createSnapshotRecords} from '../../dev/seed/snapshot.sample.mjs';
import {captureScreen, createMember, goOffline, signIn, test} from '../support';
import {
  LONGEST_NAME,
  NOW,
  openToday,
  TODAY,
  UNBROKEN_NAME,
} from '../support/habits';
import {failPull} from '../support/failPull';

const SAMPLE_RECORDS = {
  ...createSampleRecords({now: NOW, today: TODAY}),
  ...createSnapshotRecords({now: NOW, today: TODAY}),
};

test('Today without habits', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {user: {createdAt: NOW}});
  await page.getByText('Start small').waitFor();
  await captureScreen(page, 'today/empty');
});

test('Today with habits', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {records: SAMPLE_RECORDS});
  await page.getByText('18-day streak').waitFor();
  await captureScreen(page, 'today/habits');

  await page.getByRole('checkbox', {name: 'Morning prayer'}).tap();
  await page.getByRole('button', {name: /Add one/}).tap();
  await page.getByText('Habits done for today').waitFor();
  await captureScreen(page, 'today/all-done');

  await goOffline(page);
  await page.getByRole('checkbox', {name: 'Read a chapter'}).tap();
  await page.getByTestId('today.habit.habit1.pendingMarker').waitFor();
  await captureScreen(page, 'today/offline');
});

test('Today with completed habits and streaks hidden', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    user: {hidesCompleted: true, hidesStreaks: true},
    records: SAMPLE_RECORDS,
  });
  await page.getByRole('checkbox', {name: 'Morning prayer'}).tap();
  await page.getByTestId('snackbar').waitFor();
  await captureScreen(page, 'today/hidden');
});

test('Today with nothing scheduled', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [{days: [0]}]),
    now: '2027-01-22T20:00:00Z',
  });
  await page.getByText('Nothing scheduled today').waitFor();
  await captureScreen(page, 'today/nothing-scheduled');
});

test('Today with long names', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    user: {displayName: 'Maximiliana Oyelaran'},
    records: createHabitRecords(TODAY, [
      {name: LONGEST_NAME, targetPerDay: 10, pattern: 'DDxD7'},
      {name: UNBROKEN_NAME},
    ]),
  });
  await page.getByText('4-day streak').waitFor();
  await captureScreen(page, 'today/long-names');
});

test('Today before the first pull of habits', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await failPull(page, 'habits');
  await signIn(page, await createMember());
  await page.getByText('We could not load your habits').waitFor();
  await captureScreen(page, 'today/first-pull-failed');

  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await page.reload();
  await page.getByTestId('today.page').getByLabel('Loading').waitFor();
  await captureScreen(page, 'today/first-pull-loading');

  await goOffline(page);
  await page.getByText('Your habits will appear here').waitFor();
  await captureScreen(page, 'today/first-pull-offline');
});
