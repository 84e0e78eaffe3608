import {openTransferQueue} from '../../../data/media/transferQueue';
import {openLocalStore} from '../../../data/sync/localStore';
import {startPusher} from '../../../data/sync/pusher';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {
  addParagraph,
  readEntry,
  readRevisionBodies,
  saveAddition,
} from '../../support/journal';
import {openJournalStore} from '../../support/journalStore';
import {createTabPair} from '../../support/tabs';
import {waitUntil} from '../../support/waitUntil';

const UPLOAD_TASK = {storagePath: 'photo', bytes: 1, action: 'upload'};

async function openTwoStores() {
  const {storage, clock, entry} = await openJournalStore();
  const tabPair = createTabPair();
  const [first, second] = await Promise.all(
    tabPair.tabCoordinators.map((tabCoordinator) =>
      openLocalStore({storage, clock, tabCoordinator}),
    ),
  );
  return {...tabPair, first, second, storage, entry};
}

async function openTwoQueues(runTask) {
  const {storage, tabCoordinators, deliverMessages} = await openTwoStores();
  const network = createFakeNetwork();
  const [first, second] = await Promise.all(
    tabCoordinators.map((tabCoordinator) =>
      openTransferQueue({storage, network, tabCoordinator, runTask}),
    ),
  );
  return {first, second, deliverMessages};
}

test('concurrent writes to one partition keep every record before any message arrives', async () => {
  const {first, second} = await openTwoStores();

  await Promise.all([
    first.saveRecord('habits', 'h1', {name: 'Pray'}),
    second.saveRecord('habits', 'h2', {name: 'Read'}),
    first.saveRecord('habits', 'h3', {name: 'Serve'}),
  ]);

  const habits = await second.listRecords('habits');
  expect(habits.map(({id}) => id).sort()).toEqual(['h1', 'h2', 'h3']);
});

test("a listener receives the other tab's change with its queue entry", async () => {
  const {first, second, deliverMessages} = await openTwoStores();
  const notification = new Promise((resolve) =>
    second.subscribe((change) =>
      resolve({...change, isQueued: second.isQueued('habits', 'h1')}),
    ),
  );

  await first.saveRecord('habits', 'h1', {name: 'Pray'});
  deliverMessages();

  expect(await notification).toEqual({
    collection: 'habits',
    ids: ['h1'],
    isQueued: true,
  });
});

test('concurrent edits of one text keep the replaced text as a revision', async () => {
  const {first, second, entry} = await openTwoStores();

  await saveAddition(first, entry, 'First');
  await saveAddition(second, entry, 'Second');

  expect((await readEntry(first)).bodyHtml).toContain('Second');
  expect(await readRevisionBodies(first)).toEqual([
    expect.stringContaining('First'),
  ]);
});

test('each tab has its own key in a lineage', async () => {
  const {first, second} = await openTwoStores();

  await addParagraph(second, 'Second');
  const {lineage} = await addParagraph(first, 'First');

  expect(Object.keys(lineage)).toHaveLength(2);
});

test('a store rejects writes after the other tab clears the storage', async () => {
  const {second, storage} = await openTwoStores();

  await storage.clear();

  await expect(
    second.saveRecord('habits', 'h1', {name: 'Pray'}),
  ).rejects.toThrow('closed');
});

test('one tab pushes a record that both have queued', async () => {
  const {first, second, tabCoordinators} = await openTwoStores();
  const pushRecord = jest.fn(async (collection, record) => record);

  const pushers = [first, second].map((store, index) =>
    startPusher({
      store,
      remoteStore: {pushRecord},
      network: createFakeNetwork(),
      tabCoordinator: tabCoordinators[index],
    }),
  );
  await waitUntil(() =>
    [first, second].every((store) => store.listQueueEntries().length === 0),
  );
  pushers.forEach((pusher) => pusher.stop());

  expect(pushRecord).toHaveBeenCalledTimes(1);
});

test("a tab lists the other tab's unfinished upload", async () => {
  const {first, second, deliverMessages} = await openTwoQueues(
    () => new Promise(() => {}),
  );

  await first.addTask(UPLOAD_TASK);
  deliverMessages();

  expect(second.listUploads()).toMatchObject([{storagePath: 'photo'}]);
});

test('one tab runs an upload that both have queued', async () => {
  const runTask = jest.fn(async () => {});
  const {first, second, deliverMessages} = await openTwoQueues(runTask);

  await first.addTask(UPLOAD_TASK);
  deliverMessages();
  await waitUntil(() => second.listUploads().length === 0);

  expect(runTask).toHaveBeenCalledTimes(1);
});
