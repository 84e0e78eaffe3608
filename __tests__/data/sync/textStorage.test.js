import {extendLineage} from '@streamside/functions/domain/lineage';
import {createVersion} from '@streamside/functions/domain/records';

import {openLocalStore} from '../../../data/sync/localStore';
import {addParagraph, readEntry, saveAddition} from '../../support/journal';
import {openJournalStore} from '../../support/journalStore';

/** Returns the tombstone of `entry` after another device has edited and deleted it. */
function createTombstone(entry) {
  const version = createVersion({
    time: Date.parse('2027-02-01'),
    deviceId: 'other',
    sequence: 0,
  });
  return {
    id: entry.id,
    versions: {
      ...entry.versions,
      bodyHtml: version,
      excerpt: version,
      lineage: version,
      deletedAt: version,
    },
    lineage: extendLineage(entry),
    clearedAt: 5,
    updatedAt: 5,
  };
}

test('listing records reads no detail fields', async () => {
  const device = await openJournalStore();
  const store = await openLocalStore(device);
  const getMany = jest.spyOn(device.storage, 'getMany');

  const [entry] = await store.listRecords('journalEntries');

  expect(getMany.mock.calls).toEqual([[['records/journalEntries/e']]]);
  expect(entry).not.toHaveProperty('bodyHtml');
});

test('a pull that repeats a merged record reads no detail fields', async () => {
  const {store, storage, entry} = await openJournalStore();
  await store.mergeRemoteRecords('journalEntries', [{...entry, updatedAt: 1}]);
  const getMany = jest.spyOn(storage, 'getMany');

  await store.mergeRemoteRecords('journalEntries', [{...entry, updatedAt: 1}]);

  expect(getMany).not.toHaveBeenCalled();
});

test('a save from a stale editor queues the revision in the same storage write', async () => {
  const {store, storage, entry} = await openJournalStore();
  const {versions} = await addParagraph(store, 'Unseen');
  const setMany = jest.spyOn(storage, 'setMany');

  await saveAddition(store, entry, 'Stale');

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(
    store.isQueued('journalRevisions', `entry1_${versions.bodyHtml}`),
  ).toBe(true);
});

test('a tombstone removes a text that it descends from', async () => {
  const {store, storage, entry} = await openJournalStore();

  await store.mergeRemoteRecords('journalEntries', [createTombstone(entry)]);

  expect(await storage.getItem('details/journalEntries/entry1')).not.toContain(
    'Start',
  );
});

test('an earlier text that a tombstone never saw returns to Recently deleted', async () => {
  const {store, entry} = await openJournalStore();
  await addParagraph(store, 'Offline');

  await store.mergeRemoteRecords('journalEntries', [createTombstone(entry)]);

  expect(await readEntry(store)).toMatchObject({
    bodyHtml: '<p>Start</p><p>Offline</p>',
    deletedAt: 5,
  });
  expect(store.isQueued('journalEntries', 'entry1')).toBe(true);
});
