import {
  deleteOutboxEntry,
  enqueueDraft,
  listOutboxEntries,
  setOutboxStatus,
} from '../../data/chat/outbox';
import {startOutboxSender} from '../../data/chat/outboxSender';
import {openLocalStore} from '../../data/sync/localStore';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeNetwork} from '../../dev/fakes/network';
import {createFakeStorageOpener} from '../../dev/fakes/storage';
import {EMPTY_DRAFT} from '../../logic/chat/draft';
import {createEmitter} from '../../logic/events/emitter';
import {waitUntil} from '../support/waitUntil';

/** Returns a store whose outbox holds `drafts`. */
async function createOutbox(drafts) {
  const store = await openLocalStore({
    storage: createFakeStorageOpener()('account'),
    clock: createFakeClock(),
  });
  for (const [now, draft] of drafts.entries()) {
    await enqueueDraft(store, {
      conversationId: 'group1',
      authorId: 'ana',
      draft: {...EMPTY_DRAFT, ...draft},
      now,
    });
  }
  return store;
}

/** Starts a sender that rejects the text "Refused". Uploads last until `finishUploads`. */
function startSender(store, network = createFakeNetwork()) {
  const sentTexts = [];
  const uploadEmitter = createEmitter();
  let isUploading = true;
  startOutboxSender({
    store,
    network,
    mediaStore: {
      subscribe: uploadEmitter.subscribe,
      listUploads: (storagePaths) => (isUploading ? storagePaths : []),
    },
    async sendEntry({message: {text}}) {
      if (text === 'Refused') {
        throw new Error('permission-denied');
      }
      sentTexts.push(text);
    },
  });
  return {
    sentTexts,
    finishUploads() {
      isUploading = false;
      uploadEmitter.emit();
    },
  };
}

function waitForEntryCount(store, entryCount) {
  return waitUntil(
    async () => (await listOutboxEntries(store)).length === entryCount,
  );
}

test('stored entries are sent once each, in order', async () => {
  const store = await createOutbox([
    {text: 'One'},
    {text: 'Two'},
    {text: 'Three'},
  ]);

  const {sentTexts} = startSender(store);
  await waitForEntryCount(store, 0);

  expect(sentTexts).toEqual(['One', 'Two', 'Three']);
});

test('an entry waits for a connection', async () => {
  const store = await createOutbox([{text: 'One'}]);
  const network = createFakeNetwork();
  network.setIsOnline(false);
  const {sentTexts} = startSender(store, network);
  await new Promise(setImmediate);
  expect(sentTexts).toEqual([]);

  network.setIsOnline(true);
  await waitForEntryCount(store, 0);

  expect(sentTexts).toEqual(['One']);
});

test('an entry waits for its upload without blocking later ones', async () => {
  const store = await createOutbox([
    {text: 'Photo', attachments: [{storagePath: 'ana/file1.jpg'}]},
    {text: 'Two'},
  ]);
  const {sentTexts, finishUploads} = startSender(store);
  await waitForEntryCount(store, 1);

  finishUploads();
  await waitForEntryCount(store, 0);

  expect(sentTexts).toEqual(['Two', 'Photo']);
});

test('a rejected entry is kept as failed without blocking later ones', async () => {
  const store = await createOutbox([{text: 'Refused'}, {text: 'Two'}]);

  startSender(store);
  await waitForEntryCount(store, 1);

  expect(await listOutboxEntries(store)).toMatchObject([
    {status: 'failed', message: {text: 'Refused'}},
  ]);
});

test('a failure does not restore a discarded entry', async () => {
  const store = await createOutbox([{text: 'One'}]);
  const [{message}] = await listOutboxEntries(store);
  await deleteOutboxEntry(store, message.id);

  await setOutboxStatus(store, message.id, 'failed');

  expect(await listOutboxEntries(store)).toEqual([]);
});
