import {isLiveRecord} from '@streamside/functions/domain/records';

import {saveSnapshotAnswer, submitSnapshot} from '../../data/snapshotDraft';
import {openLocalStore} from '../../data/sync/localStore';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeStorage} from '../../dev/fakes/storage';
import {saveAnswers} from '../support/snapshot';

let storage;
let store;

beforeEach(async () => {
  storage = createFakeStorage();
  store = await openLocalStore({storage, clock: createFakeClock()});
});

async function listDrafts() {
  return (await store.listRecords('drafts')).filter(isLiveRecord);
}

test('changing an earlier answer keeps the later ones', async () => {
  await saveAnswers(store, 3);

  const draft = await saveSnapshotAnswer(store, {index: 0, answer: 5});

  expect(draft.answers).toEqual([5, 3, 3]);
});

test('submitting a draft twice saves one result', async () => {
  const draft = await saveAnswers(store, 24);

  await Promise.all([
    submitSnapshot(store, {draft, takenAt: 1}),
    submitSnapshot(store, {draft, takenAt: 2}),
  ]);

  expect(await store.listRecords('snapshotResults')).toHaveLength(1);
});

test('submitting deletes the draft', async () => {
  await submitSnapshot(store, {
    draft: await saveAnswers(store, 24),
    takenAt: 1,
  });

  expect(await listDrafts()).toEqual([]);
});

test('a failed submission keeps the draft', async () => {
  const draft = await saveAnswers(store, 24);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(submitSnapshot(store, {draft, takenAt: 1})).rejects.toThrow(
    'ENOSPC',
  );

  expect(await listDrafts()).toEqual([draft]);
});

test('a retake saves a second result', async () => {
  await submitSnapshot(store, {
    draft: await saveAnswers(store, 24),
    takenAt: 1,
  });

  await submitSnapshot(store, {
    draft: await saveAnswers(store, 24),
    takenAt: 2,
  });

  expect(await store.listRecords('snapshotResults')).toHaveLength(2);
});
