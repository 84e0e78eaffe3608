import {MEDIA_KINDS} from '@streamside/functions/domain/media';

import {startAttachmentCleanup} from '../../data/media/attachmentCleanup';
import {createAttachment, readPhoto} from '../../data/media/attachments';
import {openLocalStore} from '../../data/sync/localStore';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeFiles} from '../../dev/fakes/files';
import {createFakeMedia} from '../../dev/fakes/media';
import {openFakeMediaStore} from '../../dev/fakes/mediaStore';
import {createFakeStorage} from '../../dev/fakes/storage';
import {createPhotoSource, createVideoSource} from '../support/media';
import {waitUntil} from '../support/waitUntil';

const userId = 'ana';
let files;
let services;
let mediaStore;

beforeEach(async () => {
  files = createFakeFiles();
  services = {files, clock: createFakeClock(), media: createFakeMedia(files)};
  mediaStore = await openFakeMediaStore({userId, services});
});

function attachSource(source, scope = {type: 'private'}) {
  return createAttachment({mediaStore, services, source, scope});
}

describe('createAttachment', () => {
  test.each([
    ['private', {width: 2048, height: 1536}],
    ['profile', {width: 512, height: 384}],
  ])('scales a %s photo to %j', async (type, expectedSize) => {
    const attachment = await attachSource(createPhotoSource(files), {type});

    expect(attachment).toMatchObject(expectedSize);
  });

  test('stores a video without its location', async () => {
    const {storagePath} = await attachSource(createVideoSource(files));

    const content = files.contents.get(await mediaStore.getUrl(storagePath));

    expect(Buffer.from(content).includes('41.8781')).toBe(false);
  });

  test('leaves no temporary file', async () => {
    const {storagePath} = await attachSource(createPhotoSource(files));

    expect([...files.contents.keys()]).toEqual([
      await mediaStore.getUrl(storagePath),
    ]);
  });

  test('refuses a video over 100 MB and keeps no copy', async () => {
    const bytes = new Uint8Array(MEDIA_KINDS.video.maxBytes + 1);

    const result = attachSource(createVideoSource(files, bytes));

    await expect(result).rejects.toMatchObject({
      details: {reason: 'video-too-large', limit: 100},
    });
    expect(files.contents.size).toBe(0);
  });

  test('accepts a recording that overran its limit while stopping', async () => {
    services.media.videoDurationSec = 120.8;
    const source = {...createVideoSource(files), maxDurationSec: 120};

    expect(await attachSource(source)).toMatchObject({durationSec: 120});
  });
});

test('readPhoto resolves the bytes and size of a downscaled copy', async () => {
  const attachment = await attachSource(createPhotoSource(files, [1, 2, 3]));

  const photo = await readPhoto({
    mediaStore,
    services,
    attachment,
    maxDimension: 800,
  });

  expect(photo).toEqual({base64: 'AQID', width: 800, height: 600});
});

describe('startAttachmentCleanup', () => {
  let store;
  let video;

  function saveAttachments(attachments) {
    return store.saveRecord('journalEntries', 'entry1', {attachments});
  }

  beforeEach(async () => {
    store = await openLocalStore({
      storage: createFakeStorage(),
      clock: services.clock,
    });
    startAttachmentCleanup({userId, store, mediaStore});
    video = await attachSource(createVideoSource(files));
  });

  test('deletes only the files of a removed attachment', async () => {
    const photo = await attachSource(createPhotoSource(files));

    await saveAttachments({[photo.id]: photo, [video.id]: null});

    await waitUntil(() => files.contents.size === 1);
    expect(await mediaStore.getUrl(photo.storagePath)).toContain(photo.id);
  });

  test('deletes the files of a cleared record', async () => {
    const {id, versions} = await saveAttachments({[video.id]: video});

    await store.mergeRemoteRecords('journalEntries', [
      {id, versions, clearedAt: 1, updatedAt: 1},
    ]);

    expect(await waitUntil(() => files.contents.size === 0)).toBe(true);
  });
});
