import {mkdir, writeFile} from 'node:fs/promises';
import {createSampleRecords} from '../../dev/seed/journal.sample.mjs';
import {createFeatureCapture, test} from '../support';
import {tapButton} from '../support/account';
import {NOW, TODAY} from '../support/habits';
import {
  downloadDocx,
  openExportPage,
  printPdf,
  selectOption,
} from '../support/journalExport';

const OUTPUT_DIRECTORY = 'screenshots/journalExport';
const DEFINITIONS = [
  ...createSampleRecords({now: NOW, today: TODAY}).journalEntries.filter(
    ({deletedAt}) => !deletedAt,
  ),
  {
    id: 'ridge',
    date: '2027-01-09',
    title: 'Up the ridge before the town was awake',
    promptText: 'Where did you feel small today, and was it a comfort?',
    text:
      'We left in the dark and reached the top as the frost began to shine. Ruth read the psalm from memory and lost her way in the middle, so we finished it together.\n' +
      'I had carried the week up with me, every unanswered letter of it. Somewhere above the tree line I noticed that I had stopped rehearsing what to say.',
    photos: [
      {width: 1600, height: 1200},
      {width: 1200, height: 1600, hue: 200},
    ],
    attachments: {
      voice: {id: 'voice', kind: 'audio', durationSec: 84, createdAt: 1},
    },
  },
  {
    id: 'neighbors',
    date: '2027-01-12',
    title: 'Three languages at one table',
    bodyHtml:
      '<p>We each wrote the word on a napkin: 🙏🏽 祷告 صلاة &lt;&amp;&gt;</p><p>الرب راعي فلا يعوزني شيء.</p>',
    photos: [{width: 1800, height: 900, hue: 20}],
  },
];

test('sample books', async ({page}) => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await openExportPage(page, DEFINITIONS);
  await tapButton(page, `Export ${DEFINITIONS.length} entries`);
  await writeFile(`${OUTPUT_DIRECTORY}/book.pdf`, await printPdf(page));
  await tapButton(page, 'Done');
  await selectOption(page, 'Word');
  await tapButton(page, `Export ${DEFINITIONS.length} entries`);
  await writeFile(`${OUTPUT_DIRECTORY}/book.docx`, await downloadDocx(page));
});

const captureWhenVisible = createFeatureCapture('journalExport');

test('empty journal', async ({page}) => {
  await openExportPage(page, []);
  await captureWhenVisible(page, 'Nothing to export yet', 'empty');
});

test('options', async ({page}) => {
  await openExportPage(page, DEFINITIONS);
  await captureWhenVisible(page, 'Everything', 'options');
  await selectOption(page, 'A date range');
  await page.getByTestId('journalExport.startDate').fill('2027-02-01');
  await captureWhenVisible(page, 'on or after', 'reversed-range');
  await selectOption(page, 'Chosen entries');
  await page.getByRole('checkbox').nth(1).tap();
  await captureWhenVisible(page, 'Use 1 entry', 'picker');
});

test('volumes', async ({page}) => {
  const text = 'It was slower, and better. '.repeat(10_000);
  await openExportPage(
    page,
    [2022, 2023, 2024, 2025, 2026].map((year) => ({
      date: `${year}-09-24`,
      text,
    })),
  );
  await selectOption(page, 'Word');
  await tapButton(page, 'Export 5 entries');
  await captureWhenVisible(page, 'Share or save all 3', 'volumes');
});

test('progress and results', async ({page, consoleMonitor}) => {
  consoleMonitor.allowMessage(/Failed to fetch/);
  await openExportPage(page, DEFINITIONS);
  const heldRoute = new Promise((resolve) =>
    page.route(/signMediaDownload/, resolve, {times: 1}),
  );
  await tapButton(page, `Export ${DEFINITIONS.length} entries`);
  await captureWhenVisible(page, 'Adding photo 1', 'progress');
  await (await heldRoute).abort();
  await captureWhenVisible(page, '1 photo is missing', 'missing-photo');
  await page.route(/Literata/, (route) => route.abort(), {times: 1});
  await tapButton(page, 'Try again');
  await captureWhenVisible(page, 'did not finish', 'failed');
  await tapButton(page, 'Try again');
  await captureWhenVisible(page, 'Your book is ready', 'ready');
});
