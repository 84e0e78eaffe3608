import {createSampleRecords} from '../../dev/seed/snapshot.sample.mjs';
import {createSnapshotResult} from '../../logic/snapshot/scores';
import {captureScreen, createMember, goOffline, signIn, test} from '../support';
import {failPull} from '../support/failPull';
import {answerStatements} from '../support/snapshot';

const NOW = Date.parse('2027-01-22T13:12:00Z');
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const SAMPLE_RECORDS = createSampleRecords({now: NOW});
const VIEWPORTS = {
  '': {width: 390, height: 844},
  '-320': {width: 320, height: 640},
};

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

async function captureWithText(page, name, text) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, `snapshot/${name}`);
}

for (const [suffix, viewport] of Object.entries(VIEWPORTS)) {
  test(`first Snapshot at width ${viewport.width}`, async ({openDevice}) => {
    const page = await openDevice({now: NOW, viewport});
    await signIn(page, await createMember());
    await page.goto('/snapshot/history');
    await captureWithText(page, `history-empty${suffix}`, 'See where you are');

    await page.getByRole('button', {name: 'Take the Snapshot'}).tap();
    await captureWithText(page, `statement-first${suffix}`, '1 of 24');
    await answerStatements(page, {from: 1, to: 7, label: 'Often'});
    await page.getByText('8 of 24', {exact: true}).waitFor();
    await page.getByRole('button', {name: 'Previous'}).tap();
    await captureWithText(page, `statement-answered${suffix}`, '7 of 24');

    await page.goto('/');
    await captureWithText(page, `today-resume${suffix}`, 'Continue at 8 of 24');
    await page.getByRole('button', {name: /Find your Theme/}).tap();
    await answerStatements(page, {from: 8, to: 16, label: 'Sometimes'});
    await answerStatements(page, {from: 17, to: 19, label: 'Rarely'});
    await captureWithText(page, `statement-fasting${suffix}`, /^20 of 24/);
    await answerStatements(page, {from: 20, to: 24, label: 'Rarely'});
    await captureWithText(page, `statement-last${suffix}`, 'See my result');

    await page.getByRole('button', {name: 'See my result'}).tap();
    await captureWithText(page, `result-tie${suffix}`, 'These came out even');
    await page.getByText(/struggled with eating/).scrollIntoViewIfNeeded();
    await captureScreen(page, `snapshot/result-fasting${suffix}`);
    await page.getByRole('button', {name: 'Snapshot history'}).tap();
    await captureWithText(page, `history-one${suffix}`, 'Your starting point');
  });

  test(`earlier results at width ${viewport.width}`, async ({openDevice}) => {
    const page = await openDevice({now: NOW, viewport});
    await signIn(page, await createMember({records: SAMPLE_RECORDS}));
    await captureWithText(page, `today-theme${suffix}`, 'Psalm 46:10');
    await page.getByRole('button', {name: /Be Still/}).tap();
    await captureWithText(page, `result${suffix}`, 'Your Theme · Prayer');
    await page.getByRole('button', {name: 'Snapshot history'}).tap();
    await captureWithText(page, `history${suffix}`, '3 Snapshots');
    await page.getByRole('button', {name: /^July 20/}).tap();
    await captureWithText(page, `result-earlier${suffix}`, 'Your Theme then');
  });

  test(`fifty results at width ${viewport.width}`, async ({openDevice}) => {
    const page = await openDevice({now: NOW, viewport});
    const records = {snapshotResults: createMonthlyResults(50)};
    await signIn(page, await createMember({records}));
    await page.goto('/snapshot/history');
    await page.getByRole('radio', {name: 'Bible'}).tap();
    await captureWithText(page, `history-fifty${suffix}`, '50 Snapshots');
  });
}

test('habit added, then an offline retake', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await signIn(page, await createMember({records: SAMPLE_RECORDS}));
  await page.getByRole('button', {name: /Be Still/}).tap();
  await page.getByRole('button', {name: /^Add habit:/}).tap();
  await page.getByTestId('habitEditor.saveButton').tap();
  await captureWithText(page, 'result-habit-added', 'Open habit');

  await page.goto('/snapshot');
  await answerStatements(page, {from: 1, to: 1, label: 'Often'});
  await page.getByRole('button', {name: 'Close'}).tap();
  await captureWithText(page, 'today-retake', 'Finish your Snapshot');

  await goOffline(page);
  await page.getByRole('button', {name: /Finish your Snapshot/}).tap();
  await answerStatements(page, {from: 2, to: 24, label: 'Often'});
  await page.getByRole('button', {name: 'See my result'}).tap();
  await captureWithText(page, 'result-pending', 'will retry');
  await page.getByRole('button', {name: 'Snapshot history'}).tap();
  await captureWithText(page, 'history-pending', '4 Snapshots');
});

test('Themes are not on the device', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await failPull(page, 'themes');
  await signIn(page, await createMember({records: SAMPLE_RECORDS}));
  await captureWithText(page, 'today-theme-missing', 'See your Snapshot');
  await page.getByRole('button', {name: /See your Snapshot/}).tap();
  await captureWithText(page, 'result-theme-error', 'we could not load');
  await goOffline(page);
  await captureWithText(page, 'result-theme-offline', 'verse will arrive');
});

test('results are not on the device', async ({openDevice}) => {
  const page = await openDevice({now: NOW});
  await failPull(page, 'snapshotResults');
  await signIn(page, await createMember());
  await page.goto('/snapshot/history');
  await captureWithText(page, 'history-error', 'Something went wrong');
  await goOffline(page);
  await captureWithText(page, 'history-offline', 'Your earlier Snapshots');
});

test('unknown result', async ({page}) => {
  await signIn(page, await createMember());
  await page.goto('/snapshot/results/unknown');
  await captureWithText(page, 'result-unavailable', 'This is no longer here');
});
