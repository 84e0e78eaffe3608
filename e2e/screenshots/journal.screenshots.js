import {createSampleRecords} from '../../dev/seed/journal.sample.mjs';
import {MAX_BODY_LENGTH} from '../../logic/journal/entries';
import {createFeatureCapture, goOffline, test} from '../support';
import {tapButton} from '../support/account';
import {NOW, TODAY} from '../support/habits';
import {
  attachPhoto,
  openEntry,
  openJournal,
  pasteInBody,
} from '../support/journal';

const records = {
  ...createSampleRecords({now: NOW, today: TODAY}),
  journalRevisions: [
    {
      id: 'entry4_version1',
      recordId: 'entry4',
      writtenAt: NOW,
      bodyHtml:
        '<p>The man at the garage would not let me pay. I keep thinking about <i>why</i> that was hard to accept. See Matthew 10:8.</p>',
    },
  ],
};

const captureWhenVisible = createFeatureCapture('journal');

test('a first entry', async ({openDevice}) => {
  const {page} = await openJournal(openDevice);
  await captureWhenVisible(page, 'A quiet page is waiting', 'empty');
  await tapButton(page, 'Show bookmarks');
  await captureWhenVisible(page, 'No bookmarks yet', 'bookmarks-empty');
  await tapButton(page, 'Write');
  await captureWhenVisible(page, 'Saves as you write', 'editor-new');
  await tapButton(page, 'Today’s prompt');
  await page
    .getByLabel('Title')
    .fill('What I noticed on the long way home from the station');
  await tapButton(page, 'Template');
  await captureWhenVisible(page, 'Choose a template', 'editor-templates');
  await page.getByText('SOAP').tap();
  await tapButton(page, 'Add to this entry');
  await captureWhenVisible(page, 'Voice note', 'editor-menu');
  await tapButton(page, 'Verse');
  await page.getByLabel('Reference').fill('John 15:5');
  await captureWhenVisible(page, 'I am the vine', 'editor-verse');
  await tapButton(page, 'Add to entry');
  await captureWhenVisible(page, '(WEB)', 'editor-template');
  await pasteInBody(page, 'a'.repeat(MAX_BODY_LENGTH));
  await captureWhenVisible(page, 'too long for one entry', 'editor-limit');
});

test('a journal with entries', async ({openDevice}) => {
  const {page} = await openJournal(openDevice, {records});
  await openEntry(page, 'entry1');
  await attachPhoto(page);
  await captureWhenVisible(page, 'Saved', 'editor-photo');
  await tapButton(page, 'Back');
  await captureWhenVisible(page, 'An early walk', 'timeline');
  await tapButton(page, 'Show bookmarks');
  await captureWhenVisible(page, '2 bookmarked entries', 'bookmarks');
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('garage');
  await captureWhenVisible(page, 'Nothing found', 'search-empty');
  await tapButton(page, 'Search all entries');
  await captureWhenVisible(page, '1 entry', 'search');
  await openEntry(page, 'entry4');
  await captureWhenVisible(page, 'See earlier version', 'editor-conflict');
  await tapButton(page, 'See earlier version');
  await captureWhenVisible(page, 'Restore this version', 'versions');
  await page.goto('/journal/edit?entryId=entry3');
  await captureWhenVisible(page, 'Call Ruth', 'editor');
  await page.goto('/journal/deleted');
  await captureWhenVisible(page, 'Half a thought', 'deleted');
  await page.getByText('Half a thought').tap();
  await captureWhenVisible(page, 'is in Recently deleted', 'editor-deleted');
});

test('a voice note recorded offline', async ({openDevice}) => {
  const {page} = await openJournal(openDevice);
  await page.context().grantPermissions(['microphone']);
  await page.getByText('A quiet page is waiting').waitFor();
  await goOffline(page);
  await tapButton(page, 'Write');
  await tapButton(page, 'Voice note');
  await page.getByText('0:02').waitFor();
  await tapButton(page, 'Stop and attach');
  await page.getByTestId('attachments').waitFor();
  await tapButton(page, 'Back');
  await captureWhenVisible(page, 'will retry', 'timeline-offline');
});
