import {appendToEntry, createEntry} from '../../data/journalEntries';
import {readRevisions, restoreRevision} from '../../data/journalRevisions';
import {MAX_BODY_LENGTH} from '../../logic/journal/entries';
import {
  addParagraph,
  readEntry,
  readRevisionBodies,
  saveAddition,
} from '../support/journal';
import {openJournalStore} from '../support/journalStore';

test('createEntry stores plain text as paragraphs', async () => {
  const {store} = await openJournalStore();

  const entry = await createEntry(store, {
    text: 'One\nTwo',
    date: '2027-01-22',
    createdAt: 1,
  });

  expect(entry.bodyHtml).toBe('<p>One</p><p>Two</p>');
});

test('appendToEntry extends the text without creating a revision', async () => {
  const {store} = await openJournalStore();

  const entry = await appendToEntry(store, {entryId: 'entry1', text: 'Amen'});

  expect(entry.bodyHtml).toBe('<p>Start</p><br><p>Amen</p>');
  expect(await readRevisionBodies(store)).toEqual([]);
});

test('appendToEntry rejects an unknown entry', async () => {
  const {store} = await openJournalStore();

  await expect(
    appendToEntry(store, {entryId: 'unknown', text: 'Amen'}),
  ).rejects.toThrow('entryId');
});

test('appendToEntry rejects text that exceeds the limit', async () => {
  const {store} = await openJournalStore();
  const text = 'a'.repeat(MAX_BODY_LENGTH);

  await expect(appendToEntry(store, {entryId: 'entry1', text})).rejects.toThrow(
    RangeError,
  );
});

test('restoreRevision swaps the revision with the current text', async () => {
  const {store, entry} = await openJournalStore();
  await addParagraph(store, 'Earlier');
  await saveAddition(store, entry, 'Later');
  const [revision] = await readRevisions(store, 'entry1');

  await restoreRevision(store, revision);

  expect((await readEntry(store)).bodyHtml).toBe('<p>Start</p><p>Earlier</p>');
  expect(await readRevisionBodies(store)).toEqual(['<p>Start</p><p>Later</p>']);
});
