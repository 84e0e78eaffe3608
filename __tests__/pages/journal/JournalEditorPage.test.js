import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {EnrichedTextInput} from 'react-native-enriched-html';

import {createEntryRecord} from '../../../dev/seed/journalRecords.mjs';
import {fillField, pressButton} from '../../support/accountActions';
import {renderJournal} from '../../support/renderJournal';

async function findBodyInput() {
  await screen.findByTestId('journalEditor.body');
  return screen.UNSAFE_getByType(EnrichedTextInput);
}

/** Opens `entry1` and returns the account's storage. */
async function renderEntry(fields) {
  const {member, services} = await renderJournal(
    'journal/edit?entryId=entry1',
    {
      journalEntries: [createEntryRecord(fields)],
    },
  );
  await findBodyInput();
  return services.openStorage(`account-${member.uid}`);
}

test('a link to an unknown entry shows the unavailable state', async () => {
  await renderJournal('journal/edit?entryId=unknown', {});

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('the osis parameter quotes its passage', async () => {
  await renderJournal('journal/edit?osis=John.11.35', {});

  expect((await findBodyInput()).props.defaultValue).toContain(
    '<i>Jesus wept.</i>',
  );
});

test('stored HTML is sanitized before the native input receives it', async () => {
  await renderEntry({
    bodyHtml: '<p>Amen<img src="https://example.com/a.png"></p>',
  });

  expect((await findBodyInput()).props.defaultValue).toBe(
    '<html><p>Amen</p></html>',
  );
});

test('an empty text reported before the first focus is not saved', async () => {
  const storage = await renderEntry({text: 'Amen'});

  fireEvent(await findBodyInput(), 'changeHtml', {
    nativeEvent: {value: '<html><br></html>'},
  });
  await fillField('Title', 'Renamed');

  await waitFor(async () =>
    expect(await storage.getItem('records/journalEntries/e')).toContain(
      'Renamed',
    ),
  );
  expect(await storage.getItem('details/journalEntries/entry1')).toContain(
    'Amen',
  );
});

test('leaving after a failed save asks first', async () => {
  const storage = await renderEntry();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));
  await fillField('Title', 'Unsaved');
  await screen.findByText('Not saved');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await renderJournal('journal', {journalEntries: [createEntryRecord()]});
  fireEvent.press(await screen.findByTestId('journal.entry.entry1.openButton'));
  await pressButton('Delete entry');
  await screen.findByText('A quiet page is waiting');

  await pressButton('Undo');

  expect(await screen.findByTestId('journal.entry.entry1')).toBeOnTheScreen();
});
