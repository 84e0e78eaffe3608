import {MEDIA_KINDS} from '@streamside/functions/domain/media';

import {openMediaStore} from '../../../data/media/mediaStore';
import {createFakeFiles} from '../../../dev/fakes/files';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {mediaBucket} from '../../../dev/seed/media.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {createSignedInBackend} from '../../support/backend';
import {createPhotoSource, createVideoSource} from '../../support/media';
import {waitUntil} from '../../support/waitUntil';

// The emulator runs one function call at a time, for all of Jest's workers.
const TRANSFER_TIMEOUT_MS = 90_000;

const stores = [];
let member;

beforeAll(async () => {
  member = await createMember();
});
afterEach(() => stores.splice(0).forEach((store) => store.close()));

async function openDevice(account = member) {
  const services = {
    backend: await createSignedInBackend(account),
    files: createFakeFiles(),
    network: createFakeNetwork(),
  };
  const store = await openMediaStore({
    userId: account.uid,
    storage: createFakeStorage(),
    services,
  });
  stores.push(store);
  return {...services, store};
}

async function uploadFile({store, files}, createSource = createPhotoSource) {
  const source = createSource(files, [7, 8, 9]);
  const storagePath = await store.put(source, source.kind);
  await waitUntil(() => store.listUploads().length === 0, TRANSFER_TIMEOUT_MS);
  return storagePath;
}

test('a file is readable at once while offline', async () => {
  const {store, files, network} = await openDevice();
  network.setIsOnline(false);

  const storagePath = await store.put(createPhotoSource(files, [7]), 'image');

  expect([...files.contents.get(await store.getUrl(storagePath))]).toEqual([7]);
});

test('a second device downloads a photo', async () => {
  const storagePath = await uploadFile(await openDevice());
  const {store, files} = await openDevice();

  const url = await store.getUrl(storagePath);

  expect([...files.contents.get(url)]).toEqual([7, 8, 9]);
});

test('a second device streams a video', async () => {
  const storagePath = await uploadFile(await openDevice(), createVideoSource);
  const {store, files} = await openDevice();

  const response = await fetch(await store.getUrl(storagePath));

  expect(response.status).toBe(200);
  expect(files.contents.size).toBe(0);
});

test('another member cannot read a private file', async () => {
  const storagePath = await uploadFile(await openDevice());
  const {store} = await openDevice(await createMember());

  await expect(store.getUrl(storagePath)).rejects.toMatchObject({
    details: {reason: 'media-not-found'},
  });
});

test('remove deletes the file from the device and the bucket', async () => {
  const device = await openDevice();
  const storagePath = await uploadFile(device);

  await device.store.remove(storagePath);

  expect(device.files.contents.size).toBe(0);
  await waitUntil(
    async () => (await mediaBucket.getObjectSize(storagePath)) === null,
    TRANSFER_TIMEOUT_MS,
  );
});

test('put refuses an image over 10 MB', async () => {
  const {store, files} = await openDevice();
  const bytes = new Uint8Array(MEDIA_KINDS.image.maxBytes + 1);

  const result = store.put(createPhotoSource(files, bytes), 'image');

  await expect(result).rejects.toMatchObject({
    details: {reason: 'image-too-large', limit: 10},
  });
});

test('getUrl rejects a path outside the account directory', async () => {
  const {store} = await openDevice();

  await expect(store.getUrl('../ben/ben/photo.jpg')).rejects.toThrow(
    'storagePath is malformed',
  );
});
