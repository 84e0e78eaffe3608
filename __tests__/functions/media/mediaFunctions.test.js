import {randomUUID} from 'node:crypto';

import {MEDIA_KINDS, QUOTA_BYTES} from '../../../functions/domain/media';
import {confirmMediaUpload} from '../../../functions/media/confirmMediaUpload';
import {deleteUnusedMedia} from '../../../functions/media/deleteUnusedMedia';
import {getMediaReference} from '../../../functions/media/mediaRecords';
import {removeMedia} from '../../../functions/media/removeMedia';
import {signMediaDownload} from '../../../functions/media/signMediaDownload';
import {signMediaUpload} from '../../../functions/media/signMediaUpload';
import {clearDeletedRecords} from '../../../functions/retention/clearDeletedRecords';
import {expectRefusal, firestore} from '../../support/handlers';

const now = Date.parse('2027-03-01T04:00:00Z');
const tomorrow = now + 24 * 60 * 60 * 1000;
const PHOTO = {
  kind: 'image',
  contentType: 'image/jpeg',
  bytes: 100,
  scope: {type: 'private'},
};
const VIDEO = {kind: 'video', contentType: 'video/mp4'};

const objectSizes = new Map();
const mediaBucket = {
  signUploadUrl: async (key, {bytes}) => `PUT ${key} ${bytes}`,
  signDownloadUrl: async (key) => `GET ${key}`,
  getObjectSize: async (key) => objectSizes.get(key) ?? null,
  deleteObject: async (key) => objectSizes.delete(key),
};
let ownerId;
let storagePath;

beforeEach(() => {
  ownerId = randomUUID();
  storagePath = `${ownerId}/photo.jpg`;
});

function runHandler(handler, {input, ...context} = {}) {
  return handler({
    firestore,
    mediaBucket,
    now,
    userId: ownerId,
    input: {...PHOTO, storagePath, ...input},
    ...context,
  });
}

async function uploadPhoto(input) {
  await runHandler(signMediaUpload, {input});
  objectSizes.set(storagePath, PHOTO.bytes);
}

async function storePhoto(input) {
  await uploadPhoto(input);
  await runHandler(confirmMediaUpload);
}

async function readStatus() {
  return (await getMediaReference(firestore, storagePath).get()).get('status');
}

function fillQuota({freeBytes}) {
  return firestore
    .collection('media')
    .add({ownerId, bytes: QUOTA_BYTES - freeBytes, status: 'stored'});
}

test.each([signMediaUpload, confirmMediaUpload, signMediaDownload])(
  '%p refuses when no bucket is configured',
  (handler) =>
    expectRefusal(
      runHandler(handler, {mediaBucket: null}),
      'media-unconfigured',
    ),
);

test.each([signMediaUpload, confirmMediaUpload, removeMedia])(
  '%p refuses the storagePath of another user',
  (handler) => expectRefusal(runHandler(handler, {userId: 'ben'}), 'not-owner'),
);

describe('signMediaUpload', () => {
  test.each([
    ['unsupported-type', {contentType: 'text/html'}],
    ['image-too-large', {bytes: MEDIA_KINDS.image.maxBytes + 1}],
    ['video-too-large', {...VIDEO, bytes: MEDIA_KINDS.video.maxBytes + 1}],
    ['video-too-long', {...VIDEO, durationSec: 121}],
    [
      'audio-too-long',
      {kind: 'audio', contentType: 'audio/mp4', durationSec: 301},
    ],
    ['scope-denied', {...VIDEO, scope: {type: 'profile'}}],
  ])('refuses with %s', (reason, input) =>
    expectRefusal(runHandler(signMediaUpload, {input}), reason),
  );

  test('signs a file that exactly fills the quota', async () => {
    await fillQuota({freeBytes: PHOTO.bytes});

    expect(await runHandler(signMediaUpload)).toEqual({
      url: `PUT ${storagePath} 100`,
    });
  });

  test('refuses a file that exceeds the quota', async () => {
    await fillQuota({freeBytes: PHOTO.bytes - 1});

    await expectRefusal(runHandler(signMediaUpload), 'quota-exceeded');
  });

  test('signs the original size when a retry states another', async () => {
    await runHandler(signMediaUpload);

    const {url} = await runHandler(signMediaUpload, {input: {bytes: 9000}});

    expect(url).toBe(`PUT ${storagePath} 100`);
  });

  test('signs no URL for a stored file', async () => {
    await storePhoto();

    expect(await runHandler(signMediaUpload)).toEqual({url: null});
  });

  test('refuses a removed file', async () => {
    await storePhoto();
    await runHandler(removeMedia);

    await expectRefusal(runHandler(signMediaUpload), 'media-removed');
  });
});

describe('confirmMediaUpload', () => {
  test.each([
    ['is missing', undefined],
    ['has another size', PHOTO.bytes + 1],
  ])('refuses when the object %s', async (_description, objectSize) => {
    await runHandler(signMediaUpload);
    objectSizes.set(storagePath, objectSize);

    await expectRefusal(runHandler(confirmMediaUpload), 'upload-incomplete');
  });

  test('is safe to retry', async () => {
    await storePhoto();

    await runHandler(confirmMediaUpload);

    expect(await readStatus()).toBe('stored');
  });
});

describe('signMediaDownload', () => {
  test('signs a private file for its owner', async () => {
    await storePhoto();

    expect(await runHandler(signMediaDownload)).toEqual({
      url: `GET ${storagePath}`,
    });
  });

  test('refuses a private file to another user', async () => {
    await storePhoto();

    const result = runHandler(signMediaDownload, {userId: 'ben'});

    await expectRefusal(result, 'media-not-found');
  });

  test('signs a profile photo for another user', async () => {
    await storePhoto({scope: {type: 'profile'}});

    expect(await runHandler(signMediaDownload, {userId: 'ben'})).toEqual({
      url: `GET ${storagePath}`,
    });
  });

  test('refuses an unconfirmed upload', async () => {
    await uploadPhoto();

    await expectRefusal(runHandler(signMediaDownload), 'media-not-found');
  });
});

describe('removeMedia', () => {
  test('deletes the object and its record', async () => {
    await storePhoto();

    await runHandler(removeMedia, {now: tomorrow});

    expect(objectSizes.has(storagePath)).toBe(false);
    expect(await readStatus()).toBeUndefined();
  });

  test('succeeds without a bucket for a file that was never uploaded', async () => {
    const result = runHandler(removeMedia, {mediaBucket: null});

    await expect(result).resolves.toBeUndefined();
  });
});

describe('deleteUnusedMedia', () => {
  function clearRecord({userId, attachment}) {
    return firestore
      .doc(`users/${userId}/journalEntries/deleted`)
      .set({versions: {}, deletedAt: 1, attachments: {a: attachment, b: null}})
      .then(() => runHandler(clearDeletedRecords));
  }

  async function isKeptAt(time) {
    await runHandler(deleteUnusedMedia, {now: time});
    return objectSizes.has(storagePath);
  }

  test('deletes an upload that is unconfirmed after a day', async () => {
    await uploadPhoto();

    expect(await isKeptAt(tomorrow)).toBe(false);
    expect(await readStatus()).toBeUndefined();
  });

  test('keeps an upload that may be in progress', async () => {
    await uploadPhoto();

    expect(await isKeptAt(tomorrow - 1)).toBe(true);
  });

  test('keeps a stored file', async () => {
    await storePhoto();

    expect(await isKeptAt(tomorrow)).toBe(true);
  });

  test('deletes an object that arrived after its removal', async () => {
    await runHandler(signMediaUpload);
    await runHandler(removeMedia);
    objectSizes.set(storagePath, PHOTO.bytes);

    expect(await isKeptAt(tomorrow)).toBe(false);
  });

  test('deletes the files of a cleared record', async () => {
    await storePhoto();

    await clearRecord({userId: ownerId, attachment: {storagePath}});

    expect(await isKeptAt(tomorrow)).toBe(false);
  });

  test('keeps a file that the cleared record of another user names', async () => {
    await storePhoto();

    await clearRecord({
      userId: 'ben',
      attachment: {storagePath, posterPath: 7},
    });

    expect(await isKeptAt(tomorrow)).toBe(true);
  });
});
