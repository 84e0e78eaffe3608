import {createAutosave} from '../../data/journalAutosave';
import {buildNewEntry} from '../../logic/journal/entries';
import {addParagraph, readEntry, readRevisionBodies} from '../support/journal';
import {openJournalStore} from '../support/journalStore';

const NEW_ENTRY = {
  id: 'new',
  ...buildNewEntry({date: '2027-01-22', createdAt: 1}),
};

async function openEditor(initialEntry) {
  const device = await openJournalStore();
  const autosave = createAutosave(device.store, initialEntry ?? device.entry);
  autosave.watchStore();
  return {...device, autosave};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('continuous typing is saved without a pause', async () => {
  const {store, autosave} = await openEditor();

  for (const text of ['A', 'Am', 'Ame']) {
    autosave.changeFields({bodyHtml: `<p>${text}</p>`});
    await jest.advanceTimersByTimeAsync(100);
  }

  expect((await readEntry(store)).bodyHtml).toBe('<p>Ame</p>');
});

test('successive saves of a new entry create no revision', async () => {
  const {store, autosave} = await openEditor(NEW_ENTRY);

  for (const changes of [
    {bodyHtml: '<p>A</p>'},
    {title: 'Walk'},
    {bodyHtml: '<p>B</p>'},
  ]) {
    autosave.changeFields(changes);
    await autosave.flushChanges();
  }

  expect(await readRevisionBodies(store)).toEqual([]);
});

test('a new entry without content is not stored', async () => {
  const {store, autosave} = await openEditor(NEW_ENTRY);

  autosave.changeFields({date: '2027-01-01'});
  await autosave.flushChanges();

  expect(await store.getRecord('journalEntries', 'new')).toBeNull();
});

test('an attachment creates a new entry with its earlier changes', async () => {
  const {store, autosave} = await openEditor(NEW_ENTRY);
  autosave.changeFields({date: '2027-01-01'});

  await autosave.saveAttachment('photo', {kind: 'image'});

  expect(await store.getRecord('journalEntries', 'new')).toMatchObject({
    date: '2027-01-01',
    attachments: {photo: {kind: 'image'}},
  });
});

test('the changes of a failed save are saved by the next one', async () => {
  const {store, storage, autosave} = await openEditor();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  autosave.changeFields({bodyHtml: '<p>Kept</p>'});
  await autosave.flushChanges();
  expect(autosave.getState().hasFailed).toBe(true);

  await autosave.flushChanges();

  expect((await readEntry(store)).bodyHtml).toBe('<p>Kept</p>');
});

test('an idle editor reloads a text written elsewhere', async () => {
  const {store, autosave} = await openEditor();

  await addParagraph(store, 'Elsewhere');
  await jest.runAllTimersAsync();

  expect(autosave.getState()).toMatchObject({
    reloadCount: 1,
    entry: {bodyHtml: '<p>Start</p><p>Elsewhere</p>'},
  });
});

test('a text that arrives during typing becomes a revision', async () => {
  const {store, autosave} = await openEditor();
  autosave.changeFields({bodyHtml: '<p>Typing</p>'});

  await addParagraph(store, 'Elsewhere');
  await jest.runAllTimersAsync();

  expect((await readEntry(store)).bodyHtml).toBe('<p>Typing</p>');
  expect(await readRevisionBodies(store)).toEqual([
    '<p>Start</p><p>Elsewhere</p>',
  ]);
});

async function saveTexts(autosave, texts) {
  for (const bodyHtml of texts) {
    autosave.changeFields({bodyHtml});
    await autosave.flushChanges();
  }
}

test('typing over a long text keeps it as a revision', async () => {
  const {store, autosave} = await openEditor();
  const longHtml = `<p>${'Grace. '.repeat(100)}</p>`;

  await saveTexts(autosave, [longHtml, '<p>x</p>', '<p>xy</p>']);

  expect(await readRevisionBodies(store)).toEqual([longHtml]);
});

test('deleting a few words creates no revision', async () => {
  const {store, autosave} = await openEditor();

  await saveTexts(autosave, ['<p>Start of the day</p>', '<p>Start</p>']);

  expect(await readRevisionBodies(store)).toEqual([]);
});
