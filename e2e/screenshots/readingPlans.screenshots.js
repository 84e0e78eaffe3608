import {createPlanRecord} from '../../dev/seed/readingPlanRecords.mjs';
import {createSampleRecords} from '../../dev/seed/readingPlans.sample.mjs';
import {createFeatureCapture, goOffline, test} from '../support';
import {tapButton} from '../support/account';
import {LONGEST_NAME, openToday, TODAY, UNBROKEN_NAME} from '../support/habits';

const captureWhenVisible = createFeatureCapture('readingPlans');

test('creating and reading a plan', async ({openDevice}) => {
  const {page} = await openToday(openDevice);
  await page.goto('/reading-plans/new');
  await tapButton(page, 'Start this plan');
  await captureWhenVisible(page, 'at least one book', 'editor-errors');
  await page.getByTestId('planEditor.books').tap();
  await page.getByRole('checkbox', {name: 'Ruth'}).tap();
  await page.getByRole('checkbox', {name: 'Esther'}).tap();
  await captureWhenVisible(page, '2 books', 'editor-books');
  await tapButton(page, 'Done · 2 books');
  await captureWhenVisible(page, 'minutes a day', 'editor-custom');

  await page.goto('/reading-plans');
  await captureWhenVisible(page, 'A little each day', 'list-empty');
  await page.getByTestId('readingPlans.kind.oldAndNew').tap();
  await captureWhenVisible(page, 'minutes a day', 'editor');
  await tapButton(page, 'Start this plan');
  await captureWhenVisible(page, 'Day 1 · Today', 'detail-new');
  await tapButton(page, 'Read day 1');
  await captureWhenVisible(page, 'In the beginning', 'reading');
  await tapButton(page, 'Next: Genesis 2');
  await captureWhenVisible(page, '2 of', 'reading-next');
});

test('plans in progress', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    records: createSampleRecords({today: TODAY}),
  });
  await page.getByTestId('today.plan.mark').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Mark 7', 'today');
  await page.getByTestId('today.readingHeader.action').tap();
  await captureWhenVisible(page, 'Your plans', 'list');
  await page.getByTestId('readingPlans.plan.ruth').tap();
  await captureWhenVisible(page, 'May these words', 'detail-finished');

  await page.goto('/reading-plans/mark');
  await captureWhenVisible(page, 'Read day 7', 'detail-behind');
  await page.getByTestId('planDetail.catchUp.action').tap();
  await captureWhenVisible(page, 'Spread them out', 'catch-up');
  await page.getByTestId('planDetail.catchUpSheet.closeButton').tap();
  await tapButton(page, 'More options');
  await page.getByText('Mark earlier days read').tap();
  await captureWhenVisible(page, 'Read through day', 'mark-earlier');
  await tapButton(page, 'Mark 3 days read');

  await goOffline(page);
  await tapButton(page, 'More options');
  await tapButton(page, 'Rename');
  await page.getByLabel('Name', {exact: true}).fill(LONGEST_NAME);
  await captureWhenVisible(page, 'Rename plan', 'rename');
  await tapButton(page, 'Save');
  await captureWhenVisible(page, 'will retry', 'detail-pending');
  await tapButton(page, 'More options');
  await tapButton(page, 'Delete');
  await captureWhenVisible(page, 'Delete this plan?', 'delete');
});

test('plans with long names', async ({openDevice}) => {
  const readingPlans = [LONGEST_NAME, UNBROKEN_NAME].map((name, index) =>
    createPlanRecord(TODAY, {id: `plan${index}`, name}),
  );
  const {page} = await openToday(openDevice, {records: {readingPlans}});
  await page.getByTestId('today.plan.plan1').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Mark 1', 'long-name-today');
  await page.getByTestId('today.readingHeader.action').tap();
  await captureWhenVisible(page, 'Your plans', 'long-name-list');
});
