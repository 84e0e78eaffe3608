import {createPlanRecord} from '../dev/seed/readingPlanRecords.mjs';
import {expect, goOffline, goOnline, signIn, test} from './support';
import {tapButton} from './support/account';
import {NOW, openToday, TODAY} from './support/habits';

async function openPlan(openDevice, definition) {
  const records = {readingPlans: [createPlanRecord(TODAY, definition)]};
  const {member, page} = await openToday(openDevice, {records});
  await page.getByTestId('today.readingHeader.action').tap();
  await page.getByTestId('readingPlans.plan.plan1').tap();
  return {member, page, detail: page.getByTestId('planDetail.page')};
}

test('a plan of chosen books, created offline, survives a restart and reaches a second device', async ({
  openDevice,
}) => {
  const {member, page} = await openToday(openDevice);
  await goOffline(page);
  await page.getByRole('tab', {name: 'More'}).tap();
  await page.getByTestId('more.readingPlansRow').tap();
  await page.getByTestId('readingPlans.kind.custom').tap();
  await page.getByTestId('planEditor.books').tap();
  await page.getByRole('checkbox', {name: 'Ruth'}).tap();
  await tapButton(page, 'Done · 1 book');
  await page.getByLabel('Length in days').fill('4');
  await tapButton(page, 'Start this plan');
  await page.getByTestId('planDetail.day.1.checkButton').tap();
  await expect(page.getByTestId('planDetail.day.1.checkButton')).toBeChecked();

  await page.reload();
  await expect(page.getByText('1 of 4 days read')).toBeVisible();
  await goOnline(page);

  const tablet = await openDevice({now: NOW});
  await signIn(tablet, member);
  await expect(
    tablet.getByRole('checkbox', {name: 'Ruth 1, read'}),
  ).toBeChecked();
});

test('a reading opens from Today, steps through its passages and is marked read', async ({
  openDevice,
}) => {
  const days = [{date: TODAY, reading: 'Ps:23001-24001,Prov:3005-3007'}];
  const {page} = await openToday(openDevice, {
    records: {readingPlans: [createPlanRecord(TODAY, {days})]},
  });

  await page.getByTestId('today.plan.plan1.day.1').tap();
  await expect(page.getByText(/is my shepherd/)).toBeVisible();
  await tapButton(page, 'Next: Proverbs 3:5–6');
  await expect(page.getByText(/with all your heart/)).toBeInViewport();
  await tapButton(page, 'Mark as read');

  await expect(
    page.getByText('You finished “Mornings in Mark”.'),
  ).toBeVisible();
  await expect(
    page.getByTestId('today.plan.plan1.day.1.checkButton'),
  ).toBeChecked();
});

test('moving the remaining days makes the next reading due today', async ({
  openDevice,
}) => {
  const {page, detail} = await openPlan(openDevice, {ageDays: 8, readCount: 4});

  await tapButton(detail, 'Adjust the plan');
  await page.getByText('Move the remaining days').tap();

  await expect(detail.getByText('Day 5 · Today')).toBeVisible();
  await expect(detail.getByText('Ends February 2, 2027')).toBeVisible();
});

test('a day read offline stays read after another device spreads the plan', async ({
  openDevice,
}) => {
  const {member, page, detail} = await openPlan(openDevice, {
    ageDays: 8,
    readCount: 4,
  });
  await goOffline(page);
  await detail.getByRole('checkbox', {name: 'Mark 5, read'}).tap();
  const tablet = await openDevice({now: NOW});
  await signIn(tablet, member);
  await tapButton(tablet, 'Adjust the plan');
  await tablet.getByText('Spread them out').tap();
  await expect(tablet.getByText('4 of 12 days read')).toBeVisible();

  await goOnline(page);

  await expect(detail.getByText('5 of 13 days read')).toBeVisible();
  await expect(
    tablet.getByRole('checkbox', {name: 'Mark 5, read'}),
  ).toBeChecked();
});

test('earlier days are marked read and then hidden', async ({openDevice}) => {
  const {page, detail} = await openPlan(openDevice, {ageDays: 3});

  await tapButton(page, 'More options');
  await page.getByText('Mark earlier days read').tap();
  await tapButton(page, 'Mark 3 days read');
  await expect(detail.getByRole('checkbox', {checked: true})).toHaveCount(3);
  await tapButton(page, 'Hide completed');

  await expect(detail.getByRole('checkbox', {checked: true})).toHaveCount(0);
});

test('a renamed plan shows its name in the list', async ({openDevice}) => {
  const {page, detail} = await openPlan(openDevice);

  await tapButton(page, 'More options');
  await tapButton(page, 'Rename');
  await page.getByLabel('Name', {exact: true}).fill('Lent');
  await tapButton(page, 'Save');
  await tapButton(detail, 'Back');

  await expect(page.getByTestId('readingPlans.plan.plan1')).toContainText(
    'Lent',
  );
});

test('Undo restores a deleted plan with its progress', async ({openDevice}) => {
  const {page} = await openPlan(openDevice, {ageDays: 2, readCount: 2});

  await tapButton(page, 'More options');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete plan');
  await expect(page.getByTestId('readingPlans.empty')).toBeVisible();
  await tapButton(page, 'Undo');

  await expect(page.getByTestId('readingPlans.plan.plan1')).toContainText(
    '2 of 16 days read',
  );
});
