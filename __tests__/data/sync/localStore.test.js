import {openLocalStore} from '../../../data/sync/localStore';
import {
  NewerStorageError,
  upgradeStorage,
} from '../../../data/sync/storageUpgrades';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeStorage} from '../../../dev/fakes/storage';

const clock = createFakeClock();
let storage;
let store;

beforeEach(async () => {
  storage = createFakeStorage();
  store = await openLocalStore({storage, clock});
});

test('saves a record and its queue entry in one storage write', async () => {
  const setMany = jest.spyOn(storage, 'setMany');

  await store.saveRecord('habitLogs', 'a_2027-01-22', {count: 1});

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['queue/habitLogs/a_2027-01-22', 'records/habitLogs/a_2027'],
  ]);
});

test('a failed storage write leaves the record unchanged', async () => {
  await store.saveRecord('habits', 'a', {name: 'Pray'});
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await expect(store.saveRecord('habits', 'a', {name: 'Read'})).rejects.toThrow(
    'disk full',
  );

  expect(await store.getRecord('habits', 'a')).toMatchObject({name: 'Pray'});
});

test('simultaneous updates each see the previous result', async () => {
  const incrementCount = () =>
    store.updateRecord('habitLogs', 'a_2027-01-22', ({count = 0}) => ({
      count: count + 1,
    }));

  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

  expect(await store.getRecord('habitLogs', 'a_2027-01-22')).toMatchObject({
    count: 3,
  });
});

test('simultaneous reads of a collection share one storage read', async () => {
  await store.saveRecord('habits', 'a', {name: 'Pray'});
  await store.saveRecord('habits', 'b', {name: 'Read'});
  const reopenedStore = await openLocalStore({storage, clock});
  const getMany = jest.spyOn(storage, 'getMany');

  const records = await Promise.all(
    ['b', 'absent', 'a'].map((id) => reopenedStore.getRecord('habits', id)),
  );

  expect(records).toMatchObject([{name: 'Read'}, null, {name: 'Pray'}]);
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('a read that is queued after a write sees it', async () => {
  const [earlierRecord, , laterRecord] = await Promise.all([
    store.getRecord('habits', 'a'),
    store.saveRecord('habits', 'a', {name: 'Pray'}),
    store.getRecord('habits', 'a'),
  ]);

  expect([earlierRecord, laterRecord]).toMatchObject([null, {name: 'Pray'}]);
});

test('listing by ID prefix reads only the matching partition', async () => {
  for (const id of ['a_2026-12-31', 'a_2027-01-01', 'b_2027-01-01']) {
    await store.saveRecord('habitLogs', id, {count: 1});
  }
  const reopenedStore = await openLocalStore({storage, clock});
  const getMany = jest.spyOn(storage, 'getMany');

  await reopenedStore.listRecords('habitLogs', 'a_2027');

  expect(getMany.mock.calls).toEqual([[['records/habitLogs/a_2027']]]);
});

test('a record edited during its push stays queued', async () => {
  const pushedRecord = await store.saveRecord('habits', 'a', {name: 'Pray'});
  await store.saveRecord('habits', 'a', {name: 'Read'});

  await store.mergeRemoteRecords('habits', [pushedRecord]);

  expect(store.isQueued('habits', 'a')).toBe(true);
});

test('a deleted record is restored with its content', async () => {
  await store.saveRecord('habits', 'a', {name: 'Pray'});
  await store.deleteRecord('habits', 'a');

  expect(await store.restoreRecord('habits', 'a')).toMatchObject({
    name: 'Pray',
    deletedAt: null,
  });
});

test('a device record is never queued', async () => {
  await store.saveRecord('drafts', 'snapshot', {answers: [3]});

  expect(store.listQueueEntries()).toEqual([]);
});

test('a device record saved after its deletion has none of its earlier fields', async () => {
  await store.saveRecord('drafts', 'snapshot', {answers: [3]});
  await store.deleteRecord('drafts', 'snapshot');

  expect(
    await store.saveRecord('drafts', 'snapshot', {index: 0}),
  ).not.toHaveProperty('answers');
});

describe('storage versions', () => {
  test('only the steps after the stored version run', async () => {
    const steps = [async () => ({first: 'ran'}), async () => ({second: 'ran'})];

    await upgradeStorage(storage, steps);

    expect(
      await storage.getMany(['first', 'second', 'storageVersion']),
    ).toEqual({
      first: null,
      second: 'ran',
      storageVersion: '2',
    });
  });

  test('storage from a newer version is refused without a write', async () => {
    await storage.setItem('storageVersion', '99');
    const setMany = jest.spyOn(storage, 'setMany');

    await expect(openLocalStore({storage, clock})).rejects.toThrow(
      NewerStorageError,
    );
    expect(setMany).not.toHaveBeenCalled();
  });
});
