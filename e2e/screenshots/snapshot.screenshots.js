import {createSampleRecords} from '../../dev/seed/snapshot.sample.mjs';
import {createSnapshotResult} from '../../logic/snapshot/scores';
import {
  captureScreen,
  createFeatureCapture,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {failPull} from '../support/failPull';
import {answerStatements} from '../support/snapshot';

const NOW = Date.parse('2027-01-22T13:12:00Z');
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const SAMPLE_RECORDS = createSampleRecords({now: NOW});

/** Returns `count` monthly results whose answers rise unevenly. */
function createMonthlyResults(count) {
  return Array.from({length: count}, (_, resultIndex) => ({
    id: `result${resultIndex}`,
    ...createSnapshotResult({
      answers: [...Array(24).keys()].map((index) =>
        Math.round(
          2 + (2 * resultIndex) / count + Math.sin(resultIndex + index / 3),
        ),
      ),
      takenAt: NOW - (count - resultIndex) * MONTH_MS,
    }),
  }));
}

const captureWhenVisible = createFeatureCapture('snapshot');

test('first Snapshot', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await signIn(page, await createMember());
  await page.goto('/snapshot/history');
  await captureWhenVisible(page, 'See where you are', 'history-empty');

  await page.getByRole('button', {name: 'Take the Snapshot'}).tap();
  await captureWhenVisible(page, '1 of 24', 'statement-first');
  await answerStatements(page, {from: 1, to: 7, label: 'Often'});
  await page.getByText('8 of 24', {exact: true}).waitFor();
  await page.getByRole('button', {name: 'Previous'}).tap();
  await captureWhenVisible(page, '7 of 24', 'statement-answered');

  await page.goto('/');
  await captureWhenVisible(page, 'Continue at 8 of 24', 'today-resume');
  await page.getByRole('button', {name: /Find your Theme/}).tap();
  await answerStatements(page, {from: 8, to: 16, label: 'Sometimes'});
  await answerStatements(page, {from: 17, to: 19, label: 'Rarely'});
  await captureWhenVisible(page, /^20 of 24/, 'statement-fasting');
  await answerStatements(page, {from: 20, to: 24, label: 'Rarely'});
  await captureWhenVisible(page, 'See my result', 'statement-last');

  await page.getByRole('button', {name: 'See my result'}).tap();
  await captureWhenVisible(page, 'These came out even', 'result-tie');
  await page.getByText(/struggled with eating/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'snapshot/result-fasting');
  await page.getByRole('button', {name: 'Snapshot history'}).tap();
  await captureWhenVisible(page, 'Your starting point', 'history-one');
});

test('earlier results', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await signIn(page, await createMember({records: SAMPLE_RECORDS}));
  await captureWhenVisible(page, 'Psalm 46:10', 'today-theme');
  await page.getByRole('button', {name: /Be Still/}).tap();
  await captureWhenVisible(page, 'Your Theme · Prayer', 'result');
  await page.getByRole('button', {name: 'Snapshot history'}).tap();
  await captureWhenVisible(page, '3 Snapshots', 'history');
  await page.getByRole('button', {name: /^July 20/}).tap();
  await captureWhenVisible(page, 'Your Theme then', 'result-earlier');
});

test('fifty results', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  const records = {snapshotResults: createMonthlyResults(50)};
  await signIn(page, await createMember({records}));
  await page.goto('/snapshot/history');
  await page.getByRole('radio', {name: 'Bible'}).tap();
  await captureWhenVisible(page, '50 Snapshots', 'history-fifty');
});

test('habit added, then an offline retake', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await signIn(page, await createMember({records: SAMPLE_RECORDS}));
  await page.getByRole('button', {name: /Be Still/}).tap();
  await page.getByRole('button', {name: /^Add habit:/}).tap();
  await page.getByTestId('habitEditor.saveButton').tap();
  await captureWhenVisible(page, 'Open habit', 'result-habit-added');

  await page.goto('/snapshot');
  await answerStatements(page, {from: 1, to: 1, label: 'Often'});
  await page.getByRole('button', {name: 'Close'}).tap();
  await captureWhenVisible(page, 'Finish your Snapshot', 'today-retake');

  await goOffline(page);
  await page.getByRole('button', {name: /Finish your Snapshot/}).tap();
  await answerStatements(page, {from: 2, to: 24, label: 'Often'});
  await page.getByRole('button', {name: 'See my result'}).tap();
  await captureWhenVisible(page, 'will retry', 'result-pending');
  await page.getByRole('button', {name: 'Snapshot history'}).tap();
  await captureWhenVisible(page, '4 Snapshots', 'history-pending');
});

test('Themes are not on the device', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await failPull(page, 'themes');
  await signIn(page, await createMember({records: SAMPLE_RECORDS}));
  await captureWhenVisible(page, 'See your Snapshot', 'today-theme-missing');
  await page.getByRole('button', {name: /See your Snapshot/}).tap();
  await captureWhenVisible(page, 'we could not load', 'result-theme-error');
  await goOffline(page);
  await captureWhenVisible(page, 'verse will arrive', 'result-theme-offline');
});

test('results are not on the device', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await failPull(page, 'snapshotResults');
  await signIn(page, await createMember());
  await page.goto('/snapshot/history');
  await captureWhenVisible(page, 'Something went wrong', 'history-error');
  await goOffline(page);
  await captureWhenVisible(page, 'Your earlier Snapshots', 'history-offline');
});

test('unknown result', async ({page}) => {
  await signIn(page, await createMember());
  await page.goto('/snapshot/results/unknown');
  await captureWhenVisible(
    page,
    'This is no longer here',
    'result-unavailable',
  );
});
