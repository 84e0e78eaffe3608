import {openLocalStore} from '../../../data/sync/localStore';
import {startSync} from '../../../data/sync/syncEngine';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {waitUntil} from '../../support/waitUntil';

const POSITION = {time: 5000, isComplete: true, minReadTime: 5000};
const MEMBERSHIPS = [
  {id: 'group1', updatedAt: 1},
  {id: 'group10', updatedAt: 1},
];
const ENDED_MEMBERSHIP = {id: 'group1', clearedAt: 2, updatedAt: 2};

let storage;
let store;
let sync;
let listeners;

function findListener(collection, groupId) {
  return [...listeners].find(
    (listener) =>
      listener.collection === collection && listener.groupId === groupId,
  );
}

function emitMemberships(memberships) {
  findListener('groupMemberships').onRecords(memberships, POSITION);
}

async function emitPrayer(groupId) {
  const listener = await waitUntil(() => findListener('groupPrayers', groupId));
  listener.onRecords([{id: `${groupId}_a`, groupId, updatedAt: 1}], POSITION);
}

async function pullPrayer(groupId) {
  await emitPrayer(groupId);
  await waitUntil(
    () => sync.getFirstPullStatus('groupPrayers', groupId) === 'complete',
  );
}

async function endMembership() {
  emitMemberships([ENDED_MEMBERSHIP]);
  await waitUntil(() => !findListener('groupPrayers', 'group1'));
}

beforeEach(async () => {
  const remoteStore = {
    watchRecords(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  listeners = new Set();
  storage = createFakeStorage();
  store = await openLocalStore({storage, clock: createFakeClock()});
  sync = await startSync({
    store,
    remoteStore,
    network: createFakeNetwork(),
  });
  emitMemberships(MEMBERSHIPS);
});

afterEach(() => sync.stop());

test('the end of a membership removes the records of that group only', async () => {
  await pullPrayer('group1');
  await pullPrayer('group10');

  await endMembership();

  expect(await store.listRecords('groupPrayers')).toMatchObject([
    {id: 'group10_a'},
  ]);
  expect(await storage.getAllKeys()).not.toContain(
    'records/groupPrayers/group1_a',
  );
});

test('a rejoined group is pulled from the start', async () => {
  await pullPrayer('group1');
  await endMembership();

  emitMemberships([{id: 'group1', updatedAt: 3}]);

  const listener = await waitUntil(() =>
    findListener('groupPrayers', 'group1'),
  );
  expect(listener.startTime).toBe(0);
});

test('a batch that is pending when the membership ends is not saved', async () => {
  const listener = await waitUntil(() =>
    findListener('groupPrayers', 'group1'),
  );
  await endMembership();

  listener.onRecords([{id: 'group1_a', updatedAt: 1}], POSITION);
  await pullPrayer('group10');

  expect(await store.listRecords('groupPrayers', 'group1_')).toEqual([]);
  expect(await store.getCursor('groupPrayers', 'group1')).toBeNull();
});

test('the first pull of a group collection is complete once every group has answered', async () => {
  await pullPrayer('group1');
  expect(sync.getFirstPullStatus('groupPrayers')).toBe('loading');

  await pullPrayer('group10');

  expect(sync.getFirstPullStatus('groupPrayers')).toBe('complete');
});

test('stopping sync ends the listeners of every group', async () => {
  await pullPrayer('group10');

  sync.stop();

  expect(listeners.size).toBe(0);
});
