import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {createSampleRecords} from '../../dev/seed/prayer.sample.mjs';
import {
  createFeatureCapture,
  createMember,
  goOffline,
  test,
  writeRecords,
} from '../support';
import {tapButton} from '../support/account';
import {NOW, TODAY} from '../support/habits';
import {openPrayerList, openPrayTab, tapOption} from '../support/prayer';

async function openSampleList(openDevice) {
  const member = await createMember({records: createHabitRecords(TODAY, [{}])});
  await writeRecords(
    member.uid,
    createSampleRecords({userId: member.uid, now: NOW}),
  );
  return openPrayTab(openDevice, member);
}

const captureWhenVisible = createFeatureCapture('prayer');

test('prayer lists and details', async ({openDevice}) => {
  const page = await openSampleList(openDevice);
  await captureWhenVisible(page, 'Prayed today', 'list');
  await page.getByText('Wisdom about the job offer').tap();
  await captureWhenVisible(page, 'Requested by Daniel', 'detail');
  await tapButton(page, 'Edit the update of January 19');
  await captureWhenVisible(page, 'Edit update', 'update-editor');
  await tapButton(page, 'Close');
  await tapButton(page, 'Mark answered');
  await captureWhenVisible(page, 'How was it answered?', 'answer-editor');
  await tapButton(page, 'Close');
  await tapButton(page, 'More actions');
  await page.getByTestId('prayerDetail.menu.archive').tap();
  await captureWhenVisible(page, 'is archived', 'detail-archived');
  await tapButton(page, 'Back');
  await tapOption(page, 'Answered');
  await captureWhenVisible(page, 'A safe delivery', 'answered');
  await page.getByText('A safe delivery').tap();
  await captureWhenVisible(page, 'Reopen', 'detail-answered');
  await tapButton(page, 'Back');
  await tapButton(page, 'Archived and deleted');
  await captureWhenVisible(page, 'The autumn retreat', 'archived');
  await tapOption(page, 'Recently deleted');
  await captureWhenVisible(page, 'Kept until', 'deleted');
});

test('guided prayer', async ({openDevice}) => {
  const page = await openSampleList(openDevice);
  await page.getByText('Last prayed today').waitFor();
  await page.getByText('today’s five').tap();
  await tapOption(page, '5');
  await captureWhenVisible(page, 'Be still', 'guided-setup');
  await tapButton(page, 'Begin');
  await captureWhenVisible(page, 'Skip', 'guided');
  for (let index = 0; index < 3; index += 1) {
    await tapButton(page, 'Skip');
  }
  await captureWhenVisible(page, 'turns away wrath', 'guided-passage');
  await page.getByTestId('guidedPrayer.prayedButton').tap();
  await page.clock.fastForward('05:00');
  await captureWhenVisible(page, 'until the 30th', 'guided-update');
  await page.getByTestId('guidedPrayer.prayedButton').tap();
  await captureWhenVisible(page, 'Check off for today', 'guided-end');
});

test('empty, invalid and offline prayer states', async ({openDevice}) => {
  const {page} = await openPrayerList(openDevice, []);
  await captureWhenVisible(page, 'What is on your heart?', 'list-empty');
  await tapOption(page, 'Answered');
  await captureWhenVisible(page, 'A place for thanks', 'answered-empty');
  await tapOption(page, 'Mine');
  await goOffline(page);
  await page.getByTestId('pray.addButton').tap();
  const longTitle = 'For every family on our street this winter. '.repeat(3);
  await page.getByLabel('Title').fill(longTitle);
  await page
    .getByLabel('For whom')
    .fill('The Wednesday evening Bible study at Saint Bartholomew’s');
  await tapButton(page, 'Add request');
  await captureWhenVisible(page, '120 characters', 'editor-invalid');
  await page.getByLabel('Title').fill(longTitle.slice(0, 120));
  await tapButton(page, 'Add request');
  await captureWhenVisible(page, 'Saved on this phone', 'list-offline');
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('harvest');
  await captureWhenVisible(page, 'Nothing matches', 'search-empty');
});

test('a request from a verse', async ({openDevice}) => {
  const {page} = await openPrayerList(openDevice, []);
  await page.goto('/prayer/edit?osis=Phil.4.6');
  await captureWhenVisible(page, 'In nothing be anxious', 'editor-passage');
});
