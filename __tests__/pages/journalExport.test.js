import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createLocalMedia} from '../../data/media/localMedia';
import {createEntryRecord} from '../../dev/seed/journalRecords.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {VOLUME_LIMITS} from '../../logic/journalExport/volumes';
import {pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';

async function renderExportPage(definitions = [{}]) {
  const member = await createMember({
    records: {journalEntries: definitions.map(createEntryRecord)},
  });
  return renderApp({member, path: 'journal/export'});
}

async function exportEntry() {
  await pressButton('Export 1 entry');
  await screen.findByText('Your book is ready');
}

test('an empty journal shows the empty state', async () => {
  await renderExportPage([]);

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('an empty selection disables the export and names the cause', async () => {
  await renderExportPage();

  fireEvent.press(await screen.findByRole('radio', {name: /Bookmarks/}));

  expect(
    screen.getByText('You have not bookmarked an entry yet.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
});

test('closing the sheet removes the file', async () => {
  const {files} = await renderExportPage();
  await exportEntry();
  expect(files.contents.size).toBe(1);

  await pressButton('Done');

  expect(files.contents.size).toBe(0);
});

describe('a journal that exceeds one volume', () => {
  async function exportLongJournal() {
    const text = 'a'.repeat(0.4 * VOLUME_LIMITS.textLength);
    const services = await renderExportPage(
      [1, 2, 3].map((day) => ({
        id: `entry${day}`,
        date: `2027-01-0${day}`,
        text,
      })),
    );
    await pressButton('Export 3 entries');
    await screen.findByText('Your book is ready');
    return services;
  }

  test('is shared through one share sheet', async () => {
    const {files} = await exportLongJournal();
    const shareFiles = jest.spyOn(files, 'shareFiles');

    await pressButton('Share or save all 2');

    await waitFor(() => expect(shareFiles).toHaveBeenCalledTimes(1));
    expect(files.sharedFiles.map(({name}) => name)).toEqual([
      'Journal-2027-01-01-to-2027-01-02-Volume-1.pdf',
      'Journal-2027-01-03-Volume-2.pdf',
    ]);
  });

  test('leaves no file when the sheet closes', async () => {
    const {files} = await exportLongJournal();

    await pressButton('Done');

    expect(files.contents.size).toBe(0);
  });
});

test('an export removes the file that an ended process left', async () => {
  const {files} = await renderExportPage();
  await files.cache.importFile('exports/old.pdf', files.addTemporaryFile([1]));

  await exportEntry();

  expect([...files.contents.keys()]).toEqual([
    'file:///cache/exports/Journal-2027-01-21.pdf',
  ]);
});

test('the file cleanup of sign-out removes an export', async () => {
  const {files} = await renderExportPage();
  await exportEntry();

  await createLocalMedia({userId: 'ana', files}).removeAllFiles();

  expect(files.contents.size).toBe(0);
});

test('a conversion that finishes after Cancel is removed', async () => {
  const {pdf} = await renderExportPage();
  const file = {remove: jest.fn()};
  let finishConversion;
  pdf.createFile = () => new Promise((resolve) => (finishConversion = resolve));
  await pressButton('Export 1 entry');
  await waitFor(() => expect(finishConversion).toBeDefined());

  await pressButton('Cancel');
  await act(async () => finishConversion(file));

  expect(file.remove).toHaveBeenCalled();
  expect(screen.queryByText('Your book is ready')).toBeNull();
});

test('a failed export can be retried', async () => {
  const {pdf} = await renderExportPage();
  jest.spyOn(pdf, 'createFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Export 1 entry');
  await screen.findByText('The export did not finish');

  await pressButton('Try again');

  expect(await screen.findByText('Your book is ready')).toBeOnTheScreen();
});

test('a failure of the share sheet is shown', async () => {
  const {files} = await renderExportPage();
  jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('No activity'));
  await exportEntry();

  await pressButton('Share or save');

  expect(await screen.findByText(/could not open the file/)).toBeOnTheScreen();
});
