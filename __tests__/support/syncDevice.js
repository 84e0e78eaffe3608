import {disableNetwork, enableNetwork} from 'firebase/firestore';

import {openLocalStore} from '../../data/sync/localStore';
import {createRemoteStore} from '../../data/sync/remoteStore';
import {startSync} from '../../data/sync/syncEngine';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeNetwork} from '../../dev/fakes/network';
import {createFakeStorage} from '../../dev/fakes/storage';
import {createSignedInBackend} from './backend';
import {waitUntil} from './waitUntil';

const PULLED_COLLECTIONS = [
  'users',
  'habits',
  'habitLogs',
  'journalEntries',
  'journalRevisions',
];

const devices = [];

afterEach(() =>
  Promise.all(devices.splice(0).map((device) => device.stopApp())),
);

/** Pulling every collection at each restart would dominate these tests' time. */
function createTestRemoteStore(options) {
  const remoteStore = createRemoteStore(options);
  return {
    ...remoteStore,
    watchRecords: (watchOptions) =>
      PULLED_COLLECTIONS.includes(watchOptions.collection)
        ? remoteStore.watchRecords(watchOptions)
        : () => {},
  };
}

/** Returns a device that runs the sync engine for `member` against the emulators. */
export async function createSyncDevice(
  member,
  {clock = createFakeClock(), pageSize} = {},
) {
  const backend = await createSignedInBackend(member);
  const {firestore} = backend;
  const device = {
    backend,
    clock,
    network: createFakeNetwork(),
    storage: createFakeStorage(),
    remoteStore: createTestRemoteStore({
      ...backend,
      userId: member.uid,
      pageSize,
    }),

    async startApp() {
      device.store = await openLocalStore(device);
      device.sync = await startSync(device);
    },
    async stopApp() {
      device.sync.stop();
      await device.store.close();
    },
    async restartApp() {
      await device.stopApp();
      await device.startApp();
    },
    // disableNetwork stops listeners only; the network service stops pushes.
    async goOffline() {
      device.network.setIsOnline(false);
      await disableNetwork(firestore);
    },
    async goOnline() {
      if (!device.network.getIsOnline()) {
        await enableNetwork(firestore);
        device.network.setIsOnline(true);
      }
    },
    // The emulator never sends a write that commits while it adds the listener.
    async restartListeners() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    waitForEmptyQueue: () =>
      waitUntil(() => device.store.listQueueEntries().length === 0),
    waitForFirstPull: (collection) =>
      waitUntil(
        () => device.sync.getFirstPullStatus(collection) === 'complete',
      ),
    waitForRecord: (collection, id, isExpected = () => true) =>
      waitUntil(async () => {
        const record = await device.store.getRecord(collection, id);
        return record && isExpected(record) && record;
      }),
  };
  await device.startApp();
  devices.push(device);
  return device;
}
