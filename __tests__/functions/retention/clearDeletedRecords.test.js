import {DAY_MS} from '../../../functions/domain/durations';
import {clearDeletedRecords} from '../../../functions/retention/clearDeletedRecords';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const now = Date.parse('2027-03-01T03:00:00Z');
const versions = {name: 'v1', deletedAt: 'v2'};
const firestore = createIsolatedFirestore();
const habitReference = firestore.doc('users/ana/habits/habit1');

async function readData(reference) {
  return (await reference.get()).data();
}

test('replaces a record deleted 30 days ago with a tombstone', async () => {
  await habitReference.set({
    name: 'Pray',
    versions,
    deletedAt: now - 30 * DAY_MS,
  });

  await clearDeletedRecords({firestore, now});

  expect(await readData(habitReference)).toEqual({
    versions,
    clearedAt: expect.any(Number),
    updatedAt: expect.anything(),
  });
});

test.each([
  ['deleted 29 days ago', now - 29 * DAY_MS],
  ['that was restored', null],
])('keeps the content of a record %s', async (_description, deletedAt) => {
  await habitReference.set({name: 'Pray', versions, deletedAt});

  await clearDeletedRecords({firestore, now});

  expect(await readData(habitReference)).toMatchObject({name: 'Pray'});
});

test('keeps a deleted journal entry whose text arrived yesterday', async () => {
  const entryReference = firestore.doc('users/ana/journalEntries/entry1');
  await entryReference.set({
    bodyHtml: 'Written offline',
    versions,
    deletedAt: now - 30 * DAY_MS,
    updatedAt: new Date(now - DAY_MS),
  });

  await clearDeletedRecords({firestore, now});

  expect((await readData(entryReference)).bodyHtml).toBe('Written offline');
});

test('clears the logs of a cleared habit', async () => {
  const logReference = firestore.doc('users/ana/habitLogs/habit1_2027-01-01');
  await habitReference.set({name: 'Pray', versions, deletedAt: 1});
  await logReference.set({
    habitId: 'habit1',
    count: 1,
    versions: {count: 'v1'},
  });

  await clearDeletedRecords({firestore, now});

  expect(await readData(logReference)).not.toHaveProperty('count');
});

test('clears the revisions of a cleared journal entry', async () => {
  const revisionReference = firestore.doc(
    'users/ana/journalRevisions/entry1_v1',
  );
  await firestore
    .doc('users/ana/journalEntries/entry1')
    .set({versions, deletedAt: 1});
  await revisionReference.set({recordId: 'entry1', bodyHtml: 'Amen', versions});

  await clearDeletedRecords({firestore, now});

  expect(await readData(revisionReference)).not.toHaveProperty('bodyHtml');
});

test('a tombstone keeps the lineage of its text', async () => {
  const entryReference = firestore.doc('users/ana/journalEntries/entry1');
  await entryReference.set({lineage: {device: 'v1'}, versions, deletedAt: 1});

  await clearDeletedRecords({firestore, now});

  expect(await readData(entryReference)).toMatchObject({
    lineage: {device: 'v1'},
    clearedAt: expect.any(Number),
  });
});

test('clears the other records when one cannot be cleared', async () => {
  const malformedReference = firestore.doc('users/abe/habits/habit1');
  await malformedReference.set({deletedAt: 1});
  await habitReference.set({name: 'Pray', versions, deletedAt: 2});

  await expect(clearDeletedRecords({firestore, now})).rejects.toThrow(
    '1 of 2 documents failed',
  );

  expect(await readData(habitReference)).not.toHaveProperty('name');
});
