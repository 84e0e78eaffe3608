import {extendLineage} from '@streamside/functions/domain/lineage';

import {buildTextFields} from '../../logic/journal/entries';

/** Saves the text of `loadedEntry` plus a paragraph, as an editor that loaded it would. */
export function saveAddition(store, loadedEntry, text) {
  const html = `${loadedEntry.bodyHtml}<p>${text}</p>`;
  return store.saveRecord(
    'journalEntries',
    loadedEntry.id,
    buildTextFields(html, extendLineage(loadedEntry)),
  );
}

export function readEntry(store) {
  return store.getRecord('journalEntries', 'entry1');
}

export async function addParagraph(store, text) {
  return saveAddition(store, await readEntry(store), text);
}

export async function readRevisionBodies(store) {
  const ids = (await store.listRecords('journalRevisions')).map(({id}) => id);
  const revisions = await store.getRecords('journalRevisions', ids.sort());
  return revisions
    .filter(({deletedAt}) => !deletedAt)
    .map(({bodyHtml}) => bodyHtml);
}
